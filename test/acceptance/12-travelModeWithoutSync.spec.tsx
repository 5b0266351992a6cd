import { screen } from '@testing-library/react-native'
import { seedPremium } from '../../dev/sample-vault/seedPremium'
import { pressInSecuritySettings } from '../duress/screenSteps'
import { createDeviceWithVault, launchApp } from '../support/renderApp'
import { press } from '../support/userActions'

async function requestTravelMode() {
  const device = await createDeviceWithVault()
  await seedPremium(device)
  await launchApp(device)
  await pressInSecuritySettings(/^Travel mode/, 'Turn on travel mode')
}

it('blocks travel mode without sync, and explains why', async () => {
  await requestTravelMode()

  expect(screen.getByText('Travel mode needs sync')).toBeOnTheScreen()
  expect(
    screen.getByText(/Without sync, they would be gone for good/)
  ).toBeOnTheScreen()
})

it('leads from the explanation to the setup of sync', async () => {
  await requestTravelMode()

  await press('Set up sync')

  expect(
    await screen.findByRole('button', { name: 'Turn on sync' })
  ).toBeOnTheScreen()
})
