import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles, radii, spacing } from '../theme'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'

interface StackIllustrationProps {
  /** Draws a generic item with this icon on the front card. */
  icon?: IconName
  /** Custom content of the front card. */
  children?: ReactNode
}

/** Three stacked cards: the picture of an empty list. */
export function StackIllustration({ icon, children }: StackIllustrationProps) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.stack}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.middleCard]} />
      <View style={[styles.card, styles.frontCard]}>
        {icon && (
          <>
            <IconTile icon={icon} size={40} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </>
        )}
        {children}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { alignItems: 'center' },
  card: {
    height: 72,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  backCard: { width: 180, opacity: 0.45, marginBottom: -46 },
  middleCard: { width: 205, opacity: 0.75, marginBottom: -42 },
  frontCard: {
    width: 230,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '85%',
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border
  },
  titleLine: { width: '50%', backgroundColor: colors.primary }
}))
