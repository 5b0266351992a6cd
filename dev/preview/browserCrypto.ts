import { cbc, gcm } from '@noble/ciphers/aes.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { sha256, sha512 } from '@noble/hashes/sha2.js'
import type { CryptoProvider } from '@sixfold/vault-core/crypto/cryptoProvider'
import { argon2id, scrypt } from 'hash-wasm'

const HASHES = { SHA1: sha1, SHA256: sha256, SHA512: sha512 }
const WEB_CRYPTO_HASHES = {
  SHA1: 'SHA-1',
  SHA256: 'SHA-256',
  SHA512: 'SHA-512'
}

function decryptOrNull(decrypt: () => Uint8Array): Uint8Array | null {
  try {
    return decrypt()
  } catch {
    return null
  }
}

/** WebCrypto is only asynchronous, so the synchronous primitives come from @noble. */
export const browserCrypto: CryptoProvider = {
  generateRandomBytes: (length) =>
    crypto.getRandomValues(new Uint8Array(length)),
  computeHash: (algorithm, data) => HASHES[algorithm](data),
  computeHmac: (algorithm, key, data) => hmac(HASHES[algorithm], key, data),
  encryptAesGcm: ({ key, nonce, associatedData, plaintext }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: ({ key, nonce, associatedData, ciphertext }) =>
    decryptOrNull(() => gcm(key, nonce, associatedData).decrypt(ciphertext)),
  decryptAesCbc: ({ key, iv, ciphertext }) =>
    decryptOrNull(() => cbc(key, iv).decrypt(ciphertext)),

  deriveHkdf: ({ secret, info, keyLength }) =>
    hkdf(sha256, secret, undefined, info, keyLength),

  async derivePbkdf2({ algorithm, password, salt, rounds, keyLength }) {
    const passwordKey = await crypto.subtle.importKey(
      'raw',
      Uint8Array.from(password),
      'PBKDF2',
      false,
      ['deriveBits']
    )
    const bits = await crypto.subtle.deriveBits(
      {
        name: 'PBKDF2',
        hash: WEB_CRYPTO_HASHES[algorithm],
        salt: Uint8Array.from(salt),
        iterations: rounds
      },
      passwordKey,
      keyLength * 8
    )
    return new Uint8Array(bits)
  },

  deriveArgon2id: (parameters) =>
    argon2id({
      password: parameters.password,
      salt: parameters.salt,
      memorySize: parameters.memoryKiB,
      iterations: parameters.passes,
      parallelism: parameters.parallelism,
      hashLength: parameters.keyLength,
      outputType: 'binary'
    }),

  deriveScrypt: (parameters) =>
    scrypt({
      password: parameters.password,
      salt: parameters.salt,
      costFactor: parameters.cost,
      blockSize: parameters.blockSize,
      parallelism: parameters.parallelism,
      hashLength: parameters.keyLength,
      outputType: 'binary'
    })
}
