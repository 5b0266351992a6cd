import { classifyPosition, computeDistance, type SafeZone } from './safeZones'

const ZONE: SafeZone = {
  id: 'a',
  name: 'A',
  latitude: 0,
  longitude: 0,
  radiusM: 250
}
const POSITION = { latitude: 0, longitude: 0, accuracyM: 20, isMocked: false }

it('measures one degree of the equator across the antimeridian', () => {
  const distanceM = computeDistance(
    { latitude: 0, longitude: 179.5 },
    { latitude: 0, longitude: -179.5 }
  )

  expect(distanceM).toBeCloseTo(111_195, 0)
})

it('shortens a degree of longitude by the cosine of the latitude', () => {
  const distanceM = computeDistance(
    { latitude: 60, longitude: 0 },
    { latitude: 60, longitude: 0.01 }
  )

  expect(distanceM).toBeCloseTo(556, 0)
})

it.each([
  ['inside', { latitude: 0.0022 }],
  ['outside', { latitude: 0.0023 }],
  ['inaccurate', { accuracyM: 251 }],
  ['mocked', { isMocked: true }]
])('classifies a position as %s', (expectedVerdict, fields) => {
  expect(classifyPosition({ ...POSITION, ...fields }, [ZONE])).toBe(
    expectedVerdict
  )
})

it('accepts a coarse position inside a zone that is wide enough for it', () => {
  const wideZone = { ...ZONE, radiusM: 5000 }

  expect(
    classifyPosition({ ...POSITION, accuracyM: 900 }, [ZONE, wideZone])
  ).toBe('inside')
})
