import type {
  AuthenticationPrompt,
  Keystore,
  KeystorePolicy,
  KeystoreSlot
} from '@sixfold/vault-core/platform/keystore'
import type { Biometrics } from '../../mobile-app/src/services/biometrics'

export interface KeystoreSnapshot {
  keys: Map<string, { policy: KeystorePolicy; key: Uint8Array }>
  secrets: Map<string, string>
}

export function createKeystoreStandIn(
  biometrics: Biometrics,
  snapshot?: KeystoreSnapshot,
  onChange?: () => void
) {
  const keys: KeystoreSnapshot['keys'] = new Map(snapshot?.keys)
  const secrets: KeystoreSnapshot['secrets'] = new Map(snapshot?.secrets)

  const authenticate = (slot: KeystoreSlot, prompt: AuthenticationPrompt) =>
    biometrics.confirmIdentity(prompt, {
      allowPasscode: slot.policy === 'biometryOrPasscode'
    })

  const service: Keystore = {
    async storeKey(slot, key, prompt) {
      if (keys.has(slot.id)) {
        throw new Error(`slot.id ${slot.id} has already been written`)
      }
      const outcome = await authenticate(slot, prompt)
      if (outcome === 'success') {
        keys.set(slot.id, { policy: slot.policy, key: Uint8Array.from(key) })
        onChange?.()
      }
      return outcome
    },
    async readKey(slot, prompt) {
      const entry = keys.get(slot.id)
      if (!entry) return { status: 'missing' }
      const status = await authenticate(slot, prompt)
      return status === 'success'
        ? { status, key: Uint8Array.from(entry.key) }
        : { status }
    },
    async deleteKey(slot) {
      keys.delete(slot.id)
      onChange?.()
    },
    async writeSecret(name, value) {
      secrets.set(name, value)
      onChange?.()
    },
    readSecret: async (name) => secrets.get(name) ?? null,
    async deleteSecret(name) {
      secrets.delete(name)
      onChange?.()
    },
    async clear() {
      keys.clear()
      secrets.clear()
      onChange?.()
    }
  }

  return {
    service,
    /** Enrols another face or finger, which invalidates the keys of the `currentBiometrySet` policy. */
    changeEnrolment() {
      for (const [slotId, { policy }] of keys) {
        if (policy === 'currentBiometrySet') keys.delete(slotId)
      }
      onChange?.()
    },
    /** Loses every key, as removing the device passcode does. */
    loseKeys() {
      keys.clear()
      onChange?.()
    },
    getSnapshot: (): KeystoreSnapshot => ({
      keys: new Map(keys),
      secrets: new Map(secrets)
    })
  }
}

export type KeystoreStandIn = ReturnType<typeof createKeystoreStandIn>
