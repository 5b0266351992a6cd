import {
  enableSampleLocationLock,
  HOME_ZONE,
  OFFICE_ZONE
} from '../../../dev/sample-vault/seedProtections'
import { SAMPLE_COORDINATES } from '../../../dev/stand-ins/locationStandIn'
import { createTestVault, TEST_PROMPT } from '../../../test/support/testVault'
import { removeMasterPassword } from '../unlock/changeUnlockMethods'
import { getRemainingDelay } from '../unlock/throttle'
import { unlockWithBiometrics, unlockWithPassword } from '../unlock/unlockVault'
import { UNLOCK_FIX_TIMEOUT_MS } from './checkZones'
import {
  deleteZone,
  enableLocationLock,
  isLocationLockOn,
  saveZone
} from './locationLock'

const PASSWORD = 'maple orbit lantern fig'

const createVaultWithPassword = () =>
  createTestVault({ password: PASSWORD, biometricPrompt: TEST_PROMPT })

async function createLockedVault() {
  const vault = await createVaultWithPassword()
  await enableSampleLocationLock(vault.session)
  return vault
}

afterEach(() => jest.useRealTimers())

describe('unlock', () => {
  it('asks for no position while the lock is off', async () => {
    const { device, session } = await createTestVault()

    await unlockWithBiometrics(session.device, TEST_PROMPT)

    expect(device.location.getRequestCount()).toBe(0)
  })

  it('accepts biometrics inside any zone', async () => {
    const { device, session } = await createLockedVault()
    device.location.update(SAMPLE_COORDINATES.office)

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('success')
  })

  it('refuses the master password outside every zone', async () => {
    const { device, session } = await createLockedVault()
    device.location.update(SAMPLE_COORDINATES.abroad)

    expect(await unlockWithPassword(session.device, PASSWORD)).toEqual({
      status: 'locationRefused',
      reason: 'outside'
    })
  })

  it('reads no record outside every zone', async () => {
    const { device, session } = await createLockedVault()
    device.location.update(SAMPLE_COORDINATES.abroad)
    const execute = jest.spyOn(device.services.database, 'execute')

    await unlockWithBiometrics(session.device, TEST_PROMPT)

    const tables = execute.mock.calls.flatMap(
      ([sql]) => /FROM (\w+)/.exec(sql)?.[1] ?? []
    )
    expect(tables).toEqual(['vaults', 'documents'])
  })

  it('counts no failure outside every zone', async () => {
    const { device, session } = await createLockedVault()
    device.location.update(SAMPLE_COORDINATES.abroad)

    for (let index = 0; index < 5; index++)
      await unlockWithPassword(session.device, PASSWORD)

    expect(await getRemainingDelay(session.device)).toBe(0)
  })

  describe.each([
    ['denied', { isPermitted: false }],
    ['mocked', { isMocked: true }],
    ['inaccurate', { accuracyM: 3000 }]
  ])('with the verdict %s', (reason, location) => {
    it('refuses biometrics', async () => {
      const { device, session } = await createLockedVault()
      device.location.update(location)

      expect(await unlockWithBiometrics(session.device, TEST_PROMPT)).toEqual({
        status: 'locationRefused',
        reason
      })
    })

    it('accepts the master password', async () => {
      const { device, session } = await createLockedVault()
      device.location.update(location)

      expect((await unlockWithPassword(session.device, PASSWORD)).status).toBe(
        'success'
      )
    })
  })

  it('stops waiting for a fix after 10 seconds', async () => {
    const { device, session } = await createLockedVault()
    device.location.update({ delayMs: UNLOCK_FIX_TIMEOUT_MS + 1 })
    jest.useFakeTimers()

    const result = unlockWithBiometrics(session.device, TEST_PROMPT)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(await result).toEqual({ status: 'locationRefused', reason: 'noFix' })
  })
})

describe('setup', () => {
  it('needs a master password', async () => {
    const { session } = await createTestVault()

    await expect(enableSampleLocationLock(session)).rejects.toMatchObject({
      code: 'password_required'
    })
  })

  it('stays off outside every zone', async () => {
    const { session } = await createVaultWithPassword()
    await saveZone(session, OFFICE_ZONE)

    await enableLocationLock(session)

    expect(isLocationLockOn(session)).toBe(false)
  })

  it('refuses an edit that would shut the vault at the current position', async () => {
    const { session } = await createLockedVault()

    expect(await saveZone(session, { ...HOME_ZONE, latitude: 5 })).toBe(
      'outside'
    )
  })

  it('switches off when the last zone is deleted', async () => {
    const { session } = await createLockedVault()

    await deleteZone(session, OFFICE_ZONE.id)
    await deleteZone(session, HOME_ZONE.id)

    expect(isLocationLockOn(session)).toBe(false)
  })

  it('refuses to remove the master password', async () => {
    const { session } = await createLockedVault()

    await expect(
      removeMasterPassword(session, TEST_PROMPT)
    ).rejects.toMatchObject({ code: 'password_required' })
  })
})
