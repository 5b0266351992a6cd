export { createThemedStyles } from './createThemedStyles'
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider'
export * from './tokens'
