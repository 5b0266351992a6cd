import {
  BACKUP_STATUS,
  computeEditChecksum
} from '@sixfold/vault-core/backup/backupStatus'
import { useMemo } from 'react'
import { useSession } from '../../stores/scopes'
import { useDocument } from '../../stores/vaultHooks'
import { useAllItems } from '../export/useAllItems'

export function useBackupStatus() {
  const session = useSession()
  const status = useDocument(BACKUP_STATUS)
  const items = useAllItems()
  // `items` changes with every edit, and not with a write of a document such as a copy count.
  const hasNewChanges = useMemo(
    () =>
      items.length > 0 &&
      !session.isLocked &&
      computeEditChecksum(session.listRecords()) !== status.editChecksum,
    [items, session, status.editChecksum]
  )
  return { status, itemCount: items.length, hasNewChanges }
}
