import type { Importer, RowReader, SourceRecord } from '../importer'
import type { ImportSource } from '../sources'
import { normalizeColumnName, parseCsvRows } from './csv'
import type { ImportFile } from './importFile'

/** Column names are in the form that `normalizeColumnName` returns. */
export interface CsvFormat<Column extends string> {
  /** The columns that identify the format. */
  requiredColumns: Column[]
  /** The other columns that `toRecord` reads, and those that hold nothing of the user's. The rest become extra fields. */
  optionalColumns: Column[]
  /** A column that the file lacks is the empty string. */
  toRecord(row: Record<Column, string>): SourceRecord
}

export function createCsvImporter<const Column extends string>(
  source: ImportSource,
  format: CsvFormat<Column>
) {
  const knownColumns: string[] = [
    ...format.requiredColumns,
    ...format.optionalColumns
  ]

  function findHeader(file: ImportFile) {
    return file.csvHeaders.find(({ names }) => {
      const columns = names.map(normalizeColumnName)
      return format.requiredColumns.every((column) => columns.includes(column))
    })
  }

  async function readRows(file: ImportFile): Promise<RowReader[]> {
    const header = findHeader(file)
    if (!header || file.text === null) return []
    const columns = header.names.map(normalizeColumnName)
    const knownIndexes = knownColumns.map((column) => columns.indexOf(column))
    const extraIndexes = [...columns.keys()].filter(
      (index) => !knownIndexes.includes(index)
    )

    const readRow = (cells: string[] | null): SourceRecord => {
      if (!cells || cells.length < 2)
        return { skip: { reason: 'malformed_row' } }
      const row = Object.fromEntries(
        knownColumns.map((column, index) => [
          column,
          cells[knownIndexes[index]!] ?? ''
        ])
      ) as Record<Column, string>
      const record = format.toRecord(row)
      const extraFields = extraIndexes.map((index) => ({
        name: header.names[index]!,
        value: cells[index] ?? ''
      }))
      return {
        ...record,
        extraFields: [...(record.extraFields ?? []), ...extraFields]
      }
    }
    // Two exports that were pasted together repeat the header.
    const isHeader = (cells: string[] | null) =>
      columns.every(
        (column, index) => normalizeColumnName(cells?.[index] ?? '') === column
      )

    const rows = await parseCsvRows(file.text, header)
    return rows
      .filter((cells) => !isHeader(cells))
      .map((cells) => () => readRow(cells))
  }

  return {
    source,
    matchesFile: (file: ImportFile) => findHeader(file) !== undefined,
    readRows
  } satisfies Importer
}
