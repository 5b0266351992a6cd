import type { Clock } from '@sixfold/vault-core/platform/clock'
import {
  DAY_MS,
  type Purchase,
  type StoreName
} from '@sixfold/vault-core/premium/entitlement'
import {
  getBillingPeriod,
  PRODUCT_IDS,
  type ProductId
} from '@sixfold/vault-core/premium/products'
import { createStore } from 'zustand/vanilla'
import type { Billing, Offer } from '../../mobile-app/src/services/billing'

export const SAMPLE_OFFERS: Offer[] = [
  { productId: PRODUCT_IDS.yearly, price: 19.99, displayPrice: '$19.99' },
  { productId: PRODUCT_IDS.monthly, price: 2.99, displayPrice: '$2.99' }
]

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed'

/** Takes the body of the store mocks' `POST /receipts`. */
export type IssueReceipt = (request: {
  store: StoreName
  productId: ProductId
  expiresAt: string
}) => string | Promise<string>

interface BillingState {
  outcome: PurchaseOutcome
  isStoreReachable: boolean
  pendingProductId: ProductId | null
  subscription: { purchase: Purchase; expiresAt: number } | null
  callCount: number
}

export function createBillingStandIn({
  clock,
  platform,
  issueReceipt
}: {
  clock: Clock
  platform: 'ios' | 'android'
  issueReceipt: IssueReceipt
}) {
  const storeName = platform === 'ios' ? 'appStore' : 'googlePlay'
  const listeners = new Set<(purchase: Purchase) => void>()
  const store = createStore<BillingState>(() => ({
    outcome: 'purchased',
    isStoreReachable: true,
    pendingProductId: null,
    subscription: null,
    callCount: 0
  }))

  function connectToStore(): BillingState {
    store.setState(({ callCount }) => ({ callCount: callCount + 1 }))
    if (!store.getState().isStoreReachable)
      throw new Error('The simulated store is unreachable')
    return store.getState()
  }

  async function startSubscription(productId: ProductId, dayCount?: number) {
    const periodDayCount = getBillingPeriod(productId) === 'yearly' ? 365 : 30
    const expiresAt = clock.getTime() + (dayCount ?? periodDayCount) * DAY_MS
    const receipt = await issueReceipt({
      store: storeName,
      productId,
      expiresAt: new Date(expiresAt).toISOString()
    })
    const purchase: Purchase = {
      store: storeName,
      productId,
      receipt,
      willRenew: true
    }
    store.setState({
      subscription: { purchase, expiresAt },
      pendingProductId: null
    })
    return purchase
  }

  async function getPurchases(): Promise<Purchase[]> {
    const { subscription } = connectToStore()
    return subscription && subscription.expiresAt > clock.getTime()
      ? [subscription.purchase]
      : []
  }

  async function sendTransaction(productId: ProductId, dayCount?: number) {
    const purchase = await startSubscription(productId, dayCount)
    for (const listener of listeners) listener(purchase)
  }

  const service: Billing = {
    getPurchases,
    restore: getPurchases,
    async getOffers() {
      connectToStore()
      return SAMPLE_OFFERS
    },
    async purchase(productId) {
      const { outcome } = connectToStore()
      if (outcome === 'purchased')
        return { status: outcome, purchase: await startSubscription(productId) }
      if (outcome === 'pending') store.setState({ pendingProductId: productId })
      return { status: outcome }
    },
    async finishPurchase() {
      connectToStore()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async openSubscriptionSettings() {
      connectToStore()
    }
  }

  return {
    service,
    store,
    setOutcome: (outcome: PurchaseOutcome) => store.setState({ outcome }),
    setStoreReachable: (isStoreReachable: boolean) =>
      store.setState({ isStoreReachable }),
    getCallCount: () => store.getState().callCount,
    /** Gives the store account a subscription without telling the app, as before a reinstall. */
    startSubscription,
    /** Announces a renewal or an approved purchase. With a negative `dayCount`, the server finds it expired. */
    sendTransaction
  }
}
