import { screen } from '@testing-library/react-native'
import { SAMPLE_PASSWORD } from '../../../../dev/sample-vault/seedVault'
import {
  createFrozenDevice,
  launchApp,
  launchFreshApp,
  restartApp,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

async function submitNewPassword(password: string, confirmation = password) {
  await press('Continue')
  await fill('Master password', password)
  await fill('Type it again', confirmation)
  await press('Create vault')
}

describe('onboarding', () => {
  it('sets up both methods by default', async () => {
    const device = await launchFreshApp()
    await press('Create my vault')
    await submitNewPassword(SAMPLE_PASSWORD)
    await waitUntilUnlocked()

    device.biometrics.setOutcome('cancelled')
    await restartApp(device)

    expect(screen.getByLabelText('Master password')).toBeOnTheScreen()
    expect(
      screen.getByRole('button', { name: 'Use Face ID' })
    ).toBeOnTheScreen()
  })

  it('offers only a password on a phone without biometrics', async () => {
    const device = await createFrozenDevice()
    device.biometrics.setBiometryType(null)
    await launchApp(device)

    await press('Create my vault')

    expect(screen.getAllByRole('radio', { disabled: false })).toEqual([
      screen.getByRole('radio', { name: /Master password/, checked: true })
    ])
  })

  it('refuses a password that is easy to guess', async () => {
    await launchFreshApp()
    await press('Create my vault')

    await submitNewPassword('Password123!')

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen()
  })

  it('refuses two different entries', async () => {
    await launchFreshApp()
    await press('Create my vault')

    await submitNewPassword(SAMPLE_PASSWORD, `${SAMPLE_PASSWORD}s`)

    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen()
  })

  it('names a full disk as the reason that no vault was created', async () => {
    const device = await launchFreshApp()
    await press('Create my vault')
    await press(/Face ID/, 'radio')
    device.database.fillDisk()

    await press('Continue')

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
  })
})
