import { flushSync } from 'react-dom'
import initSqlJs from 'sql.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'
import { createStore } from 'zustand/vanilla'
import { webTransport } from '../../mobile-app/src/adapters/webTransport'
import { SAMPLE_ITEMS_WITH_LOGINS } from '../sample-vault/sampleLogins'
import { SAMPLE_PASSKEYS } from '../sample-vault/samplePasskeys'
import { seedPremium } from '../sample-vault/seedPremium'
import { seedVault } from '../sample-vault/seedVault'
import {
  createSimulatedDevice,
  type DeviceSnapshot,
  type SimulatedDevice
} from '../stand-ins/simulatedDevice'
import { browserCrypto } from './browserCrypto'
import { CameraPicture } from './CameraPicture'
import { previewOptions } from './previewOptions'
import { openSnapshotStorage } from './snapshotStorage'
import { requestStoreReceipt } from './storeReceipts'

interface SessionState {
  device: SimulatedDevice | null
  isAppRunning: boolean
}

/** Owns the simulated device, and starts and stops the app on it. */
export async function createPreviewSession() {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl })
  const storage = await openSnapshotStorage(previewOptions.device)
  const store = createStore<SessionState>(() => ({
    device: null,
    isAppRunning: false
  }))
  const isScenario = previewOptions.scenario !== null
  let saveTimer: number | undefined

  /** A scenario never replaces the saved device. */
  function scheduleSave() {
    if (isScenario) return
    window.clearTimeout(saveTimer)
    saveTimer = window.setTimeout(() => {
      const { device } = store.getState()
      // The statement that ends the transaction schedules another save.
      if (!device || device.database.isInTransaction()) return
      void storage.save(device.getSnapshot())
    })
  }

  function createDevice(snapshot?: DeviceSnapshot): SimulatedDevice {
    return createSimulatedDevice({
      crypto: browserCrypto,
      sqlJs,
      snapshot,
      CameraPicture,
      onStorageChange: scheduleSave,
      platform: previewOptions.platform,
      languageTags: [previewOptions.language ?? 'en-US'],
      apiBaseUrl: window.location.origin,
      // A scenario needs no backend: it keeps the in-memory server and its receipts.
      ...(!isScenario && {
        transport: webTransport,
        issueReceipt: requestStoreReceipt
      })
    })
  }

  /** Ends the app's process if it is running, then launches it on `device`. */
  function launchApp(device: SimulatedDevice, initialUrl?: string) {
    flushSync(() => store.setState({ isAppRunning: false }))
    if (store.getState().device === device) device.endAppProcess()
    if (initialUrl) device.links.setInitialUrl(initialUrl)
    flushSync(() => store.setState({ device, isAppRunning: true }))
    scheduleSave()
  }

  function launchWithManualPrompts(device: SimulatedDevice) {
    device.biometrics.setOutcome('manual')
    launchApp(device)
  }

  return {
    store,
    createDevice,
    launchApp,
    scheduleSave,
    async openSavedDevice() {
      launchWithManualPrompts(createDevice(await storage.load()))
    },
    eraseDevice: () => launchWithManualPrompts(createDevice()),
    async loadSampleVault() {
      const device = createDevice()
      await seedVault(device, {
        items: [...SAMPLE_ITEMS_WITH_LOGINS, ...SAMPLE_PASSKEYS]
      })
      await seedPremium(device)
      // Approves the prompt of the first unlock.
      device.biometrics.prompt.answer('success')
      launchWithManualPrompts(device)
    }
  }
}

export type PreviewSession = Awaited<ReturnType<typeof createPreviewSession>>
