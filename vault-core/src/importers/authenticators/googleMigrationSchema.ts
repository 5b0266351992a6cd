/** The Protocol Buffers field numbers of Google Authenticator's transfer QR codes. */
export const PAYLOAD_FIELDS = {
  entry: 1,
  version: 2,
  batchCount: 3,
  batchIndex: 4,
  exportId: 5
}

export const ENTRY_FIELDS = {
  secret: 1,
  name: 2,
  issuer: 3,
  algorithm: 4,
  digits: 5,
  type: 6,
  counter: 7
}

// Each is indexed by the enum's value. 0 is "unspecified", which means the default.
export const ALGORITHM_VALUES = ['', 'SHA1', 'SHA256', 'SHA512', 'MD5']
export const DIGITS_VALUES = ['', '6', '8']
export const TYPE_VALUES = ['', 'hotp', 'totp']

export function isMigrationUri(text: string): boolean {
  return /^\s*otpauth-migration:/i.test(text)
}
