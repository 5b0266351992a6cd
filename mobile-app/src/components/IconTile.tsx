import { View } from 'react-native'
import { tones, useTheme, type Tone } from '../theme'
import { Icon, type IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps) {
  const { colors } = useTheme()
  const { foreground, background } = tones[tone]
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background]
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  )
}
