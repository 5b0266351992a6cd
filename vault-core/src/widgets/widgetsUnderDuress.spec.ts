import { pairSession } from '../../../dev/sample-vault/seedSync'
import { createSyncServer } from '../../../mobile-app/src/stores/syncServer'
import {
  buildTestOtpItem,
  createTestVault,
  getSession
} from '../../../test/support/testVault'
import { createDecoy } from '../decoy/createDecoy'
import { runSync } from '../sync/runSync'
import { unlockWithPassword } from '../unlock/unlockVault'
import { addItems } from '../vault/itemOperations'
import type { VaultSession } from '../vault/VaultSession'
import type { WidgetHost } from './widgetHost'
import { WidgetPublisher } from './WidgetPublisher'
import {
  areWidgetsEnabled,
  disableWidgets,
  getWidgetBlocker,
  saveWidgetsEnabled
} from './widgetSettings'

const MASTER_PASSWORD = 'maple orbit lantern fig'
const DECOY_PASSWORD = 'copper violin harbour moss'

const startPublisher = (session: VaultSession, host: WidgetHost) =>
  new WidgetPublisher(session, host, () => {}).start()

/** Publishes Airline, which is travel-safe, and Bank, which is not. */
async function createPublishedVault() {
  const { device, session } = await createTestVault({
    password: MASTER_PASSWORD
  })
  await addItems(session, [
    buildTestOtpItem({ issuer: 'Airline' }, { pinned: true, travelSafe: true }),
    buildTestOtpItem({ issuer: 'Bank' }, { pinned: true, travelSafe: false })
  ])
  await saveWidgetsEnabled(session, true)
  await startPublisher(session, device.widgets.service)

  return {
    device,
    session,
    async listPublishedIssuers() {
      await new Promise((resolve) => setTimeout(resolve))
      const lines = device.widgets.getPayload()?.split('\n').slice(1) ?? []
      return lines.map((line) => line.split('\t').at(-1))
    },
    setUpDecoy: () =>
      createDecoy(session, {
        password: DECOY_PASSWORD,
        withdrawPublishedData: () =>
          disableWidgets(session, device.widgets.service)
      })
  }
}

describe('travel mode', () => {
  async function createTravellingVault() {
    const vault = await createPublishedVault()
    await pairSession(vault.device, vault.session)
    const syncServer = createSyncServer(vault.device.services)
    await runSync(vault.session, syncServer, { travelTransition: 'enter' })
    return { ...vault, syncServer }
  }

  it('withdraws the entries that are not travel-safe', async () => {
    const vault = await createTravellingVault()

    expect(await vault.listPublishedIssuers()).toEqual(['Airline'])
  })

  it('publishes them again once it is left', async () => {
    const vault = await createTravellingVault()

    await runSync(vault.session, vault.syncServer, {
      travelTransition: 'leave'
    })

    expect(await vault.listPublishedIssuers()).toEqual(['Airline', 'Bank'])
  })
})

describe('the decoy', () => {
  it('withdraws every entry when it is set up', async () => {
    const vault = await createPublishedVault()

    await vault.setUpDecoy()

    expect(await vault.listPublishedIssuers()).toEqual([])
  })

  it('leaves widgets disabled with no reason to show', async () => {
    const vault = await createPublishedVault()

    await vault.setUpDecoy()

    expect(areWidgetsEnabled(vault.session)).toBe(false)
    expect(getWidgetBlocker(vault.session)).toBeNull()
  })

  it('withdraws, when it is opened, what the real vault has published since', async () => {
    const vault = await createPublishedVault()
    await vault.setUpDecoy()
    await saveWidgetsEnabled(vault.session, true)
    expect(await vault.listPublishedIssuers()).toHaveLength(2)
    vault.session.lock()

    const result = await unlockWithPassword(
      vault.session.device,
      DECOY_PASSWORD
    )
    await startPublisher(getSession(result), vault.device.widgets.service)

    expect(await vault.listPublishedIssuers()).toEqual([])
  })
})
