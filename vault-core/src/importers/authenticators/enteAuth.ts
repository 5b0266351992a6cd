import { z } from 'zod'
import { decodeUtf8 } from '../../crypto/utf8'
import type { Importer } from '../importer'
import { deriveArgon2Key, requirePlaintext } from '../parsing/decryption'
import { assertVersion, base64Field, hasKeys } from '../parsing/fields'
import { openSecretStream } from '../parsing/secretStream'
import { readUriRows } from './uriList'

const documentSchema = z.object({
  version: z.number(),
  kdfParams: z.object({
    memLimit: z.number(),
    opsLimit: z.number(),
    salt: base64Field
  }),
  encryptedData: base64Field,
  encryptionNonce: base64Field
})

/** The plain export is a URI list. */
export const enteAuthEncryptedImporter: Importer = {
  source: 'enteAuth',
  matchesFile: ({ json }) => hasKeys(json, 'kdfParams', 'encryptedData'),
  async readRows({ json }, context) {
    const { version, kdfParams, encryptedData, encryptionNonce } =
      documentSchema.parse(json)
    assertVersion(version, 1)
    const key = await deriveArgon2Key(context, {
      salt: kdfParams.salt,
      memoryKiB: Math.floor(kdfParams.memLimit / 1024),
      passes: kdfParams.opsLimit,
      parallelism: 1
    })
    const plaintext = openSecretStream(key, encryptionNonce, encryptedData)
    return readUriRows(decodeUtf8(requirePlaintext(plaintext)))
  }
}
