import { createBackupStatus } from '@sixfold/vault-core/backup/backupStatus'
import { reportSavedBackup } from '../../stores/savedBackupStore'
import type { SessionScope } from '../../stores/scopes'
import { createFileName } from './backupLabels'
import { runSystemPicker } from '../../stores/systemPicker'

/** Resolves to the file's name once it is verified and saved, or to null when the user cancels. */
export async function saveBackup(
  scope: SessionScope,
  passphrase: string
): Promise<string | null> {
  const { services, session } = scope
  const { createBackupFile } =
    await import('@sixfold/vault-core/backup/backupFile')
  const backup = {
    createdAt: services.clock.getTime(),
    records: session.listRecords()
  }
  const { bytes, verify } = await createBackupFile(
    services.crypto,
    backup,
    passphrase
  )
  if (session.isLocked) return null

  const name = createFileName('backup', backup.createdAt, 'sixfold')
  const outcome = await runSystemPicker(() =>
    services.files.saveFile({
      name,
      mimeType: 'application/octet-stream',
      bytes,
      verify
    })
  )
  if (outcome === 'cancelled') return null
  reportSavedBackup(scope, createBackupStatus(backup))
  return name
}
