import {
  DefaultTheme,
  type Theme as NavigationTheme
} from '@react-navigation/native'
import type { Theme } from './tokens'

/** Gives the navigators the app's colours, which show during transitions. */
export function createNavigationTheme(theme: Theme): NavigationTheme {
  const { colors } = theme
  return {
    ...DefaultTheme,
    dark: theme.scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger
    }
  }
}
