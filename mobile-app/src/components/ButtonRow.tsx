import { Children, type ReactNode } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { spacing } from '../theme'

const MIN_BUTTON_WIDTH = 150

/** Buttons of equal width. They stack on a narrow screen and with large text. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions()
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * fontScale
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
