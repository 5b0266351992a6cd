import { computeScore, getNextFix } from './securityScore'

const NO_ISSUES = { breached: 0, reused: 0, weak: 0, noTwoFactor: 0 }

it('subtracts 10 for breached, 3 for reused, 3 for weak and 2 for no 2FA', () => {
  expect(
    computeScore({ breached: 1, reused: 2, weak: 4, noTwoFactor: 8 })
  ).toBe(56)
})

it('never falls below 0', () => {
  expect(computeScore({ ...NO_ISSUES, breached: 11 })).toBe(0)
})

it('names the most urgent issue as the next fix', () => {
  expect(getNextFix({ ...NO_ISSUES, reused: 2, weak: 9 })).toEqual({
    kind: 'reused',
    loginCount: 2,
    pointCount: 6
  })
})

it('promises only the points above 0', () => {
  expect(
    getNextFix({ ...NO_ISSUES, breached: 1, noTwoFactor: 48 })?.pointCount
  ).toBe(4)
})

it('promises no points while the other penalties keep the score at 0', () => {
  expect(
    getNextFix({ ...NO_ISSUES, breached: 1, noTwoFactor: 60 })?.pointCount
  ).toBe(0)
})

it('has no next fix without issues', () => {
  expect(getNextFix(NO_ISSUES)).toBeNull()
})
