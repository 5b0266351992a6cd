import { hex } from '@scure/base'
import type { PasskeyKey } from '../importer'
import { decodeBase64 } from './fields'

// DER has one encoding for each structure, so only the lengths vary, with the optional public key.
const LENGTH = '(?:81)?..'
const P256_PATTERN = new RegExp(
  `^30${LENGTH}02010[01]301306072a8648ce3d020106082a8648ce3d03010704${LENGTH}30${LENGTH}0201010420(.{64})`
)
const ED25519_PATTERN = new RegExp(
  `^30${LENGTH}02010[01]300506032b657004220420(.{64})`
)

/** Extracts the P-256 scalar (RFC 5915) or the Ed25519 seed (RFC 8410) from Base64 PKCS#8. */
export function parsePkcs8Key(base64: string): PasskeyKey {
  const der = hex.encode(decodeBase64(base64))
  const scalar = P256_PATTERN.exec(der)?.[1]
  if (scalar) return { algorithm: 'ES256', privateKey: hex.decode(scalar) }
  const seed = ED25519_PATTERN.exec(der)?.[1]
  if (seed) return { algorithm: 'Ed25519', privateKey: hex.decode(seed) }
  throw new Error('the PKCS#8 key must be P-256 or Ed25519')
}
