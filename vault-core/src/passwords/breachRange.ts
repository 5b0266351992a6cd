import type { ApiClient } from '../api/apiClient'
import { runWithTimeout } from '../sync/requestTimeout'

/** Resolves to the `SUFFIX:COUNT` lines of the breached SHA-1 hashes that start with `prefix`. */
export type FetchBreachRange = (prefix: string) => Promise<string>

const RANGE_LINE_PATTERN = /^[0-9A-F]{35}:\d+$/

export function createBreachRangeFetcher(client: ApiClient): FetchBreachRange {
  return (prefix) =>
    runWithTimeout((signal) =>
      client.breach.range({ body: { prefix } }, { signal })
    )
}

/** Breach counts by hash suffix. Throws on other text, so that a captive portal's page never reads as "not found". */
export function parseBreachRange(range: string): Map<string, number> {
  const lines = range.split(/\r?\n/).filter((line) => line !== '')
  return new Map(
    lines.map((line, index) => {
      if (!RANGE_LINE_PATTERN.test(line))
        throw new SyntaxError(`line ${index + 1} of range is not SUFFIX:COUNT`)
      const [suffix, count] = line.split(':')
      return [suffix!, Number(count)]
    })
  )
}
