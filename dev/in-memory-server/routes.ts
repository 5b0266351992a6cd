import { API_ERRORS } from '@sixfold/vault-core/api/apiContract'
import * as schemas from '@sixfold/vault-core/api/generated/zod.gen'
import { ZodError } from 'zod'
import { authenticateAccount, requestCode, verifyCode } from './accounts'
import breachRanges from './breachRanges.json'
import { getEntitlement, verifyReceipt } from './entitlements'
import { Refusal, type Credentials, type ServerState } from './serverState'
import { deleteAccount, getVault, putVault } from './vaults'

/** Returns a JSON body, text, or nothing for a 204. */
type Handler = (
  state: ServerState,
  credentials: Credentials,
  body: unknown
) => object | string | void

function getBreachRange(prefix: string): string {
  if (!/^[\da-f]{5}$/i.test(prefix)) throw new Refusal('BAD_REQUEST')
  const linesByPrefix: Record<string, string[]> = breachRanges
  const lines = linesByPrefix[prefix.toUpperCase()] ?? []
  return lines.map((line) => `${line}\n`).join('')
}

const HANDLERS = {
  'auth/request-code': (state, _credentials, body) =>
    requestCode(state, schemas.zRequestCodeRequest.parse(body).email),
  'auth/verify-code': (state, _credentials, body) =>
    verifyCode(state, schemas.zVerifyCodeRequest.parse(body)),
  'sync/get': (state, credentials, body) =>
    getVault(state, credentials, schemas.zGetVaultRequest.parse(body)),
  'sync/put': (state, credentials, body) =>
    putVault(state, credentials, schemas.zPutVaultRequest.parse(body)),
  'entitlement/verify': (state, credentials, body) =>
    verifyReceipt(
      state,
      credentials,
      schemas.zVerifyReceiptRequest.parse(body)
    ),
  'entitlement/get': (state, credentials) =>
    getEntitlement(state, authenticateAccount(state, credentials)),
  'breach/range': (_state, _credentials, body) =>
    getBreachRange(schemas.zGetRangeRequest.parse(body).prefix),
  'account/delete': deleteAccount
} satisfies Record<string, Handler>

/** The part of a URL after `/api/v1/`. */
export type ApiPath = keyof typeof HANDLERS

export function getApiPath(request: Request): string {
  return new URL(request.url).pathname.replace('/api/v1/', '')
}

export function buildRefusalResponse({ code, message, data }: Refusal) {
  return Response.json(
    { code, message, data },
    { status: API_ERRORS[code].status }
  )
}

export async function routeRequest(
  state: ServerState,
  request: Request
): Promise<Response> {
  const handlers: Record<string, Handler> = HANDLERS
  const handler = handlers[getApiPath(request)]
  const credentials = {
    token: request.headers.get('authorization')?.replace('Bearer ', '') ?? null,
    syncToken: request.headers.get('x-sync-token')
  }
  try {
    if (!handler) throw new Refusal('NOT_FOUND')
    const result = handler(state, credentials, await request.json())
    if (result === undefined) return new Response(null, { status: 204 })
    return typeof result === 'string'
      ? new Response(result)
      : Response.json(result)
  } catch (error) {
    if (error instanceof Refusal) return buildRefusalResponse(error)
    if (error instanceof ZodError)
      return buildRefusalResponse(new Refusal('BAD_REQUEST'))
    throw error
  }
}
