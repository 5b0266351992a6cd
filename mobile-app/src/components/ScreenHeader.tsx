import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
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
  // Both sides start from the same width, which centres the title.
  const [trailingWidth, setTrailingWidth] = useState(sizes.touchTarget)
  return (
    <View style={styles.header}>
      <View style={[styles.leadingSide, { width: trailingWidth }]}>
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
      <View style={styles.trailingSide}>
        <View
          style={styles.trailing}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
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
  leadingSide: { flexGrow: 1, flexDirection: 'row' },
  trailingSide: { flexGrow: 1, alignItems: 'flex-end' },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  title: { flexShrink: 1 }
})
