import { createContext, use, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { themes, type Theme } from './tokens'

export type ThemePreference = 'system' | 'light' | 'dark'

const ThemeContext = createContext(themes.dark)

interface ThemeProviderProps {
  preference: ThemePreference
  children: ReactNode
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = preference === 'system' ? systemScheme : preference
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}
