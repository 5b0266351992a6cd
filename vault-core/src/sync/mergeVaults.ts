import { areRecordsEqual, mergeRecords } from '../vault/mergeRecords'
import {
  getNewestVersion,
  getVersionContent,
  type RecordVersion,
  type VaultRecord
} from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'

export interface DownloadMerge {
  /** The merged records that differ from what this device has. */
  changedRecords: VaultRecord[]
  conflictRecordIds: string[]
}

/** Merges the server's records into the session's, without writing. A record that the server lacks is left alone. */
export function mergeDownload(
  session: VaultSession,
  remoteRecords: readonly VaultRecord[]
): DownloadMerge {
  const changedRecords: VaultRecord[] = []
  const conflictRecordIds: string[] = []
  for (const remote of remoteRecords) {
    const local = session.getRecord(remote.id)
    const merged = local ? mergeRecords(local, remote) : remote
    if (merged === local) continue
    changedRecords.push(merged)
    if (local && isConflict(local, remote, merged))
      conflictRecordIds.push(remote.id)
  }
  return { changedRecords, conflictRecordIds }
}

/** The server's records plus the local ones, or null when the local ones add nothing. Absence never deletes. */
export function mergeUpload(
  remoteRecords: readonly VaultRecord[],
  localRecords: readonly VaultRecord[]
): VaultRecord[] | null {
  const recordsById = new Map<string, VaultRecord>()
  for (const remote of remoteRecords) recordsById.set(remote.id, remote)

  let hasChanged = false
  for (const local of localRecords) {
    const remote = recordsById.get(local.id)
    if (remote && areRecordsEqual(remote, local)) continue
    const merged = remote ? mergeRecords(remote, local) : local
    recordsById.set(local.id, merged)
    hasChanged ||= merged !== remote
  }
  return hasChanged ? [...recordsById.values()] : null
}

/** Each side has an edit that the other has not seen, the two differ, and the history holds both. */
function isConflict(
  local: VaultRecord,
  remote: VaultRecord,
  merged: VaultRecord
): boolean {
  const localVersion = getNewestVersion(local)
  const remoteVersion = getNewestVersion(remote)
  if (localVersion.deleted || remoteVersion.deleted) return false
  return (
    !hasVersion(remote, localVersion) &&
    !hasVersion(local, remoteVersion) &&
    hasVersion(merged, localVersion) &&
    hasVersion(merged, remoteVersion) &&
    JSON.stringify(getVersionContent(localVersion)) !==
      JSON.stringify(getVersionContent(remoteVersion))
  )
}

function hasVersion(record: VaultRecord, { versionId }: RecordVersion) {
  return record.versions.some((version) => version.versionId === versionId)
}
