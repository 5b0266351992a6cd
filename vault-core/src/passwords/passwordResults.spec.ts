import { createLoginVault } from '../../../test/support/loginVault'
import { SecurityAudit } from './SecurityAudit'

/** As release 1.0 stores them. Never edit these. */
const FROZEN_DOCUMENTS = [
  {
    name: 'breach-results',
    value: {
      breachCounts: { 'login-0': ['1700000000000:0', 42] },
      lastCheckedAt: 1700000001000,
      isWeeklyCheckOn: true
    }
  },
  {
    name: 'audit-results',
    value: {
      entropyBits: { 'login-0': ['1700000000000:0', 9] },
      recordedIssues: { 'login-0': ['reused'] }
    }
  }
]

it('reads the results of release 1.0', async () => {
  const { session } = await createLoginVault({
    passwordChangedAt: 1700000000000
  })
  await session.commit(() => ({ documents: FROZEN_DOCUMENTS }))

  expect(new SecurityAudit(session).buildReport()).toMatchObject({
    issueCounts: { breached: 1, weak: 1 },
    fixedCounts: { reused: 1 }
  })
})
