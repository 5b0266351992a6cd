import { useLingui } from '@lingui/react/macro'
import { toNoteFormValues } from '@sixfold/vault-core/notes/noteForm'
import { editNote } from '@sixfold/vault-core/notes/saveNote'
import { useRouteParams } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useItemOfType } from '../../stores/vaultHooks'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { NoteForm } from './NoteForm'

export function EditNoteScreen() {
  const { t } = useLingui()
  const session = useSession()
  const note = useItemOfType('note', useRouteParams<'EditNote'>().id)
  if (!note) return <MissingItemScreen />
  return (
    <NoteForm
      screenTitle={t`Edit note`}
      initialValues={toNoteFormValues(note)}
      knownValues={note.codes.map((code) => code.value)}
      onSave={async (edit) => {
        await editNote(session, note.id, edit)
        return note.id
      }}
    />
  )
}
