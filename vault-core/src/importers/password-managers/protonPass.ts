import { z } from 'zod'
import type { Importer, SourceRecord } from '../importer'
import { ImportError } from '../importError'
import { createCsvImporter } from '../parsing/csvImporter'
import { parseJsonBytes } from '../parsing/decryption'
import {
  createListField,
  createRowReaders,
  formatValue,
  hasKeys,
  parseTime,
  rowsField,
  tagsField,
  textField,
  timeField
} from '../parsing/fields'
import type { ImportFile } from '../parsing/importFile'
import { inflateZipEntry } from '../parsing/zip'
import { parseProtonPasskeyKey } from './protonPassPasskey'

const TRASHED_STATE = '2'

const documentSchema = z.object({
  vaults: z.record(z.string(), z.object({ name: textField, items: rowsField }))
})

const loginContentSchema = z.object({
  itemUsername: textField,
  itemEmail: textField,
  username: textField,
  password: textField,
  urls: tagsField,
  totpUri: textField,
  passkeys: createListField(
    z.object({
      rpId: textField,
      userName: textField,
      userHandle: textField,
      credentialId: textField,
      content: textField,
      createTime: timeField
    })
  )
})

const itemSchema = z.object({
  state: textField,
  createTime: timeField,
  data: z.object({
    type: textField,
    metadata: z.object({ name: textField, note: textField }),
    content: z.unknown().optional(),
    extraFields: createListField(
      z.object({
        fieldName: textField,
        type: textField,
        data: z.unknown().transform(formatValue)
      })
    )
  })
})

export const protonPassImporter: Importer = {
  source: 'protonPass',
  matchesFile: (file) =>
    hasKeys(file.json, 'vaults') || findDataEntry(file) !== undefined,
  async readRows(file) {
    const entry = findDataEntry(file)
    if (entry?.name.endsWith('.pgp')) {
      throw new ImportError(
        'unsupported_encryption',
        'OpenPGP is not supported'
      )
    }
    const { vaults } = documentSchema.parse(
      entry
        ? parseJsonBytes(await inflateZipEntry(file.bytes, entry))
        : file.json
    )
    return Object.values(vaults).flatMap(({ name, items }) =>
      createRowReaders(items, itemSchema, (item) => ({
        ...toRecord(item),
        tags: [name]
      }))
    )
  }
}

export const protonPassCsvImporter = createCsvImporter('protonPass', {
  requiredColumns: ['type', 'name', 'url', 'username', 'password', 'totp'],
  optionalColumns: [
    'email',
    'note',
    'autofillurls',
    'createtime',
    'modifytime',
    'vault'
  ],
  toRecord: (row) => {
    const type = row.type.trim().toLowerCase()
    const record = {
      title: row.name,
      notes: row.note,
      tags: [row.vault],
      createdAt: parseTime(row.createtime)
    }
    if (type !== 'login') return toNonLoginRecord(type, record)
    return {
      ...record,
      login: {
        username: row.username || row.email,
        password: row.password,
        urls: row.url.split(', ')
      },
      totpFields: [row.totp],
      extraFields: [{ name: 'email', value: row.username && row.email }]
    }
  }
})

function findDataEntry({ zipEntries }: ImportFile) {
  return zipEntries.find(({ name }) =>
    /(?:^|\/)(?:Proton Pass\/data\.json|data\.pgp)$/.test(name)
  )
}

function toNonLoginRecord(type: string, record: SourceRecord): SourceRecord {
  if (type === 'note') return { ...record, note: {} }
  return { ...record, skip: { reason: 'unsupported_item_type', detail: type } }
}

function toRecord({
  state,
  createTime,
  data
}: z.output<typeof itemSchema>): SourceRecord {
  const title = data.metadata.name
  if (state === TRASHED_STATE) return { title, skip: { reason: 'trashed' } }
  const record = {
    title,
    notes: data.metadata.note,
    createdAt: createTime,
    totpFields: data.extraFields
      .filter(({ type }) => type === 'totp')
      .map((field) => field.data),
    extraFields: data.extraFields
      .filter(({ type }) => type !== 'totp')
      .map((field) => ({ name: field.fieldName, value: field.data }))
  }
  if (data.type !== 'login') return toNonLoginRecord(data.type, record)

  const content = loginContentSchema.parse(data.content)
  return {
    ...record,
    login: {
      username: content.itemUsername || content.itemEmail || content.username,
      password: content.password,
      urls: content.urls
    },
    totpFields: [content.totpUri, ...record.totpFields],
    extraFields: [
      { name: 'email', value: content.itemUsername && content.itemEmail },
      ...record.extraFields
    ],
    passkeys: content.passkeys.map((passkey) => ({
      ...passkey,
      createdAt: passkey.createTime,
      readKey: () => parseProtonPasskeyKey(passkey.content)
    }))
  }
}
