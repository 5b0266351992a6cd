import { StyleSheet, View } from 'react-native'
import { radii, spacing, tones, useTheme, type Tone } from '../theme'
import { Text } from './Text'

const BADGE_TONES = {
  ...tones,
  solid: { foreground: 'onPrimary', background: 'primary' }
} as const

interface BadgeProps {
  label: string
  tone?: Tone | 'solid'
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme()
  const { foreground, background } = BADGE_TONES[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="small" color={foreground}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge
  }
})
