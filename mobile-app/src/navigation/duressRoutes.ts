import { DecoyPasswordScreen } from '../screens/decoy/DecoyPasswordScreen'
import { DecoyScreen } from '../screens/decoy/DecoyScreen'
import { LocationLockScreen } from '../screens/location/LocationLockScreen'
import { SafeZoneScreen } from '../screens/location/SafeZoneScreen'
import { ConfirmTravelScreen } from '../screens/travel/ConfirmTravelScreen'
import { TravelItemsScreen } from '../screens/travel/TravelItemsScreen'
import { TravelModeScreen } from '../screens/travel/TravelModeScreen'
import type { RouteComponents } from './routeComponents'

export type DuressRouteParams = {
  Decoy: undefined
  DecoyPassword: undefined
  TravelMode: undefined
  TravelItems: undefined
  ConfirmTravel: undefined
  LocationLock: undefined
  /** Without `id`, it adds a zone. */
  SafeZone: { id?: string }
}

export const duressRoutes: RouteComponents<DuressRouteParams> = {
  Decoy: DecoyScreen,
  DecoyPassword: DecoyPasswordScreen,
  TravelMode: TravelModeScreen,
  TravelItems: TravelItemsScreen,
  ConfirmTravel: ConfirmTravelScreen,
  LocationLock: LocationLockScreen,
  SafeZone: SafeZoneScreen
}
