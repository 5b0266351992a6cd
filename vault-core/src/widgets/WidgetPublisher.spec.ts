import {
  buildTestOtpItem,
  createTestVault,
  getSession,
  reopenVault
} from '../../../test/support/testVault'
import type { RawOtpAccount } from '../otp/otpAccount'
import { createVault } from '../unlock/createVault'
import {
  addItem,
  addItems,
  editItems,
  trashItem
} from '../vault/itemOperations'
import { VAULT_SETTINGS } from '../vault/settings'
import type { VaultSession } from '../vault/VaultSession'
import type { WidgetHost } from './widgetHost'
import { WidgetPublisher } from './WidgetPublisher'
import {
  areWidgetsEnabled,
  disableWidgets,
  MAX_WIDGET_ENTRY_COUNT,
  saveWidgetsEnabled
} from './widgetSettings'

/** The secret of RFC 6238, "12345678901234567890". */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
const ACME_PAYLOAD =
  'sixfold-pinned-codes/1\ntotp\tSHA1\t6\t30\tMTIzNDU2Nzg5MDEyMzQ1Njc4OTA=\tAcme'

const buildPinnedItem = (account: RawOtpAccount = {}) =>
  buildTestOtpItem(
    { secret: RFC_SECRET, ...account },
    { pinned: true, notes: 'private note', tags: ['Work'] }
  )

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

async function startPublisher(session: VaultSession, host: WidgetHost) {
  const onResult = jest.fn()
  const publisher = new WidgetPublisher(session, host, onResult)
  await publisher.start()
  return { publisher, onResult }
}

/** A vault with one pinned entry, Acme, and a running publisher. */
async function createPublishedVault({ isEnabled = true } = {}) {
  const { device, session } = await createTestVault()
  const entryId = await addItem(session, buildPinnedItem())
  if (isEnabled) await saveWidgetsEnabled(session, true)
  const { widgets } = device
  const started = await startPublisher(session, widgets.service)

  async function readPayload() {
    await flushPromises()
    return widgets.getPayload()
  }
  return { device, widgets, session, entryId, readPayload, ...started }
}

describe('the payload', () => {
  it('is absent until widgets are enabled', async () => {
    const { readPayload } = await createPublishedVault({ isEnabled: false })

    expect(await readPayload()).toBeNull()
  })

  it('holds only the parameters, the secret and the issuer', async () => {
    const { readPayload } = await createPublishedVault()

    expect(await readPayload()).toBe(ACME_PAYLOAD)
  })

  it('gains a Steam entry that is pinned later', async () => {
    const { session, readPayload } = await createPublishedVault()

    await addItem(
      session,
      buildPinnedItem({ otpType: 'steam', issuer: 'Steam' })
    )

    expect(await readPayload()).toBe(
      `${ACME_PAYLOAD}\nsteam\tSHA1\t5\t30\tMTIzNDU2Nzg5MDEyMzQ1Njc4OTA=\tSteam`
    )
  })

  it('omits HOTP entries and entries that are not pinned', async () => {
    const { session, readPayload } = await createPublishedVault()

    await addItems(session, [
      buildPinnedItem({ otpType: 'hotp', issuer: 'VPN' }),
      buildTestOtpItem({ issuer: 'Bank' })
    ])

    expect(await readPayload()).toBe(ACME_PAYLOAD)
  })

  it('replaces the separators in an issuer with a space', async () => {
    const { session, entryId, readPayload } = await createPublishedVault()

    await editItems(session, [entryId], { issuer: 'Acme\tEU\r\nLtd' })

    expect(await readPayload()).toBe(`${ACME_PAYLOAD} EU Ltd`)
  })

  it('truncates a long issuer between code points', async () => {
    const { session, entryId, readPayload } = await createPublishedVault()

    await editItems(session, [entryId], { issuer: `Acme${'🔑'.repeat(100)}` })

    expect(await readPayload()).toBe(ACME_PAYLOAD + '🔑'.repeat(60))
  })

  it('names an entry without an issuer by its label', async () => {
    const { session, entryId, readPayload } = await createPublishedVault()

    await editItems(session, [entryId], { issuer: '', label: 'Router' })

    expect(await readPayload()).toBe(ACME_PAYLOAD.replace('Acme', 'Router'))
  })

  it('holds at most MAX_WIDGET_ENTRY_COUNT entries', async () => {
    const { session, readPayload } = await createPublishedVault()

    await addItems(
      session,
      Array.from({ length: MAX_WIDGET_ENTRY_COUNT }, () => buildPinnedItem())
    )

    expect((await readPayload())?.match(/^totp/gm)).toHaveLength(
      MAX_WIDGET_ENTRY_COUNT
    )
  })

  it('is not sent again after an unrelated change', async () => {
    const { session, widgets, readPayload } = await createPublishedVault()
    const publish = jest.spyOn(widgets.service, 'publish')

    await addItem(session, buildTestOtpItem({ issuer: 'Bank' }))
    await readPayload()

    expect(publish).not.toHaveBeenCalled()
  })

  it('stays published while the vault is locked', async () => {
    const { session, publisher, readPayload } = await createPublishedVault()

    session.lock()
    await publisher.publish()

    expect(await readPayload()).toBe(ACME_PAYLOAD)
  })
})

