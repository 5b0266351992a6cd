import type { CryptoProvider } from '../crypto/cryptoProvider'
import { generateShortId } from '../crypto/generateId'
import { parseTags } from '../otp/otpForm'
import { createNoteContent } from '../vault/itemContent'
import {
  addItem,
  buildEditedRecord,
  getStoredRecord,
  type ContentPatch
} from '../vault/itemOperations'
import type { BackupCode } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import { addUsedCodeIds, getStoredCodes } from './backupCodes'
import { joinParagraphs, type NoteFormValues } from './noteForm'
import { parseBackupCodes } from './parseBackupCodes'

/** Returns the new note's id. */
export function addNote(
  session: VaultSession,
  values: NoteFormValues
): Promise<string> {
  const { clock, crypto } = session.device
  const { fields, usedCodeIds } = buildNoteFields(crypto, values, [])
  return addItem(session, {
    content: createNoteContent({ ...fields, createdAt: clock.getTime() }),
    usedCodeIds
  })
}

/**
 * Saves only what differs from `baseValues`, so that it does not undo an edit that was synced meanwhile. A deletion
 * is the exception: the saved note leaves "Recently deleted", where it would be purged.
 */
export function editNote(
  session: VaultSession,
  id: string,
  { baseValues, values }: { baseValues: NoteFormValues; values: NoteFormValues }
): Promise<void> {
  return session.commit(() => {
    const { fields, usedCodeIds } = buildNoteFields(
      session.device.crypto,
      values,
      getStoredCodes(session, id)
    )
    const hasChanged = (name: keyof NoteFormValues) =>
      values[name] !== baseValues[name]
    const haveCodesChanged = hasChanged('codesText')
    const hasBodyChanged =
      hasChanged('body') || (haveCodesChanged && fields.body !== values.body)
    const patch: ContentPatch<'note'> = {
      trashedAt: null,
      ...(hasChanged('kind') && { kind: fields.kind }),
      ...(hasChanged('title') && { title: fields.title }),
      ...(hasChanged('tags') && { tags: fields.tags }),
      ...(hasChanged('otpEntryId') && { otpEntryId: fields.otpEntryId }),
      ...(haveCodesChanged && { codes: fields.codes }),
      ...(hasBodyChanged && { body: fields.body })
    }
    const record =
      buildEditedRecord(session, id, patch) ?? getStoredRecord(session, id)
    return { records: [addUsedCodeIds(record, usedCodeIds)] }
  })
}

/** A code that is in `storedCodes` keeps its id, and with it its mark. Pasted text that is no code joins the body. */
function buildNoteFields(
  crypto: CryptoProvider,
  values: NoteFormValues,
  storedCodes: BackupCode[]
) {
  const storedCodesByValue = new Map(
    storedCodes.map((code) => [code.value, code])
  )
  const parsed = parseBackupCodes(values.codesText, [
    ...storedCodesByValue.keys()
  ])
  const codes = parsed.codes.map(
    ({ value }) =>
      storedCodesByValue.get(value) ?? { id: generateShortId(crypto), value }
  )
  return {
    fields: {
      kind: values.kind,
      title: values.title.trim(),
      body: joinParagraphs(values.body, parsed.otherLines.join('\n')),
      codes,
      tags: parseTags(values.tags),
      otpEntryId: values.otpEntryId
    },
    usedCodeIds: codes
      .filter((_code, index) => parsed.codes[index]!.isUsed)
      .map((code) => code.id)
  }
}
