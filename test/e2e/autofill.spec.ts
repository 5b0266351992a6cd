import { expect } from '@playwright/test'
import { test, type Preview } from './previewPage'

async function sendRequest(preview: Preview, requestLabel: string) {
  await preview.pressInPanel(requestLabel)
  await preview.pressInPanel('Approve')
}

test.beforeEach(async ({ preview }) => {
  await preview.pressInPanel('Load sample vault')
  await preview.phone.getByRole('tab', { name: 'Codes' }).waitFor()
})

test('fills a login for the site in the panel', async ({ preview }) => {
  await sendRequest(preview, 'Fill a login')

  await preview.pressInApp(/^GitHub/)
  await preview.pressInApp('Just fill')

  await expect(preview.panel).toContainText('The site received ann-codes and')
})

test('shows a passkey from the sheet in the running app', async ({
  preview
}) => {
  await preview.panel.getByLabel('Site address').fill('https://example.com')
  await sendRequest(preview, 'Create a passkey')
  await preview.pressInApp('Create passkey')

  await preview.pressInApp('Open Sixfold')
  await preview.phone.getByRole('tab', { name: 'Passkeys' }).click()

  await expect(
    preview.phone.getByRole('button', { name: /^example\.com/ })
  ).toBeVisible()
})
