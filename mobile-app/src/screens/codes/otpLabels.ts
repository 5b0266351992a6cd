import type { MessageDescriptor } from '@lingui/core'
import { msg, plural } from '@lingui/core/macro'
import type { OtpType } from '@sixfold/vault-core/otp/otpAccount'

export const OTP_TYPE_LABELS: Record<OtpType, MessageDescriptor> = {
  totp: msg`Time-based (TOTP)`,
  hotp: msg`Counter-based (HOTP)`,
  steam: msg`Steam Guard`
}

export function formatAlgorithm(algorithm: string): string {
  return algorithm.replace('SHA', 'SHA-')
}

export function formatPeriod(seconds: number): string {
  return plural(seconds, { one: '# second', other: '# seconds' })
}
