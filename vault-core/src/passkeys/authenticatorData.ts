import { concatBytes } from '@noble/hashes/utils.js'
import { hex } from '@scure/base'
import { encode as encodeCbor } from 'cborg'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { encodeUtf8 } from '../crypto/utf8'
import { ES256_ALGORITHM } from './passkeyOptions'

const USER_PRESENT = 0x01
const USER_VERIFIED = 0x04
const BACKUP_ELIGIBLE = 0x08
const BACKED_UP = 0x10
const HAS_ATTESTED_CREDENTIAL = 0x40
/** iOS rejects a provider's passkey without both backup flags, even when sync is off. */
const COMMON_FLAGS = USER_PRESENT | USER_VERIFIED | BACKUP_ELIGIBLE | BACKED_UP

/** Always 0: with synced copies a real counter would regress, which relying parties reject. */
const SIGN_COUNT = new Uint8Array(4)
/** Zeros identify no authenticator model. */
const AAGUID = new Uint8Array(16)
const P256_SPKI_PREFIX = hex.decode(
  '3059301306072a8648ce3d020106082a8648ce3d030107034200'
)

interface AttestedCredential {
  /** At most 255 bytes. */
  credentialId: Uint8Array
  /** An uncompressed P-256 point: 0x04, x and y. */
  publicKey: Uint8Array
}

/** `credential` is for a registration only. */
export function encodeAuthenticatorData(
  crypto: CryptoProvider,
  rpId: string,
  credential?: AttestedCredential
): Uint8Array {
  const rpIdHash = crypto.computeHash('SHA256', encodeUtf8(rpId))
  if (!credential)
    return concatBytes(rpIdHash, Uint8Array.of(COMMON_FLAGS), SIGN_COUNT)
  return concatBytes(
    rpIdHash,
    Uint8Array.of(COMMON_FLAGS | HAS_ATTESTED_CREDENTIAL),
    SIGN_COUNT,
    AAGUID,
    Uint8Array.of(0, credential.credentialId.length),
    credential.credentialId,
    encodeCoseKey(credential.publicKey)
  )
}

export function encodeAttestationObject(authData: Uint8Array): Uint8Array {
  return encodeCbor({ fmt: 'none', attStmt: {}, authData })
}

export function encodeSpki(publicKey: Uint8Array): Uint8Array {
  return concatBytes(P256_SPKI_PREFIX, publicKey)
}

/** The labels of RFC 9053: key type EC2, algorithm, curve P-256, x and y. */
function encodeCoseKey(publicKey: Uint8Array): Uint8Array {
  return encodeCbor(
    new Map<number, number | Uint8Array>([
      [1, 2],
      [3, ES256_ALGORITHM],
      [-1, 1],
      [-2, publicKey.subarray(1, 33)],
      [-3, publicKey.subarray(33)]
    ])
  )
}
