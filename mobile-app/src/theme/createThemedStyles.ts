import { StyleSheet } from 'react-native'
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native'
import { useTheme } from './ThemeProvider'
import { themes, type Theme } from './tokens'

/** Returns a hook that gives the current theme's styles. Each theme's styles are built once, on first use. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {}

  function getStyles(scheme: Theme['scheme']): Styles {
    return (stylesByScheme[scheme] ??= StyleSheet.create(
      buildStyles(themes[scheme])
    ))
  }

  return function useStyles() {
    return getStyles(useTheme().scheme)
  }
}
