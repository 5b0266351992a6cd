export const MAX_CLOCK_OFFSET_MS = 15_000
/** A `Date` header has whole seconds. */
const DATE_HEADER_RESOLUTION_MS = 1000

interface Exchange {
  dateHeader: string | null
  /** By the device's clock. */
  sentAt: number
  receivedAt: number
}

/**
 * How far the device's clock is ahead of the server's, at least, in milliseconds. Negative when it is behind, and
 * null without a valid header. The server wrote the header between `sentAt` and `receivedAt`, so latency never counts.
 */
export function measureClockOffset({
  dateHeader,
  sentAt,
  receivedAt
}: Exchange): number | null {
  const earliestServerTime = Date.parse(dateHeader ?? '')
  if (Number.isNaN(earliestServerTime)) return null
  const latestServerTime = earliestServerTime + DATE_HEADER_RESOLUTION_MS
  if (sentAt > latestServerTime) return sentAt - latestServerTime
  return Math.min(0, receivedAt - earliestServerTime)
}
