import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { createThemedStyles, useTheme } from '../theme'

const CORNERS =
  'M1 18V9a8 8 0 0 1 8-8h9M82 1h9a8 8 0 0 1 8 8v9M99 82v9a8 8 0 0 1-8 8h-9M18 99H9a8 8 0 0 1-8-8v-9'

interface ViewfinderProps {
  hasError?: boolean
  /** The camera's picture. */
  children: ReactNode
}

export function Viewfinder({ hasError = false, children }: ViewfinderProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.picture}>{children}</View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={hasError ? colors.danger : colors.primary}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '82%', maxWidth: 300, aspectRatio: 1, alignSelf: 'center' },
  picture: {
    position: 'absolute',
    inset: 3,
    overflow: 'hidden',
    borderRadius: 23,
    backgroundColor: colors.surface
  }
}))
