export type OtpErrorCode =
  | 'not_otp_uri'
  | 'unsupported_type'
  | 'unsupported_algorithm'
  | 'missing_secret'
  | 'invalid_secret'
  | 'invalid_digits'
  | 'invalid_period'
  | 'invalid_counter'

export class OtpError extends Error {
  readonly code: OtpErrorCode
  /** The rejected value, for the user's message. It is never a secret. */
  readonly value: string

  constructor(
    code: OtpErrorCode,
    message: string,
    value: string | number = ''
  ) {
    super(message)
    this.name = 'OtpError'
    this.code = code
    this.value = String(value).slice(0, 40)
  }
}
