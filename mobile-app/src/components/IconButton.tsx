import { Pressable } from 'react-native'
import { createThemedStyles, opacities, radii, sizes } from '../theme'
import type { ColorName } from '../theme'
import { Icon, type IconName } from './Icon'

interface IconButtonProps {
  icon: IconName
  /** What a screen reader announces. */
  label: string
  onPress: () => void
  color?: ColorName
  iconSize?: number
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  iconSize,
  isFilled = false,
  isDisabled = false
}: IconButtonProps) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isFilled && styles.filled,
        isDisabled && styles.disabled
      ]}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={isFilled ? 'onPrimary' : color}
      />
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control
  },
  pressed: {
    backgroundColor: colors.surfaceRaised,
    opacity: opacities.pressed
  },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled }
}))
