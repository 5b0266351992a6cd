import { getOtpDuplicateKey, type OtpAccount } from '../otp/otpAccount'
import { defineDocument } from './documents'
import {
  buildEditedRecord,
  buildNewRecord,
  getStoredContent,
  getStoredRecord,
  type ContentPatch
} from './itemOperations'
import type { OtpContent, OtpEntry } from './items'
import type { VaultRecord } from './records'
import type { CodeSortOrder } from './settings'
import type { VaultSession } from './VaultSession'

export const CODE_USAGE = defineDocument<{
  copyCounts: Record<string, number>
}>('code-usage', { copyCounts: {} })

/** Saves the next HOTP counter. The entry shows its code only once this has resolved. */
export function incrementCounter(
  session: VaultSession,
  id: string
): Promise<void> {
  return session.commit(() => {
    const record = getStoredRecord(session, id)
    return { records: [{ ...record, counter: record.counter + 1 }] }
  })
}

/**
 * Returns the entry's id afterwards. Counters merge by maximum, so a lower counter or a new HOTP secret needs a new
 * record: its links move to that record, and the old entry moves to "Recently deleted". The result is never in
 * "Recently deleted", even if sync moved the entry there while its form was open.
 */
export async function editOtpEntry(
  session: VaultSession,
  id: string,
  {
    counter: requestedCounter,
    ...fields
  }: ContentPatch<'otp'> & { counter?: number }
): Promise<string> {
  const patch = { ...fields, trashedAt: null }
  let resultId = id
  await session.commit(() => {
    const record = getStoredRecord(session, id)
    const previous = getStoredContent(session, id) as OtpContent
    const content = { ...previous, ...patch }
    const isHotp = content.otpType === 'hotp'
    const counter = isHotp
      ? (requestedCounter ?? record.counter)
      : record.counter

    if (
      isHotp &&
      (counter < record.counter || content.secret !== previous.secret)
    ) {
      const replacement = buildNewRecord(session, { content, counter })
      resultId = replacement.id
      return {
        records: [
          replacement,
          ...buildRetiredRecords(session, id, replacement.id)
        ]
      }
    }
    const editedRecord = buildEditedRecord(session, id, patch)
    if (!editedRecord && counter === record.counter) return {}
    return { records: [{ ...(editedRecord ?? record), counter }] }
  })
  return resultId
}

export function findDuplicateOtpEntry(
  session: VaultSession,
  account: OtpAccount
): OtpEntry | undefined {
  const duplicateKey = getOtpDuplicateKey(account)
  return session.items
    .listItems('otp')
    .find((entry) => getOtpDuplicateKey(entry) === duplicateKey)
}

export function recordCodeUse(
  session: VaultSession,
  id: string
): Promise<void> {
  return session.updateDocument(CODE_USAGE, ({ copyCounts }) => ({
    copyCounts: { ...copyCounts, [id]: (copyCounts[id] ?? 0) + 1 }
  }))
}

/** `entries` are in name order, which also breaks ties. Pinned entries come first. */
export function sortOtpEntries(
  entries: readonly OtpEntry[],
  order: CodeSortOrder,
  copyCounts: Record<string, number>
): OtpEntry[] {
  const sorted = entries.slice()
  if (order === 'newest')
    sorted.sort((first, second) => second.createdAt - first.createdAt)
  if (order === 'mostUsed')
    sorted.sort(
      (first, second) =>
        (copyCounts[second.id] ?? 0) - (copyCounts[first.id] ?? 0)
    )
  const pinnedEntries: OtpEntry[] = []
  const otherEntries: OtpEntry[] = []
  for (const entry of sorted)
    (entry.pinned ? pinnedEntries : otherEntries).push(entry)
  return pinnedEntries.concat(otherEntries)
}

function buildRetiredRecords(
  session: VaultSession,
  retiredId: string,
  replacementId: string
): VaultRecord[] {
  const linkedItems = [
    ...session.items.listItems('login'),
    ...session.items.listItems('note'),
    ...session.items.listTrashedItems()
  ].filter((item) => 'otpEntryId' in item && item.otpEntryId === retiredId)
  return [
    buildEditedRecord(session, retiredId, {
      trashedAt: session.device.clock.getTime()
    }),
    ...linkedItems.map((item) =>
      buildEditedRecord(session, item.id, { otpEntryId: replacementId })
    )
  ].filter((record) => record !== null)
}
