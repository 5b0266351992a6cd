import { editItems } from '@sixfold/vault-core/vault/itemOperations'
import { act, screen, waitFor } from '@testing-library/react-native'
import {
  buildOtpItem,
  SAMPLE_ITEMS
} from '../../../../dev/sample-vault/sampleItems'
import { runInVault, SAMPLE_EMAIL } from '../../../../dev/sample-vault/seedSync'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import {
  launchUnlockedApp,
  restartApp,
  suspendApp
} from '../../../../test/support/renderApp'
import {
  createSyncedDevice,
  findSyncStatus,
  launchAndUnlock,
  openSyncScreen
} from '../../../../test/support/syncedApp'
import { createSyncedPeer } from '../../../../test/support/testSync'
import { fill, press } from '../../../../test/support/userActions'

async function launchSyncedApp(prepare?: (device: SimulatedDevice) => void) {
  const device = await createSyncedDevice()
  prepare?.(device)
  await launchAndUnlock(device)
  return device
}

it('makes no request for a free user who never signs in', async () => {
  const device = await launchUnlockedApp({ items: SAMPLE_ITEMS })

  await act(async () => device.network.setAirplaneMode(true))
  await act(async () => device.network.setAirplaneMode(false))
  await suspendApp(device, 1000)
  await restartApp(device)
  await openSyncScreen()
  await press('Turn on sync')
  await screen.findByText('Restore purchase')

  expect(device.network.getSentMessages()).toEqual([])
})

it('asks for sign-in after a 401, and syncs again afterwards', async () => {
  const device = await launchSyncedApp(({ server }) => server.revokeTokens())

  await press('Sign in to keep syncing')
  await press('Sign in')
  await press('Email me a code')
  await screen.findByText('Check your email')
  await fill('Six-digit code', device.server.getLatestCode(SAMPLE_EMAIL))

  expect(await findSyncStatus('Up to date')).toBeOnTheScreen()
})

it('links a conflict to the item’s history', async () => {
  const device = await createSyncedDevice({ items: [buildOtpItem()] })
  const otherPeer = await createSyncedPeer(device.server)
  const { id } = otherPeer.session.items.listItems('otp')[0]!
  await editItems(otherPeer.session, [id], { label: 'there' })
  await otherPeer.runSync()
  await runInVault(device, (session) =>
    editItems(session, [id], { label: 'here' })
  )
  await launchAndUnlock(device)

  await press('Review edits from two devices')
  await press(/Compare in its history/)

  expect(
    await screen.findByRole('heading', { name: /History/ })
  ).toBeOnTheScreen()
})

it('keeps the sync key hidden when the identity check is cancelled', async () => {
  const device = await launchSyncedApp()
  await openSyncScreen()
  device.biometrics.setOutcome('cancelled')

  await press(/^Add a device/)

  expect(screen.queryByLabelText(/^Sync key: /)).toBeNull()
})

it('replaces the sync key', async () => {
  const { server } = await launchSyncedApp()
  const getSyncToken = () => server.getAccount(SAMPLE_EMAIL)!.vault!.syncToken
  const oldToken = getSyncToken()
  await openSyncScreen()

  await press(/^Sync key/)
  await press(/^Replace sync key/)
  await press('Create a new key')
  await screen.findByText('Save your new key')
  const keyText = screen.getByLabelText(/^Sync key: /).props.children
  await press('I’ve saved it')
  await fill('Last four characters', keyText.slice(-4))
  await press('Replace sync key')

  await waitFor(() => expect(getSyncToken()).not.toBe(oldToken))
})

it('sends nothing while the provider is off', async () => {
  const device = await launchSyncedApp()
  await openSyncScreen()
  await findSyncStatus('Up to date')
  await press(/^Provider/)
  await press('Off', 'radio')
  await findSyncStatus('Sync is off')
  const previousCount = device.network.getSentMessages().length

  await suspendApp(device, 1000)

  expect(device.network.getSentMessages()).toHaveLength(previousCount)
})

it('deletes the account', async () => {
  const { server } = await launchSyncedApp()
  await openSyncScreen()

  await press('Delete account')
  await press('Delete account')
  await screen.findByText('Account deleted')

  expect(server.getAccount(SAMPLE_EMAIL)).toBeUndefined()
})

describe('the clock warning', () => {
  const launchWithServerAhead = (offsetMs: number) =>
    launchSyncedApp(({ server }) => server.setClockOffset(offsetMs))

  it('appears when the server is more than 15 seconds ahead', async () => {
    await launchWithServerAhead(16_000)

    expect(await screen.findByText(/clock is behind/)).toBeOnTheScreen()
  })

  it('does not appear at 15 seconds', async () => {
    await launchWithServerAhead(15_000)
    await openSyncScreen()
    await findSyncStatus('Up to date')

    expect(
      screen.queryByText(/clock is/, { includeHiddenElements: true })
    ).toBeNull()
  })

  it('disappears once the user has corrected the clock, even offline', async () => {
    const device = await launchWithServerAhead(60_000)
    await screen.findByText(/clock is behind/)
    await act(async () => device.network.setAirplaneMode(true))

    device.clock.setTime(device.services.clock.getTime() + 60_000)
    await suspendApp(device, 1000)

    expect(screen.queryByText(/clock is/)).toBeNull()
  })
})
