import NativeBiometricPrompt from '../../specs/NativeBiometricPrompt'
import type { Biometrics } from '../services/biometrics'

export const biometricsAdapter: Biometrics = {
  // iOS resolves nil as undefined.
  getBiometryType: async () =>
    (await NativeBiometricPrompt.getBiometryType()) ?? null,
  confirmIdentity: ({ title, cancelLabel }, { allowPasscode }) =>
    NativeBiometricPrompt.confirmIdentity(title, cancelLabel, allowPasscode)
}
