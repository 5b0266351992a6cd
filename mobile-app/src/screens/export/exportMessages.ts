import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import type {
  ExportFormat,
  ExportLimitation,
  OmissionReason
} from '@sixfold/vault-core/exporters/planExport'

export const FORMAT_OPTIONS: {
  format: ExportFormat
  title: MessageDescriptor
  subtitle: MessageDescriptor
}[] = [
  {
    format: 'uriList',
    title: msg`List of otpauth links`,
    subtitle: msg`Codes, for most authenticators`
  },
  {
    format: 'googleAuthenticator',
    title: msg`Transfer QR codes`,
    subtitle: msg`Codes, for Google Authenticator`
  },
  {
    format: 'bitwardenJson',
    title: msg`Bitwarden JSON`,
    subtitle: msg`Codes, logins, passkeys and notes`
  }
]

export const OMISSION_MESSAGES: Record<OmissionReason, MessageDescriptor> = {
  codes_only: msg`This format holds only codes`,
  steam_code: msg`Google Authenticator has no Steam codes`,
  unsupported_period: msg`Google Authenticator has only 30-second codes`,
  unsupported_digits: msg`Google Authenticator has only 6 or 8 digits`,
  too_long_for_qr: msg`Too long for a QR code`,
  read_as_steam: msg`Other apps would take it for Steam Guard. Rename it first.`,
  ed25519_passkey: msg`Bitwarden can’t store Ed25519 passkeys`
}

export const LIMITATION_MESSAGES: Record<ExportLimitation, MessageDescriptor> =
  {
    notes: msg`Without its notes`,
    tags: msg`Without its tags`,
    extra_tags_as_field: msg`The first tag becomes a folder, and the rest a text field`,
    hotp_as_field: msg`Saved as a hidden field. Bitwarden can’t show counter-based codes.`,
    backup_codes_as_text: msg`The checklist becomes text`,
    note_link: msg`Bitwarden doesn’t show its link to a code`
  }
