import { parseMigrationUri } from './authenticators/googleMigration'
import { ImportError } from './importError'

/** The transfer QR codes of one Google Authenticator export that have been scanned so far. */
export interface MigrationScan {
  exportId: string
  /** One element for each code of the export, in order. It is null until that code is scanned. */
  uris: (string | null)[]
}

/** Accepts codes in any order. Returns `scan` itself for a repeated code. Throws ImportError. */
export function addMigrationUri(
  scan: MigrationScan | null,
  uri: string
): MigrationScan {
  const { exportId, batchCount, batchIndex } = parseMigrationUri(uri)
  if (scan && (scan.exportId !== exportId || scan.uris.length !== batchCount)) {
    throw new ImportError(
      'batch_id_mismatch',
      `exportId must be ${scan.exportId} with ${scan.uris.length} batches, received ${exportId} with ${batchCount}`
    )
  }
  if (scan?.uris[batchIndex]) return scan
  const uris = Array.from({ length: batchCount }, (_, index) =>
    index === batchIndex ? uri.trim() : (scan?.uris[index] ?? null)
  )
  return { exportId, uris }
}
