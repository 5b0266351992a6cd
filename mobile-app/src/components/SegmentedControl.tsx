import { Pressable, View } from 'react-native'
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme'
import { Text } from './Text'

interface SegmentedControlProps<Value> {
  /** What a screen reader announces for the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pressed: { opacity: opacities.pressed },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - spacing.xs
  },
  selected: { backgroundColor: colors.primary }
}))
