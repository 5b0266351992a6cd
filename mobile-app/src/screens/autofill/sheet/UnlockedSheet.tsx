import type { SheetTask } from '@sixfold/vault-core/autofill/sheetTask'
import { resetThrottle } from '@sixfold/vault-core/unlock/throttle'
import { useEffect } from 'react'
import { reportError } from '../../../components/reportError'
import { SheetHost } from '../../../components/SheetHost'
import { watchAutoLock } from '../../../stores/autoLock'
import { usePremiumStatus } from '../../../stores/premiumStore'
import { SessionScopeContext, type SessionScope } from '../../../stores/scopes'
import { publishSuggestions } from '../../../stores/suggestions'
import { useLifecycleState } from '../../../stores/useLifecycleState'
import { useItems } from '../../../stores/vaultHooks'
import { startWidgetPublisher } from '../../../stores/widgetStore'
import { PasswordSheet } from '../../unlock/PasswordSheet'
import { SplashScreen } from '../../unlock/SplashScreen'
import { CreatePasskeyScreen } from './CreatePasskeyScreen'
import { FillCodeScreen } from './FillCodeScreen'
import { FillLoginScreen } from './FillLoginScreen'
import { PasskeySignInScreen } from './PasskeySignInScreen'
import { PremiumNotice } from './PremiumNotice'
import { SaveLoginScreen } from './SaveLoginScreen'

interface UnlockedSheetProps {
  scope: SessionScope
  task: SheetTask
}

export function UnlockedSheet({ scope, task }: UnlockedSheetProps) {
  const isInBackground = useLifecycleState() === 'background'

  useEffect(() => {
    // This may be another vault than the one that published last.
    publishSuggestions(scope).catch(reportError)
    startWidgetPublisher(scope)
    resetThrottle(scope.session.device).catch(reportError)
    return watchAutoLock(scope, {
      onBackground: () => Promise.resolve(),
      onResume: () => Promise.resolve(),
      onError: reportError
    })
  }, [scope])

  return (
    <SessionScopeContext value={scope}>
      <SheetHost>
        <TaskScreen task={task} />
        <PasswordSheet />
      </SheetHost>
      {isInBackground && <SplashScreen />}
    </SessionScopeContext>
  )
}

function TaskScreen({ task }: { task: SheetTask }) {
  const status = usePremiumStatus()
  const itemCount = useItems('login').length + useItems('passkey').length
  // What a restore or an earlier subscription has saved stays usable.
  if (status === 'free' && itemCount === 0) return <PremiumNotice />

  switch (task.kind) {
    case 'fillLogin':
      return <FillLoginScreen task={task} />
    case 'fillCode':
      return <FillCodeScreen task={task} />
    case 'saveLogin':
      return <SaveLoginScreen task={task} />
    case 'createPasskey':
      return <CreatePasskeyScreen task={task} />
    case 'getPasskey':
      return <PasskeySignInScreen task={task} />
  }
}
