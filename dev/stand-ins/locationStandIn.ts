import type {
  Coordinates,
  LocationProvider,
  Position
} from '@sixfold/vault-core/location/locationProvider'
import { createStore } from 'zustand/vanilla'

export const SAMPLE_COORDINATES = {
  home: { latitude: 50.08747, longitude: 14.42125 },
  office: { latitude: 50.05021, longitude: 14.43889 },
  abroad: { latitude: 35.77199, longitude: 140.39285 }
} satisfies Record<string, Coordinates>

export interface LocationState extends Position {
  isPermitted: boolean
  /** Until the position arrives. With Infinity it never does. */
  delayMs: number
}

/** Ignores `timeoutMs`, as the library does while a permission dialog is open. */
export function createLocationStandIn() {
  const store = createStore<LocationState>(() => ({
    ...SAMPLE_COORDINATES.home,
    accuracyM: 20,
    isMocked: false,
    isPermitted: true,
    delayMs: 0
  }))
  let requestCount = 0

  const service: LocationProvider = {
    async getPosition() {
      requestCount++
      const { isPermitted, delayMs, ...position } = store.getState()
      if (!isPermitted) return { status: 'denied' }
      if (delayMs > 0) {
        await new Promise((resolve) => {
          if (Number.isFinite(delayMs)) setTimeout(resolve, delayMs)
        })
      }
      return { status: 'success', position }
    }
  }

  return {
    service,
    store,
    update: (patch: Partial<LocationState>) => store.setState(patch),
    getRequestCount: () => requestCount
  }
}
