import { createNoteContent } from '@sixfold/vault-core/vault/itemContent'
import type { NewItem, NoteContent } from '@sixfold/vault-core/vault/items'

const CREATED_AT = Date.UTC(2026, 11, 4, 10)

export const SAMPLE_BACKUP_CODES = [
  '4f2a-91c7',
  'b803-5de1',
  '77ac-0f39',
  'e5d4-2b68',
  '1c90-aa47',
  '93fe-6d02',
  '0b5e-c871',
  'd26b-39f4'
]

type NoteFields = Partial<Omit<NoteContent, 'type'>> & { title: string }

export function buildNoteItem(fields: NoteFields): NewItem<NoteContent> {
  return { content: createNoteContent({ createdAt: CREATED_AT, ...fields }) }
}

/** A list of SAMPLE_BACKUP_CODES, whose first `usedCount` are used. */
export function buildBackupCodesItem({
  usedCount = 0,
  ...fields
}: NoteFields & { usedCount?: number }): NewItem<NoteContent> {
  const codes = SAMPLE_BACKUP_CODES.map((value, index) => ({
    id: `code-${index}`,
    value
  }))
  return {
    ...buildNoteItem({ kind: 'backupCodes', codes, ...fields }),
    usedCodeIds: codes.slice(0, usedCount).map((code) => code.id)
  }
}

export const SAMPLE_NOTES = [
  buildBackupCodesItem({
    title: 'GitHub recovery',
    usedCount: 2,
    tags: ['Work']
  }),
  buildBackupCodesItem({ title: 'Google backup codes', usedCount: 6 }),
  buildBackupCodesItem({ title: 'Dropbox', usedCount: 8 }),
  buildNoteItem({
    title: 'Home Wi-Fi',
    body: 'Network: Maple House\nPassword: quiet-otter-lantern-42\n\nThe router is in the hall cupboard. Its admin PIN is 7731.',
    tags: ['Home']
  }),
  buildNoteItem({
    title: 'Passport',
    body: 'Number X1234567, valid until May 2031.'
  })
]
