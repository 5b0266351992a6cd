import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Null when the frame has no readable QR code. */
  decodeFrame(jpegBase64: string): Promise<string | null>
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'SixfoldQrFrameDecoderAndroid'
)
