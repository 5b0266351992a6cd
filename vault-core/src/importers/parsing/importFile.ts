import { ImportError } from '../importError'
import { assertFileSize } from '../limits'
import { findCsvHeaders, type CsvHeader } from './csv'
import { listZipEntries, type ZipEntry } from './zip'

/** A file in each form that an importer may recognise, so that it is decoded once for all of them. */
export interface ImportFile {
  bytes: Uint8Array
  /** Null unless the file is UTF-8 text. It has no byte order mark, and its line breaks are LF. */
  text: string | null
  /** Undefined unless the file is valid JSON. */
  json: unknown
  csvHeaders: CsvHeader[]
  zipEntries: ZipEntry[]
}

const decoder = new TextDecoder('utf-8', { fatal: true })

export function openImportFile(bytes: Uint8Array): ImportFile {
  assertFileSize(bytes.length)
  const text = decodeText(bytes)
  if (text?.trim() === '') {
    throw new ImportError('empty_file', 'the file has no content')
  }
  const json = text === null ? undefined : parseJson(text)
  return {
    bytes,
    text,
    json,
    csvHeaders: text !== null && json === undefined ? findCsvHeaders(text) : [],
    zipEntries: listZipEntries(bytes)
  }
}

export function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return (
    String.fromCharCode(...bytes.subarray(0, signature.length)) === signature
  )
}

function decodeText(bytes: Uint8Array): string | null {
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NUL.
  if (bytes.subarray(0, 16).includes(0)) return null
  try {
    return decoder.decode(bytes).replace(/\r\n?/g, '\n')
  } catch {
    return null
  }
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
