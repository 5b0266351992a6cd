import { plural, t } from '@lingui/core/macro'
import type { ImportErrorCode } from '@sixfold/vault-core/importers/importError'
import type { SkippedRow } from '@sixfold/vault-core/importers/itemCollector'
import {
  findUnusualSettings,
  type OtpParameters
} from '@sixfold/vault-core/otp/otpAccount'

export function describeImportError(code: ImportErrorCode): string {
  switch (code) {
    case 'empty_file':
      return t`The file is empty. Export it again.`
    case 'file_too_large':
      return t`The file is over the limit of 64 MB. Export it again without attachments.`
    case 'too_many_items':
      return t`The file has more than 50,000 items. Export it in smaller parts.`
    case 'not_utf8':
      return t`The file isn’t UTF-8 text. Use the original export, or save it again as UTF-8.`
    case 'unknown_format':
      return t`This isn’t an export that Sixfold knows. A CSV file needs its original column names.`
    case 'wrong_source':
      return t`The file doesn’t come from the app that you selected.`
    case 'not_backup':
      return t`This isn’t a Sixfold backup. For a file from another app, use Import.`
    case 'damaged_file':
      return t`The file is damaged or incomplete. Copy or export it again.`
    case 'newer_version':
      return t`The file has a newer format. Update Sixfold to open it.`
    case 'password_required':
    case 'wrong_password':
      return t`That password doesn’t open this file.`
    case 'kdf_cost_too_high':
      return t`The file’s encryption settings need far more time or memory than a phone has.`
    case 'kdf_failed':
      return t`This phone couldn’t find the memory to decrypt the file. Close other apps and try again.`
    case 'encrypted_zip':
      return t`The ZIP file has a password. Unzip it first, then choose the file inside.`
    case 'unsupported_encryption':
      return t`Sixfold can’t open this kind of encryption. Export the file again without it.`
    case 'account_restricted':
      return t`Only your Bitwarden account can open this file. Export it again as Password protected.`
    case 'not_migration_uri':
      return t`This isn’t a transfer code from Google Authenticator.`
    case 'batch_id_mismatch':
      return t`This code belongs to a different export. Keep the first export open, or start again.`
  }
}

export function describeSkippedRow({ reason, detail }: SkippedRow): string {
  switch (reason) {
    case 'unsupported_type':
    case 'unsupported_algorithm':
      return t`Uses ${detail}, which Sixfold doesn’t support`
    case 'missing_secret':
      return t`Its 2FA setup key is missing`
    case 'invalid_secret':
      return t`Its 2FA setup key isn’t valid Base32`
    case 'invalid_digits':
      return t`A code can’t have “${detail}” digits`
    case 'invalid_period':
      return t`A code can’t last “${detail}” seconds`
    case 'invalid_counter':
      return t`The counter “${detail}” isn’t valid`
    case 'not_otp_uri':
      return t`Not an otpauth:// link`
    case 'trashed':
      return t`You deleted it in the other app`
    case 'unsupported_item_type':
      return detail
        ? t`Sixfold doesn’t store this kind of item (${detail})`
        : t`Sixfold doesn’t store this kind of item`
    case 'unsupported_passkey':
      return t`The passkey is damaged or uses an unsupported algorithm`
    case 'note_too_long':
      return t`The note is longer than 100,000 characters`
    case 'malformed_row':
      return t`This part of the file is damaged or incomplete`
  }
}

export function describeUnusualSettings(parameters: OtpParameters): string[] {
  const { digits, period } = parameters
  const descriptions = {
    short_secret: t`Short setup key`,
    unusual_digits: plural(digits, { one: '# digit', other: '# digits' }),
    unusual_period: plural(period, {
      one: 'Changes every second',
      other: 'Changes every # seconds'
    })
  }
  return findUnusualSettings(parameters).map((setting) => descriptions[setting])
}

export function formatItemCount(count: number): string {
  return plural(count, { one: '# item', other: '# items' })
}
