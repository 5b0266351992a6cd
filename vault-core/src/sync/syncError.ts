export type SyncErrorCode =
  | 'offline'
  | 'timeout'
  /** No response, a 5xx, or a response that is not the API's, such as a captive portal's page. */
  | 'unreachable'
  | 'rate_limited'
  | 'etag_mismatch'
  | 'sign_in_required'
  | 'premium_required'
  | 'wrong_key'
  /** Without a JWT, the server does not tell a wrong key from an unknown account. */
  | 'wrong_key_or_account'
  | 'damaged_blob'
  | 'newer_format'
  | 'too_large'
  | 'invalid_email'
  | 'invalid_code'
  | 'code_expired'
  | 'disk_full'
  /** The user signed out, switched sync off or changed the key during the run. */
  | 'setup_changed'
  | 'unexpected'

const TRANSIENT_CODES: readonly SyncErrorCode[] = [
  'offline',
  'timeout',
  'unreachable',
  'rate_limited',
  'etag_mismatch'
]

export interface SyncErrorDetails {
  remainingAttemptCount?: number
  retryAfterSeconds?: number
}

export class SyncError extends Error {
  readonly code: SyncErrorCode
  readonly details: SyncErrorDetails

  constructor(
    code: SyncErrorCode,
    message: string,
    details: SyncErrorDetails = {}
  ) {
    super(message)
    this.name = 'SyncError'
    this.code = code
    this.details = details
  }
}

export function isSyncError(
  error: unknown,
  ...codes: SyncErrorCode[]
): error is SyncError {
  return error instanceof SyncError && codes.includes(error.code)
}

/** True when a retry can succeed without the user. */
export function isTransientCode(code: SyncErrorCode): boolean {
  return TRANSIENT_CODES.includes(code)
}
