import type { SyncEngine } from '../sync/SyncEngine'
import type { SyncError } from '../sync/syncError'
import { assertHasMasterPassword } from '../unlock/passwordRequirement'
import { buildEditedRecord } from '../vault/itemOperations'
import type { VaultSession } from '../vault/VaultSession'
import { isTravelModeOn } from './travelState'

type SyncRunner = Pick<SyncEngine, 'syncNow'>

/** Syncs, then removes the hidden records that the server has confirmed. Resolves to the failure, or to null. */
export async function enterTravelMode(
  session: VaultSession,
  engine: SyncRunner,
  { endsLocationLock = false } = {}
): Promise<SyncError | null> {
  assertHasMasterPassword(session)
  const result = await engine.syncNow({
    travelTransition: 'enter',
    endsLocationLock
  })
  return result.status === 'failure' && !isTravelModeOn(session)
    ? result.error
    : null
}

/** Needs only the download, so neither a lapsed subscription nor an expired sign-in prevents it. */
export async function leaveTravelMode(
  session: VaultSession,
  engine: SyncRunner
): Promise<SyncError | null> {
  async function attemptLeaving(): Promise<SyncError | null> {
    const result = await engine.syncNow({ travelTransition: 'leave' })
    session.cipher.assertUsable()
    return result.status === 'failure' && isTravelModeOn(session)
      ? result.error
      : null
  }

  const error = await attemptLeaving()
  // The first attempt has discarded the refused JWT, and a download needs none.
  return error?.code === 'sign_in_required' ? attemptLeaving() : error
}

/** Saves all the choices in one transaction. An item that has been purged in the meantime is skipped. */
export function saveTravelSafeChoices(
  session: VaultSession,
  travelSafeById: ReadonlyMap<string, boolean>
): Promise<void> {
  return session.commit(() => ({
    records: [...travelSafeById]
      .filter(([id]) => session.items.getItem(id))
      .flatMap(
        ([id, travelSafe]) =>
          buildEditedRecord(session, id, { travelSafe }) ?? []
      )
  }))
}
