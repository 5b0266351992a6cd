import { useLingui } from '@lingui/react/macro'
import type { Item } from '@sixfold/vault-core/vault/items'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { CardSegment } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { GroupLabel } from '../../components/Section'
import { useSession } from '../../stores/scopes'
import { useSessionValue } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { CodeRow } from '../codes/CodeRow'
import { ItemRow } from '../items/ItemRow'
import { ITEM_TYPE_LABELS } from '../items/itemTypeLabels'
import { useOpenItem } from '../items/useOpenItem'
import { NoteRow } from '../notes/NoteRow'
import { VaultList } from './VaultList'

interface SearchResultsProps {
  query: string
  onClear: () => void
}

export function SearchResults({ query, onClear }: SearchResultsProps) {
  const { t } = useLingui()
  const openItem = useOpenItem()
  // Each write replaces the header, so the search runs again after it.
  useSessionValue((session) => session.getHeader())
  const items = useSession().items.searchItems(query)

  if (items.length === 0)
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t`No matches`}
          message={t`Search by service, account or tag.`}
        >
          <Button variant="text" label={t`Show everything`} onPress={onClear} />
        </EmptyState>
      </ScrollView>
    )

  function renderResult({ item, index }: { item: Item; index: number }) {
    const isFirst = items[index - 1]?.type !== item.type
    const isLast = items[index + 1]?.type !== item.type
    return (
      <>
        {isFirst && (
          <View style={styles.groupLabel}>
            <GroupLabel>{t(ITEM_TYPE_LABELS[item.type].plural)}</GroupLabel>
          </View>
        )}
        {item.type === 'otp' ? (
          <CodeRow entry={item} onOpen={openItem} />
        ) : (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {item.type === 'note' ? (
              <NoteRow note={item} />
            ) : (
              <ItemRow item={item} onPress={() => openItem(item)} />
            )}
          </CardSegment>
        )}
      </>
    )
  }

  return (
    <VaultList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderResult}
    />
  )
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.xxl },
  groupLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm }
})
