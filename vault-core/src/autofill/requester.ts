import type { Transport } from '../platform/network'
import {
  guessAppSite,
  isKnownBrowser,
  listAppUrls,
  type AndroidApp
} from './androidApp'
import { checkAssetLinks } from './assetLinks'
import { getSiteUrl, parseSite, type Site } from './site'

/** Who receives the credential. */
export type Requester =
  /** Named by iOS, by a known browser, or by an app that the site lists as its own. Most specific first. */
  | { kind: 'site'; sites: [Site, ...Site[]] }
  /** An Android app's own form. `linkedSite` lists the app as its own. */
  | { kind: 'app'; app: AndroidApp; linkedSite: Site | null }
  /** An Android app that claims to show a site, with nothing to confirm it. */
  | { kind: 'unverified'; app: AndroidApp; claimedSite: Site }
  | { kind: 'unknown' }

/** For addresses that the system has verified. */
export function createSiteRequester(addresses: string[]): Requester {
  const [site, ...otherSites] = addresses.flatMap(
    (address) => parseSite(address) ?? []
  )
  return site
    ? { kind: 'site', sites: [site, ...otherSites] }
    : { kind: 'unknown' }
}

/** `claimedUrl` is the page that the form says it is on, which any app can forge. Null for a native form. */
export async function identifyAndroidRequester(
  transport: Pick<Transport, 'fetch'>,
  app: AndroidApp,
  claimedUrl: string | null
): Promise<Requester> {
  // A browser's native form, such as an HTTP authentication dialog, belongs to a site that it does not name.
  if (isKnownBrowser(app))
    return createSiteRequester(claimedUrl === null ? [] : [claimedUrl])

  const isLinked = async (site: Site) =>
    (await checkAssetLinks(transport, site.host, app)) === 'linked'

  if (claimedUrl === null) {
    const site = guessAppSite(app)
    const linkedSite = site && (await isLinked(site)) ? site : null
    return { kind: 'app', app, linkedSite }
  }

  const claimedSite = parseSite(claimedUrl)
  if (!claimedSite) return { kind: 'unknown' }
  return (await isLinked(claimedSite))
    ? { kind: 'site', sites: [claimedSite] }
    : { kind: 'unverified', app, claimedSite }
}

export function listVerifiedSites(requester: Requester): Site[] {
  if (requester.kind === 'site') return requester.sites
  return requester.kind === 'app' && requester.linkedSite
    ? [requester.linkedSite]
    : []
}

/** The `urls` of a new login for `requester`. An unverified claim is not stored. */
export function listRequesterUrls(requester: Requester): string[] {
  const siteUrls = listVerifiedSites(requester).slice(0, 1).map(getSiteUrl)
  return requester.kind === 'app'
    ? [...siteUrls, ...listAppUrls(requester.app).slice(0, 1)]
    : siteUrls
}

/** A host or a package name. Empty for an unknown requester. */
export function getRequesterName(requester: Requester): string {
  if (requester.kind === 'unknown') return ''
  return requester.kind === 'site'
    ? requester.sites[0].host
    : requester.app.packageName
}
