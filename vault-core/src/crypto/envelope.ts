import type { CryptoProvider } from './cryptoProvider'

export const KEY_LENGTH = 32
const NONCE_LENGTH = 12
const TAG_LENGTH = 16

/** Encrypts with AES-256-GCM under a fresh nonce. Returns nonce, ciphertext and tag, concatenated. */
export function sealEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array
): Uint8Array {
  const nonce = crypto.generateRandomBytes(NONCE_LENGTH)
  const ciphertext = crypto.encryptAesGcm({
    key,
    nonce,
    plaintext,
    associatedData
  })
  const envelope = new Uint8Array(NONCE_LENGTH + ciphertext.length)
  envelope.set(nonce)
  envelope.set(ciphertext, NONCE_LENGTH)
  return envelope
}

/** Returns null when `key` or `associatedData` is wrong, or `envelope` is damaged. */
export function openEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  envelope: Uint8Array,
  associatedData: Uint8Array
): Uint8Array | null {
  if (envelope.length < NONCE_LENGTH + TAG_LENGTH) return null
  return crypto.decryptAesGcm({
    key,
    nonce: envelope.subarray(0, NONCE_LENGTH),
    ciphertext: envelope.subarray(NONCE_LENGTH),
    associatedData
  })
}
