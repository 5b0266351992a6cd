import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Null when no strong biometric is enrolled. */
  getBiometryType(): Promise<
    'faceId' | 'touchId' | 'fingerprint' | 'face' | 'other' | null
  >
  confirmIdentity(
    title: string,
    cancelLabel: string,
    allowPasscode: boolean
  ): Promise<'success' | 'cancelled' | 'unavailable'>
}

export default TurboModuleRegistry.getEnforcing<Spec>('SixfoldBiometricPrompt')
