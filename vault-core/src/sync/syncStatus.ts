import { isTransientCode, type SyncErrorCode } from './syncError'

export type SyncStatus =
  | 'off'
  | 'idle'
  | 'syncing'
  | 'queued'
  | 'conflict'
  | 'error'

export interface SyncActivity {
  /** A run is under way, or will start when the edits pause. */
  isSyncing: boolean
  /** Why the last run did not complete. It stays set during the next run. */
  problem: SyncErrorCode | null
}

export function getSyncStatus(
  { isSyncing, problem }: SyncActivity,
  { isEnabled, conflictCount }: { isEnabled: boolean; conflictCount: number }
): SyncStatus {
  if (!isEnabled) return 'off'
  if (problem) return isTransientCode(problem) ? 'queued' : 'error'
  if (isSyncing) return 'syncing'
  return conflictCount > 0 ? 'conflict' : 'idle'
}
