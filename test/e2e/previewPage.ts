import {
  test as baseTest,
  expect,
  type FrameLocator,
  type Locator,
  type Page
} from '@playwright/test'
import { toBuffer } from 'qrcode'

export interface Preview {
  page: Page
  /** The app. */
  phone: FrameLocator
  /** The controls that play the phone. */
  panel: Locator
  pressInApp(name: string | RegExp): Promise<void>
  pressInPanel(name: string): Promise<void>
  /** Encodes `text` as a PNG image, and gives it to the panel's file input of this label. */
  uploadQrImage(
    inputLabel: 'Show image' | 'Choose photo',
    text: string
  ): Promise<void>
}

/** `deviceName` selects a simulated phone, so that two pages can be two devices. */
export async function openPreview(
  page: Page,
  deviceName = 'default'
): Promise<Preview> {
  await page.goto(`/?device=${deviceName}`)
  const phone = page.frameLocator('iframe')
  const panel = page.getByRole('complementary', { name: 'Phone controls' })
  return {
    page,
    phone,
    panel,
    pressInApp: (name) =>
      phone.getByRole('button', { name, exact: true }).click(),
    pressInPanel: (name) =>
      panel.getByRole('button', { name, exact: true }).click(),
    async uploadQrImage(inputLabel, text) {
      const buffer = await toBuffer(text, { scale: 6 })
      await panel
        .getByLabel(inputLabel)
        .setInputFiles({ name: 'qr.png', mimeType: 'image/png', buffer })
    }
  }
}

/** `preview` opens on a first launch, and fails the test on any console error or uncaught exception. */
export const test = baseTest.extend<{ preview: Preview }>({
  async preview({ page }, provide) {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(String(error)))
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text())
    })
    await provide(await openPreview(page))
    expect(errors).toEqual([])
  }
})
