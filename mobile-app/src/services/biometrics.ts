import type {
  AuthenticationFailure,
  AuthenticationPrompt
} from '@sixfold/vault-core/platform/keystore'

export type BiometryType =
  | 'faceId'
  | 'touchId'
  | 'fingerprint'
  | 'face'
  | 'other'

export interface Biometrics {
  /** Null when the device has no strong biometric enrolled. */
  getBiometryType(): Promise<BiometryType | null>
  /** Always shows the system prompt. `allowPasscode` also accepts the device passcode. */
  confirmIdentity(
    prompt: AuthenticationPrompt,
    options: { allowPasscode: boolean }
  ): Promise<'success' | AuthenticationFailure>
}
