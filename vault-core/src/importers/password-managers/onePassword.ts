import { z } from 'zod'
import type { Importer, SourceRecord } from '../importer'
import { createCsvImporter } from '../parsing/csvImporter'
import { parseJsonBytes } from '../parsing/decryption'
import {
  createListField,
  createRowReaders,
  flagField,
  formatValue,
  tagsField,
  textField,
  timeField
} from '../parsing/fields'
import type { ImportFile } from '../parsing/importFile'
import { inflateZipEntry } from '../parsing/zip'

const LOGIN_CATEGORIES = ['001', '005']
const NOTE_CATEGORY = '003'
const OTHER_CATEGORY_NAMES: Record<string, string> = {
  '002': 'Credit Card',
  '004': 'Identity',
  '006': 'Document',
  '101': 'Bank Account',
  '109': 'Wireless Router',
  '114': 'SSH Key'
}

const documentSchema = z.object({
  accounts: z.array(
    z.object({
      vaults: createListField(z.object({ items: createListField(z.unknown()) }))
    })
  )
})

const sectionFieldSchema = z.object({
  title: textField,
  value: z.record(z.string(), z.unknown()).nullish()
})

const itemSchema = z.object({
  categoryUuid: textField,
  trashed: flagField,
  createdAt: timeField,
  overview: z.object({
    title: textField,
    url: textField,
    urls: createListField(z.object({ url: textField })),
    tags: tagsField
  }),
  details: z.object({
    password: textField,
    notesPlain: textField,
    loginFields: createListField(
      z.object({ name: textField, designation: textField, value: textField })
    ),
    sections: createListField(
      z.object({ fields: createListField(sectionFieldSchema) })
    ),
    passwordHistory: createListField(
      z.object({ value: textField, time: timeField })
    )
  })
})

export const onePasswordImporter: Importer = {
  source: 'onePassword',
  matchesFile: (file) => findDataEntry(file) !== undefined,
  async readRows(file) {
    const data = await inflateZipEntry(file.bytes, findDataEntry(file)!)
    const items = documentSchema
      .parse(parseJsonBytes(data))
      .accounts.flatMap(({ vaults }) => vaults)
      .flatMap((vault) => vault.items)
    return createRowReaders(items, itemSchema, toRecord)
  }
}

export const onePasswordCsvImporter = createCsvImporter('onePassword', {
  requiredColumns: ['title', 'url', 'username', 'password', 'archived'],
  optionalColumns: ['otpauth', 'favorite', 'tags', 'notes'],
  toRecord: ({ title, url, username, password, otpauth, tags, notes }) => ({
    title,
    login: { username, password, urls: [url] },
    totpFields: [otpauth],
    tags: tags.split(';'),
    notes
  })
})

function findDataEntry({ zipEntries }: ImportFile) {
  return zipEntries.find(({ name }) => /(?:^|\/)export\.data$/.test(name))
}

function toRecord(item: z.output<typeof itemSchema>): SourceRecord {
  const { overview, details, categoryUuid } = item
  const { title } = overview
  if (item.trashed) return { title, skip: { reason: 'trashed' } }
  if (
    categoryUuid !== NOTE_CATEGORY &&
    !LOGIN_CATEGORIES.includes(categoryUuid)
  ) {
    const detail = OTHER_CATEGORY_NAMES[categoryUuid]
    return { title, skip: { reason: 'unsupported_item_type', detail } }
  }

  const findLoginField = (designation: string) =>
    details.loginFields.find((field) => field.designation === designation)
  const usernameField = findLoginField('username')
  const passwordField = findLoginField('password')
  const sectionFields = details.sections.flatMap(({ fields }) => fields)
  const record = {
    title,
    notes: details.notesPlain,
    tags: overview.tags,
    createdAt: item.createdAt,
    totpFields: sectionFields.map(({ value }) => formatValue(value?.totp)),
    extraFields: [
      ...details.loginFields.filter(
        (field) => field !== usernameField && field !== passwordField
      ),
      ...sectionFields.map(toExtraField)
    ]
  }
  if (categoryUuid === NOTE_CATEGORY) return { ...record, note: {} }
  return {
    ...record,
    login: {
      username: usernameField?.value ?? '',
      password: passwordField?.value || details.password,
      urls: [overview.url, ...overview.urls.map(({ url }) => url)],
      passwordHistory: details.passwordHistory
        .map(({ value, time }) => ({ password: value, replacedAt: time ?? 0 }))
        .sort((first, second) => second.replacedAt - first.replacedAt)
    }
  }
}

function toExtraField({ title, value }: z.output<typeof sectionFieldSchema>) {
  const { totp, date, ...otherValues } = value ?? {}
  const isoDate =
    typeof date === 'number'
      ? new Date(date * 1000).toJSON()?.slice(0, 10)
      : date
  return { name: title, value: formatValue([isoDate, otherValues]) }
}
