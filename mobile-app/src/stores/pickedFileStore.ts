import { isBackupFile } from '@sixfold/vault-core/backup/backupHeader'
import { MAX_FILE_BYTES } from '@sixfold/vault-core/importers/limits'
import type { Files } from '../services/files'
import { defineAppStore } from './defineStore'
import type { SessionScope } from './scopes'
import { runSystemPicker } from './systemPicker'

export interface PickedFile {
  /** Null for scanned transfer codes. */
  name: string | null
  /** Null for a file over the size limit, which is not read. */
  bytes: Uint8Array | null
}

export type PickPurpose = 'import' | 'restore'

interface PendingFile {
  file: PickedFile
  purpose: PickPurpose
  /** Only the vault that picked the file may show it. */
  vaultId: string
}

/** Holds the file in memory while its screen is open, so that it survives an auto-lock. */
export const getPickedFileStore = defineAppStore<{
  pending: PendingFile | null
}>(() => () => ({ pending: null }))

/** Resolves to null when the user cancels. */
export async function pickFile(files: Files): Promise<PickedFile | null> {
  const result = await runSystemPicker(() => files.pickFile(MAX_FILE_BYTES))
  if (result.status === 'cancelled') return null
  return {
    name: result.name,
    bytes: result.status === 'success' ? result.bytes : null
  }
}

/** The home screen then opens the file's screen, at once or after the next unlock. */
export function openPickedFile(
  { app, session }: SessionScope,
  file: PickedFile,
  purpose: PickPurpose
): void {
  const isBackup = file.bytes !== null && isBackupFile(file.bytes)
  getPickedFileStore(app).setState({
    pending: {
      file,
      purpose: isBackup ? 'restore' : purpose,
      vaultId: session.getHeader().id
    }
  })
}

export function discardPickedFile(
  { app }: SessionScope,
  file: PickedFile
): void {
  const store = getPickedFileStore(app)
  if (store.getState().pending?.file === file) store.setState({ pending: null })
}
