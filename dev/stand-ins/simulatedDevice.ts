import { base64 } from '@scure/base'
import type { CryptoProvider } from '@sixfold/vault-core/crypto/cryptoProvider'
import type { Transport } from '@sixfold/vault-core/platform/network'
import type { ComponentType } from 'react'
import type { SqlJsStatic } from 'sql.js'
import type { Services } from '../../mobile-app/src/services/services'
import {
  createInMemoryServer,
  type InMemoryServer
} from '../in-memory-server/inMemoryServer'
import { createAppLifecycleStandIn } from './appLifecycleStandIn'
import { createBillingStandIn, type IssueReceipt } from './billingStandIn'
import { createBiometricsStandIn } from './biometricsStandIn'
import { createClipboardStandIn } from './clipboardStandIn'
import { type ClockSnapshot, createClockStandIn } from './clockStandIn'
import { createCredentialProviderStandIn } from './credentialProviderStandIn'
import { createDatabaseStandIn } from './databaseStandIn'
import {
  createDeviceInfoStandIn,
  type DeviceInfoOptions
} from './deviceInfoStandIn'
import { createFilesStandIn } from './filesStandIn'
import { createHapticsStandIn } from './hapticsStandIn'
import { createKeystoreStandIn, type KeystoreSnapshot } from './keystoreStandIn'
import { createLinksStandIn } from './linksStandIn'
import { createLocationStandIn } from './locationStandIn'
import { createNetworkStandIn } from './networkStandIn'
import {
  type CameraPictureProps,
  createQrScannerStandIn
} from './qrScannerStandIn'
import { createScreenCaptureStandIn } from './screenCaptureStandIn'
import { createWidgetsStandIn } from './widgetsStandIn'

/** What a device keeps while it is switched off. */
export interface DeviceSnapshot {
  databaseFile: Uint8Array
  keystore: KeystoreSnapshot
  clock?: ClockSnapshot
}

export interface SimulatedDeviceOptions extends DeviceInfoOptions {
  crypto: CryptoProvider
  sqlJs: SqlJsStatic
  snapshot?: DeviceSnapshot
  CameraPicture?: ComponentType<CameraPictureProps>
  /** Another device's server, to sync with it. The default is a new one on this device's clock. */
  server?: InMemoryServer
  /** Carries the requests instead of `server`. */
  transport?: Transport
  issueReceipt?: IssueReceipt
  /** Called whenever the database or the keystore may have changed. */
  onStorageChange?: () => void
}

/** A phone made of stand-ins. The app receives `services`; the other members play the user and the system. */
export function createSimulatedDevice(options: SimulatedDeviceOptions) {
  const { crypto, sqlJs, snapshot, CameraPicture, onStorageChange } = options

  const appLifecycle = createAppLifecycleStandIn()
  const biometrics = createBiometricsStandIn(appLifecycle)
  const clock = createClockStandIn(snapshot?.clock)
  const clipboard = createClipboardStandIn(clock)
  const database = createDatabaseStandIn(
    sqlJs,
    snapshot?.databaseFile,
    onStorageChange
  )
  const deviceInfo = createDeviceInfoStandIn(options)
  const server = options.server ?? createInMemoryServer(clock.service.getTime)
  const billing = createBillingStandIn({
    clock: clock.service,
    platform: deviceInfo.service.platform,
    issueReceipt: options.issueReceipt ?? server.issueReceipt
  })
  const credentialProvider = createCredentialProviderStandIn(
    deviceInfo.service.platform
  )
  const files = createFilesStandIn()
  const haptics = createHapticsStandIn()
  const keystore = createKeystoreStandIn(
    biometrics.service,
    snapshot?.keystore,
    onStorageChange
  )
  const links = createLinksStandIn()
  const location = createLocationStandIn()
  const network = createNetworkStandIn(options.transport ?? server)
  const qrScanner = createQrScannerStandIn(CameraPicture)
  const screenCapture = createScreenCaptureStandIn()
  const widgets = createWidgetsStandIn()

  const services: Services = {
    appLifecycle: appLifecycle.service,
    base64,
    billing: billing.service,
    biometrics: biometrics.service,
    clipboard: clipboard.service,
    clock: clock.service,
    credentialProvider: credentialProvider.service,
    crypto,
    database: database.service,
    deviceInfo: deviceInfo.service,
    files: files.service,
    haptics: haptics.service,
    keystore: keystore.service,
    links: links.service,
    location: location.service,
    network: network.service,
    qrScanner: qrScanner.service,
    screenCapture: screenCapture.service,
    widgets: widgets.service
  }

  return {
    services,
    appLifecycle,
    billing,
    biometrics,
    clipboard,
    clock,
    credentialProvider,
    database,
    deviceInfo,
    files,
    haptics,
    keystore,
    links,
    location,
    network,
    qrScanner,
    screenCapture,
    server,
    widgets,
    /** Discards what belongs to the app's process. Call it between unmounting the app and rendering it again. */
    endAppProcess() {
      biometrics.prompt.close()
      files.picker.close()
      qrScanner.photoPicker.close()
      database.reopen()
      links.setInitialUrl(null)
      appLifecycle.moveToForeground()
    },
    getSnapshot: (): DeviceSnapshot => ({
      databaseFile: database.exportFile(),
      keystore: keystore.getSnapshot(),
      clock: clock.getSnapshot()
    })
  }
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>
