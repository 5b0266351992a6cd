import type { ComponentRef, Ref } from 'react'
import { Text as NativeText } from 'react-native'
import type { TextProps as NativeTextProps } from 'react-native'
import { useLayoutDirection } from '../locales/useLayoutDirection'
import { typography, useTheme } from '../theme'
import type { ColorName, TextVariant } from '../theme'
import { ALLOW_FONT_SCALING, getMaxFontScale } from './fontScaling'

export type TextRef = ComponentRef<typeof NativeText>

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  ref?: Ref<TextRef>
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme()
  const isRightToLeft = useLayoutDirection() === 'rtl'
  return (
    <NativeText
      allowFontScaling={ALLOW_FONT_SCALING}
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color] },
        { textAlign: isCentered ? 'center' : 'start' },
        // Tracking breaks the joins between Arabic letters.
        isRightToLeft && { letterSpacing: 0 },
        style
      ]}
      {...props}
    />
  )
}
