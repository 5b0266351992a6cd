import type { CryptoProvider, HashAlgorithm } from '../../crypto/cryptoProvider'
import { KEY_LENGTH } from '../../crypto/envelope'
import { decodeUtf8 } from '../../crypto/utf8'
import { ImportError } from '../importError'
import type { DecryptionContext } from '../importer'

export const MAX_PBKDF2_ROUNDS = 10_000_000
const MAX_MEMORY_KIB = 1024 * 1024
const MAX_ARGON2_PASSES = 32
const MAX_PARALLELISM = 16

// A file names its own cost, so each function checks it before it asks for the password or allocates.

export function derivePbkdf2Key(
  context: DecryptionContext,
  parameters: { algorithm: HashAlgorithm; salt: Uint8Array; rounds: number }
): Promise<Uint8Array> {
  assertCost('rounds', parameters.rounds, MAX_PBKDF2_ROUNDS)
  return deriveKey(context, (input) =>
    context.crypto.derivePbkdf2({ ...parameters, ...input })
  )
}

export interface Argon2Cost {
  memoryKiB: number
  passes: number
  parallelism: number
}

export function assertArgon2Cost(cost: Argon2Cost): void {
  assertCost('memoryKiB', cost.memoryKiB, MAX_MEMORY_KIB)
  assertCost('passes', cost.passes, MAX_ARGON2_PASSES)
  assertCost('parallelism', cost.parallelism, MAX_PARALLELISM)
}

export function deriveArgon2Key(
  context: DecryptionContext,
  parameters: Argon2Cost & { salt: Uint8Array }
): Promise<Uint8Array> {
  assertArgon2Cost(parameters)
  return deriveKey(context, (input) =>
    context.crypto.deriveArgon2id({ ...parameters, ...input })
  )
}

export function deriveScryptKey(
  context: DecryptionContext,
  parameters: {
    salt: Uint8Array
    cost: number
    blockSize: number
    parallelism: number
  }
): Promise<Uint8Array> {
  const { cost, blockSize, parallelism } = parameters
  assertCost('memoryKiB', Math.ceil((cost * blockSize) / 8), MAX_MEMORY_KIB)
  assertCost('parallelism', parallelism, MAX_PARALLELISM)
  return deriveKey(context, (input) =>
    context.crypto.deriveScrypt({ ...parameters, ...input })
  )
}

/** Turns the null of a failed tag, MAC or padding check into `wrong_password`. */
export function requirePlaintext(plaintext: Uint8Array | null): Uint8Array {
  if (plaintext) return plaintext
  throw new ImportError('wrong_password', 'the ciphertext did not authenticate')
}

export function decryptGcmJson(
  crypto: CryptoProvider,
  parameters: Parameters<CryptoProvider['decryptAesGcm']>[0]
): unknown {
  return parseJsonBytes(requirePlaintext(crypto.decryptAesGcm(parameters)))
}

export function parseJsonBytes(bytes: Uint8Array): unknown {
  return JSON.parse(decodeUtf8(bytes))
}

async function deriveKey(
  context: DecryptionContext,
  derive: (input: {
    password: Uint8Array
    keyLength: number
  }) => Promise<Uint8Array>
): Promise<Uint8Array> {
  const password = context.getPassword()
  try {
    return await derive({ password, keyLength: KEY_LENGTH })
  } catch (error) {
    throw new ImportError(
      'kdf_failed',
      `key derivation failed: ${String(error)}`
    )
  }
}

function assertCost(name: string, value: number, maxValue: number): void {
  if (Number.isInteger(value) && value >= 1 && value <= maxValue) return
  throw new ImportError(
    value > maxValue ? 'kdf_cost_too_high' : 'damaged_file',
    `${name} must be 1-${maxValue}, received ${value}`
  )
}
