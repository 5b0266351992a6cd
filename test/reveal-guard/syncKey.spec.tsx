import { screen } from '@testing-library/react-native'
import {
  createSyncedDevice,
  launchAndUnlock,
  openSyncScreen
} from '../support/syncedApp'
import { press } from '../support/userActions'

it('does not copy the sync key when the prompt is cancelled', async () => {
  const device = await createSyncedDevice({
    settings: { revealNeedsBiometric: true }
  })
  await launchAndUnlock(device)
  await openSyncScreen()
  await press(/^Add a device/)
  await screen.findByLabelText(/^Sync key: /)
  device.biometrics.setOutcome('cancelled')

  await press('Copy key')

  expect(device.clipboard.getText()).toBe('')
})
