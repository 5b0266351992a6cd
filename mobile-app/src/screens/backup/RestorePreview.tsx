import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { Backup } from '@sixfold/vault-core/backup/backupFile'
import {
  planRestore,
  restoreBackup
} from '@sixfold/vault-core/backup/restoreBackup'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import type { PickedFile } from '../../stores/pickedFileStore'
import { useSession } from '../../stores/scopes'
import { FileCard } from '../import/FileCard'
import { createSection, SectionList } from '../import/SectionList'
import { TransferItemRow } from '../import/TransferItemRow'
import { useSelection } from '../import/useSelection'
import { formatBackupDate } from './backupLabels'

export function RestorePreview({
  file,
  backup
}: {
  file: PickedFile
  backup: Backup
}) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const [plan] = useState(() => planRestore(session, backup.records))
  const { selectedKeys, getSelection } = useSelection(() => new Set<string>())
  const restoredCount = plan.addedCount + plan.updatedCount + selectedKeys.size

  const [restoreItems, isRestoring] = useAsyncAction(async () => {
    await restoreBackup(session, backup.records, selectedKeys)
    if (restoredCount > 0) {
      showToast(
        plural(restoredCount, {
          one: '# item restored',
          other: '# items restored'
        }),
        'success'
      )
    }
    navigation.popToTop()
  })

  return (
    <Screen
      title={t`Review backup`}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <Button
          label={
            restoredCount === 0
              ? t`Done`
              : plural(restoredCount, {
                  one: 'Restore # item',
                  other: 'Restore # items'
                })
          }
          isLoading={isRestoring}
          onPress={restoreItems}
        />
      }
    >
      <SectionList
        header={
          <>
            <FileCard
              file={file}
              subtitle={formatBackupDate(backup.createdAt)}
            />
            <Section
              footnote={t`Nothing is deleted, and your later edits are kept.`}
            >
              <ListRow
                icon="plus-circle-outline"
                title={t`Missing from your vault`}
                value={String(plan.addedCount)}
              />
              <ListRow
                icon="update"
                title={t`Updated from the backup`}
                value={String(plan.updatedCount)}
              />
              <ListRow
                icon="check-circle-outline"
                title={t`Already up to date`}
                value={String(plan.unchangedCount)}
              />
            </Section>
          </>
        }
        sections={[
          createSection(
            {
              label: t`Deleted since this backup`,
              hint: t`Select the ones to bring back.`
            },
            plan.deletedItems,
            (item) => (
              <TransferItemRow item={item} selection={getSelection(item.id)} />
            )
          )
        ]}
      />
    </Screen>
  )
}
