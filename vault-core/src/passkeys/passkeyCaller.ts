import { base64urlnopad, hex } from '@scure/base'
import { isKnownBrowser, type AndroidApp } from '../autofill/androidApp'
import { checkAssetLinks } from '../autofill/assetLinks'
import type { Refusal } from '../autofill/sheetTask'
import { parseSite } from '../autofill/site'
import type { Transport } from '../platform/network'
import type { ClientData } from './authenticator'

interface PasskeyCaller {
  /** Absent on iOS, where the system has verified the caller. */
  app?: AndroidApp
  /** The web origin on whose behalf `app` claims to ask. */
  origin?: string
  clientDataHash?: string
}

interface CeremonyOptions {
  ceremony: 'webauthn.create' | 'webauthn.get'
  challenge?: string
  rpId?: string
}

type CallerResult =
  | { kind: 'verified'; rpId: string; clientData: ClientData }
  | Refusal

const MALFORMED: Refusal = { kind: 'refusal', cause: 'malformed' }

/** Decides whether the caller may use the relying party's passkeys, and which client data is signed. */
export async function verifyPasskeyCaller(
  transport: Pick<Transport, 'fetch'>,
  { app, origin, clientDataHash }: PasskeyCaller,
  { ceremony, challenge, rpId: requestedRpId }: CeremonyOptions
): Promise<CallerResult> {
  const site = origin === undefined ? null : parseSite(origin)
  const rpId = requestedRpId ?? site?.host
  if (!rpId) return MALFORMED

  const accept = (verifiedOrigin?: string): CallerResult => {
    if (clientDataHash)
      return { kind: 'verified', rpId, clientData: { hash: clientDataHash } }
    if (!challenge || !verifiedOrigin) return MALFORMED
    const json = JSON.stringify({
      type: ceremony,
      challenge,
      origin: verifiedOrigin
    })
    return { kind: 'verified', rpId, clientData: { json } }
  }
  if (!app) return accept()

  const refuse = (cause: 'untrustedCaller' | 'unreachable'): Refusal => ({
    kind: 'refusal',
    cause,
    rpId,
    packageName: app.packageName
  })

  // The browser checks rpId against the origin. Repeating that here would break related origins.
  if (origin !== undefined) {
    const isSecureContext = site?.isSecure || site?.host === 'localhost'
    return isKnownBrowser(app) && isSecureContext
      ? accept(origin.replace(/\/$/, ''))
      : refuse('untrustedCaller')
  }

  // With its own hash, an app could have any origin signed.
  const [fingerprint] = app.fingerprints
  if (clientDataHash || !fingerprint) return refuse('untrustedCaller')
  const linkResult = await checkAssetLinks(transport, rpId, app)
  if (linkResult === 'unreachable') return refuse('unreachable')
  if (linkResult === 'notLinked') return refuse('untrustedCaller')
  const certificateHash = hex.decode(fingerprint.replaceAll(':', ''))
  return accept(
    `android:apk-key-hash:${base64urlnopad.encode(certificateHash)}`
  )
}
