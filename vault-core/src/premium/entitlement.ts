import type { z } from 'zod'
import type { zStoreName } from '../api/generated/zod.gen'
import { defineDocument } from '../vault/documents'
import { getBillingPeriod, type ProductId } from './products'

export const DAY_MS = 24 * 60 * 60 * 1000
/** How long premium outlasts its known expiry while the server gives no answer. */
export const GRACE_PERIOD_MS = 30 * DAY_MS
const PERIOD_DAY_COUNTS = { monthly: 31, yearly: 366 }

export type StoreName = z.infer<typeof zStoreName>

/** A subscription that the phone's store reports as paid. */
export interface Purchase {
  store: StoreName
  productId: ProductId
  /** The App Store's signed transaction, or the Google Play purchase token. */
  receipt: string
  willRenew: boolean
}

export interface Grant {
  /** The known end of the paid period, in Unix milliseconds. */
  expiresAt: number
  /** The server has reported an expiry or a refund. */
  hasEnded: boolean
}

export interface Entitlement {
  /** The latest purchase on this device. `isVerified` means that the server has answered for it. */
  purchase: (Purchase & { isVerified: boolean }) | null
  purchaseGrant: Grant | null
  /** From the sync account, which may have paid in the other store. */
  accountGrant: Grant | null
  /** When a purchase began whose result has not arrived: it awaits approval, or the app was closed. */
  purchaseStartedAt: number | null
  /** When the server last answered. */
  checkedAt: number | null
}

/** A device document: every vault on the device has the same entitlement. */
export const ENTITLEMENT = defineDocument<Entitlement>('entitlement', {
  purchase: null,
  purchaseGrant: null,
  accountGrant: null,
  purchaseStartedAt: null,
  checkedAt: null
})

/** The server's answer. `ended` is an expiry or a refund, and `unknown` any failure to get an answer. */
export type Verdict =
  | { status: 'active'; expiresAt: number }
  | { status: 'ended' | 'invalid' | 'unknown' }

export type PremiumStatus = 'free' | 'premium' | 'lapsed'

export function isGrantActive(
  grant: Grant | null,
  now: number
): grant is Grant {
  return (
    grant !== null &&
    !grant.hasEnded &&
    now <= grant.expiresAt + GRACE_PERIOD_MS
  )
}

export function getPremiumStatus(
  { purchaseGrant, accountGrant }: Entitlement,
  now: number
): PremiumStatus {
  const grants = [purchaseGrant, accountGrant]
  if (grants.some((grant) => isGrantActive(grant, now))) return 'premium'
  return grants.some((grant) => grant !== null) ? 'lapsed' : 'free'
}

/** The store's report grants one period at once, so that a purchase does not depend on the server being reachable. */
export function recordPurchase(
  entitlement: Entitlement,
  purchase: Purchase,
  now: number
): Entitlement {
  if (entitlement.purchase?.receipt === purchase.receipt)
    return {
      ...entitlement,
      purchase: { ...entitlement.purchase, ...purchase },
      purchaseStartedAt: null
    }

  const dayCount = PERIOD_DAY_COUNTS[getBillingPeriod(purchase.productId)]
  return {
    ...entitlement,
    purchase: { ...purchase, isVerified: false },
    purchaseGrant: { expiresAt: now + dayCount * DAY_MS, hasEnded: false },
    purchaseStartedAt: null
  }
}

export function applyPurchaseVerdict(
  entitlement: Entitlement,
  { receipt, verdict, now }: { receipt: string; verdict: Verdict; now: number }
): Entitlement {
  const { purchase, purchaseGrant, accountGrant } = entitlement
  if (purchase?.receipt !== receipt || verdict.status === 'unknown')
    return entitlement
  // Only an expiry or a refund ends a subscription that the server has accepted before.
  if (verdict.status === 'invalid' && purchase.isVerified)
    return { ...entitlement, checkedAt: now }

  const isSameSubscription =
    accountGrant?.expiresAt === purchaseGrant?.expiresAt
  return {
    ...entitlement,
    purchase: { ...purchase, isVerified: true },
    purchaseGrant: updateGrant(purchaseGrant, verdict),
    // A device that has signed out would otherwise keep a refunded subscription through its account grant.
    accountGrant:
      accountGrant && isSameSubscription
        ? updateGrant(accountGrant, verdict)
        : accountGrant,
    checkedAt: now
  }
}

export function applyAccountVerdict(
  entitlement: Entitlement,
  { verdict, now }: { verdict: Verdict; now: number }
): Entitlement {
  if (verdict.status === 'unknown') return entitlement
  return {
    ...entitlement,
    accountGrant: updateGrant(entitlement.accountGrant, verdict),
    checkedAt: now
  }
}

function updateGrant(grant: Grant | null, verdict: Verdict): Grant | null {
  if (verdict.status === 'active')
    return { expiresAt: verdict.expiresAt, hasEnded: false }
  return grant && { ...grant, hasEnded: true }
}

/** False for a device that has neither a purchase nor an account, which therefore makes no request. */
export function isRefreshDue(
  entitlement: Entitlement,
  { now, isSignedIn }: { now: number; isSignedIn: boolean }
): boolean {
  const { purchase, purchaseStartedAt, checkedAt } = entitlement
  if (purchaseStartedAt !== null && now - purchaseStartedAt <= GRACE_PERIOD_MS)
    return true
  if (purchase && !purchase.isVerified) return true
  if (isSignedIn && getPremiumStatus(entitlement, now) !== 'premium')
    return true
  if (!purchase && !isSignedIn) return false
  // The absolute difference also covers a clock that was set back.
  return checkedAt === null || Math.abs(now - checkedAt) >= DAY_MS
}
