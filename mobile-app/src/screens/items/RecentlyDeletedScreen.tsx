import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import {
  getDaysUntilPurge,
  purgeTrashedItems,
  restoreTrashedItem,
  TRASH_RETENTION_DAYS
} from '@sixfold/vault-core/vault/itemOperations'
import {
  getItemSubtitle,
  getItemTitle,
  type Item
} from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card, CardSegment } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Sheet } from '../../components/Sheet'
import { StackIllustration } from '../../components/StackIllustration'
import { Text } from '../../components/Text'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useServices, useSession } from '../../stores/scopes'
import { useTrashedItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { VaultList } from '../home/VaultList'
import { ItemRow } from './ItemRow'
import { ITEM_TYPE_LABELS } from './itemTypeLabels'

const PURGE_WARNING_DAYS = 7

export function RecentlyDeletedScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const items = useTrashedItems()
  const [selectedItem, setSelectedItem] = useState<Item | null>(null)
  const [itemsToPurge, setItemsToPurge] = useState<readonly Item[]>([])
  const dayCount = TRASH_RETENTION_DAYS
  const retentionMessage = t`Deleted items stay here for ${dayCount} days, then they’re erased for good.`

  const [restoreItem] = useAsyncAction(async (item: Item) => {
    await restoreTrashedItem(session, item.id)
    setSelectedItem(null)
    const title = getItemTitle(item)
    showToast(t`${title} is back in your vault`)
  })

  function confirmPurge(chosenItems: readonly Item[]) {
    setSelectedItem(null)
    setItemsToPurge(chosenItems)
  }

  const isEmpty = items.length === 0
  return (
    <Screen
      title={t`Recently deleted`}
      onBack={navigation.goBack}
      isScrollable={isEmpty}
      footer={
        !isEmpty && (
          <Button
            variant="dangerText"
            label={t`Erase all`}
            onPress={() => confirmPurge(items)}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          illustration={<StackIllustration icon="trash-can-outline" />}
          title={t`Nothing here`}
          message={retentionMessage}
        />
      ) : (
        <VaultList
          data={items}
          keyExtractor={(item) => item.id}
          ListHeaderComponent={
            <Text color="textMuted" style={styles.introduction}>
              {retentionMessage}
            </Text>
          }
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === items.length - 1}
            >
              <TrashedItemRow
                item={item}
                onPress={() => setSelectedItem(item)}
              />
            </CardSegment>
          )}
        />
      )}
      {selectedItem && (
        <Sheet
          isOpen
          title={getItemTitle(selectedItem)}
          message={getItemSubtitle(selectedItem)}
          onClose={() => setSelectedItem(null)}
        >
          <Card>
            <ListRow
              icon="restore"
              title={t`Restore`}
              hasChevron={false}
              onPress={() => restoreItem(selectedItem)}
            />
            <ListRow
              isDanger
              icon="delete-forever-outline"
              title={t`Erase now`}
              onPress={() => confirmPurge([selectedItem])}
            />
          </Card>
        </Sheet>
      )}
      <PurgeSheet items={itemsToPurge} onClose={() => setItemsToPurge([])} />
    </Screen>
  )
}

function TrashedItemRow({
  item,
  onPress
}: {
  item: Item
  onPress: () => void
}) {
  const { t } = useLingui()
  const now = useServices().clock.getTime()
  const dayCount = getDaysUntilPurge(item.trashedAt ?? now, now)
  return (
    <ItemRow
      item={item}
      subtitle={[t(ITEM_TYPE_LABELS[item.type].singular), getItemSubtitle(item)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Badge
          tone={dayCount <= PURGE_WARNING_DAYS ? 'warning' : 'neutral'}
          label={plural(dayCount, { one: '# day left', other: '# days left' })}
        />
      }
      onPress={onPress}
    />
  )
}

function PurgeSheet({
  items,
  onClose
}: {
  items: readonly Item[]
  onClose: () => void
}) {
  const { t } = useLingui()
  const session = useSession()
  const [purgeItems, isPurging] = useAsyncAction(async () => {
    await purgeTrashedItems(
      session,
      items.map((item) => item.id)
    )
    onClose()
  })

  const [firstItem] = items
  if (!firstItem) return null
  const title = getItemTitle(firstItem)
  const itemCount = items.length
  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={
        itemCount === 1
          ? t`Erase ${title}?`
          : plural(itemCount, { one: 'Erase # item?', other: 'Erase # items?' })
      }
      message={t`This also erases the history of earlier versions, and it can’t be undone.`}
      confirmLabel={t`Erase for good`}
      isLoading={isPurging}
      onConfirm={purgeItems}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({
  introduction: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg
  }
})
