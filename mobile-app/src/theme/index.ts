export { createThemedStyles } from './createThemedStyles'
export { createNavigationTheme } from './navigationTheme'
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider'
export * from './tokens'
