import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import { exportUriList } from '@sixfold/vault-core/exporters/uriList'
import type { ExportFormat } from '@sixfold/vault-core/exporters/planExport'
import type { Item } from '@sixfold/vault-core/vault/items'
import type { SessionScope } from '../../stores/scopes'
import { createFileName } from '../backup/backupLabels'
import { runSystemPicker } from '../../stores/systemPicker'

export type ExportOutcome =
  | { status: 'saved'; fileName: string }
  | { status: 'qrCodes'; uris: string[] }
  | { status: 'cancelled' }

export async function exportItems(
  scope: SessionScope,
  format: ExportFormat,
  items: Item[]
): Promise<ExportOutcome> {
  const { crypto } = scope.services
  const entries = items.filter((item) => item.type === 'otp')
  switch (format) {
    case 'uriList':
      return saveText(scope, exportUriList(entries), 'txt', 'text/plain')
    case 'googleAuthenticator': {
      const { exportMigrationUris } =
        await import('@sixfold/vault-core/exporters/googleMigration')
      return { status: 'qrCodes', uris: exportMigrationUris(crypto, entries) }
    }
    case 'bitwardenJson': {
      const { exportBitwardenJson } =
        await import('@sixfold/vault-core/exporters/bitwardenJson')
      return saveText(
        scope,
        await exportBitwardenJson(crypto, items),
        'json',
        'application/json'
      )
    }
  }
}

async function saveText(
  { services, session }: SessionScope,
  text: string,
  extension: string,
  mimeType: string
): Promise<ExportOutcome> {
  if (session.isLocked) return { status: 'cancelled' }
  const fileName = createFileName('export', services.clock.getTime(), extension)
  const outcome = await runSystemPicker(() =>
    services.files.saveFile({
      name: fileName,
      mimeType,
      bytes: encodeUtf8(text)
    })
  )
  return outcome === 'success'
    ? { status: 'saved', fileName }
    : { status: 'cancelled' }
}
