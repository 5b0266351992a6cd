import { parseCoordinates } from './zoneForm'

it.each([
  '-33.85678, 151.21530',
  '-33.85678,151.21530',
  ' (-33.85678; 151.2153) ',
  '-33,85678, 151,2153',
  '−33,85678 151,2153',
  '33.85678° S, 151.2153° E',
  '33,85678s 151,2153e'
])('reads the coordinates %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: -33.85678,
    longitude: 151.2153
  })
})

it.each([
  '',
  'Sydney',
  '50,14',
  '50.08',
  '91.0, 10.0',
  '10.0, 181.0',
  '14.4 E, 50.1 N'
])('refuses the coordinates %j', (text) => {
  expect(parseCoordinates(text)).toBeNull()
})
