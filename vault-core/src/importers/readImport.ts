import type { CryptoProvider } from '../crypto/cryptoProvider'
import { encodeUtf8 } from '../crypto/utf8'
import type { NewItem } from '../vault/items'
import { countMissingBatches } from './authenticators/uriList'
import { forEachInBatches, type ProgressListener } from './batches'
import { findImporter } from './findImporter'
import { ImportError, toImportError } from './importError'
import { ItemCollector, type SkippedRow } from './itemCollector'
import { assertItemCount } from './limits'
import { openImportFile } from './parsing/importFile'
import type { ImportSource } from './sources'

export interface ReadImportOptions {
  crypto: CryptoProvider
  /** The creation time, in Unix milliseconds, of an item whose source has none. */
  importTime: number
  /** Overrides detection. */
  source?: ImportSource
  password?: string
  onSourceDetected?: (source: ImportSource) => void
  onProgress?: ProgressListener
}

export interface ImportResult {
  source: ImportSource
  items: NewItem[]
  skippedRows: SkippedRow[]
  isEncrypted: boolean
  /** QR codes of a Google Authenticator export that the input lacks. */
  missingBatchCount: number
}

/** Reads another app's export. It saves nothing, and rejects with ImportError only. */
export async function readImport(
  bytes: Uint8Array,
  options: ReadImportOptions
): Promise<ImportResult> {
  const { crypto, password } = options
  let isEncrypted = false
  // Other apps derive their keys from the password's plain UTF-8, with no normalisation.
  const getPassword = () => {
    isEncrypted = true
    if (password !== undefined) return encodeUtf8(password)
    throw new ImportError('password_required', 'password is undefined')
  }

  try {
    const file = openImportFile(bytes)
    const importer = findImporter(file, options.source)
    options.onSourceDetected?.(importer.source)
    const rows = await importer.readRows(file, { crypto, getPassword })
    assertItemCount(rows.length)

    const collector = new ItemCollector(crypto, options.importTime)
    await forEachInBatches(
      rows,
      (readRow) => {
        collector.addRow(readRow)
        assertItemCount(collector.items.length)
      },
      options.onProgress
    )
    return {
      source: importer.source,
      items: collector.items,
      skippedRows: collector.skippedRows,
      isEncrypted,
      missingBatchCount: countMissingBatches(file)
    }
  } catch (error) {
    throw toImportError(error)
  }
}
