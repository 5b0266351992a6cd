import { assertTravelModeOff } from '../travel/travelState'
import { createDocumentWrite } from '../vault/documents'
import type { VaultContent } from '../vault/storage/envelopeTables'
import type { VaultSession } from '../vault/VaultSession'
import { downloadRemoteVault, type RemoteVault } from './remoteVault'
import { readSignInToken } from './signInToken'
import { SyncError } from './syncError'
import type { PairingCode, SyncKey } from './syncKey'
import type { SyncServer } from './syncServer'
import { createPairedState, SYNC_STATE } from './syncState'

/** For a new account's first key, and for the key that another device has replaced this one's with. */
export function setSyncKey(
  session: VaultSession,
  syncKey: SyncKey
): Promise<void> {
  return session.updateDocument(SYNC_STATE, () => ({
    provider: 'sixfold' as const,
    syncKey,
    pendingSyncKey: null
  }))
}

/** The next sync hands the key to the server. It is stored first, in case the response to that put is lost. */
export function beginKeyReplacement(
  session: VaultSession,
  newSyncKey: SyncKey
): Promise<void> {
  return session.updateDocument(SYNC_STATE, ({ pendingSyncKey }) => {
    assertTravelModeOff(session, 'beginKeyReplacement')
    // The server may have accepted the pending key already.
    if (pendingSyncKey !== null)
      throw new SyncError('setup_changed', 'pendingSyncKey is already set')
    return { pendingSyncKey: newSyncKey }
  })
}

/** Checks a key that the user has entered by downloading the account's vault with it. Nothing is stored. */
export async function downloadWithSyncKey(
  session: VaultSession,
  server: SyncServer,
  syncKey: SyncKey
): Promise<RemoteVault> {
  const token = await readSignInToken(session)
  const { email } = session.getDocument(SYNC_STATE)
  if (email === null)
    throw new SyncError('sign_in_required', 'vault has no account')
  return downloadRemoteVault(server, { email, syncKey, token })
}

/** The first content of a new vault. It needs no JWT, since the mailbox's password may be inside the vault. */
export async function downloadVaultContent(
  server: SyncServer,
  { email, syncKey }: PairingCode
): Promise<Required<VaultContent>> {
  const { payload } = await downloadRemoteVault(server, {
    email,
    syncKey,
    token: null
  })
  const state = createPairedState(email, syncKey)
  return {
    records: payload.records,
    documents: [createDocumentWrite(SYNC_STATE, state)]
  }
}
