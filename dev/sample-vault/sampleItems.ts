import {
  parseOtpAccount,
  type RawOtpAccount
} from '@sixfold/vault-core/otp/otpAccount'
import { createOtpItem } from '@sixfold/vault-core/vault/itemContent'
import type { NewItem, OtpContent } from '@sixfold/vault-core/vault/items'

const DAY_MS = 86_400_000
const DEFAULT_CREATED_AT = Date.UTC(2026, 10, 2, 10)

export const SAMPLE_OTP_URI =
  'otpauth://totp/Demo:ann?secret=JBSWY3DPEHPK3PXP&issuer=Demo'

export type OtpItemFields = RawOtpAccount &
  Partial<
    Pick<
      OtpContent,
      'createdAt' | 'notes' | 'pinned' | 'tags' | 'trashedAt' | 'travelSafe'
    >
  >

/** Every field has a default: a TOTP entry for Demo and ann. */
export function buildOtpItem(fields: OtpItemFields = {}): NewItem<OtpContent> {
  const {
    otpType,
    issuer = 'Demo',
    label = 'ann',
    secret = 'JBSWY3DPEHPK3PXP',
    algorithm,
    digits,
    period,
    counter,
    ...content
  } = fields
  return createOtpItem(
    parseOtpAccount({
      otpType,
      issuer,
      label,
      secret,
      algorithm,
      digits,
      period,
      counter
    }),
    { createdAt: DEFAULT_CREATED_AT, ...content }
  )
}

const SAMPLE_ENTRIES: OtpItemFields[] = [
  {
    issuer: 'GitHub',
    label: 'ann-codes',
    secret: 'KRUGS4ZANFZSAYJAM5UXI2DVMIQGWZLZ',
    tags: ['Work'],
    pinned: true
  },
  {
    issuer: 'Google',
    label: 'ann@example.com',
    secret: 'M5XW6Z3MMUQHGYLNOBWGKIDTMVRXEZLU',
    tags: ['Personal'],
    pinned: true
  },
  {
    issuer: 'Cloudflare',
    label: 'ops@example.com',
    secret: 'MNWG65LEMZWGC4TFEBZWC3LQNRSSAMBR',
    tags: ['Work'],
    notes: 'Shared with the on-call team.'
  },
  {
    issuer: 'Discord',
    label: 'ann',
    secret: 'MRUXGY3POJSCA43BNVYGYZJANNSXSMBS',
    tags: ['Personal']
  },
  {
    issuer: 'Office VPN',
    label: 'a.lee',
    secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
    otpType: 'hotp',
    counter: 2,
    tags: ['Work']
  },
  {
    issuer: 'Steam',
    label: 'ann_plays',
    secret: 'ON2GKYLNEBZWC3LQNRSSA23FPEQDAMZT',
    otpType: 'steam',
    tags: ['Personal']
  },
  {
    issuer: 'PayPal',
    label: 'ann@example.com',
    secret: 'OBQXS4DBNQQHGYLNOBWGKIDLMV4SAMBU',
    tags: ['Finance']
  },
  {
    issuer: 'Stripe',
    label: 'billing@example.com',
    secret: 'ON2HE2LQMUQHGYLNOBWGKIDLMV4SAMBV',
    tags: ['Work', 'Finance']
  },
  {
    issuer: 'Société Générale',
    label: 'Compte courant',
    secret: 'ONXWG2LFORSSA43BNVYGYZJANNSXSMBW',
    algorithm: 'SHA256',
    digits: 8,
    period: 60,
    tags: ['Finance']
  },
  {
    issuer: 'Twitch',
    label: 'ann_plays',
    secret: 'OR3WS5DDNAQHGYLNOBWGKIDLMV4SAMBX'
  }
]

export const SAMPLE_ITEMS: NewItem[] = SAMPLE_ENTRIES.map((fields, index) =>
  buildOtpItem({ createdAt: DEFAULT_CREATED_AT + index * DAY_MS, ...fields })
)
