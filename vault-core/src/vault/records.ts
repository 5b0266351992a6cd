import type { CryptoProvider } from '../crypto/cryptoProvider'
import { generateShortId, generateUuid } from '../crypto/generateId'
import { ITEM_TYPES, type Item, type ItemContent, type NewItem } from './items'

export const MAX_VERSION_COUNT = 10

interface VersionStamp {
  versionId: string
  updatedAt: number
}

/** A version from a later release may have more fields or another `type`. Both pass through unchanged. */
export type LiveVersion = VersionStamp & { deleted: false } & ItemContent
export type Tombstone = VersionStamp & { deleted: true }
export type RecordVersion = LiveVersion | Tombstone

/** The unit of storage and sync. Records and their versions are immutable. */
export interface VaultRecord {
  id: string
  /** Newest first, never empty. */
  versions: RecordVersion[]
  counter: number
  /** Sorted. */
  usedCodeIds: string[]
}

export function createRecord(
  crypto: CryptoProvider,
  newItem: NewItem,
  now: number
): VaultRecord {
  return {
    id: newItem.id ?? generateUuid(crypto),
    versions: [createLiveVersion(crypto, newItem.content, now)],
    counter: newItem.counter ?? 0,
    usedCodeIds: [...(newItem.usedCodeIds ?? [])].sort()
  }
}

/** The new version always sorts after the previous one, so a wrong clock can neither lose nor freeze an edit. */
export function addVersion(
  crypto: CryptoProvider,
  record: VaultRecord,
  content: ItemContent,
  now: number
): VaultRecord {
  const updatedAt = Math.max(now, getNewestVersion(record).updatedAt + 1)
  const version = createLiveVersion(crypto, content, updatedAt)
  return {
    ...record,
    versions: [version, ...record.versions].slice(0, MAX_VERSION_COUNT)
  }
}

/** The tombstone is only just newer than what it erases, so an edit from another device survives it. */
export function purgeRecord(
  crypto: CryptoProvider,
  record: VaultRecord
): VaultRecord {
  const tombstone: Tombstone = {
    versionId: generateShortId(crypto),
    updatedAt: getNewestVersion(record).updatedAt + 1,
    deleted: true
  }
  return { ...record, versions: [tombstone] }
}

export function getNewestVersion(record: VaultRecord): RecordVersion {
  return record.versions[0]!
}

/** The record's history, newest first. The first entry is the current content. */
export function listLiveVersions(record: VaultRecord): LiveVersion[] {
  return record.versions.filter((version) => !version.deleted)
}

/** Null for a purged record and for an item type that this release does not know. */
export function getItemVersion(record: VaultRecord): LiveVersion | null {
  const version = getNewestVersion(record)
  return version.deleted || !ITEM_TYPES.includes(version.type) ? null : version
}

export function getRecordItem(record: VaultRecord): Item | null {
  const version = getItemVersion(record)
  if (!version) return null
  const { id, counter, usedCodeIds } = record
  // In V8, fields that follow a spread make the object more than twice as slow to build and to read.
  return Object.assign({}, version, { id, counter, usedCodeIds })
}

export function getVersionContent(version: LiveVersion): ItemContent {
  const { versionId, updatedAt, deleted, ...content } = version
  return content
}

function createLiveVersion(
  crypto: CryptoProvider,
  content: ItemContent,
  updatedAt: number
): LiveVersion {
  return {
    ...content,
    versionId: generateShortId(crypto),
    updatedAt,
    deleted: false
  }
}
