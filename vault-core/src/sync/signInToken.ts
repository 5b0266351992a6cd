import { jwtDecode } from 'jwt-decode'
import { getSignInSecretName } from '../unlock/keystoreSlots'
import type { VaultSession } from '../vault/VaultSession'

/** The vault's JWT. Null when the user is signed out or the token has expired. */
export async function readSignInToken(
  session: VaultSession
): Promise<string | null> {
  const { clock, keystore } = session.device
  const token = await keystore.readSecret(getSecretName(session))
  if (token === null) return null
  const { exp: expirySeconds = Infinity } = jwtDecode(token)
  return expirySeconds * 1000 > clock.getTime() ? token : null
}

export function writeSignInToken(
  session: VaultSession,
  token: string
): Promise<void> {
  return session.device.keystore.writeSecret(getSecretName(session), token)
}

export function deleteSignInToken(session: VaultSession): Promise<void> {
  return session.device.keystore.deleteSecret(getSecretName(session))
}

function getSecretName(session: VaultSession): string {
  return getSignInSecretName(session.getHeader().id)
}
