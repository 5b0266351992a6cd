import { plural } from '@lingui/core/macro'
import { countUnusedCodes } from '@sixfold/vault-core/notes/backupCodes'
import type { Note } from '@sixfold/vault-core/vault/items'

export function formatCodesLeft(note: Note): string {
  const unusedCount = countUnusedCodes(note)
  const codeCount = note.codes.length
  return plural(codeCount, {
    one: `${unusedCount} of # code left`,
    other: `${unusedCount} of # codes left`
  })
}
