import { exportMigrationUris } from '@sixfold/vault-core/exporters/googleMigration'
import { act, screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import { seedPremium } from '../../../../dev/sample-vault/seedPremium'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import { buildAegisExport } from '../../../../test/fixtures/import/encryptedExports'
import {
  OTP_URI,
  PASSWORD,
  SECRET
} from '../../../../test/fixtures/import/fixtureEncoding'
import {
  BITWARDEN_DOCUMENT,
  MIGRATION_URI
} from '../../../../test/fixtures/import/plainExports'
import { findCodeRow } from '../../../../test/support/codeRows'
import { nodeCrypto } from '../../../../test/support/nodeCrypto'
import {
  createDeviceWithVault,
  launchApp,
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { reopenVault } from '../../../../test/support/testVault'
import { fill, press } from '../../../../test/support/userActions'

const LOCKING_DURATION_MS = 120_000

async function openFilePicker(): Promise<void> {
  await press('Settings')
  await press('Import')
  await press('Choose a file')
}

async function answerPicker(
  device: SimulatedDevice,
  content: string | Uint8Array
): Promise<void> {
  await act(async () =>
    device.files.picker.answer({
      name: 'export.dat',
      bytes: Buffer.from(content)
    })
  )
}

async function importFile(
  device: SimulatedDevice,
  content: string | Uint8Array
): Promise<void> {
  await openFilePicker()
  await answerPicker(device, content)
}

async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

describe('a file', () => {
  it('is saved, and the codes list shows it', async () => {
    await importFile(await launchUnlockedApp(), OTP_URI)

    await press('Import 1 account')
    await screen.findByText('1 item imported')
    await press('Done')

    expect(await findCodeRow('Acme')).toBeOnTheScreen()
  })

  it('ends with a reminder to delete a plaintext export', async () => {
    await importFile(await launchUnlockedApp(), OTP_URI)

    await press('Import 1 account')

    await expectText('Now delete the export')
  })

  it('has its duplicate listed and not selected', async () => {
    const items = [
      buildOtpItem({ issuer: 'Acme', label: 'ann', secret: SECRET })
    ]

    await importFile(await launchUnlockedApp({ items }), OTP_URI)

    expect(
      await screen.findByRole('checkbox', { name: /Duplicate/ })
    ).not.toBeChecked()
  })

  it('has its unusual code saved only once it is selected', async () => {
    await importFile(await launchUnlockedApp(), `${OTP_URI}&period=10`)
    expect(
      await screen.findByRole('button', { name: 'Import 0 accounts' })
    ).toBeDisabled()

    await press(/Changes every 10 seconds/, 'checkbox')

    expect(
      screen.getByRole('button', { name: 'Import 1 account' })
    ).toBeEnabled()
  })

  it('shows why a row cannot be imported', async () => {
    await importFile(await launchUnlockedApp(), `${OTP_URI}&algorithm=MD5`)

    await expectText('Uses MD5, which Sixfold doesn’t support')
  })

  it('opens with the right password after a wrong one', async () => {
    await importFile(await launchUnlockedApp(), buildAegisExport())
    await fill('File password', 'wrong')
    await press('Open file')
    await screen.findByText('That password doesn’t open this file.')

    await fill('File password', PASSWORD)
    await press('Open file')

    await expectText('Aegis · 1 item')
  })

  it('is read again when the user changes the source', async () => {
    await importFile(await launchUnlockedApp(), OTP_URI)
    await screen.findByText('Review import')

    await press(/Change/)
    await press('Ente Auth', 'radio')

    await expectText('Ente Auth · 1 item')
  })

  it('can be replaced from its error screen', async () => {
    const device = await launchUnlockedApp()
    await importFile(device, '{"version": 1, "he')
    await screen.findByText(/damaged or incomplete/)

    await press('Choose another file')
    await answerPicker(device, OTP_URI)

    await expectText('Review import')
  })

  it('survives an auto-lock during the picker', async () => {
    const device = await launchUnlockedApp()
    await openFilePicker()

    await suspendApp(device, LOCKING_DURATION_MS)
    await answerPicker(device, OTP_URI)

    await expectText('Review import')
  })

  it('survives an auto-lock at its password', async () => {
    const device = await launchUnlockedApp()
    await importFile(device, buildAegisExport())
    await screen.findByLabelText('File password')

    await suspendApp(device, LOCKING_DURATION_MS)

    expect(await screen.findByLabelText('File password')).toBeOnTheScreen()
  })

  it('is discarded when the user leaves its screen', async () => {
    const device = await launchUnlockedApp()
    await importFile(device, OTP_URI)
    await screen.findByText('Review import')

    await press('Back')
    await suspendApp(device, LOCKING_DURATION_MS)

    await expectText('No accounts yet')
  })
})

describe('a password manager export', () => {
  it('gives a free user its code, and says to keep the file', async () => {
    await importFile(
      await launchUnlockedApp(),
      JSON.stringify(BITWARDEN_DOCUMENT)
    )

    await press('Import 1 item')

    await expectText('Keep the export somewhere safe')
  })

  it('gives a premium user its login, linked to its code', async () => {
    const device = await createDeviceWithVault()
    await seedPremium(device)
    await launchApp(device)
    await importFile(device, JSON.stringify(BITWARDEN_DOCUMENT))

    await press('Import 2 items')
    await screen.findByText('2 items imported')

    const { items } = await reopenVault(device)
    expect(items.listItems('login')).toMatchObject([
      { otpEntryId: items.listItems('otp')[0]?.id }
    ])
  })
})

describe('transfer codes', () => {
  const entries = Array.from({ length: 21 }, (_, index) => ({
    ...buildOtpItem({ label: `user${index}` }).content,
    id: '',
    updatedAt: 0,
    counter: 0,
    usedCodeIds: []
  }))
  const uris = exportMigrationUris(nodeCrypto, entries)

  async function scanFirstCode(): Promise<SimulatedDevice> {
    const device = await launchUnlockedApp()
    await press('Scan')
    await act(async () => device.qrScanner.showCode(uris[2]!))
    await screen.findByText('1 of 3 scanned')
    return device
  }

  it('are collected in any order, starting from the ordinary scanner', async () => {
    const device = await scanFirstCode()

    await act(async () => device.qrScanner.showCode(uris[0]!))
    await screen.findByText('2 of 3 scanned')
    await act(async () => device.qrScanner.showCode(uris[1]!))

    await expectText('Import 21 accounts')
  })

  it('of another export are refused', async () => {
    const device = await scanFirstCode()

    await act(async () => device.qrScanner.showCode(MIGRATION_URI))

    await expectText(/belongs to a different export/)
  })

  it('that are missing are reported', async () => {
    await scanFirstCode()

    await press('Continue without the rest')

    await expectText('2 QR codes of this export are missing')
  })

  it('open the preview from a link', async () => {
    const device = await launchUnlockedApp()

    await act(async () => device.links.sendUrl(MIGRATION_URI))

    await expectText('Import 1 account')
  })
})
