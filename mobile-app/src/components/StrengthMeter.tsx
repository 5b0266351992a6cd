import { StyleSheet, View } from 'react-native'
import { radii, spacing, useTheme } from '../theme'
import { Text } from './Text'
import { useChangeAnnouncement } from './useAnnouncement'

export type StrengthLevel = 0 | 1 | 2 | 3 | 4

const LEVEL_COLORS = [
  'textMuted',
  'danger',
  'warning',
  'primary',
  'primary'
] as const

interface StrengthMeterProps {
  /** The number of filled segments. */
  level: StrengthLevel
  label: string
  /** Shown opposite the label, such as the entropy. */
  detail?: string
}

export function StrengthMeter({ level, label, detail }: StrengthMeterProps) {
  const { colors } = useTheme()
  const color = LEVEL_COLORS[level]
  useChangeAnnouncement(label)
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.segments}>
        {[1, 2, 3, 4].map((segment) => (
          <View
            key={segment}
            style={[
              styles.segment,
              { backgroundColor: colors[segment <= level ? color : 'border'] }
            ]}
          />
        ))}
      </View>
      <View accessible style={styles.labels}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  }
})
