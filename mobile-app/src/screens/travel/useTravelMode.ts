import {
  planTravel,
  type TravelPlan
} from '@sixfold/vault-core/travel/travelPlan'
import { isTravelModeOn } from '@sixfold/vault-core/travel/travelState'
import { useEffect, useState } from 'react'
import { useSession } from '../../stores/scopes'
import { useSessionValue } from '../../stores/vaultHooks'

export function useIsTravelModeOn(): boolean {
  return useSessionValue(isTravelModeOn)
}

export function useTravelPlan(): TravelPlan {
  const session = useSession()
  const [plan, setPlan] = useState(() => planTravel(session))
  useEffect(
    () =>
      session.subscribe(({ recordIds }) => {
        if (recordIds.length > 0) setPlan(planTravel(session))
      }),
    [session]
  )
  return plan
}
