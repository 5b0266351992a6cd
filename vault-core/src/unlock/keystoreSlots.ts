import { generateUuid } from '../crypto/generateId'
import type {
  AuthenticationFailure,
  AuthenticationPrompt,
  KeystoreSlot
} from '../platform/keystore'
import type { VaultHeader } from '../vault/storage/vaultTable'
import type { VaultDevice } from '../vault/vaultDevice'

/** The keystore secret that holds a vault's sign-in token. */
export function getSignInSecretName(vaultId: string): string {
  return `sign-in.${vaultId}`
}

/** Without a master password the slot holds the only copy of the key, so it must survive an enrolment change. */
export async function createKeystoreSlot(
  device: VaultDevice,
  vaultKey: Uint8Array,
  {
    hasPassword,
    prompt
  }: { hasPassword: boolean; prompt: AuthenticationPrompt }
): Promise<KeystoreSlot | AuthenticationFailure> {
  const slot: KeystoreSlot = {
    id: generateUuid(device.crypto),
    policy: hasPassword ? 'currentBiometrySet' : 'biometryOrPasscode'
  }
  const status = await device.keystore.storeKey(slot, vaultKey, prompt)
  return status === 'success' ? slot : status
}

/** For a slot that no vault refers to. A failure is ignored, since the change that retired the slot has succeeded. */
export async function discardKeystoreSlot(
  device: VaultDevice,
  slot: KeystoreSlot | null
): Promise<void> {
  if (slot) await device.keystore.deleteKey(slot).catch(() => {})
}

/** For vaults that have been deleted from the database. A failure is ignored, as in `discardKeystoreSlot`. */
export async function discardVaultSecrets(
  device: VaultDevice,
  headers: VaultHeader[]
): Promise<void> {
  for (const header of headers) {
    await discardKeystoreSlot(device, header.keystoreSlot)
    await device.keystore
      .deleteSecret(getSignInSecretName(header.id))
      .catch(() => {})
  }
}
