import { ActivityIndicator, Pressable, StyleSheet } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'
import { opacities, radii, sizes, spacing, useTheme } from '../theme'
import type { ColorName } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary', background: null },
  dangerText: { foreground: 'danger', background: null }
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  /** For a header, a row or a banner. */
  isCompact?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style
}: ButtonProps) {
  const { colors } = useTheme()
  const { foreground, background } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
        style
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md
  },
  label: { flexShrink: 1 }
})
