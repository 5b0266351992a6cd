import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../theme'
import { MAX_BAR_FONT_SCALE } from './fontScaling'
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
    <View role="banner" style={styles.header}>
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
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.trailingSide, Boolean(title) && styles.besideTitle]}>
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
  // It shrinks first, so that a long title moves off centre before it wraps.
  leadingSide: {
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1000,
    flexDirection: 'row'
  },
  trailingSide: { flexGrow: 1, alignItems: 'flex-end' },
  besideTitle: { maxWidth: '55%' },
  trailing: { minWidth: sizes.touchTarget, maxWidth: '100%' },
  title: { flexShrink: 1 }
})
