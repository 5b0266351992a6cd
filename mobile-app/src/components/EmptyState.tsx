import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '../theme'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface EmptyStateProps {
  /** A StackIllustration. Without one, `icon` is drawn on a tile. */
  illustration?: ReactNode
  icon?: IconName
  tone?: Tone
  title: string
  message: string
  /** The next actions, as Buttons. */
  children?: ReactNode
}

/** Fills its parent. Also serves for a result or an error that takes the whole screen. */
export function EmptyState({
  illustration,
  icon,
  tone,
  title,
  message,
  children
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={72} />)}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: 56
  },
  text: { maxWidth: 310, gap: spacing.sm },
  message: { lineHeight: 22 },
  actions: { width: '100%', maxWidth: 310, gap: spacing.sm }
})
