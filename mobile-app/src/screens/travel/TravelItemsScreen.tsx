import { useLingui } from '@lingui/react/macro'
import { saveTravelSafeChoices } from '@sixfold/vault-core/travel/travelMode'
import { ITEM_TYPES, type Item } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Chip } from '../../components/Chip'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { spacing } from '../../theme'
import { createSection, SectionList } from '../import/SectionList'
import { TransferItemRow } from '../import/TransferItemRow'
import { ITEM_TYPE_LABELS } from '../items/itemTypeLabels'
import { useTravelPlan } from './useTravelMode'

export function TravelItemsScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { stayingItems, leavingCount } = useTravelPlan()
  const [query, setQuery] = useState('')
  /** Only the choices that differ from the stored value. */
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(
    new Map()
  )
  const { discardSheet, allowLeaving } = useDiscardGuard(choices.size > 0)
  const matches = session.items.searchItems(query)
  const trashedItems =
    query.trim() === ''
      ? stayingItems.filter((item) => item.trashedAt !== null)
      : []
  const isSelected = (item: Item) => choices.get(item.id) ?? item.travelSafe

  function chooseItems(items: Item[], travelSafe: boolean) {
    const nextChoices = new Map(choices)
    for (const item of items) {
      if (item.travelSafe === travelSafe) nextChoices.delete(item.id)
      else nextChoices.set(item.id, travelSafe)
    }
    setChoices(nextChoices)
  }

  const [save, isSaving] = useAsyncAction(async () => {
    await saveTravelSafeChoices(session, choices)
    allowLeaving()
    navigation.goBack()
  })

  const renderRow = (item: Item) => (
    <TransferItemRow
      item={item}
      showsType={false}
      selection={{
        isSelected: isSelected(item),
        onPress: () => chooseItems([item], !isSelected(item))
      }}
    />
  )
  const sections = [
    ...ITEM_TYPES.map((type) =>
      createSection(
        { label: t(ITEM_TYPE_LABELS[type].plural) },
        matches.filter((item) => item.type === type),
        renderRow
      )
    ),
    createSection({ label: t`Recently deleted` }, trashedItems, renderRow)
  ]
  const hasItems = stayingItems.length + leavingCount > 0

  return (
    <Screen
      title={t`Travel-safe items`}
      isScrollable={false}
      onBack={navigation.goBack}
      footer={
        hasItems && (
          <Button label={t`Save`} isLoading={isSaving} onPress={save} />
        )
      }
    >
      {hasItems && (
        <SearchField
          label={t`Search your vault`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length + trashedItems.length > 0 ? (
        <SectionList
          sections={sections}
          header={
            <View style={styles.chips}>
              <Chip
                icon="check-all"
                label={t`Select all`}
                onPress={() => chooseItems(matches, true)}
              />
              <Chip
                icon="close"
                label={t`Select none`}
                onPress={() =>
                  chooseItems([...matches, ...trashedItems], false)
                }
              />
            </View>
          }
        />
      ) : (
        <EmptyState
          icon={hasItems ? 'magnify' : 'bag-suitcase-outline'}
          title={hasItems ? t`No matches` : t`Nothing to pack yet`}
          message={
            hasItems
              ? t`Try another name, username or tag.`
              : t`Add a code, login or note, then choose what travels with you.`
          }
        >
          {!hasItems && (
            <Button
              label={t`Add an account`}
              onPress={() => navigation.navigate('ScanCode')}
            />
          )}
        </EmptyState>
      )}
      {discardSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.md
  }
})
