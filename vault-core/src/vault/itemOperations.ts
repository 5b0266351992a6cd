import { isTravelModeOn } from '../travel/travelState'
import type {
  ItemContent,
  ItemOfType,
  ItemType,
  LoginContent,
  NewItem
} from './items'
import {
  addVersion,
  createRecord,
  getNewestVersion,
  getVersionContent,
  purgeRecord,
  type VaultRecord
} from './records'
import { VaultError } from './vaultError'
import type { VaultSession } from './VaultSession'

export const TRASH_RETENTION_DAYS = 30
const DAY_MS = 24 * 60 * 60 * 1000

export type ContentPatch<Type extends ItemType = ItemType> =
  Type extends ItemType
    ? Partial<Omit<Extract<ItemContent, { type: Type }>, 'type'>>
    : never

/** Saves all the items in one transaction, and returns their ids in order. */
export async function addItems(
  session: VaultSession,
  newItems: NewItem[]
): Promise<string[]> {
  let records: VaultRecord[] = []
  await session.commit(() => {
    records = newItems.map((newItem) => buildNewRecord(session, newItem))
    return { records }
  })
  return records.map((record) => record.id)
}

export async function addItem(
  session: VaultSession,
  newItem: NewItem
): Promise<string> {
  const [id] = await addItems(session, [newItem])
  return id!
}

/** Applies `patch` to the item as it is stored now. A patch that changes nothing creates no version. */
export function editItem<Type extends ItemType>(
  session: VaultSession,
  item: Pick<ItemOfType<Type>, 'id'> & { type: Type },
  patch: ContentPatch<Type>
): Promise<void> {
  return editItems(session, [item.id], patch)
}

export function editItems(
  session: VaultSession,
  ids: string[],
  patch: ContentPatch
): Promise<void> {
  return session.commit(() => ({
    records: ids.flatMap((id) => buildEditedRecord(session, id, patch) ?? [])
  }))
}

export function trashItem(session: VaultSession, id: string): Promise<void> {
  return editItems(session, [id], { trashedAt: session.device.clock.getTime() })
}

export function restoreTrashedItem(
  session: VaultSession,
  id: string
): Promise<void> {
  return editItems(session, [id], { trashedAt: null })
}

/** Erases the content and history for good. An item that has left "Recently deleted" in the meantime is kept. */
export function purgeTrashedItems(
  session: VaultSession,
  ids: string[]
): Promise<void> {
  return session.commit(() => ({
    records: ids
      .filter((id) => typeof session.items.getItem(id)?.trashedAt === 'number')
      .map((id) =>
        purgeRecord(session.device.crypto, getStoredRecord(session, id))
      )
  }))
}

/** Whole days until an item in "Recently deleted" is purged. 0 means that it is due. */
export function getDaysUntilPurge(trashedAt: number, now: number): number {
  return Math.max(
    0,
    Math.ceil(TRASH_RETENTION_DAYS - (now - trashedAt) / DAY_MS)
  )
}

export async function purgeExpiredItems(session: VaultSession): Promise<void> {
  const now = session.device.clock.getTime()
  const expiredItems = session.items
    .listTrashedItems()
    .filter((item) => getDaysUntilPurge(item.trashedAt!, now) === 0)
  if (expiredItems.length > 0)
    await purgeTrashedItems(
      session,
      expiredItems.map((item) => item.id)
    )
}

/** For use inside `session.commit`. In travel mode the item is travel-safe, or the next sync would remove it. */
export function buildNewRecord(
  session: VaultSession,
  newItem: NewItem
): VaultRecord {
  const { crypto, clock } = session.device
  const content = isTravelModeOn(session)
    ? { ...newItem.content, travelSafe: true }
    : newItem.content
  return createRecord(crypto, { ...newItem, content }, clock.getTime())
}

/** For use inside `session.commit`. Null when `patch` changes nothing. */
export function buildEditedRecord(
  session: VaultSession,
  id: string,
  patch: ContentPatch
): VaultRecord | null {
  const previous = getStoredContent(session, id)
  const content = { ...previous, ...patch } as ItemContent
  if (JSON.stringify(content) === JSON.stringify(previous)) return null

  const { crypto, clock } = session.device
  const now = clock.getTime()
  const finalContent =
    content.type === 'login' && previous.type === 'login'
      ? recordPasswordChange(previous, content, now)
      : content
  return addVersion(crypto, getStoredRecord(session, id), finalContent, now)
}

export function getStoredRecord(
  session: VaultSession,
  id: string
): VaultRecord {
  const record = session.getRecord(id)
  if (!record)
    throw new VaultError('item_not_found', `record ${id} does not exist`)
  return record
}

export function getStoredContent(
  session: VaultSession,
  id: string
): ItemContent {
  const version = getNewestVersion(getStoredRecord(session, id))
  if (version.deleted)
    throw new VaultError('item_not_found', `record ${id} is purged`)
  return getVersionContent(version)
}

function recordPasswordChange(
  previous: LoginContent,
  edited: LoginContent,
  now: number
): LoginContent {
  const { password, passwordHistory } = previous
  if (edited.password === password) return { ...edited, passwordHistory }
  return {
    ...edited,
    passwordChangedAt: now,
    passwordHistory:
      password === ''
        ? passwordHistory
        : [{ password, replacedAt: now }, ...passwordHistory]
  }
}
