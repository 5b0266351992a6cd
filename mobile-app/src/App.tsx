import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context'
import { AppProviders } from './AppProviders'
import { reportError } from './components/reportError'
import { RootNavigator } from './navigation/RootNavigator'
import type { Services } from './services/services'
import { getDeviceStore } from './stores/deviceStore'
import { watchIncomingLinks } from './stores/linkStore'
import { getLockStore } from './stores/lockStore'
import type { AppScope } from './stores/scopes'

interface AppProps {
  services: Services
  /** The safe area for the first frame. */
  initialMetrics?: Metrics | null
}

export function App({ services, initialMetrics }: AppProps) {
  const [app] = useState<AppScope>({ services })
  useEffect(() => startApp(app), [app])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <AppProviders app={app}>
          <RootNavigator />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

/** Returns the function that stops the app, as when Android destroys its activity and keeps the process. */
function startApp(app: AppScope): () => void {
  const { start, lock } = getLockStore(app).getState()
  void start()
  const stopWatchingLinks = watchIncomingLinks(app)
  const stopWatchingLifecycle = app.services.appLifecycle.subscribe((state) => {
    if (state === 'active')
      getDeviceStore(app).getState().refreshBiometryType().catch(reportError)
  })
  return () => {
    stopWatchingLinks()
    stopWatchingLifecycle()
    lock('system')
  }
}