type PublishedVault = Awaited<ReturnType<typeof createPublishedVault>>

describe.each<[string, (vault: PublishedVault) => Promise<unknown>]>([
  [
    'unpinning the entry',
    ({ session, entryId }) => editItems(session, [entryId], { pinned: false })
  ],
  ['deleting the entry', ({ session, entryId }) => trashItem(session, entryId)],
  [
    'removing the record from the device',
    ({ session, entryId }) =>
      session.commit(() => ({ removedRecordIds: [entryId] }))
  ],
  ['disabling widgets', ({ session }) => saveWidgetsEnabled(session, false)],
  [
    'requiring biometrics',
    ({ session }) =>
      session.updateDocument(VAULT_SETTINGS, () => ({
        revealNeedsBiometric: true
      }))
  ],
  [
    'enabling the location lock',
    ({ session }) =>
      session.updateDocument(VAULT_SETTINGS, () => ({ locationLock: true }))
  ],
  [
    'opening the decoy',
    async ({ session, widgets }) => {
      session.lock()
      const result = await createVault(session.device, {
        password: 'decoy password',
        vaultIndex: 1
      })
      await startPublisher(getSession(result), widgets.service)
    }
  ]
])('%s', (_name, changeVault) => {
  it('withdraws the payload', async () => {
    const vault = await createPublishedVault()

    await changeVault(vault)

    expect(await vault.readPayload()).toBeNull()
  })

  it('ends the live activity', async () => {
    const vault = await createPublishedVault()
    await vault.publisher.startLiveActivity(vault.entryId)

    await changeVault(vault)
    await flushPromises()

    expect(vault.widgets.getLiveActivity()).toBeNull()
  })
})

it('keeps widgets disabled after the blocker is lifted', async () => {
  const { session, readPayload } = await createPublishedVault()

  for (const revealNeedsBiometric of [true, false])
    await session.updateDocument(VAULT_SETTINGS, () => ({
      revealNeedsBiometric
    }))

  expect(await readPayload()).toBeNull()
})

it('republishes when the vault is opened again', async () => {
  const { device, session, widgets } = await createPublishedVault()
  session.lock()
  await widgets.service.withdraw()

  await startPublisher(await reopenVault(device), widgets.service)

  expect(widgets.getPayload()).toBe(ACME_PAYLOAD)
})

describe('disableWidgets', () => {
  it('withdraws without a running publisher', async () => {
    const { device, session } = await createTestVault()
    await device.widgets.service.publish(ACME_PAYLOAD)

    await disableWidgets(session, device.widgets.service)

    expect(device.widgets.getPayload()).toBeNull()
  })

  it('saves the setting', async () => {
    const { device, session, widgets } = await createPublishedVault()

    await disableWidgets(session, widgets.service)

    expect(areWidgetsEnabled(await reopenVault(device))).toBe(false)
  })
})

describe('when the host refuses a payload', () => {
  async function createFailedVault() {
    const vault = await createPublishedVault()
    vault.widgets.setPublishFailing(true)
    await editItems(vault.session, [vault.entryId], { issuer: 'Acme EU' })
    await flushPromises()
    return vault
  }

  it('withdraws the outdated payload', async () => {
    const { widgets } = await createFailedVault()

    expect(widgets.getPayload()).toBeNull()
  })

  it('reports the failure', async () => {
    const { onResult } = await createFailedVault()

    expect(onResult).toHaveBeenLastCalledWith(false)
  })

  it('retries at the next change of the vault', async () => {
    const { session, widgets, readPayload } = await createFailedVault()
    widgets.setPublishFailing(false)

    await addItem(session, buildTestOtpItem({ issuer: 'Bank' }))

    expect(await readPayload()).toBe(`${ACME_PAYLOAD} EU`)
  })
})

describe('the live activity', () => {
  it('receives the current and the next code, and no secret', async () => {
    const { device, publisher, entryId, widgets } = await createPublishedVault()
    device.clock.freeze()
    device.clock.setTime(59_000)

    await publisher.startLiveActivity(entryId)

    expect(widgets.getLiveActivity()).toEqual({
      issuer: 'Acme',
      code: '287082',
      nextCode: '359152',
      expiresAt: 60_000,
      period: 30
    })
  })

  it('does not start while widgets are disabled', async () => {
    const { publisher, entryId } = await createPublishedVault({
      isEnabled: false
    })

    await expect(publisher.startLiveActivity(entryId)).rejects.toMatchObject({
      code: 'item_not_found'
    })
  })

  it('continues when an unchanged payload is published again', async () => {
    const { publisher, entryId, widgets } = await createPublishedVault()
    await publisher.startLiveActivity(entryId)

    await publisher.publish()

    expect(widgets.getLiveActivity()).not.toBeNull()
  })
})
