import { buildLoginItem } from '../../../dev/sample-vault/sampleLogins'
import { LINKED_APP, UNLINKED_APP } from '../../../dev/stand-ins/sampleSite'
import type { Login } from '../vault/items'
import { listAppUrls } from './androidApp'
import { findMatchingLogins } from './matchItems'
import { createSiteRequester, type Requester } from './requester'
import { planLoginSave } from './saveLogin'
import { parseSite } from './site'

function buildLogin(url: string, fields: Partial<Login> = {}): Login {
  const { content } = buildLoginItem({ urls: [url], ...fields })
  return { ...content, id: url, updatedAt: 0, counter: 0, usedCodeIds: [] }
}

const isMatch = (savedUrl: string, requester: Requester) =>
  findMatchingLogins([buildLogin(savedUrl)], requester).length > 0

describe('a website', () => {
  it.each([
    ['https://example.com/login', 'https://example.com'],
    ['example.com', 'https://accounts.example.com/?next=1'],
    [' HTTPS://WWW.Example.COM ', 'example.com'],
    ['https://shop.example.co.uk', 'https://example.co.uk'],
    ['https://ann.github.io', 'https://docs.ann.github.io'],
    ['http://example.com', 'https://example.com'],
    ['http://192.168.1.1:8080', 'http://192.168.1.1']
  ])('saved as %s matches %s', (savedUrl, pageUrl) => {
    expect(isMatch(savedUrl, createSiteRequester([pageUrl]))).toBe(true)
  })

  it.each([
    ['https://example.com', 'https://example.com.evil.test'],
    ['https://example.com', 'https://evil-example.com'],
    ['https://example.com', 'https://example.com@evil.test'],
    ['https://example.com', 'https://evil.test\\@example.com'],
    ['https://example.com', 'https://evil.test/example.com'],
    ['https://example.com', 'https://evil.test#@example.com'],
    ['https://example.com', 'https://evil.test?@example.com'],
    ['https://apple.com', 'https://xn--pple-43d.com'],
    ['https://apple.com', 'https://\u0430pple.com'],
    ['https://ann.github.io', 'https://eve.github.io'],
    ['https://example.co.uk', 'https://evil.co.uk'],
    ['https://example.com', 'http://example.com'],
    ['example.com', 'http://example.com'],
    ['http://10.0.1.1', 'http://192.168.1.1'],
    ['androidapp://example.com', 'https://example.com'],
    ['', '']
  ])('saved as %s does not match %s', (savedUrl, pageUrl) => {
    expect(isMatch(savedUrl, createSiteRequester([pageUrl]))).toBe(false)
  })

  it('lists the login for the exact host first', () => {
    const logins = ['a.example.com', 'b.example.com'].map((url) =>
      buildLogin(url)
    )

    const matches = findMatchingLogins(
      logins,
      createSiteRequester(['b.example.com'])
    )

    expect(matches.map(({ id }) => id)).toEqual([
      'b.example.com',
      'a.example.com'
    ])
  })
})

describe('an Android app', () => {
  const requester: Requester = {
    kind: 'app',
    app: LINKED_APP,
    linkedSite: null
  }
  const appUrl = listAppUrls(LINKED_APP)[0]!

  it('matches a login that was saved for its certificate', () => {
    expect(isMatch(appUrl, requester)).toBe(true)
  })

  it('does not match with the same package name and another certificate', () => {
    const app = { ...LINKED_APP, fingerprints: UNLINKED_APP.fingerprints }

    expect(isMatch(appUrl, { ...requester, app })).toBe(false)
  })

  it('does not match a login that names only the package', () => {
    expect(isMatch('androidapp://com.example.mobile', requester)).toBe(false)
  })

  it('matches the logins of the site that lists it', () => {
    const linkedSite = parseSite('example.com')

    expect(isMatch('example.com', { ...requester, linkedSite })).toBe(true)
  })

  it.each(['example.com', appUrl])(
    'does not match %s while it shows an unverified page',
    (savedUrl) => {
      const claimedSite = parseSite('example.com')!

      expect(
        isMatch(savedUrl, { kind: 'unverified', app: LINKED_APP, claimedSite })
      ).toBe(false)
    }
  )
})

describe('planLoginSave', () => {
  const ann = buildLogin('example.com', { username: 'ann', password: 'old' })
  const bob = buildLogin('example.com', { username: 'bob', password: 'other' })

  it.each([
    ['update', 'a new password', [ann, bob], 'example.com', 'Ann', 'new'],
    ['none', 'the saved password', [ann], 'example.com', 'ann', 'old'],
    ['create', 'another user', [ann], 'example.com', 'eve', 'new'],
    ['create', 'a look-alike site', [ann], 'evil-example.com', 'ann', 'new'],
    ['update', 'no user name and one login', [ann], 'example.com', '', 'new'],
    [
      'create',
      'no user name and two logins',
      [ann, bob],
      'example.com',
      '',
      'new'
    ]
  ])('plans %s for %s', (action, _case, logins, site, username, password) => {
    const plan = planLoginSave(logins, createSiteRequester([site]), {
      username,
      password
    })

    expect(plan).toEqual(
      action === 'create' ? { action } : { action, login: ann }
    )
  })
})
