import { screen, waitFor } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import {
  SAMPLE_PASSWORD,
  type VaultSeed
} from '../../../../dev/sample-vault/seedVault'
import {
  createDeviceWithVault,
  launchApp,
  launchUnlockedApp,
  restartApp,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const NEW_PASSWORD = 'cedar comet harbour plum'

async function launchLockedApp(seed: VaultSeed = {}) {
  const device = await createDeviceWithVault({
    items: [buildOtpItem({ issuer: 'Acme' })],
    password: SAMPLE_PASSWORD,
    ...seed
  })
  device.biometrics.setOutcome('cancelled')
  await launchApp(device)
  return device
}

async function submitPassword(password: string) {
  await fill('Master password', password)
  await press('Unlock')
  await waitFor(() =>
    expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0)
  )
}

describe('the lock screen', () => {
  it('opens the vault with the master password', async () => {
    await launchLockedApp()

    await submitPassword(SAMPLE_PASSWORD)

    expect(await screen.findByText('Acme')).toBeOnTheScreen()
  })

  it('says that a password is wrong', async () => {
    await launchLockedApp()

    await submitPassword('wrong')

    expect(screen.getByText(/isn’t right/)).toBeOnTheScreen()
  })

  it('still shows the delay after five failures and a restart', async () => {
    const device = await launchLockedApp()
    for (const password of ['a', 'b', 'c', 'd', 'e'])
      await submitPassword(password)

    await restartApp(device)

    expect(
      await screen.findByRole('button', { name: 'Try again in 0:30' })
    ).toBeDisabled()
  })

  it('does not count a cancelled biometric prompt', async () => {
    await launchLockedApp()

    for (let promptCount = 0; promptCount < 6; promptCount += 1)
      await press('Use Face ID')

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled()
  })

  it('waits for a tap after the user has locked the vault', async () => {
    const device = await launchUnlockedApp()
    const promptCount = device.biometrics.getPromptCount()

    await press(/^Lock/)
    await screen.findByText('Sixfold is locked')

    expect(device.biometrics.getPromptCount()).toBe(promptCount)
  })

  it('offers no new vault over a file that it cannot read', async () => {
    const device = await createDeviceWithVault()
    device.database.reopen(new Uint8Array(4096).fill(7))

    await launchApp(device)

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Try again' })
    ])
  })
})

describe('recovery', () => {
  it('replaces a forgotten password after a biometric unlock', async () => {
    const device = await launchLockedApp()
    await press('Forgot password?')
    device.biometrics.setOutcome('success')
    await press(/Unlock with Face ID/)
    await press('Choose a new password')
    await fill('New master password', NEW_PASSWORD)
    await fill('Type it again', NEW_PASSWORD)
    await press('Save password')
    await screen.findByText('Master password saved')

    device.biometrics.setOutcome('cancelled')
    await restartApp(device)
    await submitPassword(NEW_PASSWORD)

    expect(await screen.findByText('Acme')).toBeOnTheScreen()
  })

  it('restores biometric unlock after an enrolment change', async () => {
    const device = await launchLockedApp()
    device.keystore.changeEnrolment()
    device.biometrics.setOutcome('success')
    await press('Use Face ID')
    await submitPassword(SAMPLE_PASSWORD)
    await screen.findByText('Use biometrics again?')

    await press('Use Face ID')
    await restartApp(device)

    expect(await screen.findByText('Acme')).toBeOnTheScreen()
  })

  it('keeps the old vault when the user gives up on a new one', async () => {
    const device = await launchLockedApp({ password: null })
    await press('Can’t unlock?')
    await press(/Start a new vault/)
    await press('Erase and start over')

    device.biometrics.setOutcome('success')
    await restartApp(device)

    expect(await screen.findByText('Acme')).toBeOnTheScreen()
  })

  it('starts a new vault after the keystore has lost the only key', async () => {
    const device = await launchLockedApp({ password: null })
    device.keystore.loseKeys()
    device.biometrics.setOutcome('success')
    await press('Unlock with Face ID')
    await press('See what you can do')
    await press(/Start a new vault/)
    await press('Erase and start over')
    await press(/Face ID/, 'radio')

    await press('Continue')
    await waitUntilUnlocked()

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen()
  })
})
