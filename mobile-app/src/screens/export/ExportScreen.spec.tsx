import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import { launchUnlockedApp } from '../../../../test/support/renderApp'
import { press } from '../../../../test/support/userActions'

async function openExport(): Promise<SimulatedDevice> {
  const device = await launchUnlockedApp({
    items: [
      buildOtpItem({ issuer: 'Bank', otpType: 'hotp', counter: 7 }),
      buildOtpItem({ issuer: 'Game', otpType: 'steam' })
    ]
  })
  await press('Settings')
  await press('Export')
  return device
}

async function confirmExport(): Promise<void> {
  await press(/^Export \d/)
  await press('Export anyway')
}

it('saves a URI list with the HOTP counter', async () => {
  const device = await openExport()

  await confirmExport()
  await screen.findByText('2 items exported')

  expect(
    Buffer.from(device.files.getSavedFiles()[0]!.bytes).toString()
  ).toMatch(/^otpauth:\/\/hotp\/Bank.*counter=7$/m)
})

it('saves nothing when the identity check is cancelled', async () => {
  const device = await openExport()
  device.biometrics.setOutcome('cancelled')

  await confirmExport()

  expect(device.files.getSavedFiles()).toEqual([])
})

it('names an item that the format cannot hold', async () => {
  await openExport()

  await press(/Transfer QR codes/, 'radio')

  expect(
    await screen.findByText(/Google Authenticator has no Steam codes/)
  ).toBeOnTheScreen()
})

it('shows transfer QR codes', async () => {
  await openExport()
  await press(/Transfer QR codes/, 'radio')

  await confirmExport()

  expect(
    await screen.findByRole('img', { name: 'Code 1 of 1' })
  ).toBeOnTheScreen()
})
