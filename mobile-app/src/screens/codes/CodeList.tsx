import { useLingui } from '@lingui/react/macro'
import { useFocusEffect, useScrollToTop } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import {
  CODE_USAGE,
  sortOtpEntries
} from '@sixfold/vault-core/vault/otpOperations'
import { useCallback, useMemo, useRef, useState } from 'react'
import { Chip } from '../../components/Chip'
import { useSession } from '../../stores/scopes'
import { useVaultSettings } from '../../stores/vaultHooks'
import { FilterBar } from '../home/FilterBar'
import { HomeNotices } from '../home/HomeNotices'
import { groupByTag } from '../home/tags'
import { VaultList } from '../home/VaultList'
import { useOpenItem } from '../items/useOpenItem'
import { CodeRow } from './CodeRow'
import { SortButton } from './SortButton'

export function CodeList({ entries }: { entries: readonly OtpEntry[] }) {
  const { t } = useLingui()
  const openItem = useOpenItem()
  const listRef = useRef<FlashListRef<OtpEntry>>(null)
  const [tagKey, setTagKey] = useState<string | null>(null)
  const { sortedEntries, refreshUsage } = useSortedEntries(entries)
  const tagGroups = useMemo(() => groupByTag(sortedEntries), [sortedEntries])
  const selectedGroup = tagGroups.find((group) => group.key === tagKey)
  const entryCount = entries.length
  useScrollToTop(listRef)

  function scrollToTop() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  function selectTag(key: string | null) {
    setTagKey(key)
    scrollToTop()
  }

  function handleSortChange() {
    refreshUsage()
    scrollToTop()
  }

  return (
    <>
      <FilterBar trailing={<SortButton onChange={handleSortChange} />}>
        <Chip
          label={t`All ${entryCount}`}
          isSelected={!selectedGroup}
          onPress={() => selectTag(null)}
        />
        {tagGroups.map((group) => (
          <Chip
            key={group.key}
            label={group.name}
            isSelected={group === selectedGroup}
            onPress={() =>
              selectTag(group === selectedGroup ? null : group.key)
            }
          />
        ))}
      </FilterBar>
      <VaultList
        ref={listRef}
        data={selectedGroup?.items ?? sortedEntries}
        ListHeaderComponent={HomeNotices}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <CodeRow entry={item} onOpen={openItem} />}
      />
    </>
  )
}

/** Usage is read on focus rather than after each copy, so that a row does not move under the user's finger. */
function useSortedEntries(entries: readonly OtpEntry[]) {
  const session = useSession()
  const { codeSortOrder } = useVaultSettings()
  const [usage, setUsage] = useState(() => session.getDocument(CODE_USAGE))
  const refreshUsage = useCallback(
    () => setUsage(session.getDocument(CODE_USAGE)),
    [session]
  )
  useFocusEffect(refreshUsage)

  const sortedEntries = useMemo(
    () => sortOtpEntries(entries, codeSortOrder, usage.copyCounts),
    [entries, codeSortOrder, usage]
  )
  return { sortedEntries, refreshUsage }
}
