import { concatBytes } from '@noble/hashes/utils.js'
import { hex } from '@scure/base'
import { z } from 'zod'
import type { DecryptionContext, Importer } from '../importer'
import { ImportError } from '../importError'
import {
  decryptGcmJson,
  deriveScryptKey,
  requirePlaintext
} from '../parsing/decryption'
import {
  assertVersion,
  base64Field,
  createRowReaders,
  flagField,
  groupNamesField,
  hasKeys,
  rowsField,
  tagsField,
  textField
} from '../parsing/fields'

const PASSWORD_SLOT_TYPE = 1
const MAX_SLOT_COUNT = 16

const hexField = z.string().transform((text) => hex.decode(text))
const gcmParametersSchema = z.object({ nonce: hexField, tag: hexField })

const encryptedSchema = z.object({
  header: z.object({
    slots: z.array(z.looseObject({ type: z.number() })).max(MAX_SLOT_COUNT),
    params: gcmParametersSchema
  }),
  db: base64Field
})

const passwordSlotSchema = z.object({
  key: hexField,
  key_params: gcmParametersSchema,
  salt: hexField,
  n: z.number(),
  r: z.number(),
  p: z.number()
})

const databaseSchema = z.object({
  version: z.number(),
  entries: rowsField,
  groups: groupNamesField
})

const entrySchema = z.object({
  type: textField,
  issuer: textField,
  name: textField,
  note: textField,
  favorite: flagField,
  group: textField,
  groups: tagsField,
  info: z.object({
    secret: textField,
    algo: textField,
    digits: textField,
    period: textField,
    counter: textField
  })
})

export const aegisImporter: Importer = {
  source: 'aegis',
  matchesFile: ({ json }) => hasKeys(json, 'header', 'db'),
  async readRows({ json }, context) {
    const { version, db } = z
      .object({ version: z.number(), db: z.unknown() })
      .parse(json)
    assertVersion(version, 1)
    const database = databaseSchema.parse(
      typeof db === 'string' ? await decryptDatabase(json, context) : db
    )
    assertVersion(database.version, 3)

    return createRowReaders(database.entries, entrySchema, (entry) => ({
      otpAccounts: [
        {
          ...entry.info,
          otpType: entry.type,
          issuer: entry.issuer,
          label: entry.name,
          algorithm: entry.info.algo
        }
      ],
      notes: entry.note,
      pinned: entry.favorite,
      tags: [entry.group, ...entry.groups.map((id) => database.groups.get(id))]
    }))
  }
}

async function decryptDatabase(json: unknown, context: DecryptionContext) {
  const { header, db } = encryptedSchema.parse(json)
  const slots = header.slots
    .filter(({ type }) => type === PASSWORD_SLOT_TYPE)
    .map((slot) => passwordSlotSchema.parse(slot))
  if (slots.length === 0) {
    throw new ImportError('unsupported_encryption', 'no slot has a password')
  }

  let masterKey: Uint8Array | null = null
  for (const slot of slots) {
    masterKey ??= context.crypto.decryptAesGcm({
      key: await deriveScryptKey(context, {
        salt: slot.salt,
        cost: slot.n,
        blockSize: slot.r,
        parallelism: slot.p
      }),
      nonce: slot.key_params.nonce,
      ciphertext: concatBytes(slot.key, slot.key_params.tag)
    })
  }
  return decryptGcmJson(context.crypto, {
    key: requirePlaintext(masterKey),
    nonce: header.params.nonce,
    ciphertext: concatBytes(db, header.params.tag)
  })
}
