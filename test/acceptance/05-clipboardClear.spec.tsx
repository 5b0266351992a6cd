import { buildOtpItem } from '../../dev/sample-vault/sampleItems'
import { readCode } from '../support/codeRows'
import { launchUnlockedApp } from '../support/renderApp'
import { press } from '../support/userActions'

/** Starts with clearing off, so that only the choice in the settings can empty the clipboard. */
async function copyCodeWithClearAfter30Seconds() {
  const device = await launchUnlockedApp({
    items: [buildOtpItem()],
    settings: { clipboardClearSec: 0 }
  })
  await press('Settings')
  await press('Security')
  await press(/^Clear clipboard/)
  await press('30 seconds', 'radio')
  await press('Back')
  await press('Back')

  await press(/^Demo, ann/)
  return device
}

it('still holds the code after 29 seconds', async () => {
  const device = await copyCodeWithClearAfter30Seconds()
  const code = await readCode('Demo')

  device.clock.advance(29_000)

  expect(device.clipboard.getText()).toBe(code)
})

it('is empty after 31 seconds', async () => {
  const device = await copyCodeWithClearAfter30Seconds()
  expect(device.clipboard.getText()).toMatch(/^\d{6}$/)

  device.clock.advance(31_000)

  expect(device.clipboard.getText()).toBe('')
})
