import { encodeUtf8 } from '../crypto/utf8'
import { DEFAULT_PERIOD } from '../otp/otpAccount'
import type { Item, OtpEntry } from '../vault/items'

export type ExportFormat = 'uriList' | 'googleAuthenticator' | 'bitwardenJson'

/** Why an item is not in the export at all. */
export type OmissionReason =
  | 'codes_only'
  | 'steam_code'
  | 'unsupported_period'
  | 'unsupported_digits'
  | 'too_long_for_qr'
  | 'read_as_steam'
  | 'ed25519_passkey'

/** What an exported item loses in the other app. */
export type ExportLimitation =
  | 'notes'
  | 'tags'
  | 'extra_tags_as_field'
  | 'hotp_as_field'
  | 'backup_codes_as_text'
  | 'note_link'

export interface ExportPlan {
  items: Item[]
  omittedItems: { item: Item; reason: OmissionReason }[]
  limitedItems: { item: Item; limitations: ExportLimitation[] }[]
}

/** One account must fit a QR code that a camera can still read. */
const MAX_QR_ENTRY_BYTES = 700

/** Splits `items` into those that `format` holds and those that it cannot, and names every loss. */
export function planExport(
  format: ExportFormat,
  items: readonly Item[]
): ExportPlan {
  const plan: ExportPlan = { items: [], omittedItems: [], limitedItems: [] }
  for (const item of items) {
    const reason = findOmissionReason(format, item)
    if (reason) {
      plan.omittedItems.push({ item, reason })
      continue
    }
    plan.items.push(item)
    const limitations = findLimitations(format, item)
    if (limitations.length > 0) plan.limitedItems.push({ item, limitations })
  }
  return plan
}

function findOmissionReason(
  format: ExportFormat,
  item: Item
): OmissionReason | null {
  if (format === 'bitwardenJson') {
    return item.type === 'passkey' && item.algorithm !== 'ES256'
      ? 'ed25519_passkey'
      : null
  }
  if (item.type !== 'otp') return 'codes_only'
  if (format === 'googleAuthenticator') return findGoogleOmissionReason(item)
  // Importers take a TOTP URI with this issuer for Steam Guard, and would show wrong codes.
  return item.otpType === 'totp' && item.issuer === 'Steam'
    ? 'read_as_steam'
    : null
}

function findGoogleOmissionReason(entry: OtpEntry): OmissionReason | null {
  if (entry.otpType === 'steam') return 'steam_code'
  if (entry.otpType === 'totp' && entry.period !== DEFAULT_PERIOD)
    return 'unsupported_period'
  if (entry.digits !== 6 && entry.digits !== 8) return 'unsupported_digits'
  const byteLength = encodeUtf8(
    entry.issuer.repeat(2) + entry.label + entry.secret
  ).length
  return byteLength > MAX_QR_ENTRY_BYTES ? 'too_long_for_qr' : null
}

function findLimitations(format: ExportFormat, item: Item): ExportLimitation[] {
  const limitations: ExportLimitation[] = []
  if (format !== 'bitwardenJson') {
    if (item.type === 'otp' && item.notes !== '') limitations.push('notes')
    if (item.tags.length > 0) limitations.push('tags')
    return limitations
  }
  if (item.tags.length > 1) limitations.push('extra_tags_as_field')
  if (item.type === 'otp' && item.otpType === 'hotp')
    limitations.push('hotp_as_field')
  if (item.type === 'note' && item.kind === 'backupCodes')
    limitations.push('backup_codes_as_text')
  if (item.type === 'note' && item.otpEntryId) limitations.push('note_link')
  return limitations
}
