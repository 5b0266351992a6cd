import type { Importer, RowReader } from '../importer'
import { ImportError } from '../importError'
import { assertFileSize } from '../limits'
import { createCsvImporter } from '../parsing/csvImporter'
import { openImportFile, type ImportFile } from '../parsing/importFile'
import { inflateZipEntry } from '../parsing/zip'

const FILE_NAME_PATTERN =
  /(?:^|\/)(?:credentials|securenotes|payments|ids|personalinfo)\.csv$/i

const credentialsImporter = createCsvImporter('dashlane', {
  requiredColumns: ['username', 'username2', 'title', 'password', 'url'],
  optionalColumns: ['note', 'category', 'otpurl', 'otpsecret'],
  toRecord: (row) => ({
    title: row.title,
    login: { username: row.username, password: row.password, urls: [row.url] },
    notes: row.note,
    tags: [row.category],
    totpFields: [row.otpurl || row.otpsecret],
    extraFields: [{ name: 'username2', value: row.username2 }]
  })
})

const notesImporter = createCsvImporter('dashlane', {
  requiredColumns: ['title', 'note'],
  optionalColumns: ['category'],
  toRecord: ({ title, note, category }) => ({
    title,
    note: {},
    notes: note,
    tags: [category]
  })
})

/** Payments, identity documents and personal details, each identified by one of its columns. */
const unsupportedImporters = (
  ['ccnumber', 'placeofissue', 'firstname'] as const
).map((column) =>
  createCsvImporter('dashlane', {
    requiredColumns: ['type', column],
    optionalColumns: ['name', 'itemname', 'accountname'],
    toRecord: (row) => ({
      title: row.name || row.itemname || row.accountname,
      skip: { reason: 'unsupported_item_type', detail: row.type }
    })
  })
)

export const dashlaneCsvImporters = [
  credentialsImporter,
  ...unsupportedImporters,
  {
    ...notesImporter,
    // Another app's logins can have a title and a note too.
    matchesFile: (file: ImportFile) =>
      notesImporter.matchesFile(file) &&
      !file.csvHeaders.some(
        ({ names }) =>
          names.length > 3 &&
          names.some((name) => /^\s*password\s*$/i.test(name))
      )
  }
]

export const dashlaneZipImporter: Importer = {
  source: 'dashlane',
  matchesFile: ({ zipEntries }) =>
    zipEntries.some(({ name }) => FILE_NAME_PATTERN.test(name)),
  async readRows({ bytes, zipEntries }) {
    const entries = zipEntries.filter(
      ({ name, originalSize }) =>
        FILE_NAME_PATTERN.test(name) && originalSize > 0
    )
    assertFileSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0))
    const tables: RowReader[][] = []
    for (const entry of entries) {
      const file = openImportFile(await inflateZipEntry(bytes, entry))
      const importer = dashlaneCsvImporters.find(({ matchesFile }) =>
        matchesFile(file)
      )
      if (!importer) {
        throw new ImportError(
          'damaged_file',
          `${entry.name} has no known header`
        )
      }
      tables.push(await importer.readRows(file))
    }
    return tables.flat()
  }
}
