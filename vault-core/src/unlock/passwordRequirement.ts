import { isTravelModeOn } from '../travel/travelState'
import { VAULT_SETTINGS } from '../vault/settings'
import { VaultError } from '../vault/vaultError'
import type { VaultSession } from '../vault/VaultSession'

export type PasswordDependency = 'travelMode' | 'locationLock'

/** A protection that only the master password lifts. While one is on, biometrics can neither reset nor remove it. */
export function getPasswordDependency(
  session: VaultSession
): PasswordDependency | null {
  if (isTravelModeOn(session)) return 'travelMode'
  return session.getDocument(VAULT_SETTINGS).locationLock
    ? 'locationLock'
    : null
}

export function assertHasMasterPassword(session: VaultSession): void {
  const { id, passwordWrap } = session.getHeader()
  if (!passwordWrap)
    throw new VaultError(
      'password_required',
      `vault ${id} has no master password`
    )
}
