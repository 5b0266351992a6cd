import { base64urlnopad, hex } from '@scure/base'
import { z } from 'zod'
import type { Importer, SourcePasskey, SourceRecord } from '../importer'
import { parseJsonBytes } from '../parsing/decryption'
import {
  createListField,
  createRowReaders,
  flagField,
  groupNamesField,
  hasKeys,
  rowsField,
  tagsField,
  textField,
  timeField
} from '../parsing/fields'
import type { ImportFile } from '../parsing/importFile'
import { parsePkcs8Key } from '../parsing/pkcs8'
import { inflateZipEntry } from '../parsing/zip'
import { decryptBitwardenDocument } from './bitwardenEncryption'
import {
  BITWARDEN_ITEM_TYPES,
  bitwardenExtensionSchema,
  type BitwardenExtension
} from './bitwardenExtension'

const OTHER_TYPE_NAMES: Record<number, string> = {
  3: 'Card',
  4: 'Identity',
  5: 'SSH key'
}
const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i

const documentSchema = z.object({
  items: rowsField,
  folders: groupNamesField,
  collections: groupNamesField
})

const passkeySchema = z.object({
  credentialId: textField,
  keyValue: textField,
  rpId: textField,
  userName: textField,
  userHandle: textField,
  creationDate: timeField
})

const itemSchema = z.object({
  type: z.number(),
  name: textField,
  notes: textField,
  folderId: textField,
  collectionIds: tagsField,
  creationDate: timeField,
  deletedDate: textField,
  fields: createListField(z.object({ name: textField, value: textField })),
  passwordHistory: createListField(
    z.object({ password: textField, lastUsedDate: timeField })
  ),
  login: z
    .object({
      username: textField,
      password: textField,
      passwordRevisionDate: timeField,
      totp: textField,
      uris: createListField(z.object({ uri: textField })),
      fido2Credentials: createListField(passkeySchema)
    })
    .nullish(),
  sixfold: bitwardenExtensionSchema.optional().catch(undefined)
})

export const bitwardenImporter: Importer = {
  source: 'bitwarden',
  matchesFile: (file) =>
    hasKeys(file.json, 'encrypted', 'items') ||
    hasKeys(file.json, 'folders', 'items') ||
    hasKeys(file.json, 'encrypted', 'data') ||
    findDataEntry(file) !== undefined,
  async readRows(file, context) {
    const entry = findDataEntry(file)
    const json = entry
      ? parseJsonBytes(await inflateZipEntry(file.bytes, entry))
      : file.json
    const { encrypted } = z.object({ encrypted: flagField }).parse(json)
    const { items, folders, collections } = documentSchema.parse(
      encrypted ? await decryptBitwardenDocument(json, context) : json
    )
    return createRowReaders(items, itemSchema, (item) => {
      const record = {
        ...toRecord(item),
        tags: [
          folders.get(item.folderId),
          ...item.collectionIds.map((id) => collections.get(id))
        ]
      }
      return item.sixfold && !record.skip
        ? applyExtension(record, item.sixfold)
        : record
    })
  }
}

function findDataEntry({ zipEntries }: ImportFile) {
  return zipEntries.find(({ name }) => name === 'data.json')
}

function toRecord(item: z.output<typeof itemSchema>): SourceRecord {
  const { name: title, login } = item
  if (item.deletedDate) return { title, skip: { reason: 'trashed' } }
  const record = {
    title,
    notes: item.notes,
    extraFields: item.fields,
    createdAt: item.creationDate
  }
  if (item.type === BITWARDEN_ITEM_TYPES.note) return { ...record, note: {} }
  if (item.type !== BITWARDEN_ITEM_TYPES.login) {
    const detail = OTHER_TYPE_NAMES[item.type]
    return { title, skip: { reason: 'unsupported_item_type', detail } }
  }
  return {
    ...record,
    login: {
      username: login?.username ?? '',
      password: login?.password ?? '',
      urls: login?.uris.map(({ uri }) => uri) ?? [],
      passwordChangedAt: login?.passwordRevisionDate,
      passwordHistory: item.passwordHistory
        .map(({ password, lastUsedDate }) => ({
          password,
          replacedAt: lastUsedDate ?? 0
        }))
        .sort((first, second) => second.replacedAt - first.replacedAt)
    },
    totpFields: [login?.totp ?? ''],
    passkeys: login?.fido2Credentials.map(toPasskey)
  }
}

function toPasskey(passkey: z.output<typeof passkeySchema>): SourcePasskey {
  const id = passkey.credentialId
  return {
    ...passkey,
    credentialId: UUID_PATTERN.test(id)
      ? base64urlnopad.encode(hex.decode(id.replaceAll('-', '')))
      : id.replace(/^b64\./, ''),
    createdAt: passkey.creationDate,
    readKey: () => parsePkcs8Key(passkey.keyValue)
  }
}

function applyExtension(
  record: SourceRecord,
  extension: BitwardenExtension
): SourceRecord[] {
  const { type, otp, backupCodes, siteHasNoTwoFactor = false } = extension
  const otpRecords = otp
    ? [{ ...otp, otpAccounts: [otp], otpLinkKey: otp.id }]
    : []
  if (type === 'otp') return otpRecords
  return [
    ...otpRecords,
    {
      ...record,
      login:
        type === 'login' && record.login
          ? { ...record.login, siteHasNoTwoFactor }
          : undefined,
      note: record.note && { backupCodes: backupCodes?.codes },
      notes: backupCodes?.body ?? record.notes,
      // These repeat `extension.otp` for Bitwarden.
      totpFields: [],
      extraFields: [],
      tags: extension.tags,
      travelSafe: extension.travelSafe,
      otpLinkKey: extension.otpEntryId ?? undefined
    }
  ]
}
