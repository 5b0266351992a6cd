import { createLoginContent } from '@sixfold/vault-core/vault/itemContent'
import type { LoginContent, NewItem } from '@sixfold/vault-core/vault/items'
import { SAMPLE_ITEMS } from './sampleItems'

const CREATED_AT = Date.UTC(2026, 8, 14, 10)

export const STRONG_PASSWORD = 'vK7#qm2Rz!eW9tb$Lx4n'

/** Every field has a default: a login for Demo and ann, with a strong password. */
export function buildLoginItem(
  fields: Partial<LoginContent> = {}
): NewItem<LoginContent> {
  return {
    content: createLoginContent({
      title: 'Demo',
      username: 'ann',
      password: STRONG_PASSWORD,
      createdAt: CREATED_AT,
      ...fields
    })
  }
}

const getCodeId = (issuer: string) => `code-${issuer}`

const LOGIN_FIELDS: Partial<LoginContent>[] = [
  {
    title: 'Cloudflare',
    username: 'ops@example.com',
    password: 'Tq8=xw4Hn@zR7kd+Vb2m',
    urls: ['https://dash.cloudflare.com'],
    otpEntryId: getCodeId('Cloudflare')
  },
  {
    title: 'Dropbox',
    username: 'ann@example.com',
    password: 'password123',
    urls: ['dropbox.com/login'],
    notes: 'Family plan, renews in March.',
    passwordChangedAt: Date.UTC(2024, 9, 3, 12),
    passwordHistory: [
      { password: 'Dropbox-2022!', replacedAt: Date.UTC(2024, 9, 3, 12) },
      { password: 'ann1990', replacedAt: Date.UTC(2022, 1, 17, 12) }
    ]
  },
  {
    title: 'Figma',
    username: 'ann@example.com',
    password: 'gZ5^pj9Wc-uF3ny%Ks6d',
    urls: ['figma.com']
  },
  {
    title: 'GitHub',
    username: 'ann-codes',
    password: 'Rm3?vx7Bq_hT5wz&Jc8p',
    urls: ['https://github.com/login', 'gist.github.com'],
    tags: ['Work'],
    otpEntryId: getCodeId('GitHub')
  },
  {
    title: 'Netflix',
    username: 'family@example.com',
    password: 'Lw6*dk2Yv#rN8qh!Xf4s',
    urls: ['netflix.com'],
    siteHasNoTwoFactor: true
  },
  {
    title: 'PayPal',
    username: 'ann@example.com',
    password: 'cH9$tb4Mx+jP6vr=Qz3k',
    urls: ['paypal.com']
  },
  {
    title: 'Reddit',
    username: 'ann_reads',
    password: 'Summer2024',
    urls: ['reddit.com']
  },
  {
    title: 'Spotify',
    username: 'ann@example.com',
    password: 'Lw6*dk2Yv#rN8qh!Xf4s',
    urls: ['spotify.com'],
    siteHasNoTwoFactor: true
  },
  {
    title: 'Stripe',
    username: 'billing@example.com',
    password: 'nD4@zs8Gf%wK2xj^Uh7t',
    urls: ['dashboard.stripe.com'],
    otpEntryId: getCodeId('Stripe')
  },
  {
    title: 'Twitch',
    username: 'ann_plays',
    password: 'Yp2-fq6Ce&mV9gx?Bw5r',
    urls: ['twitch.tv'],
    otpEntryId: getCodeId('Twitch')
  }
]

/** The sample items, and logins that link to their codes and cover every badge. */
export const SAMPLE_ITEMS_WITH_LOGINS: NewItem[] = [
  ...SAMPLE_ITEMS.map((item) =>
    item.content.type === 'otp'
      ? { ...item, id: getCodeId(item.content.issuer) }
      : item
  ),
  ...LOGIN_FIELDS.map((fields) => buildLoginItem(fields))
]
