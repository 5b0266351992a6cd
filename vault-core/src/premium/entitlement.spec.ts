import {
  applyAccountVerdict,
  applyPurchaseVerdict,
  DAY_MS,
  ENTITLEMENT,
  getPremiumStatus,
  GRACE_PERIOD_MS,
  isRefreshDue,
  recordPurchase,
  type Entitlement,
  type Purchase,
  type Verdict
} from './entitlement'
import { PRODUCT_IDS } from './products'

const NOW = Date.UTC(2027, 0, 12)
const EXPIRES_AT = NOW + 30 * DAY_MS
const PURCHASE: Purchase = {
  store: 'googlePlay',
  productId: PRODUCT_IDS.monthly,
  receipt: 'receipt',
  willRenew: true
}
const ACTIVE: Verdict = { status: 'active', expiresAt: EXPIRES_AT }

function applyVerdict(entitlement: Entitlement, verdict: Verdict): Entitlement {
  return applyPurchaseVerdict(entitlement, {
    receipt: PURCHASE.receipt,
    verdict,
    now: NOW
  })
}

const free = ENTITLEMENT.defaultValue
const unverified = recordPurchase(free, PURCHASE, NOW)
const verified = applyVerdict(unverified, ACTIVE)

describe('getPremiumStatus', () => {
  it('is free on a new device', () => {
    expect(getPremiumStatus(free, NOW)).toBe('free')
  })

  it('is premium before the server has verified a purchase', () => {
    expect(getPremiumStatus(unverified, NOW)).toBe('premium')
  })

  it('is premium for 30 days past the known expiry', () => {
    expect(getPremiumStatus(verified, EXPIRES_AT + GRACE_PERIOD_MS)).toBe(
      'premium'
    )
  })

  it('is lapsed after those 30 days', () => {
    expect(getPremiumStatus(verified, EXPIRES_AT + GRACE_PERIOD_MS + 1)).toBe(
      'lapsed'
    )
  })

  it('reads a stored document of the first release', () => {
    const stored: Entitlement = JSON.parse(
      '{"purchase":{"store":"appStore","productId":"app.sixfold.vault.premium.yearly","receipt":"jws","willRenew":true,"isVerified":true},"purchaseGrant":{"expiresAt":1830000000000,"hasEnded":false},"accountGrant":null,"purchaseStartedAt":null,"checkedAt":1799000000000}'
    )

    expect(getPremiumStatus(stored, NOW)).toBe('premium')
  })
})

describe('recordPurchase', () => {
  it('does not revive an ended subscription from the same receipt', () => {
    const ended = applyVerdict(verified, { status: 'ended' })

    expect(getPremiumStatus(recordPurchase(ended, PURCHASE, NOW), NOW)).toBe(
      'lapsed'
    )
  })
})

describe('applyPurchaseVerdict', () => {
  it.each([
    ['ended', 'lapsed'],
    ['unknown', 'premium'],
    ['invalid', 'premium']
  ] as const)(
    'turns %s for a verified purchase into %s',
    (status, expected) => {
      expect(getPremiumStatus(applyVerdict(verified, { status }), NOW)).toBe(
        expected
      )
    }
  )

  it('withdraws premium for a receipt that was never valid', () => {
    expect(
      getPremiumStatus(applyVerdict(unverified, { status: 'invalid' }), NOW)
    ).not.toBe('premium')
  })

  it('ignores a late verdict for a receipt that has been replaced', () => {
    const renewed = recordPurchase(
      verified,
      { ...PURCHASE, receipt: 'newer' },
      NOW
    )

    expect(applyVerdict(renewed, { status: 'ended' })).toBe(renewed)
  })

  it('also ends the account grant that came from the refunded purchase', () => {
    const bound = applyAccountVerdict(verified, { verdict: ACTIVE, now: NOW })

    expect(
      getPremiumStatus(applyVerdict(bound, { status: 'ended' }), NOW)
    ).toBe('lapsed')
  })
})

describe('applyAccountVerdict', () => {
  it('grants premium without a purchase on this device', () => {
    expect(
      getPremiumStatus(
        applyAccountVerdict(free, { verdict: ACTIVE, now: NOW }),
        NOW
      )
    ).toBe('premium')
  })

  it.each([
    ['free', free],
    ['premium', verified]
  ])(
    'leaves a %s device unchanged for an account without premium',
    (expected, entitlement) => {
      const updated = applyAccountVerdict(entitlement, {
        verdict: { status: 'ended' },
        now: NOW
      })

      expect(getPremiumStatus(updated, NOW)).toBe(expected)
    }
  )
})

describe('isRefreshDue', () => {
  it.each([
    ['a free device', free, NOW, false],
    ['an unverified purchase', unverified, NOW, true],
    [
      'a purchase without a result',
      { ...free, purchaseStartedAt: NOW },
      NOW,
      true
    ],
    ['a purchase verified today', verified, NOW + DAY_MS - 1, false],
    ['a purchase verified a day ago', verified, NOW + DAY_MS, true],
    ['a clock that was set back', verified, NOW - 2 * DAY_MS, true]
  ])('decides for %s', (_name, entitlement, now, expected) => {
    expect(isRefreshDue(entitlement, { now, isSignedIn: false })).toBe(expected)
  })

  it('is due for a free device that is signed in', () => {
    expect(
      isRefreshDue({ ...free, checkedAt: NOW }, { now: NOW, isSignedIn: true })
    ).toBe(true)
  })
})
