import type { Database } from '../platform/database'
import { getStoredRecord } from './itemOperations'
import { writeEnvelopes } from './storage/envelopeTables'
import { listMissingSegments } from './storage/recordCache'
import { readVaultHeader } from './storage/vaultTable'
import type { VaultSession } from './VaultSession'

/** Edits within it share one update. */
export const CACHE_UPDATE_DELAY_MS = 2000
/** A save waits for at most one transaction of this size. */
const SEGMENTS_PER_TRANSACTION = 16

export async function updateRecordCache(session: VaultSession): Promise<void> {
  let segmentCount: number
  do {
    segmentCount = await session.device.connection.runWriteTransaction(
      (transaction) => writeMissingSegments(transaction, session)
    )
  } while (segmentCount === SEGMENTS_PER_TRANSACTION)
}

/** Updates the cache shortly after the unlock and after each change to a record, until the vault locks. */
export function maintainRecordCache(session: VaultSession): void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleUpdate(): void {
    clearTimeout(timer)
    timer = setTimeout(() => {
      // A missing segment only slows the next unlock, so a failure is of no concern to the user.
      updateRecordCache(session).catch(() => {})
    }, CACHE_UPDATE_DELAY_MS)
  }

  scheduleUpdate()
  session.subscribe(({ recordIds }) => {
    if (recordIds.length > 0) scheduleUpdate()
  })
  session.onLock(() => clearTimeout(timer))
}

/** Returns the number of segments written. */
async function writeMissingSegments(
  transaction: Database,
  session: VaultSession
): Promise<number> {
  const { cipher } = session
  const storedHeader = await readVaultHeader(transaction, cipher.vaultId)
  cipher.assertUsable()
  // A segment stands for all the rows with its prefix, so the session must have each of them as it is stored.
  if (
    storedHeader?.revision !== session.getHeader().revision ||
    session.getDamagedRecordCount() > 0
  )
    return 0

  const segments = await listMissingSegments(
    transaction,
    cipher.vaultId,
    SEGMENTS_PER_TRANSACTION
  )
  const entries = segments.map(({ idPrefix, recordIds }) => ({
    id: idPrefix,
    value: recordIds.map((id) => getStoredRecord(session, id))
  }))
  await writeEnvelopes(transaction, 'segment', cipher, entries)
  return entries.length
}
