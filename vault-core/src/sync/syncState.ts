import { hex } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { encodeUtf8 } from '../crypto/utf8'
import { defineDocument } from '../vault/documents'
import type { VaultRecord } from '../vault/records'
import type { VaultHeader } from '../vault/storage/vaultTable'
import type { VaultSession } from '../vault/VaultSession'
import type { SyncKey } from './syncKey'

/** The server's blob at the end of the last complete run. */
export interface Checkpoint {
  etag: string
  revision: number
  blobByteCount: number
  /** `computeFingerprint` of the local records that this blob contains. */
  fingerprint: string
  /** Unix milliseconds. */
  syncedAt: number
}

export interface SyncState {
  /** The account. It outlives an expired JWT. */
  email: string | null
  provider: 'none' | 'sixfold'
  syncKey: SyncKey | null
  /** Replaces `syncKey` once the server is known to have accepted it. */
  pendingSyncKey: SyncKey | null
  checkpoint: Checkpoint | null
  /** Records that two devices edited, until the user has reviewed them. */
  conflictRecordIds: string[]
  /** The server has returned an older blob than it once confirmed, and the user has not dismissed the notice. */
  wasRolledBack: boolean
}

/** Encrypted, one for each vault, and never uploaded. */
export const SYNC_STATE = defineDocument<SyncState>('sync', {
  email: null,
  provider: 'none',
  syncKey: null,
  pendingSyncKey: null,
  checkpoint: null,
  conflictRecordIds: [],
  wasRolledBack: false
})

export type EnabledSyncState = SyncState & { email: string; syncKey: SyncKey }

export function isSyncEnabled(state: SyncState): state is EnabledSyncState {
  return (
    state.provider === 'sixfold' &&
    state.email !== null &&
    state.syncKey !== null
  )
}

export function createPairedState(email: string, syncKey: SyncKey): SyncState {
  return { ...SYNC_STATE.defaultValue, provider: 'sixfold', email, syncKey }
}

/** Differs for any two sets of records that a merge would tell apart, in whatever order they are listed. */
export function computeFingerprint(
  crypto: CryptoProvider,
  records: readonly VaultRecord[]
): string {
  const lines = records.map((record) => {
    let line = `${record.id} ${record.counter} ${record.usedCodeIds.join()}`
    for (const version of record.versions) line += ` ${version.versionId}`
    return line
  })
  return hex.encode(
    crypto.computeHash('SHA256', encodeUtf8(lines.sort().join('\n')))
  )
}

/** Every write gives the session a new header, which makes it a cache key. */
const comparisonsByHeader = new WeakMap<VaultHeader, boolean>()

/** The upload queue is this comparison, so it survives a restart and covers writes by another process. */
export function hasUnsyncedChanges(session: VaultSession): boolean {
  const header = session.getHeader()
  const hasChanges =
    comparisonsByHeader.get(header) ??
    session.getDocument(SYNC_STATE).checkpoint?.fingerprint !==
      computeFingerprint(session.device.crypto, session.listRecords())
  comparisonsByHeader.set(header, hasChanges)
  return hasChanges
}

export function dismissConflicts(
  session: VaultSession,
  recordIds: readonly string[]
): Promise<void> {
  return session.updateDocument(SYNC_STATE, ({ conflictRecordIds }) => ({
    conflictRecordIds: conflictRecordIds.filter((id) => !recordIds.includes(id))
  }))
}

/** Leaves out a record that has been purged since, which has no history to review. */
export function listConflictRecordIds(session: VaultSession): string[] {
  return session
    .getDocument(SYNC_STATE)
    .conflictRecordIds.filter((id) => session.items.getItem(id))
}
