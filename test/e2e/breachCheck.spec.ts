import { expect } from '@playwright/test'
import { startBackend, type Backend } from '../../dev/backend/startBackend'
import { test } from './previewPage'

/** Includes a first compilation of the server. */
const START_TIMEOUT_MS = 15 * 60_000

let backend: Backend

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS)
  backend = await startBackend()
})

test.afterAll(() => backend.stop())

test('the server’s dataset flags "password123", and the score drops by 10', async ({
  preview: { page, phone, pressInApp, pressInPanel }
}) => {
  // The preview's proxy has a fixed port, and this backend has a free one.
  await page.route('**/api/v1/breach/range', (route) =>
    route.continue({ url: `${backend.url}/api/v1/breach/range` })
  )
  // In the sample vault, Dropbox has that password.
  await pressInPanel('Load sample vault')
  await pressInApp('Security centre')
  await expect(phone.getByLabel('Security score: 80 out of 100')).toBeVisible()

  await pressInApp('Check now')

  await expect(phone.getByLabel('Security score: 70 out of 100')).toBeVisible()
  await pressInApp('Back')
  await phone.getByRole('tab', { name: 'Logins' }).click()
  await expect(phone.getByRole('button', { name: /^Dropbox/ })).toContainText(
    'Breached'
  )
})
