import { assertTravelModeOff } from '../travel/travelState'
import type { VaultSession } from '../vault/VaultSession'
import { downloadBlob } from './remoteVault'
import {
  deleteSignInToken,
  readSignInToken,
  writeSignInToken
} from './signInToken'
import { isSyncError, SyncError } from './syncError'
import { deriveSyncSecrets, generateSyncKey } from './syncKey'
import { callServer, type SyncServer } from './syncServer'
import { SYNC_STATE } from './syncState'

export async function requestSignInCode(
  server: SyncServer,
  body: { email: string; language: string }
): Promise<void> {
  await callServer(server, (client, signal) =>
    client.auth.requestCode({ body }, { signal })
  )
}

/** Signing in to another account discards the previous account's sync key. */
export async function signIn(
  session: VaultSession,
  server: SyncServer,
  body: { email: string; code: string }
): Promise<void> {
  const { email } = body
  if (email !== session.getDocument(SYNC_STATE).email)
    assertTravelModeOff(session, 'signIn with another email')
  const { token } = await callServer(server, (client, signal) =>
    client.auth.verifyCode({ body }, { signal })
  )
  await session.updateDocument(SYNC_STATE, (state) =>
    state.email === email ? {} : { ...SYNC_STATE.defaultValue, email }
  )
  await writeSignInToken(session, token)
}

/** Forgets the account and the sync key. The records stay, on this device and on the server. */
export async function signOut(session: VaultSession): Promise<void> {
  await session.updateDocument(SYNC_STATE, () => {
    assertTravelModeOff(session, 'signOut')
    return SYNC_STATE.defaultValue
  })
  await deleteSignInToken(session)
}

/** Throws SyncError `sign_in_required`. */
export async function readAccount(
  session: VaultSession
): Promise<{ email: string; token: string }> {
  const token = await readSignInToken(session)
  const { email } = session.getDocument(SYNC_STATE)
  if (token === null || email === null)
    throw new SyncError('sign_in_required', 'vault has no valid JWT')
  return { email, token }
}

/** The server accepts any sync token before an account's first upload, and refuses a random one afterwards. */
export async function hasRemoteVault(
  session: VaultSession,
  server: SyncServer
): Promise<boolean> {
  const credentials = {
    ...(await readAccount(session)),
    syncKey: generateSyncKey(server.crypto)
  }
  try {
    await downloadBlob(server, credentials, { expectedByteCount: 0 })
    return false
  } catch (error) {
    if (isSyncError(error, 'wrong_key')) return true
    throw error
  }
}

/**
 * Deletes the account and signs out. Without the current sync key the server only schedules the deletion, and its
 * Unix time in milliseconds is returned. Null means that the account is gone.
 */
export async function deleteAccount(
  session: VaultSession,
  server: SyncServer,
  language: string
): Promise<number | null> {
  assertTravelModeOff(session, 'deleteAccount')
  const { token } = await readAccount(session)
  const { syncKey } = session.getDocument(SYNC_STATE)
  const requestDeletion = (syncToken?: string) =>
    callServer(server, (client, signal) =>
      client.account.delete(
        { body: { language } },
        { context: { token, syncToken }, signal }
      )
    )

  const { deletionScheduledAt } = await requestDeletion(
    syncKey === null
      ? undefined
      : deriveSyncSecrets(server.crypto, syncKey).syncToken
  ).catch((error: unknown) => {
    if (isSyncError(error, 'wrong_key')) return requestDeletion()
    throw error
  })
  await signOut(session)
  return deletionScheduledAt === null ? null : Date.parse(deletionScheduledAt)
}
