import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../dev/sample-vault/sampleItems'
import { launchUnlockedApp, restartApp } from '../support/renderApp'
import { fill, press } from '../support/userActions'

const TWENTY_ENTRIES = Array.from({ length: 20 }, (_value, index) =>
  buildOtpItem({ issuer: `Service ${index}`, label: `user${index}` })
)

async function addEntry() {
  await press('Add an account')
  await press('Enter a key')
  await fill('Service', 'Demo')
  await fill('Setup key', 'GEZDGNBVGY3TQOJQ')
  await press('Save')
  await screen.findByText('Account added')
}

it('shows the paywall when a free user opens Logins', async () => {
  await launchUnlockedApp()

  await press('Logins', 'tab')

  expect(await screen.findByText('Sixfold Premium')).toBeOnTheScreen()
  expect(await screen.findByText('$19.99 a year')).toBeOnTheScreen()
})

it('lets a free user add a 21st entry', async () => {
  const device = await launchUnlockedApp({ items: TWENTY_ENTRIES })

  await addEntry()
  await restartApp(device)

  expect(await screen.findByText('All 21')).toBeOnTheScreen()
})

it('contacts neither the store nor the server for a free user who stays away from the paywall', async () => {
  const device = await launchUnlockedApp({ items: TWENTY_ENTRIES })

  await press('Settings')
  await screen.findByText('Premium')

  expect(device.billing.getCallCount()).toBe(0)
  expect(device.network.getSentMessages()).toEqual([])
})

it('replaces the paywall in Logins after a purchase', async () => {
  await launchUnlockedApp()
  await press('Logins', 'tab')
  await screen.findByText('$19.99 a year')

  await press('Continue')

  expect(await screen.findByText('No logins yet')).toBeOnTheScreen()
})
