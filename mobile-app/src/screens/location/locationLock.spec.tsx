import { screen } from '@testing-library/react-native'
import { seedPremium } from '../../../../dev/sample-vault/seedPremium'
import { enableSampleLocationLock } from '../../../../dev/sample-vault/seedProtections'
import { SAMPLE_PASSWORD } from '../../../../dev/sample-vault/seedVault'
import {
  SAMPLE_COORDINATES,
  type LocationState
} from '../../../../dev/stand-ins/locationStandIn'
import {
  confirmPassword,
  pressInSecuritySettings,
  unlockApp
} from '../../../../test/duress/screenSteps'
import {
  createDeviceWithVault,
  launchApp,
  restartApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

async function launchAt(location: Partial<LocationState>) {
  const device = await createDeviceWithVault({
    password: SAMPLE_PASSWORD,
    edit: enableSampleLocationLock
  })
  device.location.update(location)
  await launchApp(device)
  return device
}

it('keeps the vault closed abroad after a setup at the current position', async () => {
  const device = await createDeviceWithVault({ password: SAMPLE_PASSWORD })
  await seedPremium(device)
  await launchApp(device)
  await pressInSecuritySettings(
    /^Location lock/,
    'Add a safe zone',
    'Use my current location'
  )
  await fill('Name', 'Home')
  for (const name of ['Save zone', 'Turn on location lock', 'Turn on'])
    await press(name)
  await confirmPassword()
  await screen.findByRole('heading', { name: 'Location lock is on' })

  device.location.update(SAMPLE_COORDINATES.abroad)
  await restartApp(device)

  expect(
    await screen.findByText('You’re outside your safe zones')
  ).toBeOnTheScreen()
})

it('shows that it is waiting for a position', async () => {
  await launchAt({ delayMs: 1000 })

  expect(
    await screen.findByLabelText('Checking your location…')
  ).toBeOnTheScreen()
  await screen.findAllByRole('tab')
})

it('forgets a refusal when the user leaves the app', async () => {
  const device = await launchAt(SAMPLE_COORDINATES.abroad)
  await screen.findByText('You’re outside your safe zones')

  await suspendApp(device, 1000)

  expect(screen.queryByText('You’re outside your safe zones')).toBeNull()
})

it('falls back to the master password without the permission', async () => {
  await launchAt({ isPermitted: false })
  await screen.findByText('Use your master password')

  await unlockApp(SAMPLE_PASSWORD)

  expect(screen.queryByText('Sixfold is locked')).toBeNull()
})

it('asks for the current password before a change, even after a biometric unlock', async () => {
  await launchAt({})
  await pressInSecuritySettings(/^Master password/)
  await fill('New master password', 'cedar comet harbour plum')
  await fill('Type it again', 'cedar comet harbour plum')

  await press('Save password')

  expect(
    await screen.findByText('Enter your current password')
  ).toBeOnTheScreen()
})

it('asks for the master password before it switches off', async () => {
  await launchAt({})

  await pressInSecuritySettings(/^Location lock/, 'Turn off location lock')

  expect(
    await screen.findByText('Enter your master password')
  ).toBeOnTheScreen()
})
