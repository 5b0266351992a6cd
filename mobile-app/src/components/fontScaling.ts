import { AppState, useWindowDimensions } from 'react-native'

/** In an iOS extension React Native computes a font multiplier of 0, which would make all text invisible. */
export const ALLOW_FONT_SCALING = AppState.currentState !== 'extension'

export const MAX_FONT_SCALE = 2
export const MAX_LARGE_FONT_SCALE = 1.4
/** For the tab bar and the header's title, which do not scroll away. */
export const MAX_BAR_FONT_SCALE = 1.3
const LARGE_FONT_SIZE = 22

/** Text that is already large grows less, as in the system's own text styles. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
}

/** The text size from which a row stacks what it otherwise shows side by side. */
const MIN_STACKED_FONT_SCALE = 1.5

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE
}
