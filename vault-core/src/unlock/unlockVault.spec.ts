import { createTestDevice } from '../../../test/support/testDevice'
import {
  buildTestOtpItem,
  createTestVault,
  getSession,
  reopenVault,
  TEST_PROMPT
} from '../../../test/support/testVault'
import { addItem } from '../vault/itemOperations'
import { openVaultDevice } from '../vault/vaultDevice'
import { createVault } from './createVault'
import {
  readUnlockMethods,
  unlockWithBiometrics,
  unlockWithPassword
} from './unlockVault'

const PASSWORD = 'café orbit lantern fig'

describe('unlockWithPassword', () => {
  it('opens the saved items', async () => {
    const { session } = await createTestVault({ password: PASSWORD })
    await addItem(session, buildTestOtpItem({ issuer: 'Acme' }))

    const reopened = getSession(
      await unlockWithPassword(session.device, PASSWORD)
    )

    expect(reopened.items.listItems('otp')).toMatchObject([{ issuer: 'Acme' }])
  })

  it.each([
    ['another Unicode form', PASSWORD.normalize('NFD'), 'success'],
    ['a trailing space', `${PASSWORD} `, 'wrongPassword'],
    ['another letter case', PASSWORD.toUpperCase(), 'wrongPassword']
  ])(
    'answers the password with %s',
    async (_description, typedPassword, status) => {
      const { session } = await createTestVault({ password: PASSWORD })

      expect(
        (await unlockWithPassword(session.device, typedPassword)).status
      ).toBe(status)
    }
  )

  it('derives two keys at 600,000 rounds when there is one vault', async () => {
    const { session } = await createTestVault({ password: PASSWORD })
    const derivePbkdf2 = jest.fn(session.device.crypto.derivePbkdf2)

    await unlockWithPassword(
      { ...session.device, crypto: { ...session.device.crypto, derivePbkdf2 } },
      PASSWORD
    )

    expect(derivePbkdf2.mock.calls.map(([{ rounds }]) => rounds)).toEqual([
      600_000, 600_000
    ])
  })
})

describe('unlockWithBiometrics', () => {
  it('survives a new fingerprint when biometrics are the only method', async () => {
    const { device, session } = await createTestVault()

    device.keystore.changeEnrolment()

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('success')
  })

  it('loses its key to a new fingerprint when there is a master password', async () => {
    const { device, session } = await createTestVault({
      password: PASSWORD,
      biometricPrompt: TEST_PROMPT
    })

    device.keystore.changeEnrolment()

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('keyLost')
  })

  it('refuses a keystore key that is not the vault key', async () => {
    const { device, session } = await createTestVault()
    jest
      .spyOn(device.services.keystore, 'readKey')
      .mockResolvedValue({ status: 'success', key: new Uint8Array(32) })

    expect(
      (await unlockWithBiometrics(session.device, TEST_PROMPT)).status
    ).toBe('keyLost')
  })
})

describe('createVault', () => {
  it('creates nothing when the prompt is cancelled', async () => {
    const device = await createTestDevice()
    const vaultDevice = await openVaultDevice(device.services)
    device.biometrics.setOutcome('cancelled')

    await createVault(vaultDevice, { biometricPrompt: TEST_PROMPT })

    expect(await readUnlockMethods(vaultDevice)).toBeNull()
  })

  it('does not replace a vault unless it is asked to', async () => {
    const { session } = await createTestVault()

    await expect(
      createVault(session.device, { biometricPrompt: TEST_PROMPT })
    ).rejects.toThrow('UNIQUE')
  })

  it('keeps the old vault when its replacement cannot be stored', async () => {
    const { device, session } = await createTestVault()
    await addItem(session, buildTestOtpItem({ issuer: 'Old' }))
    // The three DELETE statements succeed, and the INSERT fails.
    device.database.fillDisk(3)

    await expect(
      createVault(session.device, {
        biometricPrompt: TEST_PROMPT,
        replacesExisting: true
      })
    ).rejects.toThrow('disk is full')

    expect((await reopenVault(device)).items.listItems('otp')).toMatchObject([
      { issuer: 'Old' }
    ])
  })
})
