import { screen } from '@testing-library/react-native'
import {
  SAMPLE_PASSWORD,
  type VaultSeed
} from '../../../../dev/sample-vault/seedVault'
import {
  createDeviceWithVault,
  launchApp,
  launchUnlockedApp,
  restartApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const NEW_PASSWORD = 'cedar comet harbour plum'

async function openSecuritySettings() {
  await press('Settings')
  await press(/Unlock, auto-lock and privacy/)
}

async function launchSecuritySettings(seed?: VaultSeed) {
  const device = await launchUnlockedApp(seed)
  await openSecuritySettings()
  return device
}

async function confirmPassword(password: string) {
  await fill('Master password', password)
  await press('Confirm')
}

describe('security settings', () => {
  it('blocks screenshots by default', async () => {
    const device = await launchUnlockedApp()

    expect(device.screenCapture.isBlocked()).toBe(true)
  })

  it('keeps screenshots allowed after a restart', async () => {
    const device = await launchSecuritySettings()

    await press('Block screenshots', 'switch')
    await restartApp(device)

    expect(device.screenCapture.isBlocked()).toBe(false)
  })

  it('refuses to switch off the only unlock method', async () => {
    await launchSecuritySettings()

    await press('Unlock with Face ID', 'switch')

    expect(
      screen.getByRole('switch', { name: 'Unlock with Face ID' })
    ).toBeChecked()
  })

  it('switches biometric unlock off after the master password', async () => {
    await launchSecuritySettings({ password: SAMPLE_PASSWORD })

    await press('Unlock with Face ID', 'switch')
    await confirmPassword(SAMPLE_PASSWORD)

    expect(
      await screen.findByRole('switch', {
        name: 'Unlock with Face ID',
        checked: false
      })
    ).toBeOnTheScreen()
  })

  it('keeps the reveal check on when its prompt is cancelled', async () => {
    const device = await launchSecuritySettings({
      settings: { revealNeedsBiometric: true }
    })
    device.biometrics.setOutcome('cancelled')

    await press('Face ID to reveal or copy', 'switch')

    expect(
      screen.getByRole('switch', { name: 'Face ID to reveal or copy' })
    ).toBeChecked()
  })

  it('asks for the master password when biometrics are unavailable', async () => {
    const device = await launchSecuritySettings({
      password: SAMPLE_PASSWORD,
      settings: { revealNeedsBiometric: true }
    })
    device.biometrics.setOutcome('unavailable')

    await press('Face ID to reveal or copy', 'switch')
    await confirmPassword(SAMPLE_PASSWORD)

    expect(
      await screen.findByRole('switch', {
        name: 'Face ID to reveal or copy',
        checked: false
      })
    ).toBeOnTheScreen()
  })

  it('asks for the current password before a change, after a password unlock', async () => {
    await launchApp(
      await createDeviceWithVault({
        password: SAMPLE_PASSWORD,
        hasBiometrics: false
      })
    )
    await fill('Master password', SAMPLE_PASSWORD)
    await press('Unlock')
    await openSecuritySettings()
    await press(/Master password/)
    await fill('New master password', NEW_PASSWORD)
    await fill('Type it again', NEW_PASSWORD)

    await press('Save password')

    expect(
      await screen.findByText('Enter your current password')
    ).toBeOnTheScreen()
  })

  it('removes the master password', async () => {
    await launchSecuritySettings({ password: SAMPLE_PASSWORD })
    await press(/Master password/)
    await press('Remove master password')
    await press('Remove password')

    await confirmPassword(SAMPLE_PASSWORD)

    expect(
      await screen.findByRole('button', { name: /Set up/ })
    ).toBeOnTheScreen()
  })
})
