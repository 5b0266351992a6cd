import { createTestVault, TEST_PROMPT } from '../../../test/support/testVault'
import type { SimulatedDevice } from '../../../dev/stand-ins/simulatedDevice'
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
  removeMasterPassword,
  setMasterPassword
} from './changeUnlockMethods'
import {
  readUnlockMethods,
  unlockWithBiometrics,
  unlockWithPassword
} from './unlockVault'

const PASSWORD = 'maple orbit lantern fig'
const NEW_PASSWORD = 'cedar comet harbour plum'
const BOTH_METHODS = { password: PASSWORD, biometricPrompt: TEST_PROMPT }

const listKeystorePolicies = (device: SimulatedDevice) =>
  [...device.keystore.getSnapshot().keys.values()].map(({ policy }) => policy)

describe('setMasterPassword', () => {
  it('makes only the new password open the vault', async () => {
    const { session } = await createTestVault({ password: PASSWORD })

    await setMasterPassword(session, NEW_PASSWORD, TEST_PROMPT)

    expect((await unlockWithPassword(session.device, PASSWORD)).status).toBe(
      'wrongPassword'
    )
    expect(
      (await unlockWithPassword(session.device, NEW_PASSWORD)).status
    ).toBe('success')
  })

  it('leaves only a key of the stricter policy after a first password', async () => {
    const { device, session } = await createTestVault()

    await setMasterPassword(session, PASSWORD, TEST_PROMPT)

    expect(listKeystorePolicies(device)).toEqual(['currentBiometrySet'])
  })

  it('makes a first password the only method when the sensor is unavailable', async () => {
    const { device, session } = await createTestVault()
    device.biometrics.setBiometryType(null)

    await setMasterPassword(session, PASSWORD, TEST_PROMPT)

    expect(await readUnlockMethods(session.device)).toEqual({
      hasPassword: true,
      hasBiometrics: false
    })
  })

  it('keeps the old password when the vault locks during the change', async () => {
    const { session } = await createTestVault({ password: PASSWORD })
    const pendingChange = setMasterPassword(session, NEW_PASSWORD, TEST_PROMPT)

    session.lock()

    await expect(pendingChange).rejects.toMatchObject({ code: 'locked' })
    expect((await unlockWithPassword(session.device, PASSWORD)).status).toBe(
      'success'
    )
  })
})

describe('removeMasterPassword', () => {
  it('leaves a key that survives a new fingerprint', async () => {
    const { device, session } = await createTestVault(BOTH_METHODS)

    await removeMasterPassword(session, TEST_PROMPT)
    device.keystore.changeEnrolment()

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('success')
  })

  it('keeps the password when the prompt is cancelled', async () => {
    const { device, session } = await createTestVault(BOTH_METHODS)
    device.biometrics.setOutcome('cancelled')

    await removeMasterPassword(session, TEST_PROMPT)

    expect(await readUnlockMethods(session.device)).toEqual({
      hasPassword: true,
      hasBiometrics: true
    })
  })

  it('refuses to remove the last method', async () => {
    const { session } = await createTestVault({ password: PASSWORD })

    await expect(
      removeMasterPassword(session, TEST_PROMPT)
    ).rejects.toMatchObject({ code: 'last_unlock_method' })
  })
})

describe('biometric unlock', () => {
  it('opens the vault once it is enabled', async () => {
    const { session } = await createTestVault({ password: PASSWORD })

    await enableBiometricUnlock(session, TEST_PROMPT)

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('success')
  })

  it('leaves no key in the keystore once it is disabled', async () => {
    const { device, session } = await createTestVault(BOTH_METHODS)

    await disableBiometricUnlock(session)

    expect(listKeystorePolicies(device)).toEqual([])
  })

  it('cannot be disabled when it is the last method', async () => {
    const { session } = await createTestVault()

    await expect(disableBiometricUnlock(session)).rejects.toMatchObject({
      code: 'last_unlock_method'
    })
  })
})
