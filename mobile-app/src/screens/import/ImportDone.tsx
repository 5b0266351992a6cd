import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { PlannedItem } from '@sixfold/vault-core/importers/planImport'
import type { ImportResult } from '@sixfold/vault-core/importers/readImport'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import type { PickedFile } from '../../stores/pickedFileStore'
import { MissingCodesBanner } from './MissingCodesBanner'

export type ImportSummary = ReturnType<typeof summarizeImport>

export function summarizeImport(
  result: ImportResult,
  plannedItems: PlannedItem[],
  savedItems: NewItem[]
) {
  const premiumCount = plannedItems.filter(
    ({ status }) => status === 'premium'
  ).length
  const savedIds = new Set(savedItems.map(({ id }) => id))
  const hasUnsavedUnusualCode = plannedItems.some(
    ({ status, item }) => status === 'unusual' && !savedIds.has(item.id)
  )
  return {
    isIncomplete:
      hasUnsavedUnusualCode ||
      premiumCount + result.skippedRows.length + result.missingBatchCount > 0,
    savedCount: savedItems.length,
    unselectedCount: plannedItems.length - savedItems.length - premiumCount,
    premiumCount,
    skippedCount: result.skippedRows.length,
    missingBatchCount: result.missingBatchCount,
    isEncrypted: result.isEncrypted
  }
}

export function ImportDone({
  file,
  summary
}: {
  file: PickedFile
  summary: ImportSummary
}) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const {
    savedCount,
    unselectedCount,
    premiumCount,
    skippedCount,
    missingBatchCount
  } = summary
  const leftOutRows = [
    { title: t`Duplicates or not selected`, count: unselectedCount },
    { title: t`Needs Premium`, count: premiumCount },
    { title: t`Can’t be imported`, count: skippedCount }
  ].filter(({ count }) => count > 0)

  return (
    <Screen
      footer={
        <>
          <Button label={t`Done`} onPress={() => navigation.popToTop()} />
          <Button
            variant="text"
            label={t`Back up now`}
            onPress={() => {
              navigation.popToTop()
              navigation.navigate('CreateBackup')
            }}
          />
        </>
      }
    >
      <EmptyState
        icon="check"
        title={plural(savedCount, {
          one: '# item imported',
          other: '# items imported'
        })}
        message={
          summary.isIncomplete
            ? t`Some items stayed behind, so keep your old app for now.`
            : t`Try signing in somewhere before you remove your old app.`
        }
      />
      {leftOutRows.length > 0 && (
        <Card>
          {leftOutRows.map(({ title, count }) => (
            <ListRow key={title} title={title} value={String(count)} />
          ))}
        </Card>
      )}
      {missingBatchCount > 0 && (
        <MissingCodesBanner count={missingBatchCount} />
      )}
      <FileReminder fileName={file.name} summary={summary} />
    </Screen>
  )
}

function FileReminder({
  fileName,
  summary
}: {
  fileName: string | null
  summary: ImportSummary
}) {
  const { t } = useLingui()
  if (fileName === null) {
    return (
      <Banner
        message={t`If you took photos of the QR codes, delete them. They hold your setup keys.`}
      />
    )
  }
  if (summary.premiumCount > 0) {
    return (
      <Banner
        tone="warning"
        title={t`Keep the export somewhere safe`}
        message={t`The logins and passkeys in ${fileName} aren’t in Sixfold. Delete it once you’ve imported them.`}
      />
    )
  }
  if (summary.isEncrypted) return null
  return (
    <Banner
      tone="warning"
      title={t`Now delete the export`}
      message={t`${fileName} isn’t encrypted, so anyone who opens it can read your secrets. Sixfold has deleted its own copy.`}
    />
  )
}
