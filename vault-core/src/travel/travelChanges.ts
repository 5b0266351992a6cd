import { createDocumentWrite } from '../vault/documents'
import { mergeRecords } from '../vault/mergeRecords'
import { getNewestVersion, type VaultRecord } from '../vault/records'
import type { VaultChanges, VaultSession } from '../vault/VaultSession'
import { TRAVEL_STATE } from './travelState'

export type TravelChanges = Required<
  Pick<VaultChanges, 'removedRecordIds' | 'documents'>
>

/** True for a record that travel mode keeps off the device. A tombstone has no content, so it stays. */
export function isHiddenRecord(record: VaultRecord): boolean {
  const version = getNewestVersion(record)
  return !version.deleted && !version.travelSafe
}

/**
 * For use inside `session.commit`. Stores `isOn`, and while it is true removes each hidden record whose local copy
 * adds nothing to `serverRecords`. A record with an unsynced edit stays until a later call.
 */
export function buildTravelChanges(
  session: VaultSession,
  serverRecords: readonly VaultRecord[],
  isOn: boolean
): TravelChanges {
  const removedRecordIds = isOn
    ? serverRecords
        .filter((remote) => canRemoveLocalCopy(session, remote))
        .map(({ id }) => id)
    : []
  const state = session.getDocument(TRAVEL_STATE)
  if (state.isOn === isOn && removedRecordIds.length === 0)
    return { removedRecordIds, documents: [] }
  return {
    removedRecordIds,
    documents: [
      createDocumentWrite(TRAVEL_STATE, { isOn, hasRemovalTraces: isOn })
    ]
  }
}

function canRemoveLocalCopy(
  session: VaultSession,
  remote: VaultRecord
): boolean {
  if (!isHiddenRecord(remote)) return false
  const local = session.getRecord(remote.id)
  return local
    ? mergeRecords(remote, local) === remote
    : session.isRecordDamaged(remote.id)
}
