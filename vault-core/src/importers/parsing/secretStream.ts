import { poly1305 } from '@noble/ciphers/_poly1305.js'
import { chacha20, hchacha } from '@noble/ciphers/chacha.js'
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'
import { encodeUtf8 } from '../../crypto/utf8'

const MAC_LENGTH = 16
const BLOCK_LENGTH = 64

/**
 * Decrypts the first message of libsodium's `crypto_secretstream_xchacha20poly1305`, which is not the
 * XChaCha20-Poly1305 AEAD. Returns null when authentication fails.
 */
export function openSecretStream(
  key: Uint8Array,
  header: Uint8Array,
  message: Uint8Array
): Uint8Array | null {
  if (message.length < 1 + MAC_LENGTH) return null
  const subkeyWords = new Uint32Array(8)
  hchacha(
    toWords(encodeUtf8('expand 32-byte k')),
    toWords(key),
    toWords(header.subarray(0, 16)),
    subkeyWords
  )
  const subkey = new Uint8Array(subkeyWords.buffer)
  const nonce = concatBytes(Uint8Array.of(1, 0, 0, 0), header.subarray(16))

  const keystream = chacha20(subkey, nonce, new Uint8Array(2 * BLOCK_LENGTH))
  const body = message.subarray(1, -MAC_LENGTH)
  const lengths = new Uint8Array(16)
  new DataView(lengths.buffer).setUint32(8, BLOCK_LENGTH + body.length, true)
  const macInput = concatBytes(
    message.subarray(0, 1),
    keystream.subarray(BLOCK_LENGTH + 1),
    body,
    // libsodium pads with the remainder, not up to a multiple of 16.
    new Uint8Array(body.length % 16),
    lengths
  )
  const mac = poly1305(macInput, keystream.subarray(0, 32))
  if (!equalBytes(mac, message.subarray(-MAC_LENGTH))) return null
  return chacha20(subkey, nonce, body, undefined, 2)
}

/** Copies, because a Uint32Array needs an aligned offset. */
function toWords(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(Uint8Array.from(bytes).buffer)
}
