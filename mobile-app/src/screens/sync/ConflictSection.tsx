import { useLingui } from '@lingui/react/macro'
import {
  dismissConflicts,
  listConflictRecordIds,
  SYNC_STATE
} from '@sixfold/vault-core/sync/syncState'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useDocument } from '../../stores/vaultHooks'
import { ItemRow } from '../items/ItemRow'

/** A bulk edit can conflict on every item. Reviewing these brings up the next ones. */
const MAX_ROW_COUNT = 20

export function ConflictSection() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { conflictRecordIds } = useDocument(SYNC_STATE)
  const [dismiss] = useAsyncAction((ids: string[]) =>
    dismissConflicts(session, ids)
  )
  const shownIds = listConflictRecordIds(session).slice(0, MAX_ROW_COUNT)
  if (shownIds.length === 0) return null

  function openHistory(id: string) {
    navigation.navigate('ItemHistory', { id })
    dismiss([id])
  }

  return (
    <Section label={t`To review`}>
      {shownIds.map((id) => (
        <ItemRow
          key={id}
          item={session.items.getItem(id)!}
          subtitle={t`Compare in its history`}
          trailing={<Icon name="chevron-right" size={20} />}
          onPress={() => openHistory(id)}
        />
      ))}
      <ListRow
        icon="check-all"
        title={t`Keep the latest edits`}
        hasChevron={false}
        onPress={() => dismiss(conflictRecordIds)}
      />
    </Section>
  )
}
