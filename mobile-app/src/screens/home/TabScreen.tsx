import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { useAndroidBack } from '../../components/useAndroidBack'
import { useSessionValue } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { HomeNotices } from './HomeNotices'
import { SearchResults } from './SearchResults'
import { TabHeader } from './TabHeader'

interface TabScreenProps {
  title: string
  /** The button beside the search field. */
  addAction?: { label: string; onPress: () => void }
  /** True for content that does not scroll itself, such as an empty state. A list shows HomeNotices as its own header. */
  isScrollable?: boolean
  children: ReactNode
}

/** The frame of each tab. While there is a query, results from the whole vault replace `children`. */
export function TabScreen({
  title,
  addAction,
  isScrollable = false,
  children
}: TabScreenProps) {
  const { t } = useLingui()
  const [query, setQuery] = useState('')
  const isFocused = useIsFocused()
  const hasItems = useSessionValue(
    ({ items }) => items.listActiveRecords().length > 0
  )
  const isSearching = hasItems && query.trim() !== ''
  useAndroidBack(() => setQuery(''), isSearching && isFocused)

  const content = isScrollable ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <HomeNotices />
      {children}
    </ScrollView>
  ) : (
    children
  )

  return (
    <Screen isTab isScrollable={false}>
      <TabHeader title={title} />
      {hasItems && (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label={t`Search your vault`}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          {addAction && (
            <IconButton isFilled icon="plus" iconSize={24} {...addAction} />
          )}
        </View>
      )}
      {isSearching ? (
        <SearchResults query={query} onClear={() => setQuery('')} />
      ) : (
        content
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingTop: spacing.sm }
})
