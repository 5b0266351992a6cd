import { base64 } from '@scure/base'
import type { Keystore } from '@sixfold/vault-core/platform/keystore'
import type { Spec as ProtectedKeys } from '../../../specs/NativeProtectedKeysAndroid'
import {
  createKeychainSecrets,
  listUnprotectedServices,
  type KeychainLibrary
} from './keychainSecrets'

/**
 * Keys go through the app's own module. On Android, react-native-keychain skips its prompt for 5 seconds after
 * any authentication, and never invalidates a key on an enrolment change.
 */
export function createAndroidKeystore(
  keychain: KeychainLibrary,
  protectedKeys: ProtectedKeys
): Keystore {
  return {
    ...createKeychainSecrets(keychain),

    storeKey: (slot, key, prompt) =>
      protectedKeys.storeKey(
        slot.id,
        slot.policy,
        base64.encode(key),
        prompt.title,
        prompt.cancelLabel
      ),

    async readKey(slot, prompt) {
      const { status, keyBase64 } = await protectedKeys.readKey(
        slot.id,
        slot.policy,
        prompt.title,
        prompt.cancelLabel
      )
      if (status !== 'success') return { status }
      return { status, key: base64.decode(keyBase64) }
    },

    deleteKey: (slot) => protectedKeys.deleteKey(slot.id),

    async clear() {
      await protectedKeys.deleteAllKeys()
      for (const service of await listUnprotectedServices(keychain)) {
        await keychain.resetGenericPassword({ service })
      }
    }
  }
}
