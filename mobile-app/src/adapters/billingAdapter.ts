import type { Purchase } from '@sixfold/vault-core/premium/entitlement'
import {
  isProductId,
  PRODUCT_IDS,
  type ProductId
} from '@sixfold/vault-core/premium/products'
import type * as Iap from 'react-native-iap'
import type { Billing, Offer, PurchaseResult } from '../services/billing'
import { getErrorCode } from './getErrorCode'

export type IapLibrary = Pick<
  typeof Iap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>

const ANDROID_PACKAGE_NAME = 'app.sixfold.vault'

export function createBillingAdapter(iap: IapLibrary): Billing {
  const listeners = new Set<(purchase: Purchase) => void>()
  const transactionsByReceipt = new Map<string, Iap.Purchase>()
  let openRequest: {
    productId: ProductId
    resolve: (result: PurchaseResult) => void
  } | null = null
  let hasListeners = false

  /** Runs before every call, because Google Play's service can disconnect and the library does not reconnect. */
  async function connectToStore(): Promise<void> {
    if (!hasListeners) {
      iap.purchaseUpdatedListener(handleTransaction)
      iap.purchaseErrorListener((error) => settleRequest(toFailure(error)))
      hasListeners = true
    }
    if (!(await iap.initConnection()))
      throw new Error('initConnection returned false')
  }

  function settleRequest(result: PurchaseResult): void {
    openRequest?.resolve(result)
    openRequest = null
  }

  function handleTransaction(transaction: Iap.Purchase): void {
    const purchase = registerPurchase(transaction)
    if (openRequest?.productId === transaction.productId)
      settleRequest(
        purchase ? { status: 'purchased', purchase } : { status: 'pending' }
      )
    else if (purchase) for (const listener of listeners) listener(purchase)
  }

  /** Null for a transaction that is not paid yet, or is for another product. */
  function registerPurchase(transaction: Iap.Purchase): Purchase | null {
    const { productId, purchaseToken, purchaseState, store } = transaction
    if (
      purchaseState !== 'purchased' ||
      !purchaseToken ||
      !isProductId(productId)
    )
      return null
    transactionsByReceipt.set(purchaseToken, transaction)
    return {
      store: store === 'apple' ? 'appStore' : 'googlePlay',
      productId,
      receipt: purchaseToken,
      willRenew: isRenewing(transaction)
    }
  }

  async function fetchSubscriptions(skus: string[]) {
    await connectToStore()
    return (await iap.fetchProducts({ skus, type: 'subs' })) ?? []
  }

  async function getPurchases(): Promise<Purchase[]> {
    await connectToStore()
    return (await iap.getAvailablePurchases())
      .sort((first, second) => second.transactionDate - first.transactionDate)
      .flatMap((transaction) => registerPurchase(transaction) ?? [])
  }

  return {
    getPurchases,

    async getOffers() {
      const products = await fetchSubscriptions(Object.values(PRODUCT_IDS))
      return products.flatMap((product) => toOffer(product) ?? [])
    },

    async purchase(sku) {
      const [product] = await fetchSubscriptions([sku])
      const offerToken = product && findBasePlan(product)?.offerTokenAndroid
      // The outcome arrives through the listeners. Only a request that could not start rejects.
      return new Promise((resolve) => {
        settleRequest({ status: 'cancelled' })
        openRequest = { productId: sku, resolve }
        iap
          .requestPurchase({
            type: 'subs',
            request: {
              apple: { sku },
              google: {
                skus: [sku],
                subscriptionOffers: offerToken ? [{ sku, offerToken }] : []
              }
            }
          })
          .catch((error: unknown) => settleRequest(toFailure(error)))
      })
    },

    async restore() {
      await connectToStore()
      await iap.restorePurchases()
      return getPurchases()
    },

    async finishPurchase({ receipt }) {
      const purchase = transactionsByReceipt.get(receipt)
      if (!purchase) return
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)
        return
      await iap.finishTransaction({ purchase, isConsumable: false })
      transactionsByReceipt.delete(receipt)
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    async openSubscriptionSettings(productId) {
      await connectToStore()
      await iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: ANDROID_PACKAGE_NAME
      })
    }
  }
}

type StoreProduct = Iap.Product | Iap.ProductSubscription

/** Google Play lists introductory offers too. The base plan is the one with a single pricing phase. */
function findBasePlan(product: StoreProduct) {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
  )
}

function toOffer(product: StoreProduct): Offer | null {
  const { price, displayPrice } = findBasePlan(product) ?? product
  if (!isProductId(product.id) || typeof price !== 'number') return null
  return { productId: product.id, price, displayPrice }
}

function isRenewing(transaction: Iap.Purchase): boolean {
  const renewalInfo =
    'renewalInfoIOS' in transaction ? transaction.renewalInfoIOS : null
  return renewalInfo?.willAutoRenew ?? transaction.isAutoRenewing
}

function toFailure(error: unknown): PurchaseResult {
  switch (getErrorCode(error)) {
    case 'user-cancelled':
      return { status: 'cancelled' }
    case 'deferred-payment':
    case 'pending':
      return { status: 'pending' }
    case 'already-owned':
    case 'duplicate-purchase':
      return { status: 'alreadyOwned' }
    default:
      return { status: 'failed' }
  }
}
