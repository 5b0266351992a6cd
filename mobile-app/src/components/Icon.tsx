import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName
} from '@react-native-vector-icons/material-design-icons/static'
import { useLayoutDirection } from '../locales/useLayoutDirection'
import { sizes, useTheme, type ColorName } from '../theme'

export type IconName = MaterialDesignIconsIconName

const DIRECTIONAL_ICONS: IconName[] = ['chevron-left', 'chevron-right']

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = sizes.icon,
  color = 'textMuted'
}: IconProps) {
  const { colors } = useTheme()
  const isMirrored =
    useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name)
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  )
}
