import {
  convertNoteKind,
  createNoteFormSchema,
  EMPTY_NOTE_FORM,
  MAX_NOTE_LENGTH,
  type NoteFormValues
} from './noteForm'

function listErrors(fields: Partial<NoteFormValues>): string[] {
  const result = createNoteFormSchema([]).safeParse({
    ...EMPTY_NOTE_FORM,
    title: 'Wi-Fi',
    ...fields
  })
  return result.error?.issues.map((issue) => issue.message) ?? []
}

describe('createNoteFormSchema', () => {
  it('requires a title', () => {
    expect(listErrors({ title: ' ' })).toEqual(['title_required'])
  })

  it('accepts a note of 100,000 characters', () => {
    expect(listErrors({ body: 'a'.repeat(MAX_NOTE_LENGTH) })).toEqual([])
  })

  it('rejects a note of 100,001 characters', () => {
    expect(listErrors({ body: 'a'.repeat(MAX_NOTE_LENGTH + 1) })).toEqual([
      'note_too_long'
    ])
  })

  it('requires a code in a list of backup codes', () => {
    expect(
      listErrors({ kind: 'backupCodes', codesText: 'Your codes' })
    ).toEqual(['codes_required'])
  })

  it('rejects more than 200 codes', () => {
    const codes = Array.from(
      { length: 201 },
      (_value, index) => 100_000 + index
    )

    expect(
      listErrors({ kind: 'backupCodes', codesText: codes.join('\n') })
    ).toEqual(['too_many_codes'])
  })
})

describe('convertNoteKind', () => {
  it('moves codes from the text to the list', () => {
    const values = convertNoteKind(
      { ...EMPTY_NOTE_FORM, body: '4f2a-91c7' },
      'backupCodes'
    )

    expect(values).toMatchObject({ body: '', codesText: '4f2a-91c7' })
  })

  it('keeps the codes as text when a list becomes a note', () => {
    const values = convertNoteKind(
      {
        ...EMPTY_NOTE_FORM,
        kind: 'backupCodes',
        codesText: '4f2a-91c7',
        body: 'Work'
      },
      'note'
    )

    expect(values).toMatchObject({ body: '4f2a-91c7\n\nWork', codesText: '' })
  })
})
