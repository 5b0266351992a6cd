import { useLingui } from '@lingui/react/macro'
import {
  AUTHENTICATOR_SOURCES,
  PASSWORD_MANAGER_SOURCES
} from '@sixfold/vault-core/importers/sources'
import { saveImport } from '@sixfold/vault-core/importers/saveImport'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { LoadingState } from '../../components/LoadingState'
import { OptionSheet } from '../../components/OptionSheet'
import { ProgressBar } from '../../components/ProgressBar'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { discardPickedFile } from '../../stores/pickedFileStore'
import { useIsPremium } from '../../stores/premiumStore'
import { useSessionScope } from '../../stores/scopes'
import { FileCard } from './FileCard'
import { FileErrorScreen } from './FileErrorScreen'
import { FilePasswordScreen } from './FilePasswordScreen'
import { ImportDone, summarizeImport, type ImportSummary } from './ImportDone'
import { describeImportError, formatItemCount } from './importMessages'
import { ImportPreview } from './ImportPreview'
import { MissingCodesBanner } from './MissingCodesBanner'
import { getSourceName } from './sourceGuides'
import { useImportPlan } from './useImportPlan'
import { useImportReader } from './useImportReader'
import { useChooseFile, usePickedFile } from './usePickedFile'

/** One picked file or finished scan: its password, progress, preview and result. */
export function ImportFileScreen() {
  const { t } = useLingui()
  const { goBack } = useVaultNavigation()
  const scope = useSessionScope()
  const file = usePickedFile()
  const [chooseFile] = useChooseFile('import')
  const { reading, source, hasPassword, changeRequest } = useImportReader(file)
  const result = reading.status === 'success' ? reading.result : null
  const plan = useImportPlan(result?.items ?? null, !useIsPremium())
  const [summary, setSummary] = useState<ImportSummary | null>(null)
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)

  if (summary) return <ImportDone file={file} summary={summary} />

  const rowCount = result && result.items.length + result.skippedRows.length
  const fileCard = (
    <>
      <FileCard
        file={file}
        subtitle={[
          source && getSourceName(source),
          rowCount !== null && formatItemCount(rowCount)
        ]
          .filter(Boolean)
          .join(' · ')}
        onChange={
          source && file.name !== null
            ? () => setIsSourceSheetOpen(true)
            : undefined
        }
      />
      <OptionSheet
        isOpen={isSourceSheetOpen}
        title={t`Which app is this from?`}
        options={[...AUTHENTICATOR_SOURCES, ...PASSWORD_MANAGER_SOURCES].map(
          (value) => ({ value, label: getSourceName(value) })
        )}
        value={source ?? null}
        onChange={(value) => changeRequest({ source: value ?? undefined })}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </>
  )
  const commonProps = { title: t`Import`, fileCard, onBack: goBack }
  const errorCode = reading.status === 'failed' ? reading.errorCode : null
  const isDecrypting =
    hasPassword && reading.status === 'reading' && reading.progress === 0

  if (
    errorCode === 'password_required' ||
    errorCode === 'wrong_password' ||
    isDecrypting
  ) {
    return (
      <FilePasswordScreen
        {...commonProps}
        label={t`File password`}
        hint={t`The file is encrypted. Enter the password that you set in the other app.`}
        error={
          errorCode === 'wrong_password'
            ? describeImportError(errorCode)
            : undefined
        }
        submitLabel={t`Open file`}
        isBusy={isDecrypting}
        onSubmit={(password) => changeRequest({ password })}
      />
    )
  }
  if (errorCode || rowCount === 0) {
    const message = errorCode
      ? describeImportError(errorCode)
      : t`There are no items in this export.`
    return (
      <FileErrorScreen
        {...commonProps}
        message={message}
        onChooseFile={chooseFile}
      />
    )
  }
  if (!result || !plan) {
    return (
      <Screen title={t`Import`} onBack={goBack}>
        {fileCard}
        <ProgressBar
          label={t`Reading the file…`}
          progress={reading.status === 'reading' ? reading.progress : 1}
        />
        <LoadingState message={t`Reading the file…`} />
      </Screen>
    )
  }

  const saveItems = async (items: NewItem[]) => {
    await saveImport(scope.session, items)
    discardPickedFile(scope, file)
    scope.services.haptics.play('success')
    setSummary(summarizeImport(result, plan.plannedItems, items))
  }
  const { missingBatchCount } = result
  return (
    <ImportPreview
      plan={plan}
      skippedRows={result.skippedRows}
      onSave={saveItems}
      onBack={goBack}
      header={
        <>
          {fileCard}
          {missingBatchCount > 0 && (
            <MissingCodesBanner count={missingBatchCount} />
          )}
        </>
      }
    />
  )
}
