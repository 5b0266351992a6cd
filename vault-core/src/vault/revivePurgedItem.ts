import type { Item } from './items'
import { addVersion, getNewestVersion } from './records'
import type { VaultSession } from './VaultSession'

/** Saves `item` as a new edit if its record has been purged, so that a form opened before the purge can be saved. */
export function revivePurgedItem(
  session: VaultSession,
  { id, counter, usedCodeIds, ...content }: Item
): Promise<void> {
  const { crypto, clock } = session.device
  return session.commit(() => {
    const record = session.getRecord(id)
    if (!record || !getNewestVersion(record).deleted) return {}
    return { records: [addVersion(crypto, record, content, clock.getTime())] }
  })
}
