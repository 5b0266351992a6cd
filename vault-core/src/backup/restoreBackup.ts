import type { Item } from '../vault/items'
import { mergeRecords } from '../vault/mergeRecords'
import {
  addVersion,
  getNewestVersion,
  getRecordItem,
  getVersionContent,
  type VaultRecord
} from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'

/** What a restore would do with the backup's items. Those in its "Recently deleted" are listed only if purged since. */
export interface RestorePlan {
  addedCount: number
  updatedCount: number
  unchangedCount: number
  /** Deleted since the backup. Each returns only if the user chooses it. */
  deletedItems: Item[]
}

export function planRestore(
  session: VaultSession,
  records: VaultRecord[]
): RestorePlan {
  const plan: RestorePlan = {
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    deletedItems: []
  }
  for (const record of records) {
    const item = getRecordItem(record)
    if (!item) continue
    const local = session.getRecord(record.id)
    const merged = mergeWithoutDeleting(local, record)
    if (!isActive(record) && !getNewestVersion(merged).deleted) continue
    if (!isActive(merged)) plan.deletedItems.push(item)
    else if (!local || !isActive(local)) plan.addedCount += 1
    else if (hasSameItem(local, merged)) plan.unchangedCount += 1
    else plan.updatedCount += 1
  }
  return plan
}

/** Merges the backup into the vault in one transaction. The items in `undeletedIds` return as new edits. */
export function restoreBackup(
  session: VaultSession,
  records: VaultRecord[],
  undeletedIds: ReadonlySet<string>
): Promise<void> {
  const { crypto, clock } = session.device
  return session.commit(() => ({
    records: records.flatMap((record) => {
      const local = session.getRecord(record.id)
      const merged = mergeWithoutDeleting(local, record)
      const version = getNewestVersion(record)
      if (
        undeletedIds.has(record.id) &&
        !isActive(merged) &&
        !version.deleted
      ) {
        return addVersion(
          crypto,
          merged,
          { ...getVersionContent(version), trashedAt: null },
          clock.getTime()
        )
      }
      return merged === local ? [] : merged
    })
  }))
}

/** Counts the items that are neither purged nor in "Recently deleted". */
export function countActiveRecords(records: VaultRecord[]): number {
  return records.filter(isActive).length
}

/** A backup from another device can hold a newer deletion, which a plain merge would apply. */
function mergeWithoutDeleting(
  local: VaultRecord | undefined,
  record: VaultRecord
): VaultRecord {
  if (!local) return record
  const merged = mergeRecords(local, record)
  const isTrashing = isActive(local) && !isActive(merged)
  const isPurging =
    !getNewestVersion(local).deleted && getNewestVersion(merged).deleted
  return isTrashing || isPurging ? local : merged
}

/** True when `merged` adds at most history to `local`. */
function hasSameItem(local: VaultRecord, merged: VaultRecord): boolean {
  return (
    getNewestVersion(local).versionId === getNewestVersion(merged).versionId &&
    local.counter === merged.counter &&
    local.usedCodeIds.length === merged.usedCodeIds.length
  )
}

function isActive(record: VaultRecord): boolean {
  const version = getNewestVersion(record)
  return !version.deleted && typeof version.trashedAt !== 'number'
}
