import { isApiError, type ApiClient } from '../api/apiClient'
import { runWithTimeout } from '../sync/requestTimeout'
import type { Purchase, Verdict } from './entitlement'

/** With a `token`, the server also binds the purchase to that account. */
export async function fetchPurchaseVerdict(
  client: ApiClient,
  purchase: Purchase,
  token?: string
): Promise<Verdict> {
  const body = { store: purchase.store, receipt: purchase.receipt }
  try {
    const response = await runWithTimeout((signal) =>
      client.entitlement.verify({ body }, { context: { token }, signal })
    )
    return toVerdict(response)
  } catch (error) {
    const code = isApiError(error) ? error.code : null
    // A purchase needs no account, so a rejected token must not block its verification.
    if (code === 'UNAUTHORIZED' && token !== undefined)
      return fetchPurchaseVerdict(client, purchase)
    return { status: code === 'INVALID_RECEIPT' ? 'invalid' : 'unknown' }
  }
}

export async function fetchAccountVerdict(
  client: ApiClient,
  token: string
): Promise<Verdict> {
  try {
    const response = await runWithTimeout((signal) =>
      client.entitlement.get({ body: {} }, { context: { token }, signal })
    )
    return toVerdict(response)
  } catch {
    return { status: 'unknown' }
  }
}

function toVerdict({ expiresAt }: { expiresAt: string | null }): Verdict {
  return expiresAt === null
    ? { status: 'ended' }
    : { status: 'active', expiresAt: Date.parse(expiresAt) }
}
