import { base64nopad } from '@scure/base'
import { z } from 'zod'
import { ImportError } from '../importError'
import type { RowReader } from '../importer'
import { assertItemCount } from '../limits'

/** A scalar as text. An absent or null value is the empty string. */
export const textField = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''))

export const flagField = z.coerce
  .string()
  .optional()
  .transform((value) => isTruthyText(value ?? ''))

/** An array. An absent or null value is the empty array. */
export function createListField<Element extends z.ZodType>(element: Element) {
  return z
    .array(element)
    .nullish()
    .transform((elements) => elements ?? [])
}

/** Rows stay unparsed here, so that an invalid one does not reject the document. */
export const rowsField = z.array(z.unknown())

// Tags and groups are cosmetic: an invalid one must not cost the user a secret.
export const tagsField = createListField(textField).catch([])

/** Maps the id of each folder or group to its name. */
export const groupNamesField = createListField(
  z.object({ id: textField, uuid: textField, name: textField })
)
  .catch([])
  .transform(
    (groups) => new Map(groups.map(({ id, uuid, name }) => [id || uuid, name]))
  )

export const base64Field = z.string().transform(decodeBase64)

/** Java's bytes are signed. Uint8Array reduces each modulo 256. */
export const signedBytesField = z
  .array(z.int())
  .transform((values) => Uint8Array.from(values))

export function createRowReaders<Schema extends z.ZodType>(
  rows: unknown[],
  schema: Schema,
  toRecord: (row: z.output<Schema>) => ReturnType<RowReader>
): RowReader[] {
  assertItemCount(rows.length)
  return rows.map((row) => () => toRecord(schema.parse(row)))
}

export function hasKeys(value: unknown, ...keys: string[]): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    keys.every((key) => key in value)
  )
}

export function isTruthyText(text: string): boolean {
  return ['true', '1'].includes(text.trim().toLowerCase())
}

/** Accepts the standard and the URL alphabet, with or without padding and line breaks. */
export function decodeBase64(text: string): Uint8Array {
  return base64nopad.decode(
    text.replace(/[\s=]/g, '').replaceAll('-', '+').replaceAll('_', '/')
  )
}

const MAX_TIME = Date.UTC(2200, 0)

/** Accepts Unix seconds, Unix milliseconds or an ISO 8601 date. Returns Unix milliseconds. */
export function parseTime(text: string): number | undefined {
  const value = Number(text)
  const unixTime = value < MAX_TIME / 1000 ? value * 1000 : value
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : unixTime
  return time > 0 && time < MAX_TIME ? Math.round(time) : undefined
}

export const timeField = textField.catch('').transform(parseTime)

export function assertVersion(version: number, maxVersion: number): void {
  if (version <= maxVersion) return
  throw new ImportError(
    'newer_version',
    `version must be at most ${maxVersion}, received ${version}`
  )
}

/** Flattens a structured value, such as an address, into one line. */
export function formatValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).map(formatValue).filter(Boolean).join(', ')
  }
  return textField.parse(value)
}
