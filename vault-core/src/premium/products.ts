export type BillingPeriod = 'monthly' | 'yearly'

/** The same in both stores. The server accepts no other. */
export const PRODUCT_IDS = {
  yearly: 'app.sixfold.vault.premium.yearly',
  monthly: 'app.sixfold.vault.premium.monthly'
} as const satisfies Record<BillingPeriod, string>

export type ProductId = (typeof PRODUCT_IDS)[BillingPeriod]

export function isProductId(id: string): id is ProductId {
  return id === PRODUCT_IDS.yearly || id === PRODUCT_IDS.monthly
}

export function getBillingPeriod(productId: ProductId): BillingPeriod {
  return productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly'
}

/** Rounded down, so that the paywall never overstates the saving. */
export function getYearlySavingPercent(
  monthlyPrice: number,
  yearlyPrice: number
): number {
  if (monthlyPrice <= 0) return 0
  return Math.max(
    0,
    Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice))
  )
}
