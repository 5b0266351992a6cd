import { z } from 'zod'
import type { Importer } from '../importer'
import {
  createRowReaders,
  flagField,
  hasKeys,
  rowsField,
  textField
} from '../parsing/fields'

const entrySchema = z.object({
  issuer: textField,
  account: textField,
  secret: textField,
  kind: textField,
  algorithm: textField,
  digits: textField,
  timer: textField,
  counter: textField,
  pinned: flagField
})

export const raivoImporter: Importer = {
  source: 'raivo',
  matchesFile: ({ json }) =>
    Array.isArray(json) && json.some((row) => hasKeys(row, 'secret', 'kind')),
  readRows: ({ json }) =>
    createRowReaders(rowsField.parse(json), entrySchema, (entry) => ({
      otpAccounts: [
        {
          ...entry,
          otpType: entry.kind,
          label: entry.account,
          period: entry.timer
        }
      ],
      pinned: entry.pinned
    }))
}
