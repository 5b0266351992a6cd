import { FlashList } from '@shopify/flash-list'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type Ref } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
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
      CellRendererComponent={Cell}
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

/** FlashList throws on a layout event for an index that the data no longer has, as after a quick filter. */
function Cell({ onLayout, ...props }: ViewProps) {
  const currentOnLayout = useRef(onLayout)
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout
    return () => {
      currentOnLayout.current = undefined
    }
  }, [onLayout])
  return (
    <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />
  )
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } })
