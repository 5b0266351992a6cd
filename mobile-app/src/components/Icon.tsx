import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName
} from '@react-native-vector-icons/material-design-icons/static'
import { I18nManager } from 'react-native'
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
    DIRECTIONAL_ICONS.includes(name) && I18nManager.getConstants().isRTL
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
