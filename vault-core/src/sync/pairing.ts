import { getHost } from '../importers/getHost'
import {
  getSelectedItems,
  planImport,
  type PlannedItem
} from '../importers/planImport'
import { createDocumentWrite } from '../vault/documents'
import { buildEditedRecord } from '../vault/itemOperations'
import type { Item, ItemContent, NewItem } from '../vault/items'
import { mergeRecords } from '../vault/mergeRecords'
import { getRecordItem, type VaultRecord } from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'
import { mergeDownload } from './mergeVaults'
import type { SyncKey } from './syncKey'
import { SYNC_STATE } from './syncState'

const OTP_PARAMETER_NAMES = [
  'otpType',
  'algorithm',
  'digits',
  'period'
] as const

/** A device's first meeting with a vault that is already on the server. */
export interface Pairing {
  syncKey: SyncKey
  remoteRecords: VaultRecord[]
  /** This device's items that the server lacks. Each is `new`, or a `duplicate` of one of the server's. */
  plan: PlannedItem[]
}

export async function planPairing(
  session: VaultSession,
  syncKey: SyncKey,
  remoteRecords: VaultRecord[]
): Promise<Pairing> {
  const remoteIds = new Set(remoteRecords.map(({ id }) => id))
  const ownItems = listItems(session.listRecords())
    .filter((item) => item.trashedAt === null && !remoteIds.has(item.id))
    .map((item): NewItem => ({ id: item.id, content: item }))
  // An item that this device has deleted is about to be deleted on the server, so it is no original.
  const remoteItems = listItems(
    remoteRecords.map((remote) =>
      mergeRecords(session.getRecord(remote.id) ?? remote, remote)
    )
  )
  const plan = await planImport(ownItems, remoteItems)
  const remoteItemsById = new Map(remoteItems.map((item) => [item.id, item]))
  return {
    syncKey,
    remoteRecords,
    plan: plan.map((planned) => keepUnlessOnServer(planned, remoteItemsById))
  }
}

/** In one transaction: stores the server's records, moves the unselected items to "Recently deleted" and switches sync on. */
export function completePairing(
  session: VaultSession,
  { syncKey, remoteRecords, plan }: Pairing,
  selectedIndexes: ReadonlySet<number>
): Promise<void> {
  return session.commit(() => {
    const { changedRecords, conflictRecordIds } = mergeDownload(
      session,
      remoteRecords
    )
    const records = new Map(changedRecords.map((record) => [record.id, record]))
    const stageRecord = (record: VaultRecord | null) =>
      record && records.set(record.id, record)

    for (const { id, content } of getSelectedItems(plan, selectedIndexes)) {
      if (!('otpEntryId' in content)) continue
      // A link that the plan cannot resolve is to a record that keeps its id.
      const { otpEntryId } = content
      if (otpEntryId)
        stageRecord(buildEditedRecord(session, id!, { otpEntryId }))
    }

    const trashedAt = session.device.clock.getTime()
    for (const [index, { item, original }] of plan.entries()) {
      if (selectedIndexes.has(index)) continue
      stageRecord(buildEditedRecord(session, item.id!, { trashedAt }))
      if (!original?.id) continue
      const originalRecord =
        records.get(original.id) ?? session.getRecord(original.id)!
      stageRecord(
        copyProgress(session.items.getItem(item.id!)!, originalRecord)
      )
    }

    const stateWrite = createDocumentWrite(SYNC_STATE, {
      ...session.getDocument(SYNC_STATE),
      provider: 'sixfold',
      syncKey,
      pendingSyncKey: null,
      conflictRecordIds
    })
    return { records: [...records.values()], documents: [stateWrite] }
  })
}

function listItems(records: readonly VaultRecord[]): Item[] {
  return records.map(getRecordItem).filter((item) => item !== null)
}

/** The user has already accepted this device's unusual settings, and its own duplicates. */
function keepUnlessOnServer(
  planned: PlannedItem,
  remoteItemsById: ReadonlyMap<string, Item>
): PlannedItem {
  const original = remoteItemsById.get(planned.original?.id ?? '')
  return original && containsContent(original, planned.item.content)
    ? planned
    : { item: planned.item, status: 'new', unusualSettings: [] }
}

/** A duplicate is purged after 30 days, so this compares the fields that its duplicate key leaves out. */
function containsContent(original: Item, duplicate: ItemContent): boolean {
  if (original.type === 'otp' && duplicate.type === 'otp') {
    return (
      original.notes.includes(duplicate.notes) &&
      OTP_PARAMETER_NAMES.every((name) => original[name] === duplicate[name])
    )
  }
  if (original.type === 'login' && duplicate.type === 'login') {
    const hosts = original.urls.map(getHost)
    const passwords = original.passwordHistory.map(({ password }) => password)
    return (
      original.notes.includes(duplicate.notes) &&
      duplicate.urls.every((url) => hosts.includes(getHost(url))) &&
      duplicate.passwordHistory.every(({ password }) =>
        passwords.includes(password)
      )
    )
  }
  return true
}

/** Gives the original the HOTP counter and the used backup codes of a duplicate that is left out. */
function copyProgress(duplicate: Item, original: VaultRecord): VaultRecord {
  const originalItem = getRecordItem(original)
  const listCodes = (item: Item | null) =>
    item?.type === 'note' ? item.codes : []
  const usedValues = listCodes(duplicate)
    .filter(({ id }) => duplicate.usedCodeIds.includes(id))
    .map(({ value }) => value)
  const usedCodeIds = listCodes(originalItem)
    .filter(({ value }) => usedValues.includes(value))
    .map(({ id }) => id)
  return mergeRecords(original, {
    ...original,
    counter: duplicate.counter,
    usedCodeIds
  })
}
