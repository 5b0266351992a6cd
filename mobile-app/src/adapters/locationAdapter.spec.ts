import type { GeolocationOptions } from '@react-native-community/geolocation'
import { createLocationAdapter } from './locationAdapter'

type Response = { accuracy: number; mocked?: boolean } | { errorCode: number }

/** Answers each `getCurrentPosition` call with the next of `responses`. */
async function getPosition(...responses: Response[]) {
  const requests: (GeolocationOptions | undefined)[] = []
  const adapter = createLocationAdapter({
    setRNConfiguration() {},
    getCurrentPosition(onSuccess, onError, options) {
      const response = responses[requests.push(options) - 1]!
      if ('errorCode' in response)
        return onError?.({
          code: response.errorCode,
          message: '',
          PERMISSION_DENIED: 1,
          POSITION_UNAVAILABLE: 2,
          TIMEOUT: 3
        })
      const { accuracy, ...untypedFields } = response
      const coords = {
        latitude: 50,
        longitude: 14,
        accuracy,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null
      }
      onSuccess({ coords, timestamp: 0, ...untypedFields })
    }
  })
  const result = await adapter.getPosition({
    timeoutMs: 10_000,
    desiredAccuracyM: 100
  })
  return { result, requests }
}

it('stops at a fresh network position that is accurate enough', async () => {
  const { requests } = await getPosition({ accuracy: 40 })

  expect(requests).toEqual([
    { enableHighAccuracy: false, timeout: 5000, maximumAge: 0 }
  ])
})

it('uses GPS when the network position is too coarse', async () => {
  const { result } = await getPosition({ accuracy: 900 }, { accuracy: 8 })

  expect(result).toMatchObject({ position: { accuracyM: 8 } })
})

it('returns the coarse position when GPS times out', async () => {
  const { result } = await getPosition({ accuracy: 900 }, { errorCode: 3 })

  expect(result).toMatchObject({ position: { accuracyM: 900 } })
})

it('reports a denied permission', async () => {
  const { result } = await getPosition({ errorCode: 1 })

  expect(result).toEqual({ status: 'denied' })
})

it('reports a mocked position', async () => {
  const { result } = await getPosition({ accuracy: 5, mocked: true })

  expect(result).toMatchObject({ position: { isMocked: true } })
})

it('treats a negative accuracy as no fix', async () => {
  const { result } = await getPosition({ accuracy: -1 }, { errorCode: 2 })

  expect(result).toEqual({ status: 'noFix' })
})
