import {
  useNavigationContainerRef,
  type ParamListBase
} from '@react-navigation/native'
import { useEffect } from 'react'
import { reportError } from '../components/reportError'
import { SheetHost } from '../components/SheetHost'
import { hideToast } from '../components/Toast'
import { PasswordSheet } from '../screens/unlock/PasswordSheet'
import { SplashScreen } from '../screens/unlock/SplashScreen'
import { UnlockFollowUpSheet } from '../screens/unlock/UnlockFollowUpSheet'
import { watchAutoLock } from '../stores/autoLock'
import { getDraftStore } from '../stores/draftStore'
import { SessionScopeContext, type SessionScope } from '../stores/scopes'
import { startSessionTasks } from '../stores/sessionTasks'
import { useLifecycleState } from '../stores/useLifecycleState'
import { autofillRoutes } from './autofillRoutes'
import { codeRoutes } from './codeRoutes'
import { duressRoutes } from './duressRoutes'
import { loginRoutes } from './loginRoutes'
import { noteRoutes } from './noteRoutes'
import { premiumRoutes } from './premiumRoutes'
import { RouteStack } from './RouteStack'
import { settingsRoutes } from './settingsRoutes'
import { syncRoutes } from './syncRoutes'
import { transferRoutes } from './transferRoutes'
import { widgetRoutes } from './widgetRoutes'

const vaultRoutes = {
  ...autofillRoutes,
  ...codeRoutes,
  ...duressRoutes,
  ...loginRoutes,
  ...noteRoutes,
  ...premiumRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...transferRoutes,
  ...widgetRoutes
}

/** Everything that shows vault content. Locking unmounts it. */
export function VaultNavigator({ scope }: { scope: SessionScope }) {
  const navigationRef = useNavigationContainerRef<ParamListBase>()
  const drafts = getDraftStore(scope).getState()

  useEffect(() => {
    scope.session.onLock(hideToast)
    startSessionTasks(scope).catch(reportError)
    return watchAutoLock(scope, {
      onBackground: () =>
        drafts.saveDrafts(navigationRef.current?.getRootState()),
      onResume: drafts.clearSavedDrafts,
      onError: reportError
    })
  }, [scope, drafts, navigationRef])

  return (
    <SessionScopeContext value={scope}>
      <SheetHost>
        <RouteStack
          ref={navigationRef}
          routes={vaultRoutes}
          initialRouteName="Home"
          initialState={drafts.restored.navigationState ?? undefined}
        />
        <UnlockFollowUpSheet
          onResetPassword={() => navigationRef.navigate('MasterPassword')}
        />
        <PasswordSheet />
      </SheetHost>
      <BackgroundCover />
    </SessionScopeContext>
  )
}

/** The first frame after a return is drawn before JavaScript can check the auto-lock, so it must show nothing. */
function BackgroundCover() {
  return useLifecycleState() === 'background' ? <SplashScreen /> : null
}
