import type { CryptoProvider } from '../crypto/cryptoProvider'
import { KEY_LENGTH, openEnvelope, sealEnvelope } from '../crypto/envelope'
import { encodePassword } from '../crypto/utf8'
import type { PasswordWrap } from '../vault/storage/vaultTable'
import { encodeAssociatedData } from '../vault/VaultCipher'

export const KDF_ROUNDS = 600_000
const KDF_SALT_LENGTH = 16

export async function wrapVaultKey(
  crypto: CryptoProvider,
  vaultId: string,
  vaultKey: Uint8Array,
  password: string
): Promise<PasswordWrap> {
  const kdfSalt = crypto.generateRandomBytes(KDF_SALT_LENGTH)
  const wrappingKey = await deriveWrappingKey(
    crypto,
    password,
    kdfSalt,
    KDF_ROUNDS
  )
  const wrappedKey = sealEnvelope(
    crypto,
    wrappingKey,
    vaultKey,
    encodeAssociatedData('vault-key', vaultId)
  )
  wrappingKey.fill(0)
  return { kdfSalt, kdfRounds: KDF_ROUNDS, wrappedKey }
}

/** Null when `password` is wrong. */
export async function unwrapVaultKey(
  crypto: CryptoProvider,
  vaultId: string,
  { kdfSalt, kdfRounds, wrappedKey }: PasswordWrap,
  password: string
): Promise<Uint8Array | null> {
  const wrappingKey = await deriveWrappingKey(
    crypto,
    password,
    kdfSalt,
    kdfRounds
  )
  const vaultKey = openEnvelope(
    crypto,
    wrappingKey,
    wrappedKey,
    encodeAssociatedData('vault-key', vaultId)
  )
  wrappingKey.fill(0)
  return vaultKey
}

/** Costs as much to try as a real wrap, and opens with no password. */
export function createDummyPasswordWrap(): PasswordWrap {
  return {
    kdfSalt: new Uint8Array(KDF_SALT_LENGTH),
    kdfRounds: KDF_ROUNDS,
    wrappedKey: new Uint8Array()
  }
}

function deriveWrappingKey(
  crypto: CryptoProvider,
  password: string,
  salt: Uint8Array,
  rounds: number
): Promise<Uint8Array> {
  return crypto.derivePbkdf2({
    algorithm: 'SHA256',
    password: encodePassword(password),
    salt,
    rounds,
    keyLength: KEY_LENGTH
  })
}
