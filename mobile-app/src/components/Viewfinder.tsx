import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { createThemedStyles, radii, useTheme } from '../theme'

const CORNERS =
  'M1 18V9a8 8 0 0 1 8-8h9M82 1h9a8 8 0 0 1 8 8v9M99 82v9a8 8 0 0 1-8 8h-9M18 99H9a8 8 0 0 1-8-8v-9'

const MAX_SIZE = 300
/** The header, the hint and the buttons, which must fit on a short screen too. */
const RESERVED_HEIGHT = 470

interface ViewfinderProps {
  hasError?: boolean
  /** The camera's picture. */
  children: ReactNode
}

export function Viewfinder({ hasError = false, children }: ViewfinderProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const maxWidth = useWindowDimensions().height - RESERVED_HEIGHT
  return (
    <View
      aria-hidden
      style={[styles.frame, { maxWidth: Math.min(maxWidth, MAX_SIZE) }]}
    >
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
  frame: { width: '82%', minWidth: 140, aspectRatio: 1, alignSelf: 'center' },
  picture: {
    position: 'absolute',
    inset: 10,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface
  }
}))
