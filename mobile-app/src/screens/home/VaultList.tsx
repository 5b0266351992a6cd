import { FlashList } from '@shopify/flash-list'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import type { Ref } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '../../theme'

/** A FlashList that does not follow a row when the order changes, and takes taps while the keyboard is open. */
export function VaultList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }
) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } })
