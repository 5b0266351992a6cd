import type { Purchase } from '@sixfold/vault-core/premium/entitlement'
import type { ProductId } from '@sixfold/vault-core/premium/products'

export interface Offer {
  productId: ProductId
  /** The recurring price, in the currency of the user's store. */
  price: number
  /** The same price as the store formats it. */
  displayPrice: string
}

/** `pending` awaits an approval or a cash payment, and arrives later through `subscribe` or `getPurchases`. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' | 'failed' }

/** The phone's app store. The first call connects to it, and a call rejects when the store cannot be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>
  purchase(productId: ProductId): Promise<PurchaseResult>
  /** The active subscriptions, unfinished ones included. It never prompts. */
  getPurchases(): Promise<Purchase[]>
  /** As `getPurchases`, after a synchronisation that may ask the user to sign in to the store. */
  restore(): Promise<Purchase[]>
  /** Confirms the delivery. Google Play refunds a purchase that is unfinished after three days. */
  finishPurchase(purchase: Purchase): Promise<void>
  /** Renewals and approved purchases. Subscribing does not connect. Returns the function that unsubscribes. */
  subscribe(listener: (purchase: Purchase) => void): () => void
  openSubscriptionSettings(productId: ProductId): Promise<void>
}
