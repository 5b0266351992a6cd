import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { base32crockford, hex } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { KEY_LENGTH } from '../crypto/envelope'
import { encodeUtf8 } from '../crypto/utf8'

const SECRET_LENGTH = 16
const CHECKSUM_LENGTH = 4
const SYNC_KEY_CHARACTER_COUNT = 32
const SEPARATOR_PATTERN = /[\s._\u2010-\u2015-]/g
const QR_PREFIX = 'sixfold-sync:'

/** 32 characters of Crockford's Base32: 128 random bits, then a checksum. */
export type SyncKey = string

export interface SyncSecrets {
  encryptionKey: Uint8Array
  syncToken: string
}

export type SyncKeyParseResult =
  | { status: 'success'; syncKey: SyncKey }
  | { status: 'wrong_length' | 'mistyped' }

export function generateSyncKey(crypto: CryptoProvider): SyncKey {
  const secret = crypto.generateRandomBytes(SECRET_LENGTH)
  return base32crockford.encode(concatBytes(secret, computeChecksum(secret)))
}

export function deriveSyncSecrets(
  crypto: CryptoProvider,
  syncKey: SyncKey
): SyncSecrets {
  const secret = base32crockford.decode(syncKey).subarray(0, SECRET_LENGTH)
  const deriveBytes = (info: string) =>
    crypto.deriveHkdf({ secret, info: encodeUtf8(info), keyLength: KEY_LENGTH })
  return {
    encryptionKey: deriveBytes('sixfold:sync:encryption-key:1'),
    syncToken: hex.encode(deriveBytes('sixfold:sync:token:1'))
  }
}

/** Eight groups of four characters. */
export function splitSyncKey(syncKey: SyncKey): string[] {
  return syncKey.match(/.{4}/g) ?? []
}

export function formatSyncKey(syncKey: SyncKey): string {
  return splitSyncKey(syncKey).join('-')
}

/** Ignores separators and letter case, and reads O as 0, and I and L as 1. */
export function normalizeSyncKeyText(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
}

export function parseSyncKey(text: string): SyncKeyParseResult {
  const syncKey = normalizeSyncKeyText(text)
  if (syncKey.length !== SYNC_KEY_CHARACTER_COUNT)
    return { status: 'wrong_length' }
  if (/[^\dA-TV-Z]/.test(syncKey)) return { status: 'mistyped' }
  const bytes = base32crockford.decode(syncKey)
  const expectedChecksum = computeChecksum(bytes.subarray(0, SECRET_LENGTH))
  return equalBytes(bytes.subarray(SECRET_LENGTH), expectedChecksum)
    ? { status: 'success', syncKey }
    : { status: 'mistyped' }
}

export interface PairingCode {
  syncKey: SyncKey
  email: string
}

/** The text of the QR code. */
export function encodePairingCode({ syncKey, email }: PairingCode): string {
  return `${QR_PREFIX}${syncKey}:${email}`
}

/** Null for any other QR code. */
export function parsePairingCode(text: string): PairingCode | null {
  if (!text.startsWith(QR_PREFIX)) return null
  const [keyText = '', ...emailParts] = text.slice(QR_PREFIX.length).split(':')
  const result = parseSyncKey(keyText)
  return result.status === 'success'
    ? { syncKey: result.syncKey, email: emailParts.join(':') }
    : null
}

function computeChecksum(secret: Uint8Array): Uint8Array {
  return sha256(secret).subarray(0, CHECKSUM_LENGTH)
}
