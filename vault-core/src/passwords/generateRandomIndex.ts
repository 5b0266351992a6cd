import type { CryptoProvider } from '../crypto/cryptoProvider'

export type RandomSource = Pick<CryptoProvider, 'generateRandomBytes'>

const UINT16_VALUE_COUNT = 2 ** 16

/** A uniform integer from 0 to `length - 1`. */
export function generateRandomIndex(
  crypto: RandomSource,
  length: number
): number {
  if (length < 1 || length > UINT16_VALUE_COUNT)
    throw new RangeError(
      `length must be 1-${UINT16_VALUE_COUNT}, received ${length}`
    )

  // Values from `limit` on are rejected, because the modulo would favour low indexes.
  const limit = UINT16_VALUE_COUNT - (UINT16_VALUE_COUNT % length)
  while (true) {
    const bytes = crypto.generateRandomBytes(2)
    const value = bytes[0]! * 256 + bytes[1]!
    if (value < limit) return value % length
  }
}
