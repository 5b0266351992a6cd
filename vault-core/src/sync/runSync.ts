import { eraseRemovalTraces } from '../travel/eraseRemovalTraces'
import type { VaultSession } from '../vault/VaultSession'
import { deleteSignInToken, readSignInToken } from './signInToken'
import { isSyncError } from './syncError'
import { SyncRun, type ConfirmedCopy, type SyncOptions } from './SyncRun'
import type { SyncServer } from './syncServer'

const MAX_ATTEMPT_COUNT = 5

/** Syncs once, and starts again whenever another device has uploaded first. */
export async function runSync(
  session: VaultSession,
  server: SyncServer,
  options: SyncOptions = {}
): Promise<ConfirmedCopy> {
  try {
    return await runUntilConfirmed(session, server, options)
  } finally {
    // It also follows a failed run, so an offline unlock completes it. After a failure here, the next run repeats it.
    await eraseRemovalTraces(session).catch(() => {})
  }
}

async function runUntilConfirmed(
  session: VaultSession,
  server: SyncServer,
  options: SyncOptions
): Promise<ConfirmedCopy> {
  const token = await readSignInToken(session)
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await new SyncRun(session, server, token, options).execute()
    } catch (error) {
      if (isSyncError(error, 'sign_in_required'))
        await discardRefusedToken(session, token)
      const canRestart =
        isSyncError(error, 'etag_mismatch') && attemptCount < MAX_ATTEMPT_COUNT
      if (!canRestart) throw error
    }
  }
}

/** Keeps a token that a new sign-in has stored in the meantime. */
async function discardRefusedToken(
  session: VaultSession,
  token: string | null
): Promise<void> {
  if (token !== null && token === (await readSignInToken(session)))
    await deleteSignInToken(session)
}
