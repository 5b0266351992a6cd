import { createTestVault } from '../../../test/support/testVault'
import { editItem, trashItem } from '../vault/itemOperations'
import type { Note } from '../vault/items'
import { mergeRecords } from '../vault/mergeRecords'
import { getRecordItem } from '../vault/records'
import {
  countUnusedCodes,
  isCodeUsed,
  isLowOnCodes,
  markCodeUnused,
  markCodeUsed
} from './backupCodes'
import {
  EMPTY_NOTE_FORM,
  toNoteFormValues,
  type NoteFormValues
} from './noteForm'
import { addNote, editNote } from './saveNote'

async function createCodeList(codesText = '111111\n222222\n333333') {
  const { session } = await createTestVault()
  const id = await addNote(session, {
    ...EMPTY_NOTE_FORM,
    kind: 'backupCodes',
    title: 'Acme',
    codesText
  })
  const getNote = () => session.items.getItem(id) as Note
  const baseValues = toNoteFormValues(getNote())
  return {
    session,
    getNote,
    getRecord: () => session.getRecord(id)!,
    markFirstUsed: () => markCodeUsed(session, id, getNote().codes[0]!.id),
    markFirstUnused: () => markCodeUnused(session, id, getNote().codes[0]!.id),
    saveForm: (fields: Partial<NoteFormValues>) =>
      editNote(session, id, {
        baseValues,
        values: { ...baseValues, ...fields }
      })
  }
}

function listUsedValues(note: Note): string[] {
  return note.codes
    .filter((code) => isCodeUsed(note, code))
    .map((code) => code.value)
}

describe('markCodeUsed', () => {
  it('marks the code without creating a version', async () => {
    const { getNote, getRecord, markFirstUsed } = await createCodeList()

    await markFirstUsed()

    expect(listUsedValues(getNote())).toEqual(['111111'])
    expect(getRecord().versions).toHaveLength(1)
  })
})

describe('markCodeUnused', () => {
  it('survives a merge with a copy in which the code is used', async () => {
    const { getRecord, markFirstUsed, markFirstUnused } = await createCodeList()
    await markFirstUsed()
    const remoteRecord = getRecord()

    await markFirstUnused()

    const merged = getRecordItem(
      mergeRecords(getRecord(), remoteRecord)
    ) as Note
    expect(countUnusedCodes(merged)).toBe(3)
  })
})

describe('isLowOnCodes', () => {
  it.each([
    [true, '111111\n222222\n333333'],
    [false, '111111\n222222\n333333\n444444']
  ])('is %s after one use of %j', async (expected, codesText) => {
    const { getNote, markFirstUsed } = await createCodeList(codesText)

    await markFirstUsed()

    expect(isLowOnCodes(getNote())).toBe(expected)
  })

  it('is false for a single unused recovery code', async () => {
    const { getNote } = await createCodeList('111111')

    expect(isLowOnCodes(getNote())).toBe(false)
  })
})

describe('addNote', () => {
  it('keeps pasted text that is no code in the body', async () => {
    const { getNote } = await createCodeList('Codes for ann\n111111')

    expect(getNote().body).toBe('Codes for ann')
  })

  it('marks the codes that the site lists as used', async () => {
    const { getNote } = await createCodeList('111111\n222222 (used)')

    expect(listUsedValues(getNote())).toEqual(['222222'])
  })
})

describe('editNote', () => {
  it('brings back a note that was deleted while its form was open', async () => {
    const { session, getNote, saveForm } = await createCodeList()
    await trashItem(session, getNote().id)

    await saveForm({ body: 'Typed just now' })

    expect(session.items.listItems('note')).toMatchObject([
      { body: 'Typed just now' }
    ])
  })

  it('keeps the mark of a code that stays in the list', async () => {
    const { getNote, markFirstUsed, saveForm } = await createCodeList()
    await markFirstUsed()

    await saveForm({ codesText: '444444\n111111' })

    expect(listUsedValues(getNote())).toEqual(['111111'])
  })

  it('keeps a field that changed while the form was open', async () => {
    const { session, getNote, saveForm } = await createCodeList()
    await editItem(session, getNote(), { body: 'Synced' })

    await saveForm({ title: 'Renamed' })

    expect(getNote()).toMatchObject({ title: 'Renamed', body: 'Synced' })
  })

  it('creates no version when nothing changed', async () => {
    const { getRecord, saveForm } = await createCodeList()

    await saveForm({})

    expect(getRecord().versions).toHaveLength(1)
  })
})
