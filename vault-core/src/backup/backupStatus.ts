import { defineDocument } from '../vault/documents'
import { getNewestVersion, type VaultRecord } from '../vault/records'

const SNOOZE_MS = 7 * 24 * 60 * 60 * 1000
const CHECKSUM_MODULUS = 2 ** 48

export interface BackupStatus {
  /** Unix milliseconds. */
  lastBackupAt: number | null
  /** `computeEditChecksum` of the records in the last backup. */
  editChecksum: number
  reminderDismissedAt: number | null
}

export const BACKUP_STATUS = defineDocument<BackupStatus>('backupStatus', {
  lastBackupAt: null,
  editChecksum: 0,
  reminderDismissedAt: null
})

export function createBackupStatus(backup: {
  createdAt: number
  records: VaultRecord[]
}): BackupStatus {
  return {
    lastBackupAt: backup.createdAt,
    editChecksum: computeEditChecksum(backup.records),
    reminderDismissedAt: null
  }
}

/** Every new item and every edit raises an `updatedAt`, whatever the clock says, and so changes the sum. */
export function computeEditChecksum(records: readonly VaultRecord[]): number {
  return records.reduce(
    (sum, record) =>
      (sum + getNewestVersion(record).updatedAt) % CHECKSUM_MODULUS,
    0
  )
}

export function isReminderSnoozed(
  { reminderDismissedAt }: BackupStatus,
  now: number
): boolean {
  return (
    reminderDismissedAt !== null &&
    Math.abs(now - reminderDismissedAt) < SNOOZE_MS
  )
}
