import { useLingui } from '@lingui/react/macro'
import { EMPTY_NOTE_FORM } from '@sixfold/vault-core/notes/noteForm'
import { addNote } from '@sixfold/vault-core/notes/saveNote'
import { getItemTitle } from '@sixfold/vault-core/vault/items'
import { useRouteParams } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useItemOfType } from '../../stores/vaultHooks'
import { NoteForm } from './NoteForm'

export function AddNoteScreen() {
  const { t } = useLingui()
  const session = useSession()
  const { kind, otpEntryId = null } = useRouteParams<'AddNote'>()
  const entry = useItemOfType('otp', otpEntryId)
  const service = entry && getItemTitle(entry)
  const title = service ? t`${service} backup codes` : ''
  return (
    <NoteForm
      screenTitle={t`New note`}
      initialValues={{ ...EMPTY_NOTE_FORM, kind, title, otpEntryId }}
      knownValues={[]}
      onSave={({ values }) => addNote(session, values)}
    />
  )
}
