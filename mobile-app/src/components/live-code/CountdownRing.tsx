import { getRemainingSeconds } from '@sixfold/vault-core/otp/generateCode'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { sizes, useTheme } from '../../theme'
import { Text } from '../Text'
import { useAnimatedSeconds, useClockValue } from './codeClock'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const STROKE_WIDTH = 3
const CENTER = sizes.ring / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH
}

interface CountdownRingProps {
  /** Seconds. */
  period: number
  isExpiring: boolean
}

export function CountdownRing({ period, isExpiring }: CountdownRingProps) {
  const { colors } = useTheme()
  const seconds = useAnimatedSeconds()
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: (CIRCUMFERENCE * (seconds.get() % period)) / period
  }))

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={sizes.ring} height={sizes.ring}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={isExpiring ? colors.warning : colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <RemainingTime period={period} />
    </View>
  )
}

/** The only component that renders every second. */
function RemainingTime({ period }: { period: number }) {
  const seconds = useClockValue((time) => getRemainingSeconds(period, time))
  return (
    <Text variant="small" allowFontScaling={false} style={styles.number}>
      {seconds < 1000 ? seconds : '999+'}
    </Text>
  )
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.ring,
    height: sizes.ring,
    alignItems: 'center',
    justifyContent: 'center'
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  number: { fontVariant: ['tabular-nums'] }
})
