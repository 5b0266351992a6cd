import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'
import { z } from 'zod'
import { encodeUtf8 } from '../../crypto/utf8'
import type { DecryptionContext } from '../importer'
import { ImportError } from '../importError'
import {
  deriveArgon2Key,
  derivePbkdf2Key,
  parseJsonBytes,
  requirePlaintext
} from '../parsing/decryption'
import { base64Field, flagField } from '../parsing/fields'

const PBKDF2_KDF_TYPE = 0

const documentSchema = z.object({
  salt: z.string(),
  kdfType: z.literal([0, 1]),
  kdfIterations: z.number(),
  kdfMemory: z.number().nullish(),
  kdfParallelism: z.number().nullish(),
  // `2.<iv>|<ciphertext>|<mac>`
  data: z
    .string()
    .startsWith('2.')
    .transform((text) => text.slice(2).split('|'))
    .pipe(z.tuple([base64Field, base64Field, base64Field]))
})

export async function decryptBitwardenDocument(
  json: unknown,
  context: DecryptionContext
): Promise<unknown> {
  if (
    !z.object({ passwordProtected: flagField }).parse(json).passwordProtected
  ) {
    throw new ImportError(
      'account_restricted',
      'passwordProtected must be true'
    )
  }
  const { crypto } = context
  const document = documentSchema.parse(json)
  const key = await deriveKey(document, context)
  // One block of HKDF-Expand, with no extract step.
  const expandKey = (info: string) =>
    crypto.computeHmac('SHA256', key, encodeUtf8(`${info}\x01`))

  const [iv, ciphertext, mac] = document.data
  const expectedMac = crypto.computeHmac(
    'SHA256',
    expandKey('mac'),
    concatBytes(iv, ciphertext)
  )
  const plaintext = equalBytes(mac, expectedMac)
    ? crypto.decryptAesCbc({ key: expandKey('enc'), iv, ciphertext })
    : null
  return parseJsonBytes(requirePlaintext(plaintext))
}

function deriveKey(
  document: z.output<typeof documentSchema>,
  context: DecryptionContext
) {
  // The salt looks like Base64, but Bitwarden uses its text.
  const salt = encodeUtf8(document.salt)
  if (document.kdfType === PBKDF2_KDF_TYPE) {
    return derivePbkdf2Key(context, {
      algorithm: 'SHA256',
      salt,
      rounds: document.kdfIterations
    })
  }
  return deriveArgon2Key(context, {
    salt: context.crypto.computeHash('SHA256', salt),
    memoryKiB: (document.kdfMemory ?? 0) * 1024,
    passes: document.kdfIterations,
    parallelism: document.kdfParallelism ?? 0
  })
}
