import { buildNewRecord } from '../vault/itemOperations'
import type { NewItem } from '../vault/items'
import type { VaultRecord } from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'
import { forEachInBatches } from './batches'

/** Saves in one transaction, like `addItems`, but builds the records in batches first. */
export async function saveImport(
  session: VaultSession,
  items: readonly NewItem[]
): Promise<void> {
  const records: VaultRecord[] = []
  await forEachInBatches(items, (item) =>
    records.push(buildNewRecord(session, item))
  )
  await session.commit(() => ({ records }))
}
