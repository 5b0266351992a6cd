const INITIAL_DELAY_MS = 2000
const MAX_DELAY_MS = 300_000

/** Doubles with each failure, from 1. The jitter keeps devices from returning together after an outage. */
export function computeBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(
    MAX_DELAY_MS,
    INITIAL_DELAY_MS * 2 ** (failureCount - 1)
  )
  return ceilingMs * (0.5 + Math.random() / 2)
}
