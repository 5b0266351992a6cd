import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

export interface ScreenHeaderProps {
  title?: string
  onBack?: () => void
  /** Shows a cross in place of the back arrow. */
  onClose?: () => void
  /** An IconButton, or a compact text Button. */
  trailing?: ReactNode
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  trailing
}: ScreenHeaderProps) {
  const { t } = useLingui()
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={28}
            color="text"
            label={t`Back`}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon="close" label={t`Close`} onPress={onClose} />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="header"
          isCentered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm
  },
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 }
})
