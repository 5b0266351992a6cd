import {
  BACKUP_STATUS,
  computeEditChecksum
} from '@sixfold/vault-core/backup/backupStatus'
import { ITEM_TYPES } from '@sixfold/vault-core/vault/items'
import { useDocument, useSessionValue } from '../../stores/vaultHooks'

export function useBackupStatus() {
  const status = useDocument(BACKUP_STATUS)
  const itemCount = useSessionValue(({ items }) =>
    ITEM_TYPES.reduce((count, type) => count + items.listItems(type).length, 0)
  )
  const editChecksum = useSessionValue((session) =>
    session.isLocked ? 0 : computeEditChecksum(session.listRecords())
  )
  return {
    status,
    itemCount,
    hasNewChanges: itemCount > 0 && editChecksum !== status.editChecksum
  }
}
