import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import {
  createDeviceWithVault,
  launchApp
} from '../../../../test/support/renderApp'
import { press } from '../../../../test/support/userActions'

async function launchCrashingApp() {
  const device = await createDeviceWithVault({ items: [buildOtpItem()] })
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  device.services.crypto = {
    ...device.services.crypto,
    computeHmac() {
      throw new Error('computeHmac failed')
    }
  }
  await launchApp(device)
  await screen.findByText('Something went wrong')
  return device
}

afterEach(() => jest.restoreAllMocks())

describe('a crash in a screen', () => {
  it('shows nothing of the vault', async () => {
    await launchCrashingApp()

    expect(screen.queryByText('Demo')).toBeNull()
  })

  it('continues to the lock screen', async () => {
    const device = await launchCrashingApp()
    device.biometrics.setOutcome('cancelled')

    await press('Continue')

    expect(await screen.findByText('Sixfold is locked')).toBeOnTheScreen()
  })
})
