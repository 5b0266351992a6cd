import { parseOtpAccount, type OtpAccount } from './otpAccount'
import { OtpError } from './otpError'

// URL and URLSearchParams are not used: they treat a custom scheme differently on each runtime.
const OTP_URI_PATTERN = /^otpauth:\/\/([^/?]*)\/?([^?]*)(?:\?(.*))?$/is

/** Throws OtpError. */
export function parseOtpUri(uri: string): OtpAccount {
  const match = OTP_URI_PATTERN.exec(uri.trim())
  if (!match)
    throw new OtpError('not_otp_uri', 'uri must start with otpauth://')

  const [, uriType = '', name = ''] = match
  const parameters = parseUriQuery(match[3] ?? '')
  const { issuer, label } = splitAccountName(
    decodePercent(name),
    parameters.get('issuer') ?? ''
  )
  // Valve's own URIs say `totp`, and are recognizable only by their issuer.
  const encoder =
    parameters.get('encoder') ?? (issuer === 'Steam' ? 'steam' : 'decimal')
  const isSteam =
    uriType.toLowerCase() === 'totp' && encoder.toLowerCase() === 'steam'

  return parseOtpAccount({
    otpType: isSteam ? 'steam' : uriType,
    issuer,
    label,
    secret: parameters.get('secret'),
    algorithm: parameters.get('algorithm'),
    digits: parameters.get('digits'),
    period: parameters.get('period'),
    counter: parameters.get('counter')
  })
}

export function formatOtpUri(account: OtpAccount): string {
  const { otpType, issuer, label, secret, algorithm, digits } = account
  // Without a leading separator, a colon inside a lone label would be read as the end of an issuer.
  const needsSeparator = issuer !== '' || label.includes(':')
  const name = (needsSeparator ? [issuer, label] : [label])
    .map(encodeURIComponent)
    .join(':')
  const parameters = [
    `secret=${secret}`,
    ...(issuer ? [`issuer=${encodeURIComponent(issuer)}`] : []),
    `algorithm=${algorithm}`,
    `digits=${digits}`,
    ...(otpType === 'totp' && issuer === 'Steam' ? ['encoder=decimal'] : []),
    otpType === 'hotp'
      ? `counter=${account.counter}`
      : `period=${account.period}`
  ]
  return `otpauth://${otpType}/${name}?${parameters.join('&')}`
}

/** Splits `Issuer:label`. An explicit issuer wins over the prefix, and may itself contain a colon. */
export function splitAccountName(
  name: string,
  explicitIssuer: string
): { issuer: string; label: string } {
  const issuer = explicitIssuer.trim()
  if (issuer && name.startsWith(`${issuer}:`)) {
    return { issuer, label: name.slice(issuer.length + 1).trim() }
  }
  const separatorIndex = name.indexOf(':')
  if (separatorIndex < 0) return { issuer, label: name.trim() }
  return {
    issuer: issuer || name.slice(0, separatorIndex).trim(),
    label: name.slice(separatorIndex + 1).trim()
  }
}

/** Keys are lower-cased, and `+` is a space. The first of a repeated key wins. */
export function parseUriQuery(query: string): Map<string, string> {
  const parameters = new Map<string, string>()
  for (const pair of query.split(/&(?:amp;)?/)) {
    const [key = '', ...valueParts] = pair.replaceAll('+', ' ').split('=')
    const name = key.toLowerCase()
    if (!parameters.has(name))
      parameters.set(name, decodePercent(valueParts.join('=')))
  }
  return parameters
}

/** Leaves a malformed escape as it is, since services put an unescaped `%` in names. */
function decodePercent(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      return escapes
    }
  })
}
