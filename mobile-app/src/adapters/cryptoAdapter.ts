import type { CryptoProvider } from '@sixfold/vault-core/crypto/cryptoProvider'

const GCM_TAG_LENGTH = 16
/** What RFC 5869 uses when there is no salt. */
const DEFAULT_HKDF_SALT = new Uint8Array(32)
const DIGEST_NAMES = { SHA1: 'sha1', SHA256: 'sha256', SHA512: 'sha512' }

interface Digest {
  update(data: Uint8Array): { digest(): Uint8Array }
}

interface Cipher {
  update(data: Uint8Array): Uint8Array
  final(): Uint8Array
}

interface GcmCipher extends Cipher {
  setAAD(associatedData: Uint8Array): unknown
  getAuthTag(): Uint8Array
  setAuthTag(tag: Uint8Array): unknown
}

type DerivationCallback = (error: Error | null, key?: Uint8Array) => void

/** The subset of Node's crypto API that the app uses. react-native-quick-crypto implements it on the phone. */
export interface CryptoLibrary {
  randomBytes(length: number): Uint8Array
  createHash(digestName: string): Digest
  createHmac(digestName: string, key: Uint8Array): Digest
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Omit<GcmCipher, 'setAuthTag'>
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Omit<GcmCipher, 'getAuthTag'>
  createDecipheriv(
    algorithm: 'aes-256-cbc',
    key: Uint8Array,
    iv: Uint8Array
  ): Cipher
  hkdfSync(
    digestName: string,
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    keyLength: number
  ): ArrayBuffer | Uint8Array
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    rounds: number,
    keyLength: number,
    digestName: string,
    callback: DerivationCallback
  ): void
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: DerivationCallback
  ): void
  argon2(
    algorithm: 'argon2id',
    parameters: {
      message: Uint8Array
      nonce: Uint8Array
      parallelism: number
      tagLength: number
      /** In KiB. */
      memory: number
      passes: number
    },
    callback: DerivationCallback
  ): void
}

/** The library returns Buffers, whose `slice` and `toString` differ from Uint8Array's. This does not copy. */
function createPlainView(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength)
}

function concatenateBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(head.length + tail.length)
  bytes.set(head)
  bytes.set(tail, head.length)
  return bytes
}

function deriveKey(
  startDerivation: (callback: DerivationCallback) => void
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    startDerivation((error, key) => {
      if (error || !key) reject(error)
      else resolve(createPlainView(key))
    })
  })
}

export function createCryptoAdapter(library: CryptoLibrary): CryptoProvider {
  return {
    generateRandomBytes: (length) =>
      createPlainView(library.randomBytes(length)),

    computeHash: (algorithm, data) =>
      createPlainView(
        library.createHash(DIGEST_NAMES[algorithm]).update(data).digest()
      ),

    computeHmac: (algorithm, key, data) =>
      createPlainView(
        library.createHmac(DIGEST_NAMES[algorithm], key).update(data).digest()
      ),

    // GCM is a stream mode: `update` returns every byte, and `final` only computes or checks the tag.
    encryptAesGcm({ key, nonce, associatedData, plaintext }) {
      const cipher = library.createCipheriv('aes-256-gcm', key, nonce)
      if (associatedData) cipher.setAAD(associatedData)
      const ciphertext = cipher.update(plaintext)
      cipher.final()
      return concatenateBytes(ciphertext, cipher.getAuthTag())
    },

    decryptAesGcm({ key, nonce, associatedData, ciphertext }) {
      const tagOffset = ciphertext.length - GCM_TAG_LENGTH
      if (tagOffset < 0) return null
      const decipher = library.createDecipheriv('aes-256-gcm', key, nonce)
      if (associatedData) decipher.setAAD(associatedData)
      decipher.setAuthTag(ciphertext.subarray(tagOffset))
      const plaintext = decipher.update(ciphertext.subarray(0, tagOffset))
      try {
        decipher.final()
      } catch {
        return null
      }
      return createPlainView(plaintext)
    },

    decryptAesCbc({ key, iv, ciphertext }) {
      const decipher = library.createDecipheriv('aes-256-cbc', key, iv)
      try {
        return concatenateBytes(decipher.update(ciphertext), decipher.final())
      } catch {
        return null
      }
    },

    // Node returns an ArrayBuffer, and quick-crypto a Buffer.
    deriveHkdf: ({ secret, info, keyLength }) =>
      new Uint8Array(
        library.hkdfSync(
          DIGEST_NAMES.SHA256,
          secret,
          DEFAULT_HKDF_SALT,
          info,
          keyLength
        )
      ),

    derivePbkdf2: ({ algorithm, password, salt, rounds, keyLength }) =>
      deriveKey((callback) =>
        library.pbkdf2(
          password,
          salt,
          rounds,
          keyLength,
          DIGEST_NAMES[algorithm],
          callback
        )
      ),

    deriveArgon2id: (parameters) =>
      deriveKey((callback) =>
        library.argon2(
          'argon2id',
          {
            message: parameters.password,
            nonce: parameters.salt,
            parallelism: parameters.parallelism,
            tagLength: parameters.keyLength,
            memory: parameters.memoryKiB,
            passes: parameters.passes
          },
          callback
        )
      ),

    deriveScrypt({ password, salt, cost, blockSize, parallelism, keyLength }) {
      const options = {
        N: cost,
        r: blockSize,
        p: parallelism,
        // OpenSSL's exact requirement in bytes. The default limit is 32 MiB.
        maxmem: 128 * blockSize * (cost + parallelism + 2)
      }
      return deriveKey((callback) =>
        library.scrypt(password, salt, keyLength, options, callback)
      )
    }
  }
}
