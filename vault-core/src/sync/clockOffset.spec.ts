import { measureClockOffset } from './clockOffset'

const SERVER_TIME = Date.UTC(2027, 0, 12, 9, 41)
const dateHeader = new Date(SERVER_TIME).toUTCString()

const measureAt = (sentOffsetMs: number, receivedOffsetMs: number) =>
  measureClockOffset({
    dateHeader,
    sentAt: SERVER_TIME + sentOffsetMs,
    receivedAt: SERVER_TIME + receivedOffsetMs
  })

it('is positive for a clock that is ahead', () => {
  expect(measureAt(31_000, 31_200)).toBe(30_000)
})

it('is negative for a clock that is behind', () => {
  expect(measureAt(-30_200, -30_000)).toBe(-30_000)
})

it('does not count a slow transfer', () => {
  expect(measureAt(-40_000, 40_000)).toBe(0)
})

it('is null without a Date header', () => {
  expect(
    measureClockOffset({ dateHeader: null, sentAt: 0, receivedAt: 0 })
  ).toBeNull()
})
