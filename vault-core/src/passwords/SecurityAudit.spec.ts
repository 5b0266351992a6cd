import { createLoginVault } from '../../../test/support/loginVault'
import { buildTestOtpItem, reopenVault } from '../../../test/support/testVault'
import { createPasskeyContent } from '../vault/itemContent'
import { addItem, editItems, trashItem } from '../vault/itemOperations'
import type { VaultSession } from '../vault/VaultSession'
import { SecurityAudit } from './SecurityAudit'

/** The estimator gives 5 bits a character, so 12 characters are strong. */
async function runAudit(session: VaultSession) {
  const estimateEntropy = jest.fn((password: string) => password.length * 5)
  const loadEstimator = jest.fn(async () => estimateEntropy)
  const audit = new SecurityAudit(session, loadEstimator)
  await audit.update(() => {})
  return { report: audit.buildReport(), estimateEntropy, loadEstimator }
}

async function getIssueCounts(session: VaultSession) {
  return (await runAudit(session)).report.issueCounts
}

function addPasskey(session: VaultSession, rpId: string) {
  return addItem(session, {
    content: createPasskeyContent({
      rpId,
      userName: 'ann',
      userHandle: 'AQ',
      credentialId: 'Ag',
      algorithm: 'ES256',
      privateKey: 'Aw',
      createdAt: 0
    })
  })
}

afterEach(() => jest.restoreAllMocks())

describe('the report', () => {
  it('counts a password below 60 bits as weak, and one of 60 as not', async () => {
    const { session } = await createLoginVault(
      { password: 'a'.repeat(11) },
      { password: 'a'.repeat(12) }
    )

    expect((await getIssueCounts(session)).weak).toBe(1)
  })

  it('counts every login that shares a password', async () => {
    const { session } = await createLoginVault(
      { password: 'same' },
      { password: 'same' },
      { password: 'Same' }
    )

    expect((await getIssueCounts(session)).reused).toBe(2)
  })

  it('counts empty passwords as neither weak nor reused', async () => {
    const { session } = await createLoginVault(
      { password: '' },
      { password: '' }
    )

    expect(await getIssueCounts(session)).toMatchObject({ weak: 0, reused: 0 })
  })

  it('leaves out logins in Recently deleted', async () => {
    const { session } = await createLoginVault({
      password: 'short',
      trashedAt: 1
    })

    expect((await runAudit(session)).report.score).toBe(100)
  })

  it('counts a linked code as 2FA', async () => {
    const { session } = await createLoginVault({ otpEntryId: 'code' })
    await addItem(session, { ...buildTestOtpItem(), id: 'code' })

    expect((await getIssueCounts(session)).noTwoFactor).toBe(0)
  })

  it('does not count a deleted code as 2FA', async () => {
    const { session } = await createLoginVault({ otpEntryId: 'code' })
    await addItem(session, { ...buildTestOtpItem(), id: 'code' })
    await trashItem(session, 'code')

    expect((await getIssueCounts(session)).noTwoFactor).toBe(1)
  })

  it('counts a passkey for the same site as 2FA', async () => {
    const { session } = await createLoginVault({
      urls: ['accounts.example.co.uk/sign-in']
    })
    await addPasskey(session, 'example.co.uk')

    expect((await getIssueCounts(session)).noTwoFactor).toBe(0)
  })

  it('does not count a passkey of another tenant on a shared host', async () => {
    const { session } = await createLoginVault({ urls: ['ann.github.io'] })
    await addPasskey(session, 'bob.github.io')

    expect((await getIssueCounts(session)).noTwoFactor).toBe(1)
  })

  it('exempts a site that is marked as having no 2FA', async () => {
    const { session } = await createLoginVault({ siteHasNoTwoFactor: true })

    expect((await getIssueCounts(session)).noTwoFactor).toBe(0)
  })

  it('counts a replaced weak password as fixed', async () => {
    const { session } = await createLoginVault({ password: 'short' })
    await runAudit(session)

    await editItems(session, ['login-0'], {
      password: 'a much longer password'
    })

    expect((await runAudit(session)).report.fixedCounts.weak).toBe(1)
  })
})

describe('the estimates', () => {
  it('are not loaded or repeated after the next unlock', async () => {
    const { device, session } = await createLoginVault({ password: 'short' })
    await runAudit(session)

    const { report, loadEstimator } = await runAudit(await reopenVault(device))

    expect(report.issueCounts.weak).toBe(1)
    expect(loadEstimator).not.toHaveBeenCalled()
  })

  it('are repeated only for the login whose password changed', async () => {
    const { session } = await createLoginVault(
      { password: 'first' },
      { password: 'second' }
    )
    await runAudit(session)

    await editItems(session, ['login-0'], { password: 'changed' })
    await editItems(session, ['login-1'], { title: 'Renamed' })

    expect((await runAudit(session)).estimateEntropy.mock.calls).toEqual([
      ['changed']
    ])
  })

  it('are repeated after two changes in one millisecond', async () => {
    const { device, session } = await createLoginVault({})
    device.clock.freeze()
    await editItems(session, ['login-0'], {
      password: 'a much longer password'
    })
    await runAudit(session)

    await editItems(session, ['login-0'], { password: 'short' })

    expect((await getIssueCounts(session)).weak).toBe(1)
  })

  it('let a timer run between slices', async () => {
    const { session } = await createLoginVault({}, {}, {})
    let time = 0
    jest.spyOn(Date, 'now').mockImplementation(() => time)
    const events: string[] = []
    const audit = new SecurityAudit(session, async () => () => {
      time += 10
      events.push('estimate')
      setTimeout(() => events.push('timer'), 0)
      return 100
    })

    await audit.update(() => {})

    expect(events.slice(0, 3)).toEqual(['estimate', 'timer', 'estimate'])
  })

  it('are saved during a long run, so that a lock keeps most of them', async () => {
    const { device, session } = await createLoginVault(
      ...Array.from({ length: 150 }, () => ({}))
    )
    let estimateCount = 0
    await new SecurityAudit(session, async () => () => {
      if (++estimateCount === 120) session.lock()
      return 100
    }).update(() => {})

    const { estimateEntropy } = await runAudit(await reopenVault(device))

    expect(estimateEntropy).toHaveBeenCalledTimes(50)
  })

  it('stop when the vault locks', async () => {
    const { session } = await createLoginVault({}, {}, {})
    const estimateEntropy = jest.fn(() => {
      session.lock()
      return 100
    })

    await new SecurityAudit(session, async () => estimateEntropy).update(
      () => {}
    )

    expect(estimateEntropy).toHaveBeenCalledTimes(1)
  })
})
