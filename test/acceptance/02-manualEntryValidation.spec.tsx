import { screen } from '@testing-library/react-native'
import { launchUnlockedApp, restartApp } from '../support/renderApp'
import { fill, press } from '../support/userActions'

const BASE32_ERROR = /isn’t a Base32 key/

async function submitSecret(secret: string) {
  const device = await launchUnlockedApp()
  await press('Enter a setup key')
  await fill('Service', 'Demo')
  await fill('Setup key', secret)
  await press('Save')
  return device
}

it('shows a Base32 error for the secret "ABC!"', async () => {
  await submitSecret('ABC!')

  expect(await screen.findByText(BASE32_ERROR)).toBeOnTheScreen()
})

it('saves nothing for the secret "ABC!"', async () => {
  const device = await submitSecret('ABC!')
  await screen.findByText(BASE32_ERROR)

  await restartApp(device)

  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen()
})

it('saves the same form once the secret is corrected', async () => {
  await submitSecret('ABC!')

  await fill('Setup key', 'JBSWY3DPEHPK3PXP')
  await press('Save')

  expect(await screen.findByText('Account added')).toBeOnTheScreen()
})
