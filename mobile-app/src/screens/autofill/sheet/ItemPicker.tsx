import { useLingui } from '@lingui/react/macro'
import type { Requester } from '@sixfold/vault-core/autofill/requester'
import type { Login, OtpEntry } from '@sixfold/vault-core/vault/items'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Badge } from '../../../components/Badge'
import { CardSegment } from '../../../components/Card'
import { EmptyState } from '../../../components/EmptyState'
import { SearchField } from '../../../components/SearchField'
import { GroupLabel } from '../../../components/Section'
import { useSession } from '../../../stores/scopes'
import { spacing } from '../../../theme'
import { VaultList } from '../../home/VaultList'
import { ItemRow } from '../../items/ItemRow'
import { RequesterCard } from './RequesterCard'

type PickerItem = Login | OtpEntry

type Row<Item> =
  | { label: string }
  | { item: Item; isMatch: boolean; isFirst: boolean; isLast: boolean }

interface ItemPickerProps<Item extends PickerItem> {
  type: Item['type']
  /** Every item of `type`. */
  items: readonly Item[]
  requester: Requester
  matches: readonly Item[]
  searchLabel: string
  /** The heading of the items that do not match. */
  othersLabel: string
  /** For a vault with no item of this type. */
  emptyState: ReactNode
  onChoose: (item: Item, isMatch: boolean) => void
}

/** The matches, and below them the other items of the type. */
export function ItemPicker<Item extends PickerItem>({
  type,
  items,
  requester,
  matches,
  searchLabel,
  othersLabel,
  emptyState,
  onChoose
}: ItemPickerProps<Item>) {
  const { t } = useLingui()
  const session = useSession()
  const [query, setQuery] = useState('')
  const isSearching = query.trim() !== ''
  const foundItems = isSearching
    ? (session.items.searchItems(query, [type]) as Item[])
    : items
  const rows = [
    ...buildGroup(
      t`Matches`,
      matches.filter((item) => foundItems.includes(item)),
      true
    ),
    ...buildGroup(
      matches.length > 0 ? othersLabel : t`No matches · Choose with care`,
      foundItems.filter((item) => !matches.includes(item)),
      false
    )
  ]

  return (
    <>
      <View style={styles.header}>
        <RequesterCard requester={requester} />
        {items.length > 0 && (
          <SearchField
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      {rows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {isSearching ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t`Nothing found`}
              message={t`Check the spelling, or try the website’s name.`}
            />
          ) : (
            emptyState
          )}
        </ScrollView>
      ) : (
        <VaultList
          data={rows}
          keyExtractor={(row) => ('label' in row ? row.label : row.item.id)}
          getItemType={(row) => ('label' in row ? 'label' : 'item')}
          renderItem={({ item: row }) =>
            'label' in row ? (
              <View style={styles.label}>
                <GroupLabel>{row.label}</GroupLabel>
              </View>
            ) : (
              <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
                <ItemRow
                  item={row.item}
                  trailing={
                    row.isMatch && <Badge tone="primary" label={t`Fill`} />
                  }
                  onPress={() => onChoose(row.item, row.isMatch)}
                />
              </CardSegment>
            )
          }
        />
      )}
    </>
  )
}

function buildGroup<Item>(
  label: string,
  items: readonly Item[],
  isMatch: boolean
): Row<Item>[] {
  if (items.length === 0) return []
  return [
    { label },
    ...items.map((item, index) => ({
      item,
      isMatch,
      isFirst: index === 0,
      isLast: index === items.length - 1
    }))
  ]
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs
  },
  emptyContent: { flexGrow: 1 },
  label: { paddingTop: spacing.lg, paddingBottom: spacing.sm }
})
