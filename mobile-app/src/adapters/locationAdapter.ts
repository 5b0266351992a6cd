import type Geolocation from '@react-native-community/geolocation'
import type { GeolocationResponse } from '@react-native-community/geolocation'
import type {
  LocationProvider,
  PositionResult
} from '@sixfold/vault-core/location/locationProvider'

const PERMISSION_DENIED_CODE = 1

export type GeolocationLibrary = Pick<
  typeof Geolocation,
  'getCurrentPosition' | 'setRNConfiguration'
>

export function createLocationAdapter(
  geolocation: GeolocationLibrary
): LocationProvider {
  function requestPosition(
    enableHighAccuracy: boolean,
    timeout: number
  ): Promise<PositionResult> {
    return new Promise((resolve) =>
      geolocation.getCurrentPosition(
        (response) => resolve(convertResponse(response)),
        ({ code }) =>
          resolve({
            status: code === PERMISSION_DENIED_CODE ? 'denied' : 'noFix'
          }),
        // By default Android returns a cached position of any age.
        { enableHighAccuracy, timeout, maximumAge: 0 }
      )
    )
  }

  return {
    async getPosition({ timeoutMs, desiredAccuracyM }) {
      geolocation.setRNConfiguration({
        skipPermissionRequests: false,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android'
      })
      // On Android, high accuracy means GPS alone, which rarely has a fix indoors. So Wi-Fi positioning goes first.
      const coarse = await requestPosition(false, timeoutMs / 2)
      if (coarse.status === 'denied') return coarse
      if (
        coarse.status === 'success' &&
        coarse.position.accuracyM <= desiredAccuracyM
      )
        return coarse
      const fine = await requestPosition(true, timeoutMs / 2)
      return fine.status === 'noFix' ? coarse : fine
    }
  }
}

/** Both platforms send `mocked`, which the library's types omit. */
function convertResponse({
  coords: { latitude, longitude, accuracy },
  mocked = false
}: GeolocationResponse & { mocked?: boolean }): PositionResult {
  // Core Location marks an invalid position with a negative accuracy.
  if (accuracy < 0) return { status: 'noFix' }
  return {
    status: 'success',
    position: { latitude, longitude, accuracyM: accuracy, isMocked: mocked }
  }
}
