import { getDomain, getHostname } from 'tldts'
import type { LoginContent } from '../vault/items'

const WEB_SCHEME_PATTERN = /^https?:\/\//i
/** A colon that starts a port number, as in `nas.local:5001`, does not end a scheme. */
const ANY_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i

/** Items are immutable, so an entry never goes stale. */
const domainsByLogin = new WeakMap<object, string[]>()

/** Null for a scheme other than `http` and `https`. */
function addWebScheme(text: string): string | null {
  const trimmedText = text.trim()
  const scheme = WEB_SCHEME_PATTERN.exec(trimmedText)?.[0]
  // Android matches schemes case-sensitively.
  if (scheme) return scheme.toLowerCase() + trimmedText.slice(scheme.length)
  return ANY_SCHEME_PATTERN.test(trimmedText) ? null : `https://${trimmedText}`
}

/** The `http` or `https` URL to open for what the user typed. Null for any other scheme and for text with no host. */
export function getWebUrl(text: string): string | null {
  const url = addWebScheme(text)
  return url !== null && getHostname(url) ? url : null
}

/** The registrable domain, or the host where there is none, as for an IP address. Null when `text` is not a web URL. */
export function getSiteDomain(text: string): string | null {
  const url = addWebScheme(text)
  if (url === null) return null
  return (
    getDomain(url, { allowPrivateDomains: true }) || getHostname(url) || null
  )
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
