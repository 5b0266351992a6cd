import { base64 } from '@scure/base'
import type {
  AuthenticationFailure,
  AuthenticationPrompt,
  Keystore,
  KeystoreReadResult,
  KeystoreSlot
} from '@sixfold/vault-core/platform/keystore'
import { getErrorCode } from '../getErrorCode'
import {
  ACCOUNT_NAME,
  APP_GROUP,
  createKeychainSecrets,
  listUnprotectedServices,
  type KeychainLibrary
} from './keychainSecrets'

/** A protected key cannot be listed without a prompt, so each has an unprotected marker through which `clear` finds it. */
const MARKER_PREFIX = 'marker.'

const getKeyService = (slot: KeystoreSlot) => `key.${slot.id}`
const getMarkerService = (slot: KeystoreSlot) =>
  MARKER_PREFIX + getKeyService(slot)

/** Rethrows an error that is not about authentication. */
function getAuthenticationFailure(error: unknown): AuthenticationFailure {
  const code = getErrorCode(error) ?? ''
  if (code === 'E_AUTH_CANCELED') return 'cancelled'
  if (/^E_(AUTH|BIOMETRIC|PASSCODE)_/.test(code)) return 'unavailable'
  throw error
}

export function createIosKeystore(keychain: KeychainLibrary): Keystore {
  const accessControls = {
    biometryOrPasscode: keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    currentBiometrySet: keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET
  }

  async function writeKey(slot: KeystoreSlot, key: Uint8Array) {
    const options = {
      accessGroup: APP_GROUP,
      accessible: keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY
    }
    await keychain.setGenericPassword(ACCOUNT_NAME, slot.policy, {
      ...options,
      service: getMarkerService(slot)
    })
    await keychain.setGenericPassword(ACCOUNT_NAME, base64.encode(key), {
      ...options,
      service: getKeyService(slot),
      accessControl: accessControls[slot.policy]
    })
  }

  async function readKey(
    slot: KeystoreSlot,
    prompt: AuthenticationPrompt
  ): Promise<KeystoreReadResult> {
    try {
      const item = await keychain.getGenericPassword({
        service: getKeyService(slot),
        accessGroup: APP_GROUP,
        authenticationPrompt: { title: prompt.title }
      })
      if (!item) return { status: 'missing' }
      return { status: 'success', key: base64.decode(item.password) }
    } catch (error) {
      return { status: getAuthenticationFailure(error) }
    }
  }

  /** For a marker, deletes its key first, so that an interruption leaves no key without a marker. */
  async function deleteService(service: string) {
    if (service.startsWith(MARKER_PREFIX)) {
      await deleteService(service.slice(MARKER_PREFIX.length))
    }
    await keychain.resetGenericPassword({ service, accessGroup: APP_GROUP })
  }

  const deleteKey = (slot: KeystoreSlot) =>
    deleteService(getMarkerService(slot))

  return {
    ...createKeychainSecrets(keychain),
    readKey,
    deleteKey,

    async storeKey(slot, key, prompt) {
      const services = await listUnprotectedServices(keychain)
      if (services.includes(getMarkerService(slot))) {
        throw new Error(`slot.id ${slot.id} already holds a key`)
      }
      try {
        await writeKey(slot, key)
      } catch (error) {
        await deleteKey(slot)
        return getAuthenticationFailure(error)
      }
      // A write shows no prompt. Reading the key back authenticates the user and proves that it can be read.
      const { status } = await readKey(slot, prompt)
      if (status === 'success') return status
      await deleteKey(slot)
      return status === 'missing' ? 'unavailable' : status
    },

    async clear() {
      for (const service of await listUnprotectedServices(keychain)) {
        await deleteService(service)
      }
    }
  }
}
