import { z } from 'zod'
import type { Importer, SourceRecord } from '../importer'
import { createCsvImporter } from '../parsing/csvImporter'
import {
  createRowReaders,
  flagField,
  hasKeys,
  isTruthyText,
  rowsField,
  textField
} from '../parsing/fields'

const itemSchema = z.object({
  name: textField,
  notes: textField,
  favorite: flagField,
  login: z.object({ totp: textField, username: textField })
})

/** Anything more than a code makes it the password manager's export, whose logins must not be dropped. */
const codesOnlySchema = z.object({
  encrypted: z.literal(false),
  items: z.array(
    z.object({
      type: z.literal(1),
      login: z.object({ password: z.null().optional() }).nullish()
    })
  )
})

export const bitwardenAuthenticatorImporter: Importer = {
  source: 'bitwardenAuthenticator',
  matchesFile: ({ json }) =>
    !hasKeys(json, 'folders') &&
    !hasKeys(json, 'collections') &&
    codesOnlySchema.safeParse(json).success,
  readRows({ json }) {
    const { items } = z.object({ items: rowsField }).parse(json)
    return createRowReaders(items, itemSchema, (item) => ({
      ...toCodeRecord(item.name, item.login.totp),
      username: item.login.username,
      notes: item.notes,
      pinned: item.favorite
    }))
  }
}

export const bitwardenAuthenticatorCsvImporter = createCsvImporter(
  'bitwardenAuthenticator',
  {
    requiredColumns: ['name', 'logintotp'],
    optionalColumns: ['folder', 'favorite', 'type'],
    toRecord: (row) => ({
      ...toCodeRecord(row.name, row.logintotp),
      tags: [row.folder],
      pinned: isTruthyText(row.favorite)
    })
  }
)

function toCodeRecord(title: string, totpField: string): SourceRecord {
  if (totpField.trim() === '')
    return { title, skip: { reason: 'missing_secret' } }
  return { title, totpFields: [totpField] }
}
