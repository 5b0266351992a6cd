import { z } from 'zod'
import type { ExtraField, Importer, SourceRecord } from '../importer'
import {
  assertVersion,
  createListField,
  createRowReaders,
  formatValue,
  hasKeys,
  rowsField,
  tagsField,
  textField,
  timeField
} from '../parsing/fields'
import { parsePkcs8Key } from '../parsing/pkcs8'

const SUPPORTED_TYPES = [
  'basic-auth',
  'totp',
  'passkey',
  'note',
  'custom-fields'
]
/** A note beside any other credential describes that credential. */
const STANDALONE_NOTE_TYPES = ['note', 'custom-fields', 'totp']

const editableField = z
  .object({ value: textField })
  .nullish()
  .transform((field) => field?.value ?? '')

const collectionSchema = z.object({
  title: textField,
  items: createListField(z.object({ item: textField })),
  subCollections: createListField(z.unknown())
})

const accountSchema = z.object({
  items: rowsField,
  collections: createListField(z.unknown())
})

const documentSchema = z.object({
  version: z.object({ major: z.number() }),
  accounts: z.array(accountSchema)
})

const itemSchema = z.object({
  id: textField,
  title: textField,
  creationAt: timeField,
  tags: tagsField,
  scope: z.object({ urls: createListField(textField) }).nullish(),
  credentials: createListField(z.looseObject({ type: z.string() }))
})

const basicAuthSchema = z.object({
  username: editableField,
  password: editableField
})
const noteSchema = z.object({ content: editableField })
const customFieldsSchema = z.object({
  fields: createListField(z.object({ label: textField, value: textField }))
})
const totpSchema = z.object({
  secret: textField,
  issuer: textField,
  username: textField,
  algorithm: textField,
  digits: textField,
  period: textField
})
const passkeySchema = z.object({
  rpId: textField,
  username: textField,
  userHandle: textField,
  credentialId: textField,
  key: textField
})

/** FIDO Credential Exchange Format 1.0, as a document or as one account. */
export const credentialExchangeImporter: Importer = {
  source: 'credentialExchange',
  matchesFile: ({ json }) =>
    hasKeys(json, 'exporterRpId', 'accounts') ||
    (hasKeys(json, 'items', 'collections') && !hasKeys(json, 'encrypted')),
  readRows: ({ json }) =>
    readAccounts(json).flatMap(({ items, collections }) => {
      const tagsByItemId = collectTags(collections, new Map())
      return createRowReaders(items, itemSchema, (item) => ({
        ...toRecord(item),
        tags: [...item.tags, ...(tagsByItemId.get(item.id) ?? [])]
      }))
    })
}

function readAccounts(json: unknown) {
  if (!hasKeys(json, 'accounts')) return [accountSchema.parse(json)]
  const { version, accounts } = documentSchema.parse(json)
  assertVersion(version.major, 1)
  return accounts
}

function collectTags(
  collections: unknown[],
  tagsByItemId: Map<string, string[]>
) {
  for (const value of collections) {
    const collection = collectionSchema.safeParse(value).data
    if (!collection) continue
    for (const { item } of collection.items) {
      tagsByItemId.set(item, [
        ...(tagsByItemId.get(item) ?? []),
        collection.title
      ])
    }
    collectTags(collection.subCollections, tagsByItemId)
  }
  return tagsByItemId
}

function toRecord(item: z.output<typeof itemSchema>): SourceRecord {
  const { title, credentials } = item
  const readCredentials = <Schema extends z.ZodType>(
    type: string,
    schema: Schema
  ) =>
    credentials
      .filter((credential) => credential.type === type)
      .map((credential) => schema.parse(credential))

  const [login, ...otherLogins] = readCredentials('basic-auth', basicAuthSchema)
  const notes = readCredentials('note', noteSchema).map(
    ({ content }) => content
  )
  const totps = readCredentials('totp', totpSchema)
  const passkeys = readCredentials('passkey', passkeySchema)
  const isNote =
    notes.length > 0 &&
    credentials.every(({ type }) => STANDALONE_NOTE_TYPES.includes(type))
  if (!login && !isNote && totps.length === 0 && passkeys.length === 0) {
    const detail = credentials.find(({ type }) => type !== 'note')?.type
    return { title, skip: { reason: 'unsupported_item_type', detail } }
  }

  return {
    title,
    createdAt: item.creationAt,
    login: login && { ...login, urls: item.scope?.urls ?? [] },
    note: isNote ? {} : undefined,
    notes: notes.join('\n\n'),
    otpAccounts: totps.map((totp) => ({
      ...totp,
      otpType: totp.algorithm.toLowerCase() === 'steam' ? 'steam' : 'totp',
      issuer: totp.issuer.trim() || title,
      label: totp.username.trim() || login?.username
    })),
    passkeys: passkeys.map((passkey) => ({
      ...passkey,
      userName: passkey.username,
      readKey: () => parsePkcs8Key(passkey.key)
    })),
    extraFields: [
      ...otherLogins.map((other) => ({
        name: other.username,
        value: other.password
      })),
      ...readCredentials('custom-fields', customFieldsSchema)
        .flatMap(({ fields }) => fields)
        .map(({ label, value }) => ({ name: label, value })),
      ...credentials
        .filter(({ type }) => !SUPPORTED_TYPES.includes(type))
        .flatMap(toExtraFields)
    ]
  }
}

function toExtraFields({ type, ...fields }: { type: string }): ExtraField[] {
  return Object.entries(fields).map(([name, field]) => ({
    name: `${type} ${name}`,
    value: editableField.safeParse(field).data || formatValue(field)
  }))
}
