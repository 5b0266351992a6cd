import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import {
  planExport,
  type ExportFormat
} from '@sixfold/vault-core/exporters/planExport'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { EmptyState } from '../../components/EmptyState'
import { ChoiceRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSessionScope } from '../../stores/scopes'
import { createSection, SectionList } from '../import/SectionList'
import { TransferItemRow } from '../import/TransferItemRow'
import { exportItems, type ExportOutcome } from './exportItems'
import {
  FORMAT_OPTIONS,
  LIMITATION_MESSAGES,
  OMISSION_MESSAGES
} from './exportMessages'
import { TransferCodes } from './TransferCodes'
import { useAllItems } from './useAllItems'

export function ExportScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const { confirmIdentity } = useIdentityChecks()
  const items = useAllItems()
  const [format, setFormat] = useState<ExportFormat>('uriList')
  const [isWarningOpen, setIsWarningOpen] = useState(false)
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null)
  const plan = useMemo(() => planExport(format, items), [format, items])
  const itemCount = plan.items.length
  const omittedCount = plan.omittedItems.length

  const [runExport, isExporting] = useAsyncAction(async () => {
    setIsWarningOpen(false)
    if (await confirmIdentity(t`Confirm it’s you to export`))
      setOutcome(await exportItems(scope, format, plan.items))
  })

  if (outcome?.status === 'qrCodes')
    return (
      <TransferCodes uris={outcome.uris} onClose={() => setOutcome(null)} />
    )
  if (outcome?.status === 'saved')
    return (
      <ExportSaved
        fileName={outcome.fileName}
        itemCount={itemCount}
        onDone={navigation.goBack}
      />
    )
  if (items.length === 0) {
    return (
      <Screen title={t`Export`} onBack={navigation.goBack}>
        <EmptyState
          icon="tray-arrow-up"
          title={t`Nothing to export`}
          message={t`Once you add items, you can take them to any other app.`}
        >
          <Button
            label={t`Add an account`}
            onPress={() => navigation.replace('ScanCode')}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      title={t`Export`}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <Button
          label={plural(itemCount, {
            one: 'Export # item',
            other: 'Export # items'
          })}
          isDisabled={itemCount === 0}
          isLoading={isExporting}
          onPress={() => setIsWarningOpen(true)}
        />
      }
    >
      <SectionList
        header={
          <>
            <Banner
              tone="warning"
              title={t`Exports aren’t encrypted`}
              message={t`Use one to move to another app. To keep a safe copy, create a backup instead.`}
            />
            <View role="radiogroup" aria-label={t`Format`}>
              <Card>
                {FORMAT_OPTIONS.map((option) => (
                  <ChoiceRow
                    key={option.format}
                    title={t(option.title)}
                    subtitle={t(option.subtitle)}
                    isSelected={option.format === format}
                    isDisabled={isExporting}
                    onPress={() => setFormat(option.format)}
                  />
                ))}
              </Card>
            </View>
          </>
        }
        sections={[
          createSection(
            { label: t`Left out` },
            plan.omittedItems,
            ({ item, reason }) => (
              <TransferItemRow
                item={item}
                reasons={[t(OMISSION_MESSAGES[reason])]}
              />
            )
          ),
          createSection(
            { label: t`Exported with changes` },
            plan.limitedItems,
            ({ item, limitations }) => (
              <TransferItemRow
                item={item}
                reasons={limitations.map((limitation) =>
                  t(LIMITATION_MESSAGES[limitation])
                )}
              />
            )
          )
        ]}
      />
      <ConfirmSheet
        isOpen={isWarningOpen}
        isDanger
        title={t`Export without encryption?`}
        message={t`Anyone who sees this export can get into your accounts. Never send it to someone who asks for it.`}
        confirmLabel={t`Export anyway`}
        onConfirm={runExport}
        onClose={() => setIsWarningOpen(false)}
      >
        {omittedCount > 0 && (
          <Banner
            tone="warning"
            message={plural(omittedCount, {
              one: '# item won’t be in this export.',
              other: '# items won’t be in this export.'
            })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  )
}

function ExportSaved({
  fileName,
  itemCount,
  onDone
}: {
  fileName: string
  itemCount: number
  onDone: () => void
}) {
  const { t } = useLingui()
  return (
    <Screen footer={<Button label={t`Done`} onPress={onDone} />}>
      <EmptyState
        icon="check"
        title={plural(itemCount, {
          one: '# item exported',
          other: '# items exported'
        })}
        message={t`Delete ${fileName} as soon as the other app has imported it.`}
      />
    </Screen>
  )
}
