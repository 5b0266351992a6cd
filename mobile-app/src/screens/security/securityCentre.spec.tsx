import { act, screen, waitFor } from '@testing-library/react-native'
import {
  buildLoginItem,
  STRONG_PASSWORD
} from '../../../../dev/sample-vault/sampleLogins'
import { checkAndRateLogins } from '../../../../dev/scenarios/loginVaults'
import {
  findScore,
  launchPremiumApp
} from '../../../../test/support/loginScreens'
import {
  launchUnlockedApp,
  restartApp,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const WEEK_MS = 7 * 86_400_000
const BREACHED_VAULT = {
  items: [buildLoginItem({ password: 'password123' })],
  edit: checkAndRateLogins
}

it('shows the last result with its date while offline', async () => {
  const device = await launchPremiumApp(BREACHED_VAULT)
  await act(async () => device.network.setAirplaneMode(true))
  device.clock.advance(WEEK_MS)

  await press('Security centre')

  expect(await findScore(85)).toBeOnTheScreen()
  expect(
    screen.getByText(/^Last checked on January 1\d, 2027/)
  ).toBeOnTheScreen()
})

it('keeps the result and says so when the server fails', async () => {
  const device = await launchPremiumApp(BREACHED_VAULT)
  device.server.addFault({ type: 'captivePortal' })
  await press('Security centre')

  await press('Check now')

  expect(
    await screen.findByText('1 password couldn’t be checked')
  ).toBeOnTheScreen()
  expect(await findScore(85)).toBeOnTheScreen()
})

it('leads from a breached password to its fix', async () => {
  await launchPremiumApp(BREACHED_VAULT)
  await press('Security centre')

  await press(/^Breached/)
  await press(/^Demo/)
  await press('Change password')
  await fill('Password', STRONG_PASSWORD)
  await press('Save')
  await press('Back')
  await press('Back')

  expect(await findScore(98)).toBeOnTheScreen()
})

it('marks several sites as having no 2FA', async () => {
  await launchPremiumApp({
    items: [buildLoginItem(), buildLoginItem({ password: '' })]
  })
  await press('Security centre')
  await press(/^Without 2FA/)

  await press('Mark sites that have no 2FA')
  await press('Select all')
  await press('Mark 2 sites as having no 2FA')
  await press('Back')

  expect(await findScore(100)).toBeOnTheScreen()
})

it('shows a free user no score', async () => {
  await launchUnlockedApp(BREACHED_VAULT)

  await press('Security centre')

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen()
  expect(screen.queryByLabelText(/^Security score/)).toBeNull()
})

describe('the weekly check', () => {
  it('runs at the first unlock a week after the last check', async () => {
    const device = await launchPremiumApp(BREACHED_VAULT)
    device.clock.advance(WEEK_MS)

    await restartApp(device)

    await waitFor(() =>
      expect(device.network.getSentMessages()).toHaveLength(1)
    )
  })

  it('does not run once it is switched off', async () => {
    const device = await launchPremiumApp(BREACHED_VAULT)
    await press('Security centre')
    await press(/Check for breaches weekly/, 'switch')
    device.clock.advance(WEEK_MS)

    await restartApp(device)
    await waitUntilUnlocked()
    await press('Security centre')

    expect(screen.getByRole('button', { name: 'Check now' })).toBeOnTheScreen()
    expect(device.network.getSentMessages()).toEqual([])
  })
})
