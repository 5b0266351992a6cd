import { base64 } from '@scure/base'
import { decodeBase32 } from '../otp/base32'
import type { OtpParameters } from '../otp/otpAccount'
import { getItemTitle, type OtpEntry } from '../vault/items'

const PAYLOAD_HEADER = 'sixfold-pinned-codes/1'
const MAX_ISSUER_LENGTH = 64

export type PublishedEntry = OtpParameters & { issuer: string }

/** An entry without an issuer has only its label as a name. The result holds no separator of the payload. */
export function getPublishedIssuer(entry: OtpEntry): string {
  const singleLine = getItemTitle(entry).replace(/\s+/g, ' ')
  return Array.from(singleLine).slice(0, MAX_ISSUER_LENGTH).join('')
}

/**
 * Tab-separated lines rather than JSON, for which Kotlin's standard library has no parser. PinnedCodes.swift and
 * PinnedCodes.kt read it, and docs/widgets.md specifies it.
 */
export function encodeWidgetPayload(entries: PublishedEntry[]): string {
  const lines = entries.map((entry) =>
    [
      entry.otpType,
      entry.algorithm,
      entry.digits,
      entry.period,
      base64.encode(decodeBase32(entry.secret)),
      entry.issuer
    ].join('\t')
  )
  return [PAYLOAD_HEADER, ...lines].join('\n')
}
