import { expect, test, type BrowserContext } from '@playwright/test'
import { WebSocket } from 'ws'
import { startBackend, type Backend } from '../../dev/backend/startBackend'
import { openPreview, type Preview } from './previewPage'

const EMAIL = 'ann@example.com'
const MASTER_PASSWORD = 'velvet canyon biscuit tram'
/** Includes a first compilation of the server. */
const START_TIMEOUT_MS = 15 * 60_000
/** Includes the minute between two sign-in codes. */
const TEST_TIMEOUT_MS = 360_000

let backend: Backend

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS)
  backend = await startBackend()
})

test.afterAll(() => backend.stop())

/** The preview's proxy has fixed ports, and this backend has free ones. */
async function routeToBackend(context: BrowserContext) {
  const replaceOrigin = (url: string, origin: string) =>
    origin + new URL(url).pathname

  await context.route('**/api/v1/**', (route, request) =>
    route.continue({ url: replaceOrigin(request.url(), backend.url) })
  )
  await context.route('**/receipts', (route, request) =>
    route.continue({ url: replaceOrigin(request.url(), backend.stores.url) })
  )
  await context.routeWebSocket('**/sync/subscribe', (route) => {
    const socket = new WebSocket(replaceOrigin(route.url(), backend.url))
    const opened = new Promise((resolve) => socket.once('open', resolve))
    route.onMessage((message) => void opened.then(() => socket.send(message)))
    route.onClose(() => void opened.then(() => socket.close()))
    socket.on('message', (message: Buffer) => route.send(message.toString()))
    socket.on('close', (code) => void route.close({ code }))
  })
}

const fillField = ({ phone }: Preview, label: string, text: string) =>
  phone.getByRole('textbox', { name: label, exact: true }).fill(text)

const expectStatus = ({ phone }: Preview, title: string) =>
  expect(phone.getByRole('heading', { name: title })).toBeVisible()

async function chooseProtection(preview: Preview) {
  const { phone, pressInApp, pressInPanel } = preview
  await expect(
    phone.getByRole('heading', { name: 'Protect your vault' })
  ).toBeVisible()
  await pressInApp('Continue')
  await phone
    .getByLabel('Master password', { exact: true })
    .fill(MASTER_PASSWORD)
  await phone.getByLabel('Type it again', { exact: true }).fill(MASTER_PASSWORD)
  await pressInApp('Create vault')
  await pressInPanel('Approve')
}

async function openNotes({ phone }: Preview) {
  await phone.getByRole('tab', { name: 'Notes' }).click()
}

async function addNote(preview: Preview, title: string) {
  await openNotes(preview)
  await preview.pressInApp(/^(Write|Add) a note$/)
  await fillField(preview, 'Title', title)
  await fillField(preview, 'Text', `The text of ${title}`)
  await preview.pressInApp('Save')
  await expect(
    preview.phone.getByRole('heading', { name: title })
  ).toBeVisible()
  await preview.pressInApp('Back')
}

async function openSync({ pressInApp }: Preview) {
  await pressInApp('Settings')
  await pressInApp(/^Sync/)
}

async function goBack({ pressInApp }: Preview, screenCount: number) {
  for (let index = 0; index < screenCount; index += 1) await pressInApp('Back')
}

const leaveSync = (preview: Preview) => goBack(preview, 2)

/** Returns the key that the screen shows. */
async function confirmSyncKey(preview: Preview, submitLabel: string) {
  await preview.phone.getByRole('button', { name: 'I’ve saved it' }).waitFor()
  const keyText = await preview.phone
    .getByLabel(/^Sync key: /)
    .last()
    .innerText()
  await preview.pressInApp('I’ve saved it')
  await fillField(preview, 'Last four characters', keyText.slice(-4))
  await preview.pressInApp(submitLabel)
  return keyText
}

async function importAccounts(
  { phone, panel, pressInApp }: Preview,
  accountCount: number
) {
  const uris = Array.from(
    { length: accountCount },
    (_, index) =>
      `otpauth://totp/Service%20${index}:user${index}?secret=JBSWY3DPEHPK3PXP`
  )
  await phone.getByRole('tab', { name: 'Codes' }).click()
  await pressInApp('Import')
  await pressInApp('Choose a file')
  await panel.getByLabel('Choose file').setInputFiles({
    name: 'codes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(uris.join('\n'))
  })
  await pressInApp(`Import ${accountCount} accounts`)
  await pressInApp('Done')
}

async function expectCodeCount({ phone }: Preview, count: number) {
  await phone.getByRole('tab', { name: 'Codes' }).click()
  await expect(phone.getByText(`All ${count}`)).toBeVisible()
}

