import { useState } from 'react'
import { SheetHost } from '../components/SheetHost'
import { RestoreFirstVaultScreen } from '../screens/backup/RestoreFirstVaultScreen'
import { ChooseProtectionScreen } from '../screens/onboarding/ChooseProtectionScreen'
import { CreatePasswordScreen } from '../screens/onboarding/CreatePasswordScreen'
import { ExistingVaultScreen } from '../screens/onboarding/ExistingVaultScreen'
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen'
import { RestoreFromSyncScreen } from '../screens/sync/RestoreFromSyncScreen'
import { RecoveryScreen } from '../screens/unlock/RecoveryScreen'
import { UnlockScreen } from '../screens/unlock/UnlockScreen'
import {
  createPendingContent,
  PendingContentContext
} from '../stores/pendingContent'
import type { AccessRouteParams } from './accessNavigation'
import type { RouteComponents } from './routeComponents'
import { RouteStack } from './RouteStack'

const accessRoutes: RouteComponents<AccessRouteParams> = {
  Welcome: WelcomeScreen,
  ExistingVault: ExistingVaultScreen,
  RestoreFirstVault: RestoreFirstVaultScreen,
  RestoreFromSync: RestoreFromSyncScreen,
  ChooseProtection: ChooseProtectionScreen,
  CreatePassword: CreatePasswordScreen,
  Unlock: UnlockScreen,
  Recovery: RecoveryScreen
}

/** Onboarding, unlock and recovery. */
export function AccessNavigator({
  initialRouteName
}: {
  initialRouteName: 'Welcome' | 'Unlock'
}) {
  const [pendingContent] = useState(createPendingContent)
  return (
    <PendingContentContext value={pendingContent}>
      <SheetHost>
        <RouteStack routes={accessRoutes} initialRouteName={initialRouteName} />
      </SheetHost>
    </PendingContentContext>
  )
}
