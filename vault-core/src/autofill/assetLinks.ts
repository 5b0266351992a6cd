import { parse } from 'tldts'
import { z } from 'zod'
import type { Transport } from '../platform/network'
import type { AndroidApp } from './androidApp'

export type AssetLinksResult = 'linked' | 'notLinked' | 'unreachable'

export const ASSET_LINKS_TIMEOUT_MS = 4000
const MAX_DOCUMENT_LENGTH = 256 * 1024
/** Sites use either one to share sign-ins with their app. */
const RELATIONS = [
  'delegate_permission/common.get_login_creds',
  'delegate_permission/common.handle_all_urls'
]

const statementSchema = z.object({
  relation: z.array(z.string()),
  target: z.object({
    namespace: z.literal('android_app'),
    package_name: z.string(),
    sha256_cert_fingerprints: z.array(z.string())
  })
})

/** Asks `host` whether `app` is its own. Another app chooses `host`, so only a public domain name is contacted. */
export async function checkAssetLinks(
  transport: Pick<Transport, 'fetch'>,
  host: string,
  app: AndroidApp
): Promise<AssetLinksResult> {
  const { hostname, domain, isIcann } = parse(host)
  const isPublicHost = hostname === host && domain !== null && isIcann === true
  if (!isPublicHost || app.fingerprints.length === 0) return 'notLinked'

  const url = `https://${host}/.well-known/assetlinks.json`
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), ASSET_LINKS_TIMEOUT_MS)
  try {
    const response = await transport.fetch(
      new Request(url, { credentials: 'omit', signal: controller.signal })
    )
    // React Native follows every redirect, and a redirect could lead to a file that another party wrote.
    if (response.status !== 200 || response.url !== url) return 'notLinked'
    return isAppListed(await response.text(), app) ? 'linked' : 'notLinked'
  } catch (error) {
    return error instanceof SyntaxError ? 'notLinked' : 'unreachable'
  } finally {
    clearTimeout(timer)
  }
}

/** Throws SyntaxError when `document` is not JSON. */
function isAppListed(document: string, app: AndroidApp): boolean {
  if (document.length > MAX_DOCUMENT_LENGTH) return false
  const statements: unknown = JSON.parse(document)
  if (!Array.isArray(statements)) return false
  return statements.some((candidate) => {
    const statement = statementSchema.safeParse(candidate).data
    return (
      statement?.target.package_name === app.packageName &&
      statement.relation.some((relation) => RELATIONS.includes(relation)) &&
      statement.target.sha256_cert_fingerprints.some((fingerprint) =>
        app.fingerprints.includes(fingerprint.toUpperCase())
      )
    )
  })
}
