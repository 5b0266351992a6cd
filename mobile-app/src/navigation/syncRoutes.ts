import { EnterSyncKeyScreen } from '../screens/sync/EnterSyncKeyScreen'
import { LostSyncKeyScreen } from '../screens/sync/LostSyncKeyScreen'
import { NewSyncKeyScreen } from '../screens/sync/NewSyncKeyScreen'
import { SignInScreen } from '../screens/sync/SignInScreen'
import { SyncKeyScreen } from '../screens/sync/SyncKeyScreen'
import { SyncScreen } from '../screens/sync/SyncScreen'
import { AddDeviceScreen } from '../screens/sync/AddDeviceScreen'
import { blockInTravelMode } from '../screens/travel/blockInTravelMode'
import type { RouteComponents } from './routeComponents'

export type SyncRouteParams = {
  Sync: undefined
  SignIn: { continuesToSetup: boolean } | undefined
  NewSyncKey: { isReplacement: boolean }
  EnterSyncKey: undefined
  LostSyncKey: undefined
  /** These two show the key, so the caller confirms the user's identity first. */
  AddDevice: undefined
  SyncKey: undefined
}

export const syncRoutes: RouteComponents<SyncRouteParams> = {
  Sync: SyncScreen,
  SignIn: SignInScreen,
  NewSyncKey: blockInTravelMode(NewSyncKeyScreen),
  EnterSyncKey: EnterSyncKeyScreen,
  LostSyncKey: LostSyncKeyScreen,
  AddDevice: blockInTravelMode(AddDeviceScreen),
  SyncKey: blockInTravelMode(SyncKeyScreen)
}
