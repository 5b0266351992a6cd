import type { Database } from '../../platform/database'
import type { DocumentWrite } from '../documents'
import type { VaultRecord } from '../records'
import type { VaultCipher } from '../VaultCipher'

/** Rows in one statement. The JavaScript thread is free between statements. */
const BATCH_SIZE = 250

const TABLE_NAMES = {
  record: 'records',
  segment: 'segments',
  document: 'documents'
} as const

type StoredPurpose = keyof typeof TABLE_NAMES

export type EnvelopeRow = { id: string; envelope: Uint8Array }

export async function readEnvelopes(
  database: Database,
  purpose: StoredPurpose,
  vaultId: string
): Promise<EnvelopeRow[]> {
  const rows = await database.execute(
    `SELECT id, envelope FROM ${TABLE_NAMES[purpose]} WHERE vault_id = ?`,
    [vaultId]
  )
  return rows as EnvelopeRow[]
}

export interface VaultContent {
  records?: VaultRecord[]
  documents?: DocumentWrite[]
}

export async function writeVaultContent(
  transaction: Database,
  cipher: VaultCipher,
  { records = [], documents = [] }: VaultContent
): Promise<void> {
  const recordEntries = records.map((record) => ({
    id: record.id,
    value: record
  }))
  const documentEntries = documents.map(({ name, value }) => ({
    id: name,
    value
  }))
  await writeEnvelopes(transaction, 'record', cipher, recordEntries)
  await writeEnvelopes(transaction, 'document', cipher, documentEntries)
}

export async function writeEnvelopes(
  transaction: Database,
  purpose: StoredPurpose,
  cipher: VaultCipher,
  entries: { id: string; value: object }[]
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await transaction.execute(
      `INSERT OR REPLACE INTO ${TABLE_NAMES[purpose]} (vault_id, id, envelope) VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}`,
      batch.flatMap(({ id, value }) => [
        cipher.vaultId,
        id,
        cipher.sealJson(purpose, id, value)
      ])
    )
  }
}

export async function deleteRecordRows(
  transaction: Database,
  vaultId: string,
  recordIds: string[]
): Promise<void> {
  for (const batch of splitIntoBatches(recordIds)) {
    await transaction.execute(
      `DELETE FROM records WHERE vault_id = ? AND id IN (${batch.map(() => '?').join(', ')})`,
      [vaultId, ...batch]
    )
  }
}

function splitIntoBatches<Element>(elements: Element[]): Element[][] {
  return Array.from(
    { length: Math.ceil(elements.length / BATCH_SIZE) },
    (_, batchIndex) =>
      elements.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE)
  )
}
