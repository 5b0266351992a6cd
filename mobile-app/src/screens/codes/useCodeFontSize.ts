import { useWindowDimensions } from 'react-native'
import { MAX_LARGE_FONT_SCALE } from '../../components/fontScaling'
import { sizes, typography } from '../../theme'

/** Of JetBrains Mono, in em. */
const CHARACTER_WIDTH = 0.6

/** The largest size, up to `maxFontSize`, at which a code fits on one line beside `reservedWidth`. A code is never truncated. */
export function useCodeFontSize(
  length: number,
  reservedWidth: number,
  maxFontSize = typography.code.fontSize
): number {
  const { width, fontScale } = useWindowDimensions()
  const availableWidth = Math.min(width, sizes.maxContentWidth) - reservedWidth
  // One more character covers the gaps between the groups.
  const widthPerPoint =
    (length + 1) * CHARACTER_WIDTH * Math.min(fontScale, MAX_LARGE_FONT_SCALE)
  return Math.min(maxFontSize, Math.floor(availableWidth / widthPerPoint))
}
