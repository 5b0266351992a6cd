import { act, screen } from '@testing-library/react-native'
import {
  buildOtpItem,
  SAMPLE_OTP_URI
} from '../../../../dev/sample-vault/sampleItems'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const AUTO_LOCK_MS = 60_000

async function scanCode(
  device: SimulatedDevice,
  text: string,
  buttonName = 'Scan'
) {
  device.qrScanner.showCode(text)
  await press(buttonName)
}

async function expectEmptyVault() {
  await press('Back')
  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen()
}

describe('the scanner', () => {
  it.each([
    ['https://example.com', /isn’t a two-factor setup code/],
    ['otpauth://totp/Demo?secret=ABC!', /isn’t valid Base32/],
    [`${SAMPLE_OTP_URI}&digits=600`, /can’t have “600” digits/]
  ])(
    'names what is wrong with %s and saves nothing',
    async (text, expectedMessage) => {
      await scanCode(await launchUnlockedApp(), text)

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
      await expectEmptyVault()
    }
  )

  it('saves unusual settings after confirmation', async () => {
    await scanCode(await launchUnlockedApp(), `${SAMPLE_OTP_URI}&digits=10`)

    await press('Add anyway')

    expect(await screen.findByText(/^\d{3} \d{3} \d{4}$/)).toBeOnTheScreen()
  })

  it('saves nothing when unusual settings are declined', async () => {
    await scanCode(await launchUnlockedApp(), `${SAMPLE_OTP_URI}&digits=10`)

    await press('Cancel')

    await expectEmptyVault()
  })

  it('skips a duplicate', async () => {
    const device = await launchUnlockedApp({ items: [buildOtpItem()] })
    await scanCode(device, SAMPLE_OTP_URI, 'Add an account')

    await press('Skip')

    expect(await screen.findByText('All 1')).toBeOnTheScreen()
  })

  it('keeps both copies of a duplicate', async () => {
    const device = await launchUnlockedApp({ items: [buildOtpItem()] })
    await scanCode(device, SAMPLE_OTP_URI, 'Add an account')

    await press('Keep both')
    await press('Done')

    expect(await screen.findByText('All 2')).toBeOnTheScreen()
  })

  it('requires a name for a code that has none', async () => {
    await scanCode(
      await launchUnlockedApp(),
      'otpauth://totp/?secret=JBSWY3DPEHPK3PXP'
    )

    await press('Save')

    expect(
      await screen.findByText(/Enter a service or an account/)
    ).toBeOnTheScreen()
  })

  it('reports a full disk', async () => {
    const device = await launchUnlockedApp()
    device.database.fillDisk()

    await scanCode(device, SAMPLE_OTP_URI)

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
    await expectEmptyVault()
  })

  it('offers the system settings and the form when the camera is denied', async () => {
    const device = await launchUnlockedApp()
    device.qrScanner.setCamera('denied')
    const openAppSettings = jest.spyOn(device.services.links, 'openAppSettings')

    await press('Scan')
    await press('Open settings')

    expect(openAppSettings).toHaveBeenCalledTimes(1)
    expect(screen.getByLabelText('Setup key')).toBeOnTheScreen()
  })
})

describe('a photo', () => {
  it('adds the account of its QR code', async () => {
    const device = await launchUnlockedApp()
    device.qrScanner.photoPicker.answer({
      status: 'success',
      text: SAMPLE_OTP_URI
    })

    await press('Scan')
    await press('From a photo')

    expect(await screen.findByText('Account added')).toBeOnTheScreen()
  })

  it('says when it has no QR code', async () => {
    const device = await launchUnlockedApp()
    device.qrScanner.photoPicker.answer({ status: 'noCode' })

    await press('Scan')
    await press('From a photo')

    expect(await screen.findByText(/no readable QR code/)).toBeOnTheScreen()
  })

  it('survives an auto-lock while the picker is open', async () => {
    const device = await launchUnlockedApp()
    await press('Scan')
    await press('From a photo')
    await suspendApp(device, AUTO_LOCK_MS)

    await act(async () =>
      device.qrScanner.photoPicker.answer({
        status: 'success',
        text: SAMPLE_OTP_URI
      })
    )

    expect(await screen.findByDisplayValue('Demo')).toBeOnTheScreen()
  })
})

describe('a link', () => {
  it('is added from the clipboard', async () => {
    const device = await launchUnlockedApp()
    device.clipboard.setText(SAMPLE_OTP_URI)

    await press('Scan')
    await press('Paste a link')

    expect(await screen.findByText('Account added')).toBeOnTheScreen()
  })

  it('fills the form when it is pasted as the key', async () => {
    await launchUnlockedApp()
    await press('Enter a setup key')

    await fill('Setup key', SAMPLE_OTP_URI)

    expect(screen.getByLabelText('Service')).toHaveDisplayValue('Demo')
    expect(screen.getByLabelText('Setup key')).toHaveDisplayValue(
      'JBSWY3DPEHPK3PXP'
    )
  })

  it('is not saved by being opened', async () => {
    const device = await launchUnlockedApp()

    await act(async () => device.links.sendUrl(SAMPLE_OTP_URI))
    await press('Back')
    await press('Discard')

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen()
  })

  it('is saved from the form that it opens', async () => {
    const device = await launchUnlockedApp()

    await act(async () => device.links.sendUrl(SAMPLE_OTP_URI))
    await press('Save')

    expect(await screen.findByText('Account added')).toBeOnTheScreen()
  })
})

describe('the manual form', () => {
  it('keeps the text when the user declines to discard it', async () => {
    await launchUnlockedApp()
    await press('Enter a setup key')
    await fill('Service', 'Demo')

    await press('Back')
    await press('Keep editing')

    expect(screen.getByLabelText('Service')).toHaveDisplayValue('Demo')
  })

  it('survives an auto-lock', async () => {
    const device = await launchUnlockedApp()
    await press('Enter a setup key')
    await fill('Setup key', 'JBSWY3DP')

    await suspendApp(device, AUTO_LOCK_MS)

    expect(await screen.findByDisplayValue('JBSWY3DP')).toBeOnTheScreen()
    expect(device.biometrics.getPromptCount()).toBe(2)
  })

  it('opens the advanced card to show an error in it', async () => {
    await launchUnlockedApp()
    await press('Enter a setup key')
    await press('Advanced')
    await fill('Period in seconds', '600')
    await press('Advanced')

    await press('Save')

    expect(
      await screen.findByText('Enter a period from 15 to 120 seconds.')
    ).toBeOnTheScreen()
  })
})
