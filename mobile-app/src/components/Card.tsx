import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createThemedStyles, radii, spacing } from '../theme'

interface CardProps {
  children: ReactNode
  /** For free content. Otherwise the children are rows, with a divider between them. */
  isPadded?: boolean
  style?: StyleProp<ViewStyle>
}

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles()
  if (isPadded)
    return <View style={[styles.card, styles.padded, style]}>{children}</View>

  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

interface CardSegmentProps {
  children: ReactNode
  isFirst: boolean
  isLast: boolean
}

/** One row's part of a card, for a virtualised list. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps) {
  const styles = useStyles()
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  )
}

export function Divider() {
  return <View style={useStyles().divider} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  first: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card
  },
  last: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card
  }
}))
