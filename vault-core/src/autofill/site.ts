import { getHostname } from 'tldts'
import { getSiteDomain, getWebUrl } from '../logins/loginUrls'

export interface Site {
  /** In lower case, without a port. */
  host: string
  /** The registrable domain, private suffixes included, or the host where there is none. */
  domain: string
  isSecure: boolean
}

/** Text without a scheme counts as `https`. Null when `text` is not a web address. */
export function parseSite(text: string): Site | null {
  // A browser ends the host at a backslash, and tldts may not.
  const url = getWebUrl(text.replaceAll('\\', '/'))
  const host = url && getHostname(url)
  const domain = url && getSiteDomain(url)
  if (!url || !host || !domain) return null
  return { host, domain, isSecure: url.startsWith('https:') }
}

export function getSiteUrl({ host, isSecure }: Site): string {
  return `${isSecure ? 'https' : 'http'}://${host}`
}

/** An `http` page can be forged on the network, so it never matches what was saved for `https`. */
export function isSiteMatch(savedSite: Site, requestingSite: Site): boolean {
  return (
    savedSite.domain === requestingSite.domain &&
    (requestingSite.isSecure || !savedSite.isSecure)
  )
}
