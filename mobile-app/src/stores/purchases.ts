import {
  applyAccountVerdict,
  applyPurchaseVerdict,
  isRefreshDue,
  recordPurchase,
  type Entitlement,
  type Purchase,
  type Verdict
} from '@sixfold/vault-core/premium/entitlement'
import type { ProductId } from '@sixfold/vault-core/premium/products'
import { readSignInToken } from '@sixfold/vault-core/sync/signInToken'
import { reportError } from '../components/reportError'
import type { PurchaseResult } from '../services/billing'
import { loadApiClient } from './apiClient'
import { getEntitlement, getPremiumStore, isPremium } from './premiumStore'
import type { SessionScope } from './scopes'

/** Opens the store's sheet and saves a paid purchase, which unlocks premium. Call `verifyPurchase` next. */
export async function buyPremium(
  scope: SessionScope,
  productId: ProductId
): Promise<PurchaseResult['status']> {
  // Saved first, so that the next launch asks the store if the process ends while the sheet is open.
  const { purchaseStartedAt } = getEntitlement(scope.app)
  await updateEntitlement(scope, (entitlement, now) => ({
    ...entitlement,
    purchaseStartedAt: now
  }))

  const result = await scope.services.billing
    .purchase(productId)
    .catch((): PurchaseResult => ({ status: 'failed' }))
  if (result.status === 'purchased') await savePurchase(scope, result.purchase)
  // After a failure the store may still have charged, so only a cancellation withdraws the marker.
  if (result.status === 'cancelled')
    await updateEntitlement(scope, (entitlement) => ({
      ...entitlement,
      purchaseStartedAt
    }))
  return result.status
}

export async function restorePremium(
  scope: SessionScope
): Promise<'restored' | 'notFound' | 'storeUnreachable'> {
  const purchases = await scope.services.billing.restore().catch(() => null)
  if (!purchases) return 'storeUnreachable'
  if (purchases[0]) await savePurchase(scope, purchases[0])
  await verifyPurchase(scope)
  return isPremium(scope.app) ? 'restored' : 'notFound'
}

/** Sends the saved receipt to the server. An `unknown` verdict changes nothing, and the next refresh sends it again. */
export async function verifyPurchase(
  scope: SessionScope
): Promise<Verdict['status']> {
  const { purchase } = getEntitlement(scope.app)
  if (!purchase) return 'unknown'

  const { fetchPurchaseVerdict } = await loadVerdictFunctions()
  const verdict = await fetchPurchaseVerdict(
    await loadApiClient(scope.services),
    purchase,
    await readToken(scope)
  )
  await updateEntitlement(scope, (entitlement, now) =>
    applyPurchaseVerdict(entitlement, {
      receipt: purchase.receipt,
      verdict,
      now
    })
  )
  // Finishing does not wait for the server, whose outage would otherwise end in Google Play's automatic refund.
  // The store reports a purchase again until it is finished, so the next refresh repeats a failed call.
  if (verdict.status !== 'invalid')
    await scope.services.billing.finishPurchase(purchase).catch(() => {})
  return verdict.status
}

/**
 * Resends the receipt, which binds it to the signed-in account, and reads that account's entitlement. Resolves to
 * whether the device is premium. An unreachable store or server does not reject.
 */
export async function refreshEntitlement(
  scope: SessionScope
): Promise<boolean> {
  const purchases = await scope.services.billing.getPurchases().catch(() => [])
  if (purchases[0]) await savePurchase(scope, purchases[0])
  await verifyPurchase(scope)

  const token = await readToken(scope)
  if (token !== undefined) {
    const { fetchAccountVerdict } = await loadVerdictFunctions()
    const verdict = await fetchAccountVerdict(
      await loadApiClient(scope.services),
      token
    )
    await updateEntitlement(scope, (entitlement, now) =>
      applyAccountVerdict(entitlement, { verdict, now })
    )
  }
  return isPremium(scope.app)
}

/** Until the vault locks, saves what the store announces, and refreshes when due: now, on resume and on reconnect. */
export function watchPurchases(scope: SessionScope): void {
  const { appLifecycle, billing, clock, network } = scope.services
  let isRefreshing = false

  async function refreshIfDue(): Promise<void> {
    if (isRefreshing || !network.isOnline()) return
    isRefreshing = true
    try {
      const isSignedIn = (await readToken(scope)) !== undefined
      const now = clock.getTime()
      if (isRefreshDue(getEntitlement(scope.app), { now, isSignedIn }))
        await refreshEntitlement(scope)
    } catch (error) {
      reportError(error)
    } finally {
      isRefreshing = false
    }
  }

  const unsubscribeFunctions = [
    billing.subscribe((purchase) => {
      savePurchase(scope, purchase)
        .then(() => verifyPurchase(scope))
        .catch(reportError)
    }),
    network.subscribe(() => void refreshIfDue()),
    appLifecycle.subscribe((state) => {
      if (state === 'active') void refreshIfDue()
    })
  ]
  for (const unsubscribe of unsubscribeFunctions)
    scope.session.onLock(unsubscribe)
  void refreshIfDue()
}

function savePurchase(scope: SessionScope, purchase: Purchase): Promise<void> {
  return updateEntitlement(scope, (entitlement, now) =>
    recordPurchase(entitlement, purchase, now)
  )
}

function updateEntitlement(
  { app, services }: SessionScope,
  update: (entitlement: Entitlement, now: number) => Entitlement
): Promise<void> {
  return getPremiumStore(app)
    .getState()
    .updateEntitlement((entitlement) =>
      update(entitlement, services.clock.getTime())
    )
}

/** The vault can lock while the store's sheet is open, and the purchase then completes without the account. */
async function readToken({
  session
}: SessionScope): Promise<string | undefined> {
  if (session.isLocked) return undefined
  return (await readSignInToken(session)) ?? undefined
}

function loadVerdictFunctions() {
  return import('@sixfold/vault-core/premium/fetchVerdicts')
}
