import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useTheme } from '../theme'

export function Logo({ size = 80 }: { size?: number }) {
  const color = useTheme().colors.primary
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G stroke={color} strokeWidth={8} strokeLinecap="round">
          <Path d="M55.33 9.08L82.77 24.92M88.11 34.16V65.84M82.77 75.08L55.33 90.92M44.67 90.92L17.23 75.08M11.89 65.84V34.16" />
          <Path d="M17.23 24.92L44.67 9.08" opacity={0.3} />
        </G>
        <Circle cx={50} cy={44} r={10} fill={color} />
        <Path
          d="M46 48h8l3 19H43z"
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
