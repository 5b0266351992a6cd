import { useLingui } from '@lingui/react/macro'
import { toNoteFormValues } from '@sixfold/vault-core/notes/noteForm'
import { editNote } from '@sixfold/vault-core/notes/saveNote'
import { useRouteParams } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { useEditedItem } from '../items/useEditedItem'
import { NoteForm } from './NoteForm'

export function EditNoteScreen() {
  const { t } = useLingui()
  const session = useSession()
  const { id } = useRouteParams<'EditNote'>()
  const { item: note, reviveItem } = useEditedItem('note', id)
  if (!note) return <MissingItemScreen />
  return (
    <NoteForm
      screenTitle={t`Edit note`}
      initialValues={toNoteFormValues(note)}
      knownValues={note.codes.map((code) => code.value)}
      onSave={async (edit) => {
        await reviveItem()
        await editNote(session, note.id, edit)
        return note.id
      }}
    />
  )
}
