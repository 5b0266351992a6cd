import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'

interface FilterBarProps {
  /** Chips. */
  children: ReactNode
  /** The sort button. */
  trailing?: ReactNode
}

export function FilterBar({ children, trailing }: FilterBarProps) {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs
  },
  chips: { gap: spacing.sm }
})
