import { z } from 'zod'
import { openEnvelope } from '../../crypto/envelope'
import { encodeUtf8 } from '../../crypto/utf8'
import { encodeBase32, isBase32 } from '../../otp/base32'
import type { DecryptionContext, Importer, SourceRecord } from '../importer'
import {
  deriveArgon2Key,
  parseJsonBytes,
  requirePlaintext
} from '../parsing/decryption'
import {
  assertVersion,
  base64Field,
  createRowReaders,
  decodeBase64,
  hasKeys,
  rowsField,
  textField
} from '../parsing/fields'
import { STEAM_URI_PREFIX } from '../parsing/totpField'
import { readOtpUri } from './uriList'

const entrySchema = z.object({
  note: textField,
  content: z.object({ uri: z.string(), entry_type: textField, name: textField })
})

export const protonAuthenticatorImporter: Importer = {
  source: 'protonAuthenticator',
  matchesFile: ({ json }) =>
    hasKeys(json, 'version', 'entries') ||
    hasKeys(json, 'version', 'salt', 'content'),
  async readRows({ json }, context) {
    assertVersion(z.object({ version: z.number() }).parse(json).version, 1)
    const document = hasKeys(json, 'entries')
      ? json
      : await decryptDocument(json, context)
    const { entries } = z.object({ entries: rowsField }).parse(document)

    return createRowReaders(entries, entrySchema, ({ content, note }) => {
      const record = STEAM_URI_PREFIX.test(content.uri)
        ? readSteamUri(content.uri)
        : readOtpUri(content.uri)
      const isSteam = content.entry_type.toLowerCase() === 'steam'
      return {
        ...record,
        notes: note,
        otpAccounts: record.otpAccounts?.map((account) => ({
          ...account,
          otpType: isSteam ? 'steam' : account.otpType,
          label: content.name.trim() || account.label
        }))
      }
    })
  }
}

function readSteamUri(uri: string): SourceRecord {
  const text = uri.replace(STEAM_URI_PREFIX, '')
  const secret = isBase32(text) ? text : encodeBase32(decodeBase64(text))
  return { otpAccounts: [{ otpType: 'steam', issuer: 'Steam', secret }] }
}

async function decryptDocument(json: unknown, context: DecryptionContext) {
  const { salt, content } = z
    .object({ salt: base64Field, content: base64Field })
    .parse(json)
  const key = await deriveArgon2Key(context, {
    salt,
    memoryKiB: 19_456,
    passes: 2,
    parallelism: 1
  })
  const associatedData = encodeUtf8('proton.authenticator.export.v1')
  return parseJsonBytes(
    requirePlaintext(openEnvelope(context.crypto, key, content, associatedData))
  )
}
