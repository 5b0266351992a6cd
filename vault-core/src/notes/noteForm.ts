import { z } from 'zod'
import type { NoteContent } from '../vault/items'
import { parseBackupCodes } from './parseBackupCodes'

export const MAX_NOTE_LENGTH = 100_000
export const MAX_TITLE_LENGTH = 200
export const MAX_CODE_COUNT = 200

/** The message of each issue that the schema reports. */
export type NoteFormErrorCode =
  | 'title_required'
  | 'title_too_long'
  | 'note_too_long'
  | 'codes_required'
  | 'too_many_codes'

const fieldsSchema = z.object({
  kind: z.enum(['note', 'backupCodes']),
  title: z.string(),
  body: z.string(),
  /** As pasted. Empty for the kind `note`. */
  codesText: z.string(),
  /** Separated by commas. */
  tags: z.string(),
  otpEntryId: z.string().nullable()
})

export type NoteFormValues = z.infer<typeof fieldsSchema>

export const EMPTY_NOTE_FORM: NoteFormValues = {
  kind: 'note',
  title: '',
  body: '',
  codesText: '',
  tags: '',
  otpEntryId: null
}

export function toNoteFormValues(note: NoteContent): NoteFormValues {
  return {
    kind: note.kind,
    title: note.title,
    body: note.body,
    codesText: note.codes.map((code) => code.value).join('\n'),
    tags: note.tags.join(', '),
    otpEntryId: note.otpEntryId
  }
}

/** `knownValues` are the codes that the note already holds. */
export function createNoteFormSchema(knownValues: readonly string[]) {
  return fieldsSchema.superRefine((values, context) => {
    for (const [field, message] of Object.entries(
      findErrors(values, knownValues)
    ))
      if (message) context.addIssue({ code: 'custom', path: [field], message })
  })
}

/** Moves the text to the field that shows it under `kind`, so that switching loses nothing. */
export function convertNoteKind(
  values: NoteFormValues,
  kind: NoteFormValues['kind']
): NoteFormValues {
  if (kind === values.kind) return values
  if (kind === 'note')
    return {
      ...values,
      kind,
      body: joinParagraphs(values.codesText, values.body),
      codesText: ''
    }
  const hasCodes = parseBackupCodes(values.body).codes.length > 0
  return hasCodes
    ? { ...values, kind, body: '', codesText: values.body }
    : { ...values, kind }
}

export function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n')
}

function findErrors(
  { kind, title, body, codesText }: NoteFormValues,
  knownValues: readonly string[]
): Partial<Record<keyof NoteFormValues, NoteFormErrorCode | false>> {
  const titleError =
    title.trim() === ''
      ? 'title_required'
      : title.trim().length > MAX_TITLE_LENGTH && 'title_too_long'
  if (joinParagraphs(body, codesText).length > MAX_NOTE_LENGTH) {
    const longerField = body.length > codesText.length ? 'body' : 'codesText'
    return { title: titleError, [longerField]: 'note_too_long' }
  }
  if (kind === 'note') return { title: titleError }

  const codeCount = parseBackupCodes(codesText, knownValues).codes.length
  return {
    title: titleError,
    codesText:
      codeCount === 0
        ? 'codes_required'
        : codeCount > MAX_CODE_COUNT && 'too_many_codes'
  }
}
