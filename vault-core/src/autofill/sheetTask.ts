import type {
  AssertionRequest,
  RegistrationRequest
} from '../passkeys/authenticator'
import { verifyPasskeyCaller } from '../passkeys/passkeyCaller'
import { supportsEs256 } from '../passkeys/passkeyOptions'
import type { Transport } from '../platform/network'
import { classifyForm } from './classifyFields'
import {
  isCodeForm,
  readCredentials,
  type Credentials,
  type FillTarget
} from './formValues'
import {
  createSiteRequester,
  identifyAndroidRequester,
  type Requester
} from './requester'
import { parseSheetRequest, type SheetRequest } from './sheetRequest'

export interface FillTask {
  kind: 'fillLogin' | 'fillCode'
  requester: Requester
  form: FillTarget
  /** The system suggestion that the user tapped. */
  itemId?: string
}

export interface SaveTask {
  kind: 'saveLogin'
  requester: Requester
  credentials: Credentials
}

export interface RegistrationTask extends RegistrationRequest {
  kind: 'createPasskey'
  requester: Requester
}

export interface AssertionTask extends AssertionRequest {
  kind: 'getPasskey'
  requester: Requester
  itemId?: string
  /** Set when the system also accepts a password for this request. */
  passwordTask: FillTask | null
}

/** A request that needs the vault. */
export type SheetTask = FillTask | SaveTask | RegistrationTask | AssertionTask

export type Refusal =
  | { kind: 'refusal'; cause: 'malformed' | 'noFields' }
  | { kind: 'refusal'; cause: 'unsupportedAlgorithm'; rpId: string }
  | {
      kind: 'refusal'
      cause: 'untrustedCaller' | 'unreachable'
      rpId: string
      packageName: string
    }

type Fetcher = Pick<Transport, 'fetch'>

/** Validates a request and establishes who sent it. It needs no vault, so nothing that it fetches depends on one. */
export async function resolveSheetRequest(
  transport: Fetcher,
  requestJson: string
): Promise<SheetTask | Refusal> {
  const request = parseSheetRequest(requestJson)
  if (!request) return { kind: 'refusal', cause: 'malformed' }
  switch (request.kind) {
    case 'password':
    case 'code':
      return {
        kind: request.kind === 'code' ? 'fillCode' : 'fillLogin',
        requester: createSiteRequester(request.sites),
        form: null,
        itemId: request.itemId
      }
    case 'fillForm':
    case 'saveForm':
      return resolveFormRequest(transport, request)
    case 'createPasskey':
    case 'getPasskey':
      return resolvePasskeyRequest(transport, request)
  }
}

async function resolveFormRequest(
  transport: Fetcher,
  { kind, app, fields }: Extract<SheetRequest, { fields: unknown }>
): Promise<SheetTask | Refusal> {
  const form = classifyForm(fields)
  const credentials = kind === 'saveForm' ? readCredentials(form) : null
  if (form.fields.length === 0 || (kind === 'saveForm' && !credentials))
    return { kind: 'refusal', cause: 'noFields' }

  const requester = await identifyAndroidRequester(
    transport,
    app,
    form.claimedUrl
  )
  if (credentials) return { kind: 'saveLogin', requester, credentials }
  return { kind: isCodeForm(form) ? 'fillCode' : 'fillLogin', requester, form }
}

async function resolvePasskeyRequest(
  transport: Fetcher,
  request: Extract<SheetRequest, { optionsJson: unknown }>
): Promise<SheetTask | Refusal> {
  const result = await verifyPasskeyCaller(
    transport,
    request,
    request.optionsJson
  )
  if (result.kind === 'refusal') return result
  const { rpId, clientData } = result
  const requester = createSiteRequester([rpId])

  if (request.kind === 'createPasskey') {
    const options = request.optionsJson
    return supportsEs256(options)
      ? { ...options, kind: request.kind, requester, rpId, clientData }
      : { kind: 'refusal', cause: 'unsupportedAlgorithm', rpId }
  }

  const page = createSiteRequester(request.sites)
  return {
    kind: request.kind,
    requester,
    rpId,
    clientData,
    allowedIds: request.optionsJson.allowedIds,
    itemId: request.itemId,
    passwordTask:
      page.kind === 'site'
        ? { kind: 'fillLogin', requester: page, form: null }
        : null
  }
}
