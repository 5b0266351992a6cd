import type { Purchase } from '@sixfold/vault-core/premium/entitlement'
import { SAMPLE_OFFERS } from '../../dev/stand-ins/billingStandIn'
import type {
  Billing,
  Offer,
  PurchaseResult
} from '../../mobile-app/src/services/billing'

/** An Error makes the call reject. A test can change the script between calls. */
export interface BillingScript {
  offers: Offer[] | Error
  purchaseResult: PurchaseResult | Promise<PurchaseResult> | Error
  /** The result of `getPurchases` and `restore`. */
  purchases: Purchase[] | Error
}

/** A store that returns scripted results, and records what the app asked of it. */
export function createBillingFake() {
  const script: BillingScript = {
    offers: SAMPLE_OFFERS,
    purchaseResult: { status: 'cancelled' },
    purchases: []
  }
  const listeners = new Set<(purchase: Purchase) => void>()
  const requestedProductIds: string[] = []
  const finishedPurchases: Purchase[] = []
  const managedProductIds: string[] = []

  const service: Billing = {
    getOffers: () => playResult(script.offers),
    getPurchases: () => playResult(script.purchases),
    restore: () => playResult(script.purchases),
    purchase(productId) {
      requestedProductIds.push(productId)
      return playResult(script.purchaseResult)
    },
    async finishPurchase(purchase) {
      finishedPurchases.push(purchase)
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async openSubscriptionSettings(productId) {
      managedProductIds.push(productId)
    }
  }

  return {
    service,
    script,
    requestedProductIds,
    finishedPurchases,
    managedProductIds,
    announcePurchase(purchase: Purchase) {
      for (const listener of listeners) listener(purchase)
    }
  }
}

async function playResult<Result>(
  result: Result | Promise<Result> | Error
): Promise<Result> {
  if (result instanceof Error) throw result
  return result
}
