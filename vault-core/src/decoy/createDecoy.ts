import { disableBiometricUnlock } from '../unlock/changeUnlockMethods'
import { createVault } from '../unlock/createVault'
import { assertHasMasterPassword } from '../unlock/passwordRequirement'
import { unwrapVaultKey } from '../unlock/passwordWrap'
import type { VaultSession } from '../vault/VaultSession'

export interface CreateDecoyOptions {
  password: string
  /** Switches off whatever shows the open vault's items outside the app. */
  withdrawPublishedData(): Promise<unknown>
}

/**
 * Replaces the vaults above the open one with an empty vault. It compares `password` with the open vault's own,
 * outside the throttle, so the caller verifies the master password first. A lower vault's is never compared: the
 * result would be a password oracle.
 */
export async function createDecoy(
  session: VaultSession,
  { password, withdrawPublishedData }: CreateDecoyOptions
): Promise<'success' | 'samePassword'> {
  assertHasMasterPassword(session)
  const { device } = session
  const { id, vaultIndex, passwordWrap } = session.getHeader()
  const ownKey = await unwrapVaultKey(
    device.crypto,
    id,
    passwordWrap!,
    password
  )
  if (ownKey) {
    ownKey.fill(0)
    return 'samePassword'
  }

  // These come first, so that no kill leaves a decoy beside another way to the open vault.
  await withdrawPublishedData()
  await disableBiometricUnlock(session)
  const result = await createVault(device, {
    password,
    vaultIndex: vaultIndex + 1,
    replacesExisting: true
  })
  if (result.status === 'success') result.session.lock()
  return 'success'
}
