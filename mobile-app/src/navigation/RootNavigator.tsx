import { SplashScreen } from '../screens/unlock/SplashScreen'
import { StartupFailureScreen } from '../screens/unlock/StartupFailureScreen'
import { useLockPhase } from '../stores/lockStore'
import { AccessNavigator } from './AccessNavigator'
import { VaultNavigator } from './VaultNavigator'

export function RootNavigator() {
  const phase = useLockPhase()
  switch (phase.name) {
    case 'starting':
      return <SplashScreen />
    case 'failed':
      return <StartupFailureScreen reason={phase.reason} />
    case 'onboarding':
      return <AccessNavigator key="onboarding" initialRouteName="Welcome" />
    case 'locked':
      return <AccessNavigator key="locked" initialRouteName="Unlock" />
    case 'unlocked':
      return (
        <VaultNavigator
          key={phase.scope.session.getHeader().id}
          scope={phase.scope}
        />
      )
  }
}
