/**
 * `biometryOrPasscode` survives a new fingerprint and accepts the device passcode, for a key that has no other copy.
 * `currentBiometrySet` is invalidated by an enrolment change, for a key that a master password also wraps.
 */
export type KeystorePolicy = 'biometryOrPasscode' | 'currentBiometrySet'

/** A slot is written once and never overwritten, because a failed overwrite on iOS loses the old value. */
export interface KeystoreSlot {
  id: string
  policy: KeystorePolicy
}

/** Translated text for the system's authentication prompt. */
export interface AuthenticationPrompt {
  title: string
  cancelLabel: string
}

/** `unavailable` may pass on a later attempt, as after a sensor lockout. */
export type AuthenticationFailure = 'cancelled' | 'unavailable'

export type KeystoreReadResult =
  | { status: 'success'; key: Uint8Array }
  | { status: AuthenticationFailure | 'missing' }

/** Hardware-backed storage on this device only. */
export interface Keystore {
  /** Resolves to `success` only once the user has authenticated and the key is known to be protected by `slot.policy`. */
  storeKey(
    slot: KeystoreSlot,
    key: Uint8Array,
    prompt: AuthenticationPrompt
  ): Promise<'success' | AuthenticationFailure>
  /** Always prompts. `missing` means that the key is deleted or permanently invalidated. */
  readKey(
    slot: KeystoreSlot,
    prompt: AuthenticationPrompt
  ): Promise<KeystoreReadResult>
  deleteKey(slot: KeystoreSlot): Promise<void>
  /** Secrets need an unlocked device and no prompt. */
  writeSecret(name: string, value: string): Promise<void>
  readSecret(name: string): Promise<string | null>
  deleteSecret(name: string): Promise<void>
  /** Deletes every key and secret. */
  clear(): Promise<void>
}
