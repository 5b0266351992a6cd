import {
  BACKUP_STATUS,
  type BackupStatus
} from '@sixfold/vault-core/backup/backupStatus'
import { reportError } from '../components/reportError'
import { defineAppStore } from './defineStore'
import type { SessionScope } from './scopes'

interface SavedBackup {
  vaultId: string
  status: BackupStatus
}

/** A backup that its vault has not recorded yet. It outlives a lock, which can happen during the save dialog. */
const getSavedBackupStore = defineAppStore<{ unrecorded: SavedBackup | null }>(
  () => () => ({ unrecorded: null })
)

/** The vault of `session` records `status` at once, or after its next unlock. */
export function reportSavedBackup(
  { app, session }: SessionScope,
  status: BackupStatus
): void {
  getSavedBackupStore(app).setState({
    unrecorded: { vaultId: session.getHeader().id, status }
  })
}

/** Records the vault's saved backups, now and until it locks. */
export function watchSavedBackups({ app, session }: SessionScope): void {
  const store = getSavedBackupStore(app)

  async function recordBackup(): Promise<void> {
    const { unrecorded } = store.getState()
    if (unrecorded?.vaultId !== session.getHeader().id) return
    await session.updateDocument(BACKUP_STATUS, () => unrecorded.status)
    store.setState({ unrecorded: null })
  }

  session.onLock(store.subscribe(() => void recordBackup().catch(reportError)))
  recordBackup().catch(reportError)
}
