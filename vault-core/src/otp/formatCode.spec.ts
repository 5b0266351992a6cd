import { formatSecret, splitCode } from './formatCode'

it.each([
  ['K7Q2M', ['K7Q2M']],
  ['123456', ['123', '456']],
  ['1234567', ['123', '4567']],
  ['12345678', ['1234', '5678']],
  ['1234567890', ['123', '456', '7890']]
])('splits the code %s', (code, expectedGroups) => {
  expect(splitCode(code)).toEqual(expectedGroups)
})

it('groups a secret without a trailing space', () => {
  expect(formatSecret('JBSWY3DP')).toBe('JBSW Y3DP')
})
