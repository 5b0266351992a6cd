import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useItems } from '../../stores/vaultHooks'
import { TabScreen } from '../home/TabScreen'
import { NoteList } from './NoteList'

export function NotesTab() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const notes = useItems('note')
  const isEmpty = notes.length === 0
  const openEditor = () => navigation.navigate('AddNote', { kind: 'note' })

  return (
    <TabScreen
      title={t`Notes`}
      isScrollable={isEmpty}
      addAction={{ label: t`Add a note`, onPress: openEditor }}
    >
      {isEmpty ? (
        <EmptyState
          illustration={<StackIllustration icon="note-text-outline" />}
          title={t`No notes yet`}
          message={t`Keep backup codes and private notes beside your accounts.`}
        >
          <Button
            icon="format-list-checks"
            label={t`Add backup codes`}
            onPress={() =>
              navigation.navigate('AddNote', { kind: 'backupCodes' })
            }
          />
          <Button variant="text" label={t`Write a note`} onPress={openEditor} />
        </EmptyState>
      ) : (
        <NoteList notes={notes} />
      )}
    </TabScreen>
  )
}
