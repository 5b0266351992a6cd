import {
  MAX_VERSION_COUNT,
  type RecordVersion,
  type VaultRecord
} from './records'

/**
 * Merges two copies of one record. It is commutative, associative and idempotent.
 * Returns `local` itself when `remote` adds nothing, so callers can compare by identity.
 */
export function mergeRecords(
  local: VaultRecord,
  remote: VaultRecord
): VaultRecord {
  if (areRecordsEqual(local, remote)) return local
  const merged: VaultRecord = {
    ...remote,
    ...local,
    versions: mergeVersions(local.versions, remote.versions),
    counter: Math.max(local.counter, remote.counter),
    usedCodeIds: mergeUsedCodeIds(local.usedCodeIds, remote.usedCodeIds)
  }
  return areRecordsEqual(local, merged) ? local : merged
}

/** Versions are immutable, so their ids identify their content. */
export function areRecordsEqual(
  first: VaultRecord,
  second: VaultRecord
): boolean {
  return (
    first.counter === second.counter &&
    first.versions.length === second.versions.length &&
    first.usedCodeIds.length === second.usedCodeIds.length &&
    first.versions.every(
      (version, index) =>
        version.versionId === second.versions[index]!.versionId
    ) &&
    first.usedCodeIds.every((id, index) => id === second.usedCodeIds[index])
  )
}

function mergeVersions(
  first: RecordVersion[],
  second: RecordVersion[]
): RecordVersion[] {
  const addedVersions = second.filter(({ versionId }) =>
    first.every((version) => version.versionId !== versionId)
  )
  const versions = first
    .concat(addedVersions)
    .sort(compareVersions)
    .slice(0, MAX_VERSION_COUNT)
  const tombstoneIndex = versions.findIndex((version) => version.deleted)
  return tombstoneIndex < 0 ? versions : versions.slice(0, tombstoneIndex + 1)
}

function mergeUsedCodeIds(first: string[], second: string[]): string[] {
  if (second.length === 0) return first
  return [...new Set([...first, ...second])].sort()
}

function compareVersions(first: RecordVersion, second: RecordVersion): number {
  return (
    second.updatedAt - first.updatedAt ||
    Number(first.deleted) - Number(second.deleted) ||
    (first.versionId < second.versionId ? -1 : 1)
  )
}
