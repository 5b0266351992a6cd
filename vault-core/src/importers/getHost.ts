import { getHostname } from 'tldts'

/** The lower-case host, an Android app's package, or the text itself when it is not a URL. */
export function getHost(url: string): string {
  const text = url.trim().toLowerCase()
  return getHostname(text) ?? text
}
