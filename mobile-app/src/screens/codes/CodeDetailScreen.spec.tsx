import { screen } from '@testing-library/react-native'
import {
  buildOtpItem,
  type OtpItemFields
} from '../../../../dev/sample-vault/sampleItems'
import type { VaultSeed } from '../../../../dev/sample-vault/seedVault'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const FORMATTED_SECRET = 'JBSW Y3DP EHPK 3PXP'

async function openDetail(
  fields: OtpItemFields = {},
  settings?: VaultSeed['settings']
) {
  const device = await launchUnlockedApp({
    items: [buildOtpItem(fields)],
    settings
  })
  await press('Details of Demo')
  return device
}

describe('the setup key', () => {
  it('is masked until it is revealed', async () => {
    await openDetail()
    expect(screen.queryByText(FORMATTED_SECRET)).toBeNull()

    await press('Show Setup key')

    expect(screen.getByText(FORMATTED_SECRET)).toBeOnTheScreen()
  })

  it('stays masked when the biometric check is cancelled', async () => {
    const device = await openDetail({}, { revealNeedsBiometric: true })
    device.biometrics.setOutcome('cancelled')

    await press('Show Setup key')

    expect(screen.queryByText(FORMATTED_SECRET)).toBeNull()
  })

  it('stays masked in the edit form when the biometric check is cancelled', async () => {
    const device = await openDetail({}, { revealNeedsBiometric: true })
    device.biometrics.setOutcome('cancelled')
    await press('Edit')

    await press('Show Setup key')

    expect(screen.getByLabelText('Setup key')).toHaveProp(
      'secureTextEntry',
      true
    )
  })
})

describe('export as a QR code', () => {
  it('shows the code after a biometric check', async () => {
    await openDetail()

    await press('Export as QR code')

    expect(screen.getByLabelText('QR code for Demo')).toBeOnTheScreen()
  })

  it('shows nothing when the check is cancelled, even with the reveal setting off', async () => {
    const device = await openDetail()
    device.biometrics.setOutcome('cancelled')

    await press('Export as QR code')

    expect(screen.queryByLabelText('QR code for Demo')).toBeNull()
  })

  it('closes when the app enters the background', async () => {
    const device = await openDetail()
    await press('Export as QR code')

    await suspendApp(device, 1000)

    expect(screen.queryByLabelText('QR code for Demo')).toBeNull()
  })
})

describe('editing', () => {
  it('renames an entry that has unusual settings', async () => {
    await openDetail({ secret: 'JBSWY3DP', digits: 10, period: 300 })
    await press('Edit')

    await fill('Service', 'Renamed')
    await press('Save')

    expect(
      await screen.findByRole('heading', { name: 'Renamed' })
    ).toBeOnTheScreen()
    expect(screen.getByText('300 seconds')).toBeOnTheScreen()
  })

  it('shows the replacement entry after an HOTP counter is lowered', async () => {
    await openDetail({
      otpType: 'hotp',
      secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
      counter: 9
    })
    await press('Edit')
    await press('Advanced')

    await fill('Counter', '1')
    await press('Save')

    expect(await screen.findByText('287 082')).toBeOnTheScreen()
  })

  it('keeps the text when saving fails', async () => {
    const device = await openDetail()
    await press('Edit')
    await fill('Notes', 'Recovery phone ends in 42')
    device.database.fillDisk()

    await press('Save')

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
    expect(
      screen.getByDisplayValue('Recovery phone ends in 42')
    ).toBeOnTheScreen()
  })

  it('saves a change that was typed before an auto-lock', async () => {
    const device = await openDetail()
    await press('Edit')
    await fill('Service', 'Renamed')
    await suspendApp(device, 60_000)

    await press('Save')

    expect(
      await screen.findByRole('heading', { name: 'Renamed' })
    ).toBeOnTheScreen()
  })
})
