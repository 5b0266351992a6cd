import { createORPCClient, ORPCError } from '@orpc/client'
import type {
  ContractRouterClient,
  ORPCErrorFromErrorMap
} from '@orpc/contract'
import { ResponseValidationPlugin } from '@orpc/contract/plugins'
import { OpenAPILink } from '@orpc/openapi-client/fetch'

import { apiContract, type API_ERRORS } from './apiContract'
import { zErrorBody } from './generated/zod.gen'

/** Passed with each call: `client.sync.get({ body }, { context })`. */
export interface ApiContext {
  /** The JWT from `auth.verifyCode`. */
  token?: string
  syncToken?: string
}

export type ApiClient = ContractRouterClient<typeof apiContract, ApiContext>

export type ApiError = ORPCErrorFromErrorMap<typeof API_ERRORS>

export interface ApiClientOptions {
  /** The server's URL, without `/api/v1`. */
  baseUrl: string
  fetch?: (request: Request) => Promise<Response>
}

export function createApiClient({
  baseUrl,
  fetch = (request) => globalThis.fetch(request)
}: ApiClientOptions): ApiClient {
  const link = new OpenAPILink<ApiContext>(apiContract, {
    url: baseUrl,
    fetch: (request) => fetch(request),
    // Credentials would link a password's hash prefix to an account.
    headers: ({ context }, path) =>
      path[0] === 'breach' ? {} : buildCredentialHeaders(context),
    customErrorResponseBodyDecoder: (body, response) =>
      decodeErrorBody(body, response.status),
    // Without validation, a captive portal's page would count as success.
    plugins: [new ResponseValidationPlugin(apiContract)]
  })
  return createORPCClient(link)
}

/**
 * True for an error that the server sent in the API's shape, and false for a
 * network failure, a timeout or a proxy's error page. `code` narrows `data`.
 */
export function isApiError(error: unknown): error is ApiError {
  return error instanceof ORPCError && error.defined
}

function buildCredentialHeaders({ token, syncToken }: ApiContext) {
  return {
    authorization: token === undefined ? undefined : `Bearer ${token}`,
    'x-sync-token': syncToken
  }
}

function decodeErrorBody(body: unknown, status: number) {
  const parsed = zErrorBody.safeParse(body)
  // oRPC would derive the code from the status, so a proxy's 403 would read as
  // a wrong sync token.
  if (!parsed.success) return new ORPCError('UNEXPECTED_RESPONSE', { status })
  const { code, message, data } = parsed.data
  return new ORPCError(code, { status, message, data })
}