async function openTravelMode({ pressInApp }: Preview) {
  await pressInApp('Settings')
  await pressInApp(/^Security\s*Unlock/)
  await pressInApp(/^Travel mode/)
}

async function confirmMasterPassword({ phone, pressInApp }: Preview) {
  await phone
    .getByLabel('Master password', { exact: true })
    .fill(MASTER_PASSWORD)
  await pressInApp('Confirm')
}

async function signIn(preview: Preview) {
  await fillField(preview, 'Email address', EMAIL)
  // The server sends an address one code a minute.
  await expect(async () => {
    await preview.pressInApp('Email me a code')
    await expect(preview.phone.getByText('Check your email')).toBeVisible({
      timeout: 3000
    })
  }).toPass({ timeout: 90_000 })
  await fillField(
    preview,
    'Six-digit code',
    backend.mailbox.getLatestCode(EMAIL)
  )
}

const expectNoteCount = ({ phone }: Preview, title: string, count: number) =>
  expect(
    phone.getByRole('button', { name: new RegExp(`^${title}`) })
  ).toHaveCount(count)

test('two devices buy premium, pair, sync and travel, and a third restores', async ({
  context
}) => {
  test.setTimeout(TEST_TIMEOUT_MS)
  await routeToBackend(context)
  const first = await openPreview(await context.newPage(), 'first')
  const second = await openPreview(await context.newPage(), 'second')

  await test.step('each device creates a vault with the same note', async () => {
    for (const preview of [first, second]) {
      await preview.pressInApp('Create my vault')
      await chooseProtection(preview)
      await addNote(preview, 'Door code')
    }
  })

  await test.step('each device buys premium', async () => {
    for (const preview of [first, second]) {
      await openSync(preview)
      await preview.pressInApp('Turn on sync')
      await preview.pressInApp('Continue')
      await preview.pressInApp('Turn on sync')
    }
  })

  const syncKey =
    await test.step('the first device signs in and creates the key', async () => {
      await signIn(first)
      const keyText = await confirmSyncKey(first, 'Start syncing')
      await expectStatus(first, 'Up to date')
      await leaveSync(first)
      return keyText
    })

  await test.step('the second device signs in and pairs', async () => {
    await signIn(second)
    await fillField(second, 'Sync key', syncKey)
    await second.pressInApp('Continue')
    await second.pressInApp('Combine and sync')
    await expectStatus(second, 'Up to date')
    await leaveSync(second)
    await expectNoteCount(second, 'Door code', 1)
  })

  await test.step('a note from airplane mode is queued, then arrives over the socket', async () => {
    await first.pressInPanel('Turn on airplane mode')
    await addNote(first, 'Boarding pass')
    await openSync(first)
    await expectStatus(first, 'Waiting for a connection')

    await first.pressInPanel('Turn off airplane mode')
    await expectStatus(first, 'Up to date')
    await expectNoteCount(second, 'Boarding pass', 1)
  })

  await test.step('200 imported accounts reach the other device', async () => {
    await leaveSync(first)
    await importAccounts(first, 200)
    await expectCodeCount(second, 200)
  })

  await test.step('travel mode removes them from one device only, and returns them', async () => {
    await openTravelMode(first)
    await first.pressInApp('Turn on travel mode')
    await first.phone.getByText('Ready to travel?').waitFor()
    await first.pressInApp('Turn on travel mode')
    await confirmMasterPassword(first)
    await expectStatus(first, 'Travel mode is on')
    await goBack(first, 3)
    await expectStatus(first, 'No accounts yet')
    await expectCodeCount(second, 200)

    await openTravelMode(first)
    await first.pressInApp('Turn off travel mode')
    await confirmMasterPassword(first)
    await first.phone.getByText('Travel mode is off.').waitFor()
    await goBack(first, 3)
    await expectCodeCount(first, 200)
  })

  await test.step('a new phone restores from the address and the key', async () => {
    const third = await openPreview(await context.newPage(), 'third')
    await third.pressInApp('I already have a vault')
    await third.pressInApp(/^Restore from sync/)
    await fillField(third, 'Email address', EMAIL)
    await fillField(third, 'Sync key', syncKey)
    await third.pressInApp('Continue')
    await chooseProtection(third)
    await expectCodeCount(third, 200)
  })

  await test.step('replacing the key shuts out a lost phone', async () => {
    await openSync(first)
    await first.pressInApp(/^Sync key/)
    await first.pressInPanel('Approve')
    await first.pressInApp(/^Replace sync key/)
    await first.pressInApp('Create a new key')
    await confirmSyncKey(first, 'Replace sync key')

    await openSync(second)
    await expectStatus(second, 'Enter your new sync key')
  })
})
