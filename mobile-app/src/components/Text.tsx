import { Text as NativeText } from 'react-native'
import type { TextProps as NativeTextProps } from 'react-native'
import { typography, useTheme } from '../theme'
import type { ColorName, TextVariant } from '../theme'
import { ALLOW_FONT_SCALING } from './fontScaling'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

const MAX_FONT_SCALE = 2
export const MAX_LARGE_FONT_SCALE = 1.4
const LARGE_FONT_SIZE = 22

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme()
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE
  return (
    <NativeText
      allowFontScaling={ALLOW_FONT_SCALING}
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        { textAlign: isCentered ? 'center' : 'start' },
        style
      ]}
      {...props}
    />
  )
}
