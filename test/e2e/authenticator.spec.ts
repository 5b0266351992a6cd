import { expect } from '@playwright/test'
import { URI } from 'otpauth'
import { type Preview, test } from './previewPage'

const OTP_URI = 'otpauth://totp/Demo:ann?secret=JBSWY3DPEHPK3PXP&issuer=Demo'
const MASTER_PASSWORD = 'velvet canyon biscuit tram'
const FIXED_TIME = Date.UTC(2027, 0, 12, 9, 41)

const expectedCode = URI.parse(OTP_URI).generate({ timestamp: FIXED_TIME })
const expectedCodeText = `${expectedCode.slice(0, 3)} ${expectedCode.slice(3)}`

const getCodeRow = ({ phone }: Preview) =>
  phone.getByRole('button', { name: /^Demo, ann/ })

async function createVault({ phone, pressInApp, pressInPanel }: Preview) {
  await pressInApp('Create my vault')
  await pressInApp('Continue')
  await phone
    .getByLabel('Master password', { exact: true })
    .fill(MASTER_PASSWORD)
  await phone.getByLabel('Type it again', { exact: true }).fill(MASTER_PASSWORD)
  await pressInApp('Create vault')
  await pressInPanel('Approve')
}

test.beforeEach(({ page }) => page.clock.setFixedTime(FIXED_TIME))

test('a new user creates a vault, scans, copies, locks, restarts and unlocks', async ({
  preview
}) => {
  const { page, phone, panel, pressInApp, pressInPanel } = preview
  await createVault(preview)

  await test.step('scan a QR image', async () => {
    await pressInApp('Scan')
    await preview.uploadQrImage('Show image', OTP_URI)
    await pressInApp('Done')
    await expect(getCodeRow(preview)).toContainText(expectedCodeText)
  })

  await test.step('copy the code', async () => {
    await getCodeRow(preview).click()
    await expect(panel.getByLabel('Clipboard content')).toHaveText(expectedCode)
  })

  await test.step('lock', async () => {
    await pressInApp('Lock')
    await expect(phone.getByText('Sixfold is locked')).toBeVisible()
    await expect(phone.locator('body')).not.toContainText('Demo')
  })

  await test.step('restart and unlock with biometrics', async () => {
    await page.reload()
    await pressInPanel('Approve')
    await expect(getCodeRow(preview)).toContainText(expectedCodeText)
  })

  await test.step('restart and unlock with the master password', async () => {
    await pressInPanel('Restart app')
    await pressInPanel('Cancel')
    await phone
      .getByLabel('Master password', { exact: true })
      .fill(MASTER_PASSWORD)
    await pressInApp('Unlock')
    await expect(getCodeRow(preview)).toContainText(expectedCodeText)
  })
})

test('adds an account from a photo', async ({ preview }) => {
  await createVault(preview)

  await preview.pressInApp('Scan')
  await preview.pressInApp('From a photo')
  await preview.uploadQrImage('Choose photo', OTP_URI)

  await expect(preview.phone.getByText('Account added')).toBeVisible()
})

test('rejects a QR code that is no otpauth URI', async ({ preview }) => {
  await createVault(preview)

  await preview.pressInApp('Scan')
  await preview.uploadQrImage('Show image', 'https://example.com/menu')

  await expect(preview.phone.getByText('Nothing was added')).toBeVisible()
})
