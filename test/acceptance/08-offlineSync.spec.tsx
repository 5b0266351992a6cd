import { act, screen } from '@testing-library/react-native'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { restartApp } from '../support/renderApp'
import {
  createSyncedDevice,
  findSyncStatus,
  launchAndUnlock,
  openSyncScreen
} from '../support/syncedApp'
import { fill, press } from '../support/userActions'

const reconnect = (device: SimulatedDevice) =>
  act(async () => device.network.setAirplaneMode(false))

async function addNoteInAirplaneMode(device: SimulatedDevice) {
  device.network.setAirplaneMode(true)
  await launchAndUnlock(device)
  await press('Notes', 'tab')
  await press('Write a note')
  await fill('Title', 'Gate code')
  await fill('Text', '4711')
  await press('Save')
  await screen.findByText('Gate code')
}

it('queues a note that is added in airplane mode, also across a restart', async () => {
  const device = await createSyncedDevice()
  await addNoteInAirplaneMode(device)

  await restartApp(device)
  await openSyncScreen()

  expect(await findSyncStatus('Waiting for a connection')).toBeOnTheScreen()
})

it('becomes idle after reconnecting, and the note appears on a second device', async () => {
  const device = await createSyncedDevice()
  const secondDevice = await createSyncedDevice({ server: device.server })
  await addNoteInAirplaneMode(device)
  await restartApp(device)
  await openSyncScreen()
  await findSyncStatus('Waiting for a connection')

  await reconnect(device)
  await findSyncStatus('Up to date')
  screen.unmount()
  await launchAndUnlock(secondDevice)
  await press('Notes', 'tab')

  expect(await screen.findByText('Gate code')).toBeOnTheScreen()
})
