import { t } from '@lingui/core/macro'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { OtpError } from '@sixfold/vault-core/otp/otpError'
import { parseOtpUri } from '@sixfold/vault-core/otp/otpUri'

export type UriSource = 'qrCode' | 'link'

export type AccountUriResult =
  | { status: 'success'; account: OtpAccount }
  | { status: 'invalid'; message: string }

/** Parses an `otpauth://` URI. A failure carries the user's message. */
export function readAccountUri(
  text: string,
  source: UriSource
): AccountUriResult {
  try {
    return { status: 'success', account: parseOtpUri(text) }
  } catch (error) {
    if (!(error instanceof OtpError)) throw error
    return { status: 'invalid', message: formatOtpError(error, source) }
  }
}

function formatOtpError({ code, value }: OtpError, source: UriSource): string {
  switch (code) {
    case 'not_otp_uri':
      return source === 'qrCode'
        ? t`This QR code isn’t a two-factor setup code. Look for one in the website’s security settings.`
        : t`This isn’t a two-factor setup link. Those start with otpauth://.`
    case 'unsupported_type':
      return t`Sixfold doesn’t support codes of the type “${value}”.`
    case 'unsupported_algorithm':
      return t`Sixfold doesn’t support the algorithm “${value}”.`
    case 'missing_secret':
      return t`The setup key is missing. Ask the website for a new setup code.`
    case 'invalid_secret':
      return t`The setup key isn’t valid Base32. Ask the website for a new setup code.`
    case 'invalid_digits':
      return t`A code can’t have “${value}” digits. Ask the website for a new setup code.`
    case 'invalid_period':
      return t`A code can’t last “${value}” seconds. Ask the website for a new setup code.`
    case 'invalid_counter':
      return t`The counter “${value}” isn’t valid. Ask the website for a new setup code.`
  }
}
