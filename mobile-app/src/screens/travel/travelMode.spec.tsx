import { AUTOFILL_SETTINGS } from '@sixfold/vault-core/autofill/suggestions'
import { screen } from '@testing-library/react-native'
import { buildLoginItem } from '../../../../dev/sample-vault/sampleLogins'
import {
  enableSampleLocationLock,
  seedTravelMode
} from '../../../../dev/sample-vault/seedProtections'
import { SAMPLE_EMAIL } from '../../../../dev/sample-vault/seedSync'
import {
  SAMPLE_PASSWORD,
  type VaultSeed
} from '../../../../dev/sample-vault/seedVault'
import {
  confirmPassword,
  pressInSecuritySettings
} from '../../../../test/duress/screenSteps'
import {
  createDeviceWithVault,
  restartApp
} from '../../../../test/support/renderApp'
import {
  createSyncedDevice,
  launchAndUnlock
} from '../../../../test/support/syncedApp'
import { buildTestOtpItem } from '../../../../test/support/testVault'
import { fill, press } from '../../../../test/support/userActions'

const SEED: VaultSeed = {
  password: SAMPLE_PASSWORD,
  items: [
    buildTestOtpItem({ issuer: 'Airline' }, { travelSafe: true }),
    { ...buildTestOtpItem({ issuer: 'Exchange' }), id: 'exchange-code' }
  ]
}

async function launchSynced(seed: VaultSeed = {}) {
  const device = await createSyncedDevice({ ...SEED, ...seed })
  await launchAndUnlock(device)
  return device
}

async function launchTravelling() {
  const device = await createDeviceWithVault(SEED)
  await seedTravelMode(device)
  await launchAndUnlock(device)
  return device
}

async function confirmTravelMode() {
  await screen.findByText('Ready to travel?')
  await press('Turn on travel mode')
  await confirmPassword()
  await screen.findByText('Travel mode is on')
}

it('shows only travel-safe items once it is on', async () => {
  const device = await launchSynced()
  await pressInSecuritySettings(/^Travel mode/, 'Turn on travel mode')

  await confirmTravelMode()
  await restartApp(device)

  expect(await screen.findByText('Airline')).toBeOnTheScreen()
  expect(screen.queryByText('Exchange')).toBeNull()
})

describe('a hidden login', () => {
  async function hideLogin() {
    const device = await launchSynced({
      items: [
        buildLoginItem({
          title: 'Hotel',
          urls: ['https://hotel.example'],
          travelSafe: true
        }),
        buildLoginItem({
          title: 'Offshore',
          urls: ['https://offshore.example'],
          password: 'password123'
        })
      ],
      edit: (session) =>
        session.updateDocument(AUTOFILL_SETTINGS, () => ({
          hasSuggestions: true
        }))
    })
    await pressInSecuritySettings(/^Travel mode/, 'Turn on travel mode')
    await confirmTravelMode()
    for (let screenCount = 0; screenCount < 3; screenCount++)
      await press('Back')
    return device
  }

  it('is not found by search', async () => {
    await hideLogin()

    await fill('Search your vault', 'o')

    expect(
      screen
        .queryAllByText(/^(Hotel|Offshore)$/)
        .map(({ children }) => children)
    ).toEqual([['Hotel']])
  })

  it('is withdrawn from the AutoFill suggestions', async () => {
    const device = await hideLogin()

    const identities = JSON.stringify(device.credentialProvider.getIdentities())

    expect(identities.match(/\w+\.example/g)).toEqual(['hotel.example'])
  })

  it('does not count in the security centre', async () => {
    await hideLogin()

    await press('Settings')
    await press('Security centre')

    expect(await screen.findByText('0 of 1')).toBeOnTheScreen()
  })
})

it('saves the choices of the bulk screen', async () => {
  await launchSynced()
  await pressInSecuritySettings(/^Travel mode/, /^Travel-safe items/)

  await press(/Exchange/, 'checkbox')
  await press('Save')

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
})

it('warns of a travel-safe login whose code would leave', async () => {
  const login = buildLoginItem({
    title: 'Exchange',
    otpEntryId: 'exchange-code',
    travelSafe: true
  })
  await launchSynced({ items: [...SEED.items!, login] })

  await pressInSecuritySettings(/^Travel mode/, 'Turn on travel mode')

  expect(
    await screen.findByText('1 login stays without its 2FA code')
  ).toBeOnTheScreen()
})

it('switches the location lock off for the trip', async () => {
  await launchSynced({ edit: enableSampleLocationLock })
  await pressInSecuritySettings(/^Travel mode/, 'Turn on travel mode')

  await confirmTravelMode()
  await press('Back')

  expect(
    await screen.findByRole('button', { name: 'Location lock' })
  ).toHaveTextContent(/Off/)
})

it.each(['Backup', 'Export'])('blocks %s on the trip', async (name) => {
  await launchTravelling()

  await press('Settings')
  await press(name)

  expect(
    await screen.findByText('Not while you’re travelling')
  ).toBeOnTheScreen()
})

it('offers neither the sync key nor signing out on the trip', async () => {
  await launchTravelling()

  await press('Settings')
  await press(/^Sync/)

  await screen.findByText('Last synced')
  expect(
    screen.queryByRole('button', {
      name: /Sync key|Add a device|Sign out|Delete account|Provider/
    })
  ).toBeNull()
})

it('brings the items back after the master password', async () => {
  await launchTravelling()
  await pressInSecuritySettings(/^Travel mode/, 'Turn off travel mode')

  await confirmPassword()

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
})

it('warns that items may be missing when the server has lost its copy', async () => {
  const device = await launchTravelling()
  await pressInSecuritySettings(/^Travel mode/, 'Turn off travel mode')
  device.server.setVault(SAMPLE_EMAIL, null)

  await confirmPassword()

  expect(await screen.findByText(/If items are missing/)).toBeOnTheScreen()
})
