import type {
  zGetVaultRequest,
  zPutVaultRequest
} from '@sixfold/vault-core/api/generated/zod.gen'
import type { z } from 'zod'
import {
  authenticateAccount,
  DAY_MS,
  hasValidToken,
  parseEmail
} from './accounts'
import { getEntitlement } from './entitlements'
import {
  notifyChangeListeners,
  Refusal,
  type Account,
  type Credentials,
  type ServerState
} from './serverState'

const MAX_BLOB_BASE64_LENGTH = Math.ceil((16 * 1024 * 1024) / 3) * 4
const DELETION_DELAY_MS = 30 * DAY_MS

/** Returns the accepted token. Any is accepted before the first upload. */
export function authorizeVaultAccess(
  account: Account,
  { syncToken }: Credentials
): string {
  if (!syncToken || (account.vault && account.vault.syncToken !== syncToken))
    throw new Refusal('FORBIDDEN')
  if (account.vault) account.deletionScheduledAt = null
  return syncToken
}

function findAccountWithVault(state: ServerState, email: string): Account {
  const account = state.accountsByEmail.get(parseEmail(email))
  if (!account?.vault) throw new Refusal('FORBIDDEN')
  return account
}

export function getVault(
  state: ServerState,
  credentials: Credentials,
  { email, ifNoneMatch }: z.infer<typeof zGetVaultRequest>
) {
  const account =
    email && !hasValidToken(state, credentials)
      ? findAccountWithVault(state, email)
      : authenticateAccount(state, credentials)
  authorizeVaultAccess(account, credentials)
  if (!account.vault) return { etag: null, blob: null }
  const { etag, blob } = account.vault
  return { etag, blob: etag === ifNoneMatch ? null : blob }
}

export function putVault(
  state: ServerState,
  credentials: Credentials,
  { ifMatch, blob, newSyncToken }: z.infer<typeof zPutVaultRequest>
) {
  const account = authenticateAccount(state, credentials)
  const syncToken = authorizeVaultAccess(account, credentials)
  if (!getEntitlement(state, account).isPremium)
    throw new Refusal('PAYMENT_REQUIRED')
  if (blob.length > MAX_BLOB_BASE64_LENGTH)
    throw new Refusal('PAYLOAD_TOO_LARGE')
  const currentEtag = account.vault?.etag ?? null
  if (ifMatch !== currentEtag)
    throw new Refusal('PRECONDITION_FAILED', { currentEtag })

  const etag = `etag-${state.generateSequenceNumber()}`
  account.vault = { etag, blob, syncToken: newSyncToken ?? syncToken }
  notifyChangeListeners(state)
  return { etag }
}

export function deleteAccount(state: ServerState, credentials: Credentials) {
  const account = authenticateAccount(state, credentials)
  if (credentials.syncToken === null) {
    account.deletionScheduledAt ??= new Date(
      state.getTime() + DELETION_DELAY_MS
    ).toISOString()
    return { deletionScheduledAt: account.deletionScheduledAt }
  }
  authorizeVaultAccess(account, credentials)
  state.accountsByEmail.delete(account.email)
  notifyChangeListeners(state)
  return { deletionScheduledAt: null }
}
