import { screen } from '@testing-library/react-native'
import {
  buildLoginItem,
  STRONG_PASSWORD
} from '../../dev/sample-vault/sampleLogins'
import { launchPremiumApp, openLogin } from '../support/loginScreens'
import { press } from '../support/userActions'

async function revealPassword(outcome: 'success' | 'cancelled') {
  const device = await launchPremiumApp({
    items: [buildLoginItem()],
    settings: { revealNeedsBiometric: true }
  })
  await openLogin()
  device.biometrics.setOutcome(outcome)
  await press('Show Password')
}

it('keeps the password hidden when the prompt is cancelled', async () => {
  await revealPassword('cancelled')

  expect(screen.getByLabelText('Hidden')).toBeOnTheScreen()
  expect(screen.queryByText(STRONG_PASSWORD)).toBeNull()
})

it('shows the password when the prompt succeeds', async () => {
  await revealPassword('success')

  expect(screen.getByText(STRONG_PASSWORD)).toBeOnTheScreen()
})
