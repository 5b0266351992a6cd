import type { CryptoProvider } from '../crypto/cryptoProvider'
import type { RawOtpAccount } from '../otp/otpAccount'
import type { OtpErrorCode } from '../otp/otpError'
import type { LoginContent } from '../vault/items'
import type { ImportFile } from './parsing/importFile'
import type { ImportSource } from './sources'

/** Reads one file format. A source with several formats has one importer for each. */
export interface Importer {
  source: ImportSource
  /** Inspects the content only, and neither decrypts nor inflates it. */
  matchesFile(file: ImportFile): boolean
  /** An error here rejects the file. An error in a `RowReader` skips that row only. */
  readRows(
    file: ImportFile,
    context: DecryptionContext
  ): RowReader[] | Promise<RowReader[]>
}

export interface DecryptionContext {
  crypto: CryptoProvider
  /** Throws `password_required` when the user has not typed one yet. */
  getPassword(): Uint8Array
}

export type RowReader = () => SourceRecord | SourceRecord[]

export type SkipReason =
  | OtpErrorCode
  | 'trashed'
  | 'unsupported_item_type'
  | 'unsupported_passkey'
  | 'note_too_long'
  | 'malformed_row'

/** One record of another app, in terms that all importers share. It can yield several items. */
export interface SourceRecord {
  title?: string
  /** Set when the record is left out. `detail` names the rejected type or value, and is never a secret. */
  skip?: { reason: SkipReason; detail?: string }
  login?: SourceLogin
  /** Set for a standalone note, whose body is `notes`. */
  note?: { backupCodes?: { value: string; used: boolean }[] }
  otpAccounts?: RawOtpAccount[]
  /** Each is an `otpauth://` URI, `steam://<Base32>` or a bare Base32 secret. */
  totpFields?: string[]
  /** The label of a code in `totpFields` that has none, for a record without `login`. */
  username?: string
  passkeys?: SourcePasskey[]
  notes?: string
  /** Values with no matching field in the vault. They are appended to `notes`. */
  extraFields?: ExtraField[]
  tags?: (string | undefined)[]
  pinned?: boolean
  travelSafe?: boolean
  createdAt?: number
  /** Records with the same key are linked: one holds the code, and the others are its logins and notes. */
  otpLinkKey?: string
}

export interface ExtraField {
  name: string
  value: string
}

export type SourceLogin = Pick<LoginContent, 'username' | 'password' | 'urls'> &
  Partial<
    Pick<
      LoginContent,
      'passwordChangedAt' | 'passwordHistory' | 'siteHasNoTwoFactor'
    >
  >

export interface SourcePasskey {
  rpId: string
  userName: string
  /** Base64 or Base64url. */
  userHandle: string
  /** Base64 or Base64url. */
  credentialId: string
  createdAt?: number
  /** Throws when the key is damaged or its algorithm is unsupported. */
  readKey(): PasskeyKey
}

export interface PasskeyKey {
  algorithm: 'ES256' | 'Ed25519'
  privateKey: Uint8Array
}
