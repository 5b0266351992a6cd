import { generateShortId } from '../crypto/generateId'
import {
  buildEditedRecord,
  getStoredContent,
  getStoredRecord
} from '../vault/itemOperations'
import type { BackupCode, Note } from '../vault/items'
import type { VaultRecord } from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'

const LOW_CODE_COUNT = 2

export function isCodeUsed(note: Note, code: BackupCode): boolean {
  return note.usedCodeIds.includes(code.id)
}

export function countUnusedCodes(note: Note): number {
  return note.codes.filter((code) => !isCodeUsed(note, code)).length
}

/** A list that is complete is not low, since some sites issue a single recovery code. */
export function isLowOnCodes(note: Note): boolean {
  const unusedCount = countUnusedCodes(note)
  return unusedCount <= LOW_CODE_COUNT && unusedCount < note.codes.length
}

/** Creates no version, so it cannot lose to an edit from another device. */
export function markCodeUsed(
  session: VaultSession,
  noteId: string,
  codeId: string
): Promise<void> {
  return session.commit(() => ({
    records: [addUsedCodeIds(getStoredRecord(session, noteId), [codeId])]
  }))
}

/** `usedCodeIds` merges by union and never shrinks, so the code gets a new id instead. */
export function markCodeUnused(
  session: VaultSession,
  noteId: string,
  codeId: string
): Promise<void> {
  return session.commit(() => {
    const codes = getStoredCodes(session, noteId).map((code) =>
      code.id === codeId
        ? { ...code, id: generateShortId(session.device.crypto) }
        : code
    )
    const record = buildEditedRecord(session, noteId, { codes })
    return { records: record ? [record] : [] }
  })
}

export function addUsedCodeIds(
  record: VaultRecord,
  codeIds: string[]
): VaultRecord {
  return {
    ...record,
    usedCodeIds: [...new Set([...record.usedCodeIds, ...codeIds])].sort()
  }
}

export function getStoredCodes(
  session: VaultSession,
  noteId: string
): BackupCode[] {
  const content = getStoredContent(session, noteId)
  if (content.type !== 'note')
    throw new Error(
      `noteId ${noteId} must name a note, received type ${content.type}`
    )
  return content.codes
}
