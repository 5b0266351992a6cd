import { z } from 'zod'
import { openEnvelope } from '../../crypto/envelope'
import type { DecryptionContext, Importer } from '../importer'
import {
  derivePbkdf2Key,
  MAX_PBKDF2_ROUNDS,
  parseJsonBytes,
  requirePlaintext
} from '../parsing/decryption'
import {
  createRowReaders,
  hasKeys,
  rowsField,
  tagsField,
  textField
} from '../parsing/fields'

const SALT_OFFSET = 4
const ENVELOPE_OFFSET = 16
const MIN_ENCRYPTED_LENGTH = 30
const NO_ASSOCIATED_DATA = new Uint8Array()

const entrySchema = z.object({
  secret: textField,
  issuer: z.string().nullish(),
  label: textField,
  type: textField,
  algorithm: textField,
  digits: textField,
  period: textField,
  counter: textField,
  tags: tagsField
})

export const andOtpImporter: Importer = {
  source: 'andOtp',
  matchesFile: ({ json }) =>
    Array.isArray(json) && json.some((row) => hasKeys(row, 'secret', 'label')),
  readRows: ({ json }) => readEntries(json)
}

export const andOtpEncryptedImporter: Importer = {
  source: 'andOtp',
  matchesFile: ({ bytes, text }) => text === null && isCiphertext(bytes),
  readRows: async ({ bytes }, context) =>
    readEntries(parseJsonBytes(await decryptFile(bytes, context)))
}

function readEntries(json: unknown) {
  return createRowReaders(rowsField.parse(json), entrySchema, (entry) => ({
    otpAccounts: [
      {
        ...entry,
        otpType: entry.type,
        ...(typeof entry.issuer === 'string' ? {} : splitLabel(entry.label))
      }
    ],
    tags: entry.tags
  }))
}

/** Old exports have no issuer field, and write `Issuer - label`. */
function splitLabel(text: string) {
  const separatorIndex = text.indexOf(' - ')
  if (separatorIndex < 0) return { issuer: '', label: text }
  const issuer = text.slice(0, separatorIndex)
  const label = text.slice(separatorIndex + ' - '.length)
  const hasIssuerPrefix = label.startsWith(`${issuer}:`)
  return {
    issuer,
    label: hasIssuerPrefix ? label.slice(issuer.length + 1) : label
  }
}

/** The format has no signature. 256 random bytes have about 162 distinct values, and text in any encoding far fewer. */
function isCiphertext(bytes: Uint8Array): boolean {
  const sample = bytes.subarray(0, 256)
  const printableCount = sample.filter(
    (byte) => byte >= 32 && byte < 127
  ).length
  return (
    bytes.length >= MIN_ENCRYPTED_LENGTH &&
    new Set(sample).size > sample.length / 2 &&
    printableCount < sample.length * 0.7
  )
}

async function decryptFile(bytes: Uint8Array, context: DecryptionContext) {
  const { crypto } = context
  const legacyKey = crypto.computeHash('SHA256', context.getPassword())
  const legacyPlaintext = openEnvelope(
    crypto,
    legacyKey,
    bytes,
    NO_ASSOCIATED_DATA
  )
  // In a legacy file these four bytes are random.
  const rounds = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0)
  if (legacyPlaintext || rounds < 1 || rounds > MAX_PBKDF2_ROUNDS) {
    return requirePlaintext(legacyPlaintext)
  }
  const key = await derivePbkdf2Key(context, {
    algorithm: 'SHA1',
    salt: bytes.subarray(SALT_OFFSET, ENVELOPE_OFFSET),
    rounds
  })
  return requirePlaintext(
    openEnvelope(
      crypto,
      key,
      bytes.subarray(ENVELOPE_OFFSET),
      NO_ASSOCIATED_DATA
    )
  )
}
