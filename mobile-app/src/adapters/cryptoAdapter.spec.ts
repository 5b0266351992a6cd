import nodeCrypto from 'node:crypto'
import { createCryptoAdapter, type CryptoLibrary } from './cryptoAdapter'

const argon2 = jest.fn<void, Parameters<CryptoLibrary['argon2']>>()
const crypto = createCryptoAdapter({ ...nodeCrypto, argon2 })

const key = new Uint8Array(32)
const nonce = new Uint8Array(12)
const encodeText = (text: string) => Uint8Array.from(Buffer.from(text))
const encodeHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex')

it('returns plain Uint8Arrays, not Buffers', () => {
  expect(crypto.generateRandomBytes(16).constructor).toBe(Uint8Array)
})

it('computes the SHA-1 hash of FIPS 180', () => {
  expect(encodeHex(crypto.computeHash('SHA1', encodeText('abc')))).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d'
  )
})

it('computes the HMAC of RFC 4231 test case 2', () => {
  const data = encodeText('what do ya want for nothing?')

  expect(
    encodeHex(crypto.computeHmac('SHA256', encodeText('Jefe'), data))
  ).toBe('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843')
})

it('derives the HKDF key of RFC 5869 test case 3', () => {
  const secret = new Uint8Array(22).fill(0x0b)

  expect(
    encodeHex(
      crypto.deriveHkdf({ secret, info: new Uint8Array(), keyLength: 32 })
    )
  ).toBe('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d')
})

describe('AES-GCM', () => {
  const plaintext = encodeText('secret')
  const associatedData = encodeText('record')
  const ciphertext = crypto.encryptAesGcm({
    key,
    nonce,
    plaintext,
    associatedData
  })

  it('appends the tag to the ciphertext of NIST test case 14', () => {
    expect(
      encodeHex(
        crypto.encryptAesGcm({ key, nonce, plaintext: new Uint8Array(16) })
      )
    ).toBe('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919')
  })

  it('decrypts its own ciphertext', () => {
    expect(
      crypto.decryptAesGcm({ key, nonce, ciphertext, associatedData })
    ).toEqual(plaintext)
  })

  it('returns null for different associated data', () => {
    expect(crypto.decryptAesGcm({ key, nonce, ciphertext })).toBeNull()
  })

  it('returns null for a ciphertext shorter than the tag', () => {
    expect(
      crypto.decryptAesGcm({ key, nonce, ciphertext: new Uint8Array(15) })
    ).toBeNull()
  })
})

describe('AES-CBC', () => {
  const iv = new Uint8Array(16)

  it('decrypts several blocks and removes the padding', () => {
    const plaintext = encodeText('longer than one block of 16 bytes')
    const cipher = nodeCrypto.createCipheriv('aes-256-cbc', key, iv)
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()])

    expect(crypto.decryptAesCbc({ key, iv, ciphertext })).toEqual(plaintext)
  })

  it('returns null for a partial block', () => {
    expect(
      crypto.decryptAesCbc({ key, iv, ciphertext: new Uint8Array(17) })
    ).toBeNull()
  })
})

describe('key derivation', () => {
  const password = encodeText('password')
  const salt = encodeText('salt')

  it('derives the PBKDF2 key of RFC 6070', async () => {
    const derivedKey = await crypto.derivePbkdf2({
      algorithm: 'SHA1',
      password,
      salt,
      rounds: 2,
      keyLength: 20
    })

    expect(encodeHex(derivedKey)).toBe(
      'ea6c014dc72d6f8ccd1ed92ace1d41f0d8de8957'
    )
  })

  it('derives a scrypt key that needs more than the default memory limit', async () => {
    const expectedKey = nodeCrypto.scryptSync(password, salt, 32, {
      N: 32768,
      maxmem: 2 ** 30
    })

    const derivedKey = await crypto.deriveScrypt({
      password,
      salt,
      cost: 32768,
      blockSize: 8,
      parallelism: 1,
      keyLength: 32
    })

    expect(encodeHex(derivedKey)).toBe(encodeHex(expectedKey))
  })

  it('rejects when the library reports an error together with an empty key', async () => {
    argon2.mockImplementation((_algorithm, _parameters, callback) =>
      callback(new Error('out of memory'), new Uint8Array(0))
    )

    await expect(
      crypto.deriveArgon2id({
        password,
        salt,
        memoryKiB: 65536,
        passes: 3,
        parallelism: 1,
        keyLength: 32
      })
    ).rejects.toThrow('out of memory')
  })
})
