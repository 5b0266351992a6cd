import { ActiveTravelMode } from './ActiveTravelMode'
import { TravelSetup } from './TravelSetup'
import { useIsTravelModeOn } from './useTravelMode'

export function TravelModeScreen() {
  return useIsTravelModeOn() ? <ActiveTravelMode /> : <TravelSetup />
}
