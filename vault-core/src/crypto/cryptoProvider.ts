export type HashAlgorithm = 'SHA1' | 'SHA256' | 'SHA512'

interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array
  /** 12 bytes. */
  nonce: Uint8Array
  associatedData?: Uint8Array
}

/** The primitives that the platform supplies. Derivation from a password runs off the JavaScript thread. */
export interface CryptoProvider {
  generateRandomBytes(length: number): Uint8Array
  computeHash(algorithm: HashAlgorithm, data: Uint8Array): Uint8Array
  computeHmac(
    algorithm: HashAlgorithm,
    key: Uint8Array,
    data: Uint8Array
  ): Uint8Array
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(
    parameters: AesGcmParameters & { plaintext: Uint8Array }
  ): Uint8Array
  /** `ciphertext` ends with the 16-byte tag. Returns null when authentication fails or it is shorter than the tag. */
  decryptAesGcm(
    parameters: AesGcmParameters & { ciphertext: Uint8Array }
  ): Uint8Array | null
  /** AES-256-CBC, for imported files only. Returns null when the length or the PKCS#7 padding is invalid. */
  decryptAesCbc(parameters: {
    key: Uint8Array
    iv: Uint8Array
    ciphertext: Uint8Array
  }): Uint8Array | null
  /** HKDF-SHA256 without a salt, for a `secret` that is already random. */
  deriveHkdf(parameters: {
    secret: Uint8Array
    info: Uint8Array
    keyLength: number
  }): Uint8Array
  derivePbkdf2(parameters: {
    algorithm: HashAlgorithm
    password: Uint8Array
    salt: Uint8Array
    rounds: number
    keyLength: number
  }): Promise<Uint8Array>
  deriveArgon2id(parameters: {
    password: Uint8Array
    salt: Uint8Array
    memoryKiB: number
    passes: number
    parallelism: number
    keyLength: number
  }): Promise<Uint8Array>
  /** The caller bounds the cost: the implementation allows whatever memory the parameters need. */
  deriveScrypt(parameters: {
    password: Uint8Array
    salt: Uint8Array
    cost: number
    blockSize: number
    parallelism: number
    keyLength: number
  }): Promise<Uint8Array>
}
