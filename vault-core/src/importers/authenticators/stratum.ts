import { z } from 'zod'
import { decodeUtf8 } from '../../crypto/utf8'
import type { DecryptionContext, Importer } from '../importer'
import { ImportError } from '../importError'
import {
  decryptGcmJson,
  deriveArgon2Key,
  derivePbkdf2Key,
  requirePlaintext
} from '../parsing/decryption'
import {
  createListField,
  createRowReaders,
  hasKeys,
  rowsField,
  textField
} from '../parsing/fields'
import { hasSignature, parseJson, type ImportFile } from '../parsing/importFile'

const SIGNATURE = 'AUTHENTICATORPRO'
const LEGACY_SIGNATURE = 'AuthenticatorPro'
const ALGORITHMS: Record<string, string> = {
  0: 'SHA1',
  1: 'SHA256',
  2: 'SHA512'
}
const OTP_TYPES: Record<string, string> = {
  1: 'hotp',
  2: 'totp',
  3: 'mOTP',
  4: 'steam',
  5: 'Yandex'
}

const documentSchema = z.object({
  Authenticators: rowsField,
  Categories: createListField(
    z.object({ Id: textField, Name: textField })
  ).catch([]),
  AuthenticatorCategories: createListField(
    z.object({ CategoryId: textField, AuthenticatorSecret: textField })
  ).catch([])
})

const authenticatorSchema = z.object({
  Type: textField,
  Issuer: textField,
  Username: textField,
  Secret: textField,
  Algorithm: textField,
  Digits: textField,
  Period: textField,
  Counter: textField
})

export const stratumImporter: Importer = {
  source: 'stratum',
  matchesFile: ({ json, bytes }) =>
    hasKeys(json, 'Authenticators') ||
    hasSignature(bytes, SIGNATURE) ||
    hasSignature(bytes, LEGACY_SIGNATURE),
  async readRows(file, context) {
    const document = documentSchema.parse(await readDocument(file, context))
    const tagsBySecret = groupCategoriesBySecret(document)
    return createRowReaders(
      document.Authenticators,
      authenticatorSchema,
      (row) => ({
        otpAccounts: [
          {
            otpType: OTP_TYPES[row.Type] ?? row.Type,
            issuer: row.Issuer,
            label: row.Username,
            secret: row.Secret,
            algorithm: ALGORITHMS[row.Algorithm] ?? row.Algorithm,
            digits: row.Digits,
            period: row.Period,
            counter: row.Counter
          }
        ],
        tags: tagsBySecret.get(row.Secret)
      })
    )
  }
}

function groupCategoriesBySecret(document: z.output<typeof documentSchema>) {
  const names = new Map(document.Categories.map(({ Id, Name }) => [Id, Name]))
  const tagsBySecret = new Map<string, (string | undefined)[]>()
  for (const link of document.AuthenticatorCategories) {
    const tags = tagsBySecret.get(link.AuthenticatorSecret) ?? []
    tags.push(names.get(link.CategoryId))
    tagsBySecret.set(link.AuthenticatorSecret, tags)
  }
  return tagsBySecret
}

async function readDocument(
  { bytes, json }: ImportFile,
  context: DecryptionContext
) {
  if (json !== undefined) return json
  const body = bytes.subarray(SIGNATURE.length)
  if (hasSignature(bytes, LEGACY_SIGNATURE))
    return decryptLegacyBody(body, context)

  const key = await deriveArgon2Key(context, {
    salt: body.subarray(0, 16),
    memoryKiB: 65_536,
    passes: 3,
    parallelism: 4
  })
  return decryptGcmJson(context.crypto, {
    key,
    nonce: body.subarray(16, 28),
    ciphertext: body.subarray(28)
  })
}

async function decryptLegacyBody(body: Uint8Array, context: DecryptionContext) {
  const key = await derivePbkdf2Key(context, {
    algorithm: 'SHA1',
    salt: body.subarray(0, 20),
    rounds: 64_000
  })
  const plaintext = context.crypto.decryptAesCbc({
    key,
    iv: body.subarray(20, 36),
    ciphertext: body.subarray(36)
  })
  // There is no MAC, and one wrong key in 256 gives valid padding.
  const document = parseJson(decodeUtf8(requirePlaintext(plaintext)))
  if (document !== undefined) return document
  throw new ImportError('wrong_password', 'the plaintext is not JSON')
}
