import { View } from 'react-native'
import { createThemedStyles, radii } from '../theme'

interface ProgressBarProps {
  /** What a screen reader announces. */
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles()
  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border
  },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary }
}))
