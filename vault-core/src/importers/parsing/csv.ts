import Papa from 'papaparse'
import { yieldToEventLoop } from '../batches'
import { ImportError } from '../importError'
import { assertItemCount } from '../limits'

/** A line near the top of a file, split as if it were the header. */
export interface CsvHeader {
  names: string[]
  delimiter: string
  bodyOffset: number
}

// A space after each delimiter of the header shows that the rows have one too, and that it is not part of a password.
const DELIMITERS = [', ', '; ', ',', ';', '\t', '|']
const MAX_PREAMBLE_LENGTH = 8192
const MAX_PREAMBLE_LINES = 20
const MAX_QUOTE_ERRORS = 100
const ROWS_PER_BATCH = 1000

export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '')
}

/** A spreadsheet can change the delimiter and add lines above the header, so every combination is a candidate. */
export function findCsvHeaders(text: string): CsvHeader[] {
  const lines = text.slice(0, MAX_PREAMBLE_LENGTH).matchAll(/.+/g)
  return [...lines].slice(0, MAX_PREAMBLE_LINES).flatMap((match) =>
    DELIMITERS.filter((delimiter) => match[0].includes(delimiter)).map(
      (delimiter) => ({
        names: Papa.parse<string[]>(match[0], { delimiter }).data[0] ?? [],
        delimiter,
        bodyOffset: match.index + match[0].length
      })
    )
  )
}

/** Returns the cells of each row that is not empty, or null for a row whose quotes are unbalanced. */
export async function parseCsvRows(
  fileText: string,
  header: CsvHeader
): Promise<(string[] | null)[]> {
  const text = removeDelimiterSpaces(
    fileText.slice(header.bodyOffset),
    header.delimiter
  )
  const delimiter = header.delimiter.charAt(0)
  const rows: (string[] | null)[] = []
  let offset = 0
  let errorCount = 0

  while (offset < text.length) {
    if (offset > 0) await yieldToEventLoop()
    const batch = parseBatch(text.slice(offset), delimiter)
    rows.push(...batch.rows)
    offset += batch.length
    if (batch.hasQuoteError) {
      // An unbalanced quote would swallow the following rows, so parsing resumes on the next line.
      rows.push(null)
      errorCount += 1
      offset = text.indexOf('\n', offset) + 1 || text.length
    }
    assertItemCount(rows.length)
    if (errorCount > MAX_QUOTE_ERRORS) {
      throw new ImportError(
        'damaged_file',
        `more than ${MAX_QUOTE_ERRORS} rows have unbalanced quotes`
      )
    }
  }
  return rows
}

/** Some writers omit the space before a quoted cell, so a two-character delimiter would not split every row. */
function removeDelimiterSpaces(text: string, delimiter: string): string {
  if (delimiter.length === 1) return text
  return text.replace(new RegExp(`"[^"]*"|${delimiter}`, 'g'), (match) =>
    match === delimiter ? delimiter.charAt(0) : match
  )
}

function parseBatch(text: string, delimiter: string) {
  const batch = { rows: [] as string[][], length: 0, hasQuoteError: false }
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits all of `text` for each batch.
    fastMode: false,
    step: ({ data: cells, errors, meta }, parser) => {
      batch.hasQuoteError = errors.length > 0
      if (!batch.hasQuoteError) {
        batch.length = meta.cursor
        if (cells.some((cell) => cell.trim() !== '')) batch.rows.push(cells)
      }
      if (batch.hasQuoteError || batch.rows.length === ROWS_PER_BATCH) {
        parser.abort()
      }
    }
  })
  // Papa Parse reports no row for a remainder that is only a byte order mark.
  if (batch.length === 0 && !batch.hasQuoteError) batch.length = text.length
  return batch
}
