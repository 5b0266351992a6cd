import { z } from 'zod'
import { OtpError } from '../../otp/otpError'
import { parseOtpUri, parseUriQuery } from '../../otp/otpUri'
import type { Importer, RowReader, SourceRecord } from '../importer'
import { assertItemCount } from '../limits'
import { flagField, tagsField, textField } from '../parsing/fields'
import { parseJson, type ImportFile } from '../parsing/importFile'
import type { ImportSource } from '../sources'
import { parseMigrationUri } from './googleMigration'
import { isMigrationUri } from './googleMigrationSchema'
import { maFileSchema, toSteamRecord } from './steam'

const codeDisplaySchema = z
  .object({
    trashed: flagField,
    pinned: flagField,
    tags: tagsField,
    note: textField
  })
  .optional()
  .catch(undefined)

/** These sources share one reader, because a list that a user has put together can mix their lines. */
export const uriListImporters = [
  createUriListImporter('enteAuth', /[?&]codeDisplay=/),
  createUriListImporter('winAuth', /^otpauth:.*&(?:deviceid|data|serial)=/im),
  createUriListImporter('googleAuthenticator', /^[ \t"]*otpauth-migration:/im),
  createUriListImporter('uriList'),
  // Older exports of these two have no parameter that identifies them.
  createUriListImporter('enteAuth'),
  createUriListImporter('winAuth')
]

function createUriListImporter(
  source: ImportSource,
  marker?: RegExp
): Importer {
  return {
    source,
    matchesFile: (file) =>
      isUriList(file) && (marker?.test(file.text ?? '') ?? true),
    readRows: ({ text }) => readUriRows(text ?? '')
  }
}

function isUriList({ text, json }: ImportFile): boolean {
  return (
    json === undefined && /^[ \t"]*otpauth(?:-migration)?:/im.test(text ?? '')
  )
}

export function readUriRows(text: string): RowReader[] {
  const lines = splitLines(text)
  assertItemCount(lines.length)
  return lines.map(
    (line) => () =>
      isMigrationUri(line)
        ? parseMigrationUri(line).accounts.map((account) => ({
            otpAccounts: [account]
          }))
        : readOtpUri(line)
  )
}

/** Counts the QR codes that the Google Authenticator exports in `file` announce and that it lacks. */
export function countMissingBatches(file: ImportFile): number {
  if (!isUriList(file)) return 0
  const exports = new Map<string, { count: number; indexes: Set<number> }>()
  for (const uri of splitLines(file.text ?? '').filter(isMigrationUri)) {
    try {
      const { exportId, batchCount, batchIndex } = parseMigrationUri(uri)
      const indexes = exports.get(exportId)?.indexes ?? new Set()
      exports.set(exportId, {
        count: batchCount,
        indexes: indexes.add(batchIndex)
      })
    } catch {
      // The line is already reported as a skipped row.
    }
  }
  return [...exports.values()].reduce(
    (sum, { count, indexes }) => sum + Math.max(count - indexes.size, 0),
    0
  )
}

/** Reads a URI with the parameters that Ente Auth and WinAuth add. */
export function readOtpUri(uri: string): SourceRecord {
  const parameters = parseUriQuery(uri.slice(uri.indexOf('?') + 1))
  const display = codeDisplaySchema.parse(readJsonParameter('codedisplay'))
  const maFile = maFileSchema.safeParse(readJsonParameter('data')).data
  const title = readUriTitle(uri)
  if (display?.trashed) return { title, skip: { reason: 'trashed' } }

  function readJsonParameter(name: string) {
    const value = parameters.get(name)
    return value ? parseJson(value) : undefined
  }

  try {
    const isWinAuthSteam = maFile !== undefined || parameters.has('deviceid')
    const account = parseOtpUri(
      isWinAuthSteam
        ? uri.replace(/^otpauth:\/\/totp/i, 'otpauth://steam')
        : uri
    )
    if (maFile) return toSteamRecord(maFile, account)
    return {
      otpAccounts: [account],
      notes: display?.note,
      tags: display?.tags,
      pinned: display?.pinned,
      extraFields: [{ name: 'serial', value: parameters.get('serial') ?? '' }]
    }
  } catch (error) {
    if (!(error instanceof OtpError)) throw error
    return { title, skip: { reason: error.code, detail: error.value } }
  }
}

/** Names a URI that may be invalid. Other text gets no title, since it may be a secret. */
function readUriTitle(uri: string): string {
  const name = /^otpauth:\/\/[^/?]*\/([^?&]*)\?/i.exec(uri)?.[1] ?? ''
  return parseUriQuery(`name=${name}`).get('name')!.replace(/^:/, '')
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(/^"(.*)"$/, '$1'))
    .filter((line) => line !== '' && !line.startsWith('#'))
}
