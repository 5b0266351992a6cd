import { Pressable, useWindowDimensions, View } from 'react-native'
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ChipProps {
  label: string
  onPress: () => void
  /** Leave undefined for a chip that performs an action rather than a choice. */
  isSelected?: boolean
  icon?: IconName
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles()
  const maxWidth = useWindowDimensions().width - 2 * spacing.lg
  const color = isSelected ? 'primary' : 'textMuted'
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        { maxWidth },
        pressed && styles.pressed
      ]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border
  },
  selected: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer
  },
  label: { flexShrink: 1 }
}))
