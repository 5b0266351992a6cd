import * as fileSystem from '@dr.pogodin/react-native-fs'
import netInfo from '@react-native-community/netinfo'
import * as picker from '@react-native-documents/picker'
import * as iap from 'react-native-iap'
import * as base64 from 'react-native-quick-base64'
import quickCrypto from 'react-native-quick-crypto'
import type { Services } from '../services/services'
import { appLifecycleAdapter } from './appLifecycleAdapter'
import { createBillingAdapter } from './billingAdapter'
import { biometricsAdapter } from './biometricsAdapter'
import { clipboardAdapter } from './clipboardAdapter'
import { clockAdapter } from './clockAdapter'
import { createCryptoAdapter } from './cryptoAdapter'
import { deviceInfoAdapter } from './deviceInfoAdapter'
import { createFilesAdapter } from './filesAdapter'
import { hapticsAdapter } from './hapticsAdapter'
import { keystoreAdapter } from './keystore/keystoreAdapter'
import { linksAdapter } from './linksAdapter'
import { createNetworkAdapter } from './networkAdapter'
import { qrScannerAdapter } from './qr-scanner/qrScannerAdapter'
import { screenCaptureAdapter } from './screenCaptureAdapter'
import { vaultDatabase } from './vaultDatabase'
import { widgetsAdapter } from './widgetsAdapter'

export function createServices(): Services {
  const { platform } = deviceInfoAdapter
  return {
    appLifecycle: appLifecycleAdapter,
    base64: {
      encode: (bytes) => base64.fromByteArray(bytes),
      decode: (text) => base64.toByteArray(text)
    },
    billing: createBillingAdapter(iap),
    biometrics: biometricsAdapter,
    clipboard: clipboardAdapter,
    clock: clockAdapter,
    crypto: createCryptoAdapter(quickCrypto),
    database: vaultDatabase,
    deviceInfo: deviceInfoAdapter,
    files: createFilesAdapter({ platform, base64, fileSystem, picker }),
    haptics: hapticsAdapter,
    keystore: keystoreAdapter,
    links: linksAdapter,
    network: createNetworkAdapter(netInfo),
    qrScanner: qrScannerAdapter,
    screenCapture: screenCaptureAdapter,
    widgets: widgetsAdapter
  }
}
