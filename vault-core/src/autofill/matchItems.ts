import type { ItemIndex } from '../vault/ItemIndex'
import type { Login, OtpEntry } from '../vault/items'
import { listAppUrls } from './androidApp'
import { listVerifiedSites, type Requester } from './requester'
import { isSiteMatch, parseSite, type Site } from './site'

/** The logins that may be filled without a warning. Those for the exact host come first. */
export function findMatchingLogins(
  logins: readonly Login[],
  requester: Requester
): Login[] {
  const sites = listVerifiedSites(requester)
  const appUrls = requester.kind === 'app' ? listAppUrls(requester.app) : []
  const exactMatches: Login[] = []
  const domainMatches: Login[] = []
  for (const login of logins) {
    const matchedSites = listMatchedSites(login, sites)
    const isExactMatch =
      login.urls.some((url) => appUrls.includes(url)) ||
      matchedSites.some(({ host }) => host === sites[0]?.host)
    if (isExactMatch) exactMatches.push(login)
    else if (matchedSites.length > 0) domainMatches.push(login)
  }
  return [...exactMatches, ...domainMatches]
}

/** The codes of the matching logins. An issuer's name alone identifies no site. */
export function findMatchingCodes(
  items: ItemIndex,
  requester: Requester
): OtpEntry[] {
  const entries = findMatchingLogins(
    items.listItems('login'),
    requester
  ).flatMap((login) => findLinkedCode(items, login) ?? [])
  return [...new Set(entries)]
}

export function findLinkedCode(
  items: ItemIndex,
  { otpEntryId }: Login
): OtpEntry | null {
  const entry = otpEntryId === null ? undefined : items.getItem(otpEntryId)
  return entry?.type === 'otp' && entry.trashedAt === null ? entry : null
}

export function listLoginSites(login: Login): Site[] {
  return login.urls.flatMap((url) => parseSite(url) ?? [])
}

function listMatchedSites(login: Login, requestingSites: Site[]): Site[] {
  // Parsing a URL is slow, and a text search rules out nearly every login.
  const urlText = login.urls.join(' ').toLowerCase()
  if (!requestingSites.some(({ domain }) => urlText.includes(domain))) return []
  return listLoginSites(login).filter((savedSite) =>
    requestingSites.some((site) => isSiteMatch(savedSite, site))
  )
}
