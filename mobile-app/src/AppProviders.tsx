import { i18n } from '@lingui/core'
import { I18nProvider } from '@lingui/react'
import type { ReactNode } from 'react'
import { StatusBar, View } from 'react-native'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ToastHost } from './components/Toast'
import { useLayoutDirection } from './locales/useLayoutDirection'
import { CrashBoundary } from './screens/crash/CrashBoundary'
import { usePreferences } from './stores/deviceStore'
import { AppScopeContext, type AppScope } from './stores/scopes'
import { ThemeProvider, useTheme } from './theme'

/** The services, language and theme that every screen needs. */
export function AppProviders({
  app,
  children
}: {
  app: AppScope
  children: ReactNode
}) {
  return (
    <AppScopeContext value={app}>
      <KeyboardProvider>
        <I18nProvider i18n={i18n}>
          <PreferredTheme>
            <Backdrop>
              <CrashBoundary app={app}>{children}</CrashBoundary>
            </Backdrop>
          </PreferredTheme>
        </I18nProvider>
      </KeyboardProvider>
    </AppScopeContext>
  )
}

function PreferredTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider preference={usePreferences().theme}>
      {children}
    </ThemeProvider>
  )
}

function Backdrop({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme()
  const direction = useLayoutDirection()
  return (
    <View style={{ flex: 1, direction, backgroundColor: colors.background }}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
      <ToastHost />
    </View>
  )
}
