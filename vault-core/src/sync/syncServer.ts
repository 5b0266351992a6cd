import type { ApiClient, ApiError } from '../api/apiClient'
import type { ApiErrorCode } from '../api/apiContract'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import type { Base64Codec } from '../platform/base64'
import type { Network } from '../platform/network'
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './requestTimeout'
import { SyncError, type SyncErrorCode } from './syncError'

/** What sync needs in order to talk to the server. */
export interface SyncServer {
  baseUrl: string
  base64: Base64Codec
  crypto: CryptoProvider
  network: Network
  loadClient(): Promise<ApiClient>
}

const SYNC_CODES_BY_API_CODE: Partial<Record<ApiErrorCode, SyncErrorCode>> = {
  INVALID_EMAIL: 'invalid_email',
  INVALID_CODE: 'invalid_code',
  CODE_EXPIRED: 'code_expired',
  UNAUTHORIZED: 'sign_in_required',
  PAYMENT_REQUIRED: 'premium_required',
  FORBIDDEN: 'wrong_key',
  TIMEOUT: 'timeout',
  PRECONDITION_FAILED: 'etag_mismatch',
  PAYLOAD_TOO_LARGE: 'too_large',
  TOO_MANY_REQUESTS: 'rate_limited',
  INTERNAL_SERVER_ERROR: 'unreachable',
  SERVICE_UNAVAILABLE: 'unreachable'
}

/** Makes one request, and turns each way in which it can fail into a SyncError. */
export async function callServer<Result>(
  server: SyncServer,
  request: (client: ApiClient, signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS
): Promise<Result> {
  if (!server.network.isOnline())
    throw new SyncError('offline', 'device has no connection')
  const client = await server.loadClient()
  // A static import would load the client with the first screen.
  const { isApiError } = await import('../api/apiClient')

  return runWithTimeout(async (signal) => {
    try {
      return await request(client, signal)
    } catch (error) {
      if (isApiError(error)) throw convertApiError(error)
      if (signal.aborted)
        throw new SyncError('timeout', `no response within ${timeoutMs} ms`)
      const code = server.network.isOnline() ? 'unreachable' : 'offline'
      throw new SyncError(code, `request failed: ${String(error)}`)
    }
  }, timeoutMs)
}

function convertApiError(error: ApiError): SyncError {
  const hasDetails =
    error.code === 'INVALID_CODE' || error.code === 'TOO_MANY_REQUESTS'
  return new SyncError(
    SYNC_CODES_BY_API_CODE[error.code] ?? 'unexpected',
    error.message,
    hasDetails ? error.data : {}
  )
}
