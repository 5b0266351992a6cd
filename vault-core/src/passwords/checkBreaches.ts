import { hex } from '@scure/base'
import { encodeUtf8 } from '../crypto/utf8'
import { forEachInBatches, type ProgressListener } from '../importers/batches'
import type { Login } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import { parseBreachRange, type FetchBreachRange } from './breachRange'
import {
  BREACH_RESULTS,
  createPasswordResult,
  omitAbsentItems,
  type BreachResults,
  type PasswordResults
} from './passwordResults'

const PREFIX_LENGTH = 5
const CONCURRENT_REQUEST_COUNT = 4
/** After this many failures in a row the server counts as unreachable, and the remaining prefixes are not tried. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 4
const WEEK_MS = 7 * 24 * 60 * 60 * 1000

interface HashedLogin {
  login: Login
  suffix: string
}

export interface BreachCheckSummary {
  checkedCount: number
  /** Logins whose lookup failed or was not tried. They keep their previous result. */
  failedCount: number
  /** Among the checked logins. */
  breachedCount: number
}

/** Looks up every password and stores the results. Only the first 5 hex digits of each SHA-1 hash are sent, once each. */
export async function checkBreaches(
  session: VaultSession,
  fetchRange: FetchBreachRange,
  onProgress?: ProgressListener
): Promise<BreachCheckSummary> {
  const logins = session.items
    .listItems('login')
    .filter((login) => login.password !== '')
  const loginsByPrefix = await groupLoginsByPrefix(session, logins)
  // Sorted, so that the order of the requests says nothing about the logins' names.
  const pendingPrefixes = [...loginsByPrefix.keys()].sort()
  const newCounts: PasswordResults = {}
  let finishedPrefixCount = 0
  let consecutiveFailureCount = 0

  async function lookUpPrefix(prefix: string): Promise<void> {
    const countsBySuffix = parseBreachRange(await fetchRange(prefix))
    for (const { login, suffix } of loginsByPrefix.get(prefix)!)
      newCounts[login.id] = createPasswordResult(
        login,
        countsBySuffix.get(suffix) ?? 0
      )
  }

  async function lookUpPendingPrefixes(): Promise<void> {
    while (
      pendingPrefixes.length > 0 &&
      consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT &&
      !session.isLocked
    ) {
      try {
        await lookUpPrefix(pendingPrefixes.pop()!)
        consecutiveFailureCount = 0
      } catch {
        consecutiveFailureCount++
      }
      onProgress?.(++finishedPrefixCount / loginsByPrefix.size)
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, lookUpPendingPrefixes)
  )

  const results = Object.values(newCounts)
  const failedCount = logins.length - results.length
  await session.updateDocument(BREACH_RESULTS, (previous) => ({
    breachCounts: omitAbsentItems(session, {
      ...previous.breachCounts,
      ...newCounts
    }),
    lastCheckedAt:
      failedCount === 0
        ? session.device.clock.getTime()
        : previous.lastCheckedAt
  }))
  return {
    checkedCount: results.length,
    failedCount,
    breachedCount: results.filter(([, breachCount]) => breachCount > 0).length
  }
}

/** Never true before the user's first check. A last check that is far in the future, from a wrong clock, is also stale. */
export function isWeeklyCheckDue(
  { lastCheckedAt, isWeeklyCheckOn }: BreachResults,
  now: number
): boolean {
  return (
    isWeeklyCheckOn &&
    lastCheckedAt !== null &&
    Math.abs(now - lastCheckedAt) >= WEEK_MS
  )
}

async function groupLoginsByPrefix(
  { device }: VaultSession,
  logins: Login[]
): Promise<Map<string, HashedLogin[]>> {
  const loginsByPrefix = new Map<string, HashedLogin[]>()
  await forEachInBatches(logins, (login) => {
    const hash = hex
      .encode(device.crypto.computeHash('SHA1', encodeUtf8(login.password)))
      .toUpperCase()
    const prefix = hash.slice(0, PREFIX_LENGTH)
    const group = loginsByPrefix.get(prefix) ?? []
    group.push({ login, suffix: hash.slice(PREFIX_LENGTH) })
    loginsByPrefix.set(prefix, group)
  })
  return loginsByPrefix
}
