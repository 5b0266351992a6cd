import { checkZones, UNLOCK_FIX_TIMEOUT_MS } from '../location/checkZones'
import { isLocationLockOn } from '../location/locationLock'
import {
  SAFE_ZONES,
  type LocationProblem,
  type ZoneVerdict
} from '../location/safeZones'
import type {
  AuthenticationFailure,
  AuthenticationPrompt
} from '../platform/keystore'
import { readVaultHeaders, type VaultHeader } from '../vault/storage/vaultTable'
import { VaultCipher } from '../vault/VaultCipher'
import type { VaultDevice } from '../vault/vaultDevice'
import { VaultSession } from '../vault/VaultSession'
import { createDummyPasswordWrap, unwrapVaultKey } from './passwordWrap'
import { runPasswordAttempt, type PasswordRejection } from './throttle'

/** With fewer derivations, the unlock time would show whether a decoy vault exists. */
const MIN_DERIVATION_COUNT = 2

export interface UnlockMethods {
  hasPassword: boolean
  hasBiometrics: boolean
}

export interface UnlockSuccess {
  status: 'success'
  session: VaultSession
}

/** `keyLost` means that the keystore no longer holds the vault's key. */
export type BiometricUnlockFailure = {
  status: AuthenticationFailure | 'keyLost'
}

/** The key was right, but the location lock refused. A `LocationProblem` refuses biometrics only. */
export interface LocationRefusal {
  status: 'locationRefused'
  reason: 'outside' | LocationProblem
}

export interface UnlockOptions {
  /** Called when the key is accepted and the wait for a position begins. */
  onLocating?: () => void
}

/**
 * What the lock screen offers. Null when the device has no vault. `hasPassword` is that of the highest vault: a
 * password field that outlived the removal of a decoy's password would reveal the vault below.
 */
export async function readUnlockMethods(
  device: VaultDevice
): Promise<UnlockMethods | null> {
  const headers = await readVaultHeaders(device.connection)
  if (headers.length === 0) return null
  return {
    hasPassword: headers.at(-1)!.passwordWrap !== null,
    hasBiometrics: headers.some((header) => header.keystoreSlot)
  }
}

/** Tries every vault concurrently and waits for all. If several accept the password, the lowest index opens. */
export async function unlockWithPassword(
  device: VaultDevice,
  password: string,
  options: UnlockOptions = {}
): Promise<UnlockSuccess | PasswordRejection | LocationRefusal> {
  const headers = await readVaultHeaders(device.connection)
  const attempt = await runPasswordAttempt(device, async () => {
    const keys = await Promise.all(
      Array.from(
        { length: Math.max(headers.length, MIN_DERIVATION_COUNT) },
        (_, index) => {
          const header = headers[index]
          return unwrapVaultKey(
            device.crypto,
            header?.id ?? '',
            header?.passwordWrap ?? createDummyPasswordWrap(),
            password
          )
        }
      )
    )
    const index = keys.findIndex((key) => key !== null)
    for (const unusedKey of keys.slice(index + 1)) unusedKey?.fill(0)
    return index < 0 ? null : { header: headers[index]!, key: keys[index]! }
  })
  if (attempt.status !== 'success') return attempt

  const { header, key } = attempt.value
  return openSession(
    device,
    header,
    new VaultCipher(device.crypto, header.id, key),
    { ...options, isPasswordVerified: true }
  )
}

/** Opens the highest vault that has biometric unlock, so that switching it on inside a decoy never opens a lower vault. */
export async function unlockWithBiometrics(
  device: VaultDevice,
  prompt: AuthenticationPrompt,
  options: UnlockOptions = {}
): Promise<UnlockSuccess | BiometricUnlockFailure | LocationRefusal> {
  const headers = await readVaultHeaders(device.connection)
  const header = headers.filter((candidate) => candidate.keystoreSlot).at(-1)
  if (!header?.keystoreSlot) return { status: 'keyLost' }

  const result = await device.keystore.readKey(header.keystoreSlot, prompt)
  if (result.status !== 'success')
    return { status: result.status === 'missing' ? 'keyLost' : result.status }

  const cipher = new VaultCipher(device.crypto, header.id, result.key)
  if (!cipher.openJson('key-check', '', header.keyCheck))
    return { status: 'keyLost' }
  return openSession(device, header, cipher, {
    ...options,
    isPasswordVerified: false
  })
}

/** Checks the open vault's own master password, under the shared throttle. */
export async function verifyMasterPassword(
  session: VaultSession,
  password: string
): Promise<{ status: 'success' } | PasswordRejection> {
  const { id, passwordWrap } = session.getHeader()
  const attempt = await runPasswordAttempt(session.device, async () =>
    passwordWrap
      ? unwrapVaultKey(session.device.crypto, id, passwordWrap, password)
      : null
  )
  if (attempt.status !== 'success') return attempt
  attempt.value.fill(0)
  return { status: 'success' }
}

async function openSession(
  device: VaultDevice,
  header: VaultHeader,
  cipher: VaultCipher,
  {
    isPasswordVerified,
    onLocating
  }: UnlockOptions & { isPasswordVerified: boolean }
): Promise<UnlockSuccess | LocationRefusal> {
  try {
    const session = await VaultSession.open(device, header, cipher)
    const verdict = await checkLocationLock(session, onLocating)
    if (
      verdict === 'outside' ||
      (verdict !== 'inside' && !isPasswordVerified)
    ) {
      session.lock()
      return { status: 'locationRefused', reason: verdict }
    }
    await session.refresh()
    return { status: 'success', session }
  } catch (error) {
    cipher.destroy()
    throw error
  }
}

async function checkLocationLock(
  session: VaultSession,
  onLocating: UnlockOptions['onLocating']
): Promise<ZoneVerdict> {
  if (!isLocationLockOn(session)) return 'inside'
  onLocating?.()
  const { zones } = session.getDocument(SAFE_ZONES)
  return checkZones(session.device.location, zones, UNLOCK_FIX_TIMEOUT_MS)
}
