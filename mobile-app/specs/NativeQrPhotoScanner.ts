import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Null when the user cancels the photo picker. `text` is null when the image has no readable QR code. */
  scanPhoto(): Promise<{ text: string | null } | null>
}

export default TurboModuleRegistry.getEnforcing<Spec>('SixfoldQrPhotoScanner')
