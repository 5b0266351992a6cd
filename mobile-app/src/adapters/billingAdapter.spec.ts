import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import type * as Iap from 'react-native-iap'
import { createBillingAdapter, type IapLibrary } from './billingAdapter'

const TRANSACTION: Iap.PurchaseAndroid = {
  id: 'order',
  productId: PRODUCT_IDS.yearly,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  isAutoRenewing: true,
  quantity: 1,
  store: 'google',
  transactionDate: 1
}

function buildPlayOffer(id: string, prices: number[]): Iap.SubscriptionOffer {
  return {
    id,
    type: 'promotional',
    offerTokenAndroid: id,
    price: prices[0]!,
    displayPrice: `$${prices[0]}`,
    pricingPhasesAndroid: {
      pricingPhaseList: prices.map((price) => ({
        billingCycleCount: 0,
        billingPeriod: 'P1Y',
        formattedPrice: `$${price}`,
        priceAmountMicros: String(price * 1e6),
        priceCurrencyCode: 'USD',
        recurrenceMode: 1
      }))
    }
  }
}

const PRODUCT: Iap.ProductSubscriptionAndroid = {
  id: PRODUCT_IDS.yearly,
  platform: 'android',
  type: 'subs',
  title: 'Premium',
  nameAndroid: 'Premium',
  description: '',
  currency: 'USD',
  price: 5,
  displayPrice: '$5',
  subscriptionOffers: [
    buildPlayOffer('introductory', [5, 20]),
    buildPlayOffer('base', [20])
  ]
}

/** `outcome` is what the library sends to its listeners after `requestPurchase`. */
function createAdapter(outcome: Iap.Purchase | { code: string } = TRANSACTION) {
  const subscription = { remove() {} }
  const listeners = {
    onPurchase: (_transaction: Iap.Purchase) => {},
    onError: (_error: Iap.PurchaseError) => {}
  }
  const iap = {
    initConnection: jest.fn(async () => true),
    fetchProducts: async () => [PRODUCT],
    getAvailablePurchases: jest.fn(async (): Promise<Iap.Purchase[]> => [
      TRANSACTION
    ]),
    restorePurchases: async () => {},
    finishTransaction: jest.fn(async () => {}),
    deepLinkToSubscriptions: async () => {},
    requestPurchase: jest.fn(async () => {
      if ('code' in outcome) listeners.onError(outcome as Iap.PurchaseError)
      else listeners.onPurchase(outcome)
      return null
    }),
    purchaseUpdatedListener(listener) {
      listeners.onPurchase = listener
      return subscription
    },
    purchaseErrorListener(listener) {
      listeners.onError = listener
      return subscription
    }
  } satisfies IapLibrary
  return { billing: createBillingAdapter(iap), iap, listeners }
}

describe('createBillingAdapter', () => {
  it('does not connect to the store for a subscriber alone', () => {
    const { billing, iap } = createAdapter()

    billing.subscribe(() => {})

    expect(iap.initConnection).not.toHaveBeenCalled()
  })

  it('offers the recurring price of the base plan', async () => {
    expect(await createAdapter().billing.getOffers()).toEqual([
      { productId: PRODUCT_IDS.yearly, price: 20, displayPrice: '$20' }
    ])
  })

  it('buys the base plan', async () => {
    const { billing, iap } = createAdapter()
    const sku = PRODUCT_IDS.yearly

    await billing.purchase(sku)

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku },
        google: {
          skus: [sku],
          subscriptionOffers: [{ sku, offerToken: 'base' }]
        }
      }
    })
  })

  it('resolves a purchase from the listener', async () => {
    expect(await createAdapter().billing.purchase(PRODUCT_IDS.yearly)).toEqual({
      status: 'purchased',
      purchase: {
        store: 'googlePlay',
        productId: PRODUCT_IDS.yearly,
        receipt: 'token',
        willRenew: true
      }
    })
  })

  it.each([
    ['pending', { ...TRANSACTION, purchaseState: 'pending' as const }],
    ['pending', { code: 'deferred-payment' }],
    ['cancelled', { code: 'user-cancelled' }],
    ['alreadyOwned', { code: 'already-owned' }],
    ['failed', { code: 'network-error' }]
  ])('reports %s for outcome %#', async (status, outcome) => {
    expect(
      await createAdapter(outcome).billing.purchase(PRODUCT_IDS.yearly)
    ).toEqual({ status })
  })

  it('passes a renewal to subscribers', async () => {
    const { billing, listeners } = createAdapter()
    const listener = jest.fn()
    billing.subscribe(listener)
    await billing.getPurchases()

    listeners.onPurchase({ ...TRANSACTION, purchaseToken: 'renewed' })

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ receipt: 'renewed' })
    )
  })

  it('leaves an unpaid purchase out of a restore', async () => {
    const { billing, iap } = createAdapter()
    iap.getAvailablePurchases.mockResolvedValue([
      { ...TRANSACTION, purchaseState: 'pending' }
    ])

    expect(await billing.restore()).toEqual([])
  })

  it('finishes a purchase without consuming it', async () => {
    const { billing, iap } = createAdapter()
    const [purchase] = await billing.getPurchases()

    await billing.finishPurchase(purchase!)

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: TRANSACTION,
      isConsumable: false
    })
  })
})
