import geolocation from '@react-native-community/geolocation'
import netInfo from '@react-native-community/netinfo'
import * as base64 from 'react-native-quick-base64'
import quickCrypto from 'react-native-quick-crypto'
import type { SheetServices } from '../services/sheetServices'
import { appLifecycleAdapter } from './appLifecycleAdapter'
import { biometricsAdapter } from './biometricsAdapter'
import { clipboardAdapter } from './clipboardAdapter'
import { clockAdapter } from './clockAdapter'
import { credentialProviderAdapter } from './credentialProviderAdapter'
import { createCryptoAdapter } from './cryptoAdapter'
import { deviceInfoAdapter } from './deviceInfoAdapter'
import { hapticsAdapter } from './hapticsAdapter'
import { keystoreAdapter } from './keystore/keystoreAdapter'
import { createLocationAdapter } from './locationAdapter'
import { createNetworkAdapter } from './networkAdapter'
import { screenCaptureAdapter } from './screenCaptureAdapter'
import { vaultDatabase } from './vaultDatabase'
import { widgetsAdapter } from './widgetsAdapter'

// One per runtime: configuring NetInfo for an Android sheet would remove the app's listener.
const network = createNetworkAdapter(netInfo)

/** The services that the AutoFill sheet and the app both use. */
export function createSheetServices(): SheetServices {
  return {
    appLifecycle: appLifecycleAdapter,
    base64: {
      encode: (bytes) => base64.fromByteArray(bytes),
      decode: (text) => base64.toByteArray(text)
    },
    biometrics: biometricsAdapter,
    clipboard: clipboardAdapter,
    clock: clockAdapter,
    credentialProvider: credentialProviderAdapter,
    crypto: createCryptoAdapter(quickCrypto),
    database: vaultDatabase,
    deviceInfo: deviceInfoAdapter,
    haptics: hapticsAdapter,
    keystore: keystoreAdapter,
    location: createLocationAdapter(geolocation),
    network,
    screenCapture: screenCaptureAdapter,
    widgets: widgetsAdapter
  }
}
