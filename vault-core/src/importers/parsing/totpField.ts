import { parseOtpAccount, type OtpAccount } from '../../otp/otpAccount'
import { parseOtpUri } from '../../otp/otpUri'

export const STEAM_URI_PREFIX = /^steam:\/\//i

/** Parses a password manager's TOTP field. `fallback` names an account that the field does not. Throws OtpError. */
export function parseTotpField(
  field: string,
  fallback: { issuer: string; label: string }
): OtpAccount {
  const text = field.trim()
  const account = /^otpauth:/i.test(text)
    ? parseOtpUri(text)
    : parseOtpAccount({
        otpType: STEAM_URI_PREFIX.test(text) ? 'steam' : 'totp',
        secret: text.replace(STEAM_URI_PREFIX, '')
      })
  return {
    ...account,
    issuer: account.issuer || fallback.issuer.trim(),
    label: account.label || fallback.label.trim()
  }
}
