import {
  omitAbsentItems,
  prunePasswordResults
} from '../passwords/passwordResults'
import { listConflictRecordIds, SYNC_STATE } from '../sync/syncState'
import { CODE_USAGE } from '../vault/otpOperations'
import type { VaultSession } from '../vault/VaultSession'
import { TRAVEL_STATE } from './travelState'

/** Erases what documents and free pages still hold about removed records. It can be repeated after a kill or a full disk. */
export async function eraseRemovalTraces(session: VaultSession): Promise<void> {
  if (!session.getDocument(TRAVEL_STATE).hasRemovalTraces) return
  await prunePasswordResults(session)
  await session.updateDocument(CODE_USAGE, ({ copyCounts }) => ({
    copyCounts: omitAbsentItems(session, copyCounts)
  }))
  await session.updateDocument(SYNC_STATE, () => ({
    conflictRecordIds: listConflictRecordIds(session)
  }))
  await session.device.connection.execute('VACUUM')
  await session.updateDocument(TRAVEL_STATE, () => ({
    hasRemovalTraces: false
  }))
}
