import type { CryptoProvider } from '@sixfold/vault-core/crypto/cryptoProvider'
import type { LocationProvider } from '@sixfold/vault-core/location/locationProvider'
import type { Base64Codec } from '@sixfold/vault-core/platform/base64'
import type { Clock } from '@sixfold/vault-core/platform/clock'
import type { Database } from '@sixfold/vault-core/platform/database'
import type { Keystore } from '@sixfold/vault-core/platform/keystore'
import type { Network } from '@sixfold/vault-core/platform/network'
import type { WidgetHost } from '@sixfold/vault-core/widgets/widgetHost'
import type { AppLifecycle } from './appLifecycle'
import type { Billing } from './billing'
import type { Biometrics } from './biometrics'
import type { Clipboard } from './clipboard'
import type { CredentialProvider } from './credentialProvider'
import type { DeviceInfo } from './deviceInfo'
import type { Files } from './files'
import type { Haptics } from './haptics'
import type { Links } from './links'
import type { QrScanner } from './qrScanner'
import type { ScreenCapture } from './screenCapture'

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle
  base64: Base64Codec
  billing: Billing
  biometrics: Biometrics
  clipboard: Clipboard
  clock: Clock
  credentialProvider: CredentialProvider
  crypto: CryptoProvider
  /** Opens the file on first use, so that a failure reaches the caller of `execute`. */
  database: Database
  deviceInfo: DeviceInfo
  files: Files
  haptics: Haptics
  keystore: Keystore
  links: Links
  location: LocationProvider
  network: Network
  qrScanner: QrScanner
  screenCapture: ScreenCapture
  widgets: WidgetHost
}
