import { expect } from '@playwright/test'
import { openPreview, test } from './previewPage'

test('opens the sample vault in one click', async ({ preview }) => {
  await preview.pressInPanel('Load sample vault')

  await expect(
    preview.phone.getByRole('button', { name: /^GitHub, / })
  ).toBeVisible()
})

test('gives each device name its own vault', async ({ preview, context }) => {
  await preview.pressInPanel('Load sample vault')
  await expect(preview.phone.getByRole('tab', { name: 'Codes' })).toBeVisible()

  const secondDevice = await openPreview(await context.newPage(), 'second')

  await expect(secondDevice.phone.getByText('Create my vault')).toBeVisible()
})
