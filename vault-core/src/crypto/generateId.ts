import { hex } from '@scure/base'
import uuid from 'react-native-uuid'
import type { CryptoProvider } from './cryptoProvider'

export function generateUuid(crypto: CryptoProvider): string {
  // Without `random`, the library uses Math.random.
  return uuid.v4({ random: Array.from(crypto.generateRandomBytes(16)) })
}

/** 64 random bits, for an id that needs to be unique only inside one record. */
export function generateShortId(crypto: CryptoProvider): string {
  return hex.encode(crypto.generateRandomBytes(8))
}
