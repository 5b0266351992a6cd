import { z } from 'zod'
import type { CryptoProvider } from '../../crypto/cryptoProvider'
import { encodeUtf8 } from '../../crypto/utf8'
import type { Importer } from '../importer'
import { derivePbkdf2Key, requirePlaintext } from '../parsing/decryption'
import { signedBytesField } from '../parsing/fields'
import { isJavaHashMap, parseJavaHashMap } from '../parsing/javaHashMap'
import { freeOtpTokenSchema, toFreeOtpRecord } from './freeOtpPlus'

const TOKEN_SUFFIX = '-token'
const DER_SEQUENCE_TAG = 0x30
const NONCE_LENGTH = 12

const blockSchema = z.object({
  mCipherText: signedBytesField,
  mParameters: signedBytesField,
  mToken: z.string()
})

const masterKeySchema = z.object({
  mAlgorithm: z.string().regex(/^PBKDF2withHmacSHA(1|512)$/i),
  mIterations: z.number(),
  mSalt: signedBytesField,
  mEncryptedKey: blockSchema
})

export const freeOtpImporter: Importer = {
  source: 'freeOtp',
  matchesFile: ({ bytes }) => isJavaHashMap(bytes),
  async readRows({ bytes }, context) {
    const values = parseJavaHashMap(bytes)
    const readValue = (key: string): unknown =>
      JSON.parse(values.get(key) ?? '')

    const header = masterKeySchema.parse(readValue('masterKey'))
    const passwordKey = await derivePbkdf2Key(context, {
      algorithm: header.mAlgorithm.endsWith('512') ? 'SHA512' : 'SHA1',
      salt: header.mSalt,
      rounds: header.mIterations
    })
    const masterKey = decryptBlock(
      context.crypto,
      passwordKey,
      header.mEncryptedKey
    )

    const tokenIds = new Set(
      [...values.keys()]
        .filter((key) => key !== 'masterKey')
        .map((key) => key.replace(TOKEN_SUFFIX, ''))
    )
    return [...tokenIds].map((id) => () => {
      const { key } = z.object({ key: z.string() }).parse(readValue(id))
      return toFreeOtpRecord(
        freeOtpTokenSchema.parse(readValue(id + TOKEN_SUFFIX)),
        decryptBlock(
          context.crypto,
          masterKey,
          blockSchema.parse(JSON.parse(key))
        )
      )
    })
  }
}

function decryptBlock(
  crypto: CryptoProvider,
  key: Uint8Array,
  block: z.output<typeof blockSchema>
): Uint8Array {
  // The nonce is a DER octet string, alone or first in a sequence.
  const nonceOffset = block.mParameters[0] === DER_SEQUENCE_TAG ? 4 : 2
  return requirePlaintext(
    crypto.decryptAesGcm({
      key,
      nonce: block.mParameters.subarray(
        nonceOffset,
        nonceOffset + NONCE_LENGTH
      ),
      ciphertext: block.mCipherText,
      associatedData: encodeUtf8(block.mToken)
    })
  )
}
