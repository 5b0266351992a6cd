import { expect } from '@playwright/test'
import { test, type Preview } from './previewPage'

const PREFIX = 'otpauth-migration://offline?data='
const TRANSFER_URIS = [
  'CikKFMTqIbs2W77q9fLGVIg%2BVtEeQ8ROEgV1c2VyMhoEQWNtZSABKAEwAhABGAMgAg%3D%3D',
  'CikKFFupPJ2wz%2Fk%2FUrUh10IOQ%2FbtonhPEgV1c2VyMBoEQWNtZSABKAEwAhABGAM%3D',
  'CikKFL%2BLRTDY0kbddKxToTRxu6F5Qd%2F3EgV1c2VyMRoEQWNtZSABKAEwAhABGAMgAQ%3D%3D'
].map((data) => PREFIX + data)

async function openImport({ phone, pressInApp, pressInPanel }: Preview) {
  await pressInApp('Create my vault')
  await phone
    .getByRole('radio', { name: /^Face ID/ })
    .last()
    .click()
  await pressInApp('Continue')
  await pressInPanel('Approve')
  await pressInApp('Import')
}

test('transfer QR images are scanned in any order and imported', async ({
  preview
}) => {
  const { phone, pressInApp } = preview
  await openImport(preview)

  await pressInApp('Scan transfer codes')
  for (const [index, uri] of TRANSFER_URIS.entries()) {
    if (index > 0)
      await expect(phone.getByText(`${index} of 3 scanned`)).toBeVisible()
    await preview.uploadQrImage('Show image', uri)
  }
  await pressInApp('Import 3 accounts')
  await pressInApp('Done')

  await expect(
    phone.getByRole('button', { name: /^Acme, user\d/ })
  ).toHaveCount(3)
})

test('a CSV file that a spreadsheet has saved is imported', async ({
  preview
}) => {
  const { phone, panel, pressInApp } = preview
  const csv =
    '\ufeffMy codes;;\r\nNAME;LOGIN_URI;LOGIN_TOTP\r\n;;\r\nAcme;;JBSWY3DPEHPK3PXP\r\n'
  await openImport(preview)

  await pressInApp('Choose a file')
  await panel.getByLabel('Choose file').setInputFiles({
    name: 'codes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv)
  })
  await pressInApp('Import 1 account')
  await pressInApp('Done')

  await expect(phone.getByRole('button', { name: /^Acme, / })).toBeVisible()
})
