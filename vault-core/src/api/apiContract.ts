import { oc, type ErrorMapItem, type AnySchema } from '@orpc/contract'
import type { z } from 'zod'

import { contract } from './generated/orpc.gen'
import {
  zEtagMismatchData,
  zInvalidCodeData,
  zRateLimitData,
  type zErrorCode
} from './generated/zod.gen'

export type ApiErrorCode = z.infer<typeof zErrorCode>

/** The generator emits no error map. `satisfies` keeps this one complete. */
export const API_ERRORS = {
  BAD_REQUEST: { status: 400 },
  INVALID_EMAIL: { status: 400 },
  INVALID_CODE: { status: 400, data: zInvalidCodeData },
  CODE_EXPIRED: { status: 400 },
  INVALID_RECEIPT: { status: 400 },
  UNAUTHORIZED: { status: 401 },
  PAYMENT_REQUIRED: { status: 402 },
  FORBIDDEN: { status: 403 },
  NOT_FOUND: { status: 404 },
  METHOD_NOT_SUPPORTED: { status: 405 },
  TIMEOUT: { status: 408 },
  PRECONDITION_FAILED: { status: 412, data: zEtagMismatchData },
  PAYLOAD_TOO_LARGE: { status: 413 },
  UNSUPPORTED_MEDIA_TYPE: { status: 415 },
  TOO_MANY_REQUESTS: { status: 429, data: zRateLimitData },
  INTERNAL_SERVER_ERROR: { status: 500 },
  SERVICE_UNAVAILABLE: { status: 503 }
} satisfies Record<ApiErrorCode, ErrorMapItem<AnySchema>>

/** Omits `sync.subscribe`, which is a WebSocket: see `subscribeProtocol.ts`. */
export const apiContract = oc.errors(API_ERRORS).router({
  ...contract,
  sync: { get: contract.sync.get, put: contract.sync.put }
})
