// Builds the requests that native code sends for a website or an app, and plays the sites' asset links.
import { sha256 } from '@noble/hashes/sha2.js'
import { base64urlnopad } from '@scure/base'
import type { AndroidApp } from '@sixfold/vault-core/autofill/androidApp'
import type { FormField } from '@sixfold/vault-core/autofill/classifyFields'
import type { Credentials } from '@sixfold/vault-core/autofill/formValues'
import { KNOWN_BROWSERS } from '@sixfold/vault-core/autofill/knownBrowsers.generated'
import type { SheetRequestInput } from '@sixfold/vault-core/autofill/sheetRequest'
import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'

const createFingerprint = (byte: string) => Array(32).fill(byte).join(':')
const encodeText = (text: string) => base64urlnopad.encode(encodeUtf8(text))

export const BROWSER: AndroidApp = {
  packageName: 'com.android.chrome',
  fingerprints: KNOWN_BROWSERS.flatMap(
    (entry) => /^com\.android\.chrome (.+)/.exec(entry)?.[1] ?? []
  )
}
/** Every sample site lists this app in its asset links. */
export const LINKED_APP: AndroidApp = {
  packageName: 'com.example.mobile',
  fingerprints: [createFingerprint('A1')]
}
export const UNLINKED_APP: AndroidApp = {
  packageName: 'org.sample.flashlight',
  fingerprints: [createFingerprint('B2')]
}

export const SAMPLE_CHALLENGE = encodeText('a challenge of the sample site')

/** The response of a request that was not redirected, unless `url` differs from the request's. */
export function createResponse(url: string, body: string, status = 200) {
  return Object.defineProperty(new Response(body, { status }), 'url', {
    value: url
  })
}

export function buildAssetLinks(
  app: AndroidApp,
  relation = 'delegate_permission/common.get_login_creds'
): string {
  const target = {
    namespace: 'android_app',
    package_name: app.packageName,
    sha256_cert_fingerprints: app.fingerprints
  }
  return JSON.stringify([{ relation: [relation], target }])
}

export function serveAssetLinks({ url }: Request): Response {
  return createResponse(url, buildAssetLinks(LINKED_APP))
}

export function buildField(fields: Partial<FormField> = {}): FormField {
  return { type: 'text', hints: [], names: [], isFocused: false, ...fields }
}

interface FormOptions {
  app?: AndroidApp
  /** Null for the app's native form. */
  url: string | null
  /** Makes it a request to save. */
  submitted?: Credentials
}

/** An Android sign-in form: a user name and a password. */
export function buildFormRequest({
  app = BROWSER,
  url,
  submitted
}: FormOptions): SheetRequestInput {
  const [webScheme, webDomain] = url?.split('/').filter(Boolean) ?? []
  const page = { webScheme: webScheme?.replace(':', ''), webDomain }
  return {
    kind: submitted ? 'saveForm' : 'fillForm',
    app,
    fields: [
      buildField({ ...page, names: ['login'], value: submitted?.username }),
      buildField({ ...page, type: 'password', value: submitted?.password })
    ]
  }
}

export function buildClientData(ceremony: 'create' | 'get', origin: string) {
  const json = JSON.stringify({
    type: `webauthn.${ceremony}`,
    challenge: SAMPLE_CHALLENGE,
    origin
  })
  return {
    clientDataJSON: encodeText(json),
    clientDataHash: base64urlnopad.encode(sha256(encodeUtf8(json)))
  }
}

interface PasskeyOptions {
  rpId: string
  /** Without it, the request comes from iOS. */
  app?: AndroidApp
  /** `excludeCredentials` or `allowCredentials`. */
  credentialIds?: string[]
}

/** iOS and browsers hash the client data themselves. Another Android app does not. */
function describeCaller(
  ceremony: 'create' | 'get',
  { rpId, app }: PasskeyOptions
) {
  const origin = `https://${rpId}`
  const { clientDataHash } = buildClientData(ceremony, origin)
  if (!app) return { clientDataHash }
  return app === BROWSER ? { app, origin, clientDataHash } : { app }
}

export function buildRegistrationRequest(
  options: PasskeyOptions & { userName?: string; algorithms?: number[] }
): Extract<SheetRequestInput, { kind: 'createPasskey' }> {
  const { userName = 'ann@example.com', algorithms = [-8, -7, -257] } = options
  return {
    kind: 'createPasskey',
    ...describeCaller('create', options),
    optionsJson: JSON.stringify({
      challenge: SAMPLE_CHALLENGE,
      rp: { id: options.rpId },
      user: { id: encodeText(userName.slice(0, 16)), name: userName },
      pubKeyCredParams: algorithms.map((alg) => ({ type: 'public-key', alg })),
      excludeCredentials: options.credentialIds?.map((id) => ({ id }))
    })
  }
}

export function buildAssertionRequest(
  options: PasskeyOptions
): Extract<SheetRequestInput, { kind: 'getPasskey' }> {
  return {
    kind: 'getPasskey',
    ...describeCaller('get', options),
    optionsJson: JSON.stringify({
      challenge: SAMPLE_CHALLENGE,
      rpId: options.rpId,
      allowCredentials: options.credentialIds?.map((id) => ({ id }))
    })
  }
}
