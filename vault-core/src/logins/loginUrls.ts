import { getDomain, getHostname } from 'tldts'
import type { LoginContent } from '../vault/items'

const WEB_SCHEME_PATTERN = /^https?:\/\//i
/** A colon that starts a port number, as in `nas.local:5001`, does not end a scheme. */
const ANY_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i

/** Items are immutable, so an entry never goes stale. */
const domainsByLogin = new WeakMap<object, string[]>()

/** The `http` or `https` URL to open for what the user typed. Null for any other scheme and for text with no host. */
export function getWebUrl(text: string): string | null {
  const trimmedText = text.trim()
  const hasWebScheme = WEB_SCHEME_PATTERN.test(trimmedText)
  if (!hasWebScheme && ANY_SCHEME_PATTERN.test(trimmedText)) return null
  // Android matches schemes case-sensitively.
  const url = hasWebScheme
    ? trimmedText.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`
  return getHostname(url) ? url : null
}

/** The registrable domain, or the host where there is none, as for an IP address. Null when `text` is not a web URL. */
export function getSiteDomain(text: string): string | null {
  const url = getWebUrl(text)
  if (url === null) return null
  return getDomain(url, { allowPrivateDomains: true }) ?? getHostname(url)
}

export function listLoginDomains(login: Pick<LoginContent, 'urls'>): string[] {
  const cachedDomains = domainsByLogin.get(login)
  if (cachedDomains) return cachedDomains
  const domains = login.urls
    .map(getSiteDomain)
    .filter((domain) => domain !== null)
  domainsByLogin.set(login, domains)
  return domains
}

/** Without `https://` and a final slash. `http://` stays, because the user should see it. */
export function formatUrl(text: string): string {
  return text
    .trim()
    .replace(/^https:\/\//i, '')
    .replace(/\/$/, '')
}
