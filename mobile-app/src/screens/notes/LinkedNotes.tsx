import { useLingui } from '@lingui/react/macro'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useItems } from '../../stores/vaultHooks'
import { NoteRow } from './NoteRow'

/** The card on a 2FA entry's screen. */
export function LinkedNotes({ otpEntryId }: { otpEntryId: string }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const notes = useItems('note').filter(
    (note) => note.otpEntryId === otpEntryId
  )
  return (
    <Card>
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} />
      ))}
      {!notes.some((note) => note.kind === 'backupCodes') && (
        <ListRow
          icon="format-list-checks"
          title={t`Add backup codes`}
          onPress={() =>
            navigation.navigate('AddNote', { kind: 'backupCodes', otpEntryId })
          }
        />
      )}
    </Card>
  )
}
