import type {
  AuthenticationFailure,
  AuthenticationPrompt
} from '../platform/keystore'
import type { KeyProtection, PasswordWrap } from '../vault/storage/vaultTable'
import { VaultError } from '../vault/vaultError'
import type { VaultSession } from '../vault/VaultSession'
import { eraseVaultsAbove } from './eraseVaults'
import { createKeystoreSlot, discardKeystoreSlot } from './keystoreSlots'
import { getPasswordDependency } from './passwordRequirement'
import { wrapVaultKey } from './passwordWrap'

/** Anything but `success` leaves the unlock methods as they were. */
export type ChangeResult = 'success' | AuthenticationFailure

/** Sets or changes the password. A first password also moves the keystore copy to the stricter policy, which prompts. */
export async function setMasterPassword(
  session: VaultSession,
  password: string,
  prompt: AuthenticationPrompt
): Promise<ChangeResult> {
  const { id, passwordWrap: previousWrap, keystoreSlot } = session.getHeader()
  const passwordWrap = await session.cipher.runWithKey((key) =>
    wrapVaultKey(session.device.crypto, id, key, password)
  )
  if (previousWrap) {
    await saveKeyProtection(session, { passwordWrap, keystoreSlot })
    return 'success'
  }

  const result = await saveWithNewSlot(session, passwordWrap, prompt)
  if (result !== 'unavailable') return result
  // With a broken or unenrolled sensor, the password becomes the only method rather than being refused.
  await saveKeyProtection(session, { passwordWrap, keystoreSlot: null })
  return 'success'
}

/** Also erases the vaults above this one, since a decoy is opened from the password field. */
export async function removeMasterPassword(
  session: VaultSession,
  prompt: AuthenticationPrompt
): Promise<ChangeResult> {
  if (!session.getHeader().keystoreSlot) {
    throw new VaultError(
      'last_unlock_method',
      'cannot remove the password while biometric unlock is off'
    )
  }
  const dependency = getPasswordDependency(session)
  if (dependency)
    throw new VaultError(
      'password_required',
      `cannot remove the password while ${dependency} is on`
    )
  return saveWithNewSlot(session, null, prompt)
}

/** Also replaces a key that an enrolment change has invalidated. */
export function enableBiometricUnlock(
  session: VaultSession,
  prompt: AuthenticationPrompt
): Promise<ChangeResult> {
  return saveWithNewSlot(session, session.getHeader().passwordWrap, prompt)
}

export async function disableBiometricUnlock(
  session: VaultSession
): Promise<void> {
  const { passwordWrap } = session.getHeader()
  if (!passwordWrap)
    throw new VaultError(
      'last_unlock_method',
      'cannot disable biometric unlock without a password'
    )
  await saveKeyProtection(session, { passwordWrap, keystoreSlot: null })
}

async function saveWithNewSlot(
  session: VaultSession,
  passwordWrap: PasswordWrap | null,
  prompt: AuthenticationPrompt
): Promise<ChangeResult> {
  const keystoreSlot = await session.cipher.runWithKey((key) =>
    createKeystoreSlot(session.device, key, {
      hasPassword: passwordWrap !== null,
      prompt
    })
  )
  if (typeof keystoreSlot === 'string') return keystoreSlot
  if (!passwordWrap) await eraseVaultsAbove(session)
  // If this fails the slot is left in place: after an I/O error, the commit may have happened.
  await saveKeyProtection(session, { passwordWrap, keystoreSlot })
  return 'success'
}

/** The previous slot is deleted only after the commit, so a kill at any point leaves a working method. */
async function saveKeyProtection(
  session: VaultSession,
  keyProtection: KeyProtection
): Promise<void> {
  const previousSlot = session.getHeader().keystoreSlot
  await session.commit(() => ({ keyProtection }))
  if (previousSlot?.id !== keyProtection.keystoreSlot?.id)
    await discardKeystoreSlot(session.device, previousSlot)
}
