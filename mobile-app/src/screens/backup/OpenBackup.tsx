import { useLingui } from '@lingui/react/macro'
import type { Backup } from '@sixfold/vault-core/backup/backupFile'
import { parseBackupHeader } from '@sixfold/vault-core/backup/backupHeader'
import {
  toImportError,
  type ImportErrorCode
} from '@sixfold/vault-core/importers/importError'
import { useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import type { PickedFile } from '../../stores/pickedFileStore'
import { useServices } from '../../stores/scopes'
import { FileCard } from '../import/FileCard'
import { FileErrorScreen } from '../import/FileErrorScreen'
import { FilePasswordScreen } from '../import/FilePasswordScreen'
import { describeImportError } from '../import/importMessages'

interface OpenBackupProps {
  file: PickedFile
  onOpen: (backup: Backup) => void
  onChooseFile: () => void
  onBack: () => void
}

/** Asks for the passphrase of `file`, unless its header already shows that it cannot open. */
export function OpenBackup({
  file,
  onOpen,
  onChooseFile,
  onBack
}: OpenBackupProps) {
  const { t } = useLingui()
  const { crypto } = useServices()
  const [errorCode, setErrorCode] = useState(() => findHeaderError(file))
  const [openBackup, isOpening] = useAsyncAction(async (passphrase: string) => {
    const { openBackupFile } =
      await import('@sixfold/vault-core/backup/backupFile')
    await openBackupFile(crypto, file.bytes!, passphrase).then(
      onOpen,
      (error: unknown) => setErrorCode(toImportError(error).code)
    )
  })
  const commonProps = { title: t`Restore a backup`, onBack }

  if (errorCode !== null && errorCode !== 'wrong_password') {
    return (
      <FileErrorScreen
        {...commonProps}
        fileCard={<FileCard file={file} />}
        message={describeImportError(errorCode)}
        onChooseFile={onChooseFile}
      />
    )
  }
  return (
    <FilePasswordScreen
      {...commonProps}
      fileCard={
        <FileCard
          file={file}
          subtitle={t`Sixfold backup`}
          onChange={onChooseFile}
        />
      }
      label={t`Backup passphrase`}
      hint={t`The one that you chose when you created this backup.`}
      error={errorCode ? t`Cannot decrypt backup` : undefined}
      submitLabel={t`Open backup`}
      isBusy={isOpening}
      onSubmit={openBackup}
    />
  )
}

function findHeaderError({ bytes }: PickedFile): ImportErrorCode | null {
  if (!bytes) return 'file_too_large'
  try {
    parseBackupHeader(bytes)
    return null
  } catch (error) {
    return toImportError(error).code
  }
}
