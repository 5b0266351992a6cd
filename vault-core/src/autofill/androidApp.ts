import { KNOWN_BROWSERS } from './knownBrowsers.generated'
import { parseSite, type Site } from './site'

export interface AndroidApp {
  packageName: string
  /** SHA-256 of the signing certificates, current one first, in upper-case hex with colons. Empty when unreadable. */
  fingerprints: string[]
}

export function isKnownBrowser(app: AndroidApp): boolean {
  return app.fingerprints.some((fingerprint) =>
    KNOWN_BROWSERS.includes(`${app.packageName} ${fingerprint}`)
  )
}

/** The entries of `login.urls` that identify `app`. They name its certificate, because any app can take a package name. */
export function listAppUrls(app: AndroidApp): string[] {
  return app.fingerprints.map(
    (fingerprint) =>
      `androidapp://${app.packageName}?sha256=${fingerprint.replaceAll(':', '')}`
  )
}

/** `com.example.mobile` gives `example.com`. It is only a candidate for an asset-links check. */
export function guessAppSite({ packageName }: AndroidApp): Site | null {
  const site = parseSite(packageName.split('.').reverse().join('.'))
  return site && parseSite(site.domain)
}
