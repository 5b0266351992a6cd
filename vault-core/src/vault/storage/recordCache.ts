// A decryption has a fixed cost that exceeds the parsing of a record. So the records whose ids start with the same
// two characters are also stored together in one envelope, a segment. The table `records` stays the source of truth:
// its triggers delete a segment when one of its rows changes, and a segment that does not decrypt is ignored.
import type { Database } from '../../platform/database'
import type { VaultRecord } from '../records'
import type { VaultCipher } from '../VaultCipher'
import { readEnvelopes, type EnvelopeRow } from './envelopeTables'

/** A smaller segment saves too little to be worth a second copy. */
const MIN_SEGMENT_RECORD_COUNT = 3

export interface StoredRecords {
  records: Map<string, VaultRecord>
  damagedRecordIds: Set<string>
}

/** Decrypts every record of a vault: from its segment if there is one, and otherwise from its row. */
export async function readRecords(
  transaction: Database,
  cipher: VaultCipher
): Promise<StoredRecords> {
  const records = new Map<string, VaultRecord>()
  const damagedRecordIds = new Set<string>()
  const cachedPrefixes: string[] = []

  const segments = await readEnvelopes(transaction, 'segment', cipher.vaultId)
  for (const { id: idPrefix, envelope } of segments) {
    const segment = cipher.openJson<VaultRecord[]>(
      'segment',
      idPrefix,
      envelope
    )
    if (!segment) continue
    cachedPrefixes.push(idPrefix)
    for (const record of segment) records.set(record.id, record)
  }

  const uncachedRows = (await transaction.execute(
    `SELECT id, envelope FROM records
     WHERE vault_id = ? AND substr(id, 1, 2) NOT IN (${cachedPrefixes.map(() => '?').join(', ')})`,
    [cipher.vaultId, ...cachedPrefixes]
  )) as EnvelopeRow[]
  for (const { id, envelope } of uncachedRows) {
    const record = cipher.openJson<VaultRecord>('record', id, envelope)
    if (record) records.set(id, record)
    else damagedRecordIds.add(id)
  }
  return { records, damagedRecordIds }
}

/** The first `maxCount` id prefixes that have enough records for a segment, and have none. */
export async function listMissingSegments(
  transaction: Database,
  vaultId: string,
  maxCount: number
): Promise<{ idPrefix: string; recordIds: string[] }[]> {
  const rows = await transaction.execute(
    `SELECT substr(id, 1, 2) AS id_prefix, json_group_array(id) AS record_ids FROM records
     WHERE vault_id = ? AND substr(id, 1, 2) NOT IN (SELECT id FROM segments WHERE vault_id = ?)
     GROUP BY id_prefix HAVING count(*) >= ? LIMIT ?`,
    [vaultId, vaultId, MIN_SEGMENT_RECORD_COUNT, maxCount]
  )
  return rows.map((row) => ({
    idPrefix: row.id_prefix as string,
    recordIds: JSON.parse(row.record_ids as string)
  }))
}
