import { i18n } from '@lingui/core'
import { t } from '@lingui/core/macro'
import {
  MAX_CODE_COUNT,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type NoteFormErrorCode
} from '@sixfold/vault-core/notes/noteForm'

export function formatNoteFormError(code: string): string {
  const maxTitleLength = MAX_TITLE_LENGTH
  const maxNoteLength = i18n.number(MAX_NOTE_LENGTH)
  const maxCodeCount = MAX_CODE_COUNT
  const messages: Record<NoteFormErrorCode, string> = {
    title_required: t`Enter a title.`,
    title_too_long: t`Use at most ${maxTitleLength} characters.`,
    note_too_long: t`A note holds up to ${maxNoteLength} characters. Shorten it, or split it in two.`,
    codes_required: t`No codes found. Put each code on its own line, or save this as a note.`,
    too_many_codes: t`A list holds up to ${maxCodeCount} codes. Split it, or save this as a note.`
  }
  return messages[code as NoteFormErrorCode]
}
