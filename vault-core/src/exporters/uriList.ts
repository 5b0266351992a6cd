import { formatOtpUri } from '../otp/otpUri'
import type { OtpEntry } from '../vault/items'

export function exportUriList(entries: readonly OtpEntry[]): string {
  return entries.map((entry) => `${formatOtpUri(entry)}\n`).join('')
}
