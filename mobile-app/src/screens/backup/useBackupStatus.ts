import {
  BACKUP_STATUS,
  computeEditChecksum
} from '@sixfold/vault-core/backup/backupStatus'
import { useMemo } from 'react'
import { useSession } from '../../stores/scopes'
import { useDocument, useSessionValue } from '../../stores/vaultHooks'

export function useBackupStatus() {
  const session = useSession()
  const status = useDocument(BACKUP_STATUS)
  const records = useSessionValue(() => session.items.listActiveRecords())
  // `records` changes with every edit, and not with a write of a document such as a copy count.
  const hasNewChanges = useMemo(
    () =>
      records.length > 0 &&
      !session.isLocked &&
      computeEditChecksum(session.listRecords()) !== status.editChecksum,
    [records, session, status.editChecksum]
  )
  return { status, itemCount: records.length, hasNewChanges }
}
