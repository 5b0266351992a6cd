import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { openEnvelope, sealEnvelope } from '../crypto/envelope'
import { decodeUtf8, encodeUtf8 } from '../crypto/utf8'
import type { VaultRecord } from '../vault/records'
import { SyncError } from './syncError'

export const MAX_BLOB_BYTE_COUNT = 16 * 1024 * 1024
const MAGIC = encodeUtf8('SFSY')
const FORMAT_VERSION = 1
const HEADER = Uint8Array.of(...MAGIC, FORMAT_VERSION)

/** A later release may add fields, which pass through unchanged. */
export interface SyncPayload {
  /** Rises with every upload, so that a device can tell when the server has gone back to an older blob. */
  revision: number
  records: VaultRecord[]
}

/** Throws SyncError `too_large`. */
export function encryptSyncBlob(
  crypto: CryptoProvider,
  encryptionKey: Uint8Array,
  payload: SyncPayload
): Uint8Array {
  const plaintext = encodeUtf8(JSON.stringify(payload))
  const blob = concatBytes(
    HEADER,
    sealEnvelope(crypto, encryptionKey, plaintext, HEADER)
  )
  if (blob.length > MAX_BLOB_BYTE_COUNT) {
    throw new SyncError(
      'too_large',
      `blob must be at most ${MAX_BLOB_BYTE_COUNT} bytes, received ${blob.length}`
    )
  }
  return blob
}

/** Throws SyncError `newer_format` or `damaged_blob`. Authenticated JSON is ours, so its shape is not checked. */
export function decryptSyncBlob(
  crypto: CryptoProvider,
  encryptionKey: Uint8Array,
  blob: Uint8Array
): SyncPayload {
  const hasMagic = equalBytes(blob.subarray(0, MAGIC.length), MAGIC)
  const formatVersion = blob[MAGIC.length] ?? 0
  if (hasMagic && formatVersion > FORMAT_VERSION) {
    throw new SyncError(
      'newer_format',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`
    )
  }
  const plaintext = openEnvelope(
    crypto,
    encryptionKey,
    blob.subarray(HEADER.length),
    blob.subarray(0, HEADER.length)
  )
  if (!plaintext) throw new SyncError('damaged_blob', 'blob does not decrypt')
  return JSON.parse(decodeUtf8(plaintext))
}
