import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import {
  toImportError,
  type ImportErrorCode
} from '@sixfold/vault-core/importers/importError'
import type { MigrationScan } from '@sixfold/vault-core/importers/migrationScan'
import { defineSessionStore } from './defineStore'
import { openPickedFile } from './pickedFileStore'

export type ScanOutcome = 'added' | 'repeated' | 'complete' | 'rejected'

interface TransferScanState {
  scan: MigrationScan | null
  errorCode: ImportErrorCode | null
  addCode(text: string): Promise<ScanOutcome>
  /** Opens the preview with the codes scanned so far. */
  openPreview(): void
  reset(): void
}

/** Collects the QR codes of a Google Authenticator export. */
export const getTransferScanStore = defineSessionStore<TransferScanState>(
  (scope) => (set, get) => ({
    scan: null,
    errorCode: null,

    async addCode(text) {
      const { addMigrationUri } =
        await import('@sixfold/vault-core/importers/migrationScan')
      const previousScan = get().scan
      try {
        const scan = addMigrationUri(previousScan, text)
        set({ scan, errorCode: null })
        if (scan === previousScan) return 'repeated'
        return scan.uris.includes(null) ? 'added' : 'complete'
      } catch (error) {
        set({ errorCode: toImportError(error).code })
        return 'rejected'
      }
    },

    openPreview() {
      const text = get().scan?.uris.join('\n') ?? ''
      get().reset()
      openPickedFile(scope, { name: null, bytes: encodeUtf8(text) }, 'import')
    },

    reset: () => set({ scan: null, errorCode: null })
  })
)
