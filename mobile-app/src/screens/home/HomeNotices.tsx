import { BackupReminder } from '../backup/BackupReminder'
import { ClockWarning } from '../sync/ClockWarning'
import { SyncNotice } from '../sync/SyncNotice'
import { DamagedRecordsBanner } from './DamagedRecordsBanner'

/** The header of a tab's list, so that the notices scroll away with it. */
export function HomeNotices() {
  return (
    <>
      <DamagedRecordsBanner />
      <ClockWarning />
      <SyncNotice />
      <BackupReminder />
    </>
  )
}
