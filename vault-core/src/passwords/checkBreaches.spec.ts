import { createLoginVault, getLogin } from '../../../test/support/loginVault'
import { editItems } from '../vault/itemOperations'
import type { VaultSession } from '../vault/VaultSession'
import { checkBreaches, isWeeklyCheckDue } from './checkBreaches'
import {
  AUDIT_RESULTS,
  BREACH_RESULTS,
  getPasswordResult,
  prunePasswordResults
} from './passwordResults'
import { SecurityAudit } from './SecurityAudit'

const BREACHED = { password: 'password123' }
const BREACHED_PREFIX = 'CBFDA'
const BREACHED_SUFFIX = 'C6008F9CAB4083784CBD1874F76618D2A97'
const DAY_MS = 86_400_000

const fetchRange = async (prefix: string) =>
  prefix === BREACHED_PREFIX
    ? `${BREACHED_SUFFIX}:42\r\n`
    : `${'0'.repeat(35)}:7\n`
const rejectRequest = () =>
  Promise.reject(new TypeError('Network request failed'))

function getBreachCount(session: VaultSession, id?: string) {
  return getPasswordResult(
    session.getDocument(BREACH_RESULTS).breachCounts,
    getLogin(session, id)
  )
}

const buildDistinctLogins = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    password: `password ${index}`
  }))

describe('checkBreaches', () => {
  it('stores the count of a breached password, and 0 for another', async () => {
    const { session } = await createLoginVault(BREACHED, {})

    await checkBreaches(session, fetchRange)

    expect(getBreachCount(session, 'login-0')).toBe(42)
    expect(getBreachCount(session, 'login-1')).toBe(0)
  })

  it('sends five hex digits, once for each distinct prefix', async () => {
    const { session } = await createLoginVault(BREACHED, BREACHED, {
      password: ''
    })
    const fetchSpy = jest.fn(fetchRange)

    await checkBreaches(session, fetchSpy)

    expect(fetchSpy.mock.calls).toEqual([[BREACHED_PREFIX]])
  })

  it('does not count a padding line as a breach', async () => {
    const { session } = await createLoginVault(BREACHED)

    const summary = await checkBreaches(
      session,
      async () => `${BREACHED_SUFFIX}:0\n`
    )

    expect(summary.breachedCount).toBe(0)
  })

  it.each([
    ['a network failure', rejectRequest],
    ['a captive portal’s page', async () => '<html>Sign in to Wi-Fi</html>']
  ])(
    'keeps the previous result and its date after %s',
    async (_, failingFetch) => {
      const { device, session } = await createLoginVault(BREACHED)
      await checkBreaches(session, fetchRange)
      const previousResults = session.getDocument(BREACH_RESULTS)
      device.clock.advance(DAY_MS)

      const summary = await checkBreaches(session, failingFetch)

      expect(summary.failedCount).toBe(1)
      expect(session.getDocument(BREACH_RESULTS)).toEqual(previousResults)
    }
  )

  it('stores the successful lookups when another fails', async () => {
    const { session } = await createLoginVault(BREACHED, {})

    await checkBreaches(session, (prefix) =>
      prefix === BREACHED_PREFIX ? fetchRange(prefix) : rejectRequest()
    )

    expect(getBreachCount(session)).toBe(42)
  })

  it('stops early when the server is unreachable', async () => {
    const { session } = await createLoginVault(...buildDistinctLogins(50))
    const fetchSpy = jest.fn(rejectRequest)

    const summary = await checkBreaches(session, fetchSpy)

    expect(summary.failedCount).toBe(50)
    expect(fetchSpy.mock.calls.length).toBeLessThan(10)
  })

  it('reports progress after each prefix', async () => {
    const { session } = await createLoginVault(...buildDistinctLogins(4))
    const fractions: number[] = []

    await checkBreaches(session, fetchRange, (fraction) =>
      fractions.push(fraction)
    )

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1])
  })

  it('does not apply a result to a password that changed during the check', async () => {
    const { session } = await createLoginVault(BREACHED)

    await checkBreaches(session, async (prefix) => {
      await editItems(session, ['login-0'], { password: 'changed' })
      return fetchRange(prefix)
    })

    expect(getBreachCount(session)).toBeUndefined()
  })
})

describe('a stored result', () => {
  it('is cleared by a change of its own password only', async () => {
    const { session } = await createLoginVault(BREACHED, BREACHED)
    await checkBreaches(session, fetchRange)

    await editItems(session, ['login-0'], { password: 'changed' })
    await editItems(session, ['login-1'], { title: 'Renamed' })

    expect(getBreachCount(session, 'login-0')).toBeUndefined()
    expect(getBreachCount(session, 'login-1')).toBe(42)
  })

  it('is pruned once its login has left the device', async () => {
    const { session } = await createLoginVault(BREACHED, BREACHED)
    await checkBreaches(session, fetchRange)
    await new SecurityAudit(session, async () => () => 10).update(() => {})
    await session.commit(() => ({ removedRecordIds: ['login-0'] }))

    await prunePasswordResults(session)

    const storedText = JSON.stringify([
      session.getDocument(BREACH_RESULTS),
      session.getDocument(AUDIT_RESULTS)
    ])
    expect(storedText).not.toContain('login-0')
    expect(getBreachCount(session, 'login-1')).toBe(42)
  })
})

describe('isWeeklyCheckDue', () => {
  const results = { ...BREACH_RESULTS.defaultValue, lastCheckedAt: 0 }

  it('is false before the first check', () => {
    expect(isWeeklyCheckDue(BREACH_RESULTS.defaultValue, 30 * DAY_MS)).toBe(
      false
    )
  })

  it('becomes true seven days after a check', () => {
    expect(isWeeklyCheckDue(results, 7 * DAY_MS - 1)).toBe(false)
    expect(isWeeklyCheckDue(results, 7 * DAY_MS)).toBe(true)
  })

  it('is false when switched off', () => {
    expect(
      isWeeklyCheckDue({ ...results, isWeeklyCheckOn: false }, 30 * DAY_MS)
    ).toBe(false)
  })
})
