import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { createThemedStyles, fixedColors, radii } from '../theme'

const THUMB_TRAVEL = 20

/** The picture of a switch. SwitchRow makes the whole row the control. */
export function Switch({ isOn }: { isOn: boolean }) {
  const styles = useStyles()
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 })
  }))
  return (
    <View aria-hidden style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={spacerStyle} />
      <View style={[styles.thumb, isOn && styles.onThumb]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 28 + THUMB_TRAVEL,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder
  },
  onTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white
  },
  onThumb: { backgroundColor: colors.surface }
}))
