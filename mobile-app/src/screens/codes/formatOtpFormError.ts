import { t } from '@lingui/core/macro'
import { USUAL_LIMITS } from '@sixfold/vault-core/otp/otpAccount'
import {
  OTP_FORM_LIMITS,
  type OtpFormErrorCode
} from '@sixfold/vault-core/otp/otpForm'

/** Text that is not an error code is already translated. */
export function formatOtpFormError(code: string): string {
  const { minSecretLength } = USUAL_LIMITS
  const { min: minDigits, max: maxDigits } = USUAL_LIMITS.digits
  const { min: minPeriod, max: maxPeriod } = USUAL_LIMITS.period
  const { maxNameLength, maxNotesLength } = OTP_FORM_LIMITS
  const messages: Record<OtpFormErrorCode, string> = {
    name_required: t`Enter a service or an account, so that you can find this code.`,
    name_too_long: t`Use at most ${maxNameLength} characters.`,
    secret_required: t`Enter the setup key that the website shows.`,
    secret_not_base32: t`This isn’t a Base32 key. Use only the letters A–Z and the digits 2–7.`,
    secret_too_short: t`This key is too short. A setup key has at least ${minSecretLength} characters.`,
    secret_too_long: t`This is too long to be a setup key.`,
    digits_out_of_range: t`Choose from ${minDigits} to ${maxDigits} digits.`,
    period_out_of_range: t`Enter a period from ${minPeriod} to ${maxPeriod} seconds.`,
    counter_invalid: t`Enter a whole number, 0 or higher.`,
    notes_too_long: t`Use at most ${maxNotesLength} characters.`
  }
  return messages[code as OtpFormErrorCode] ?? code
}
