import type { Keystore } from '@sixfold/vault-core/platform/keystore'
import type * as Keychain from 'react-native-keychain'

export type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESS_CONTROL'
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getAllGenericPasswordServices'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>

/** On iOS the App Group is also the keychain access group, which the extensions share. Android ignores it. */
export const APP_GROUP = 'group.app.sixfold.vault'
/** The library requires a user name with every value. */
export const ACCOUNT_NAME = 'sixfold'

const getSecretOptions = (name: string) => ({
  service: `secret.${name}`,
  accessGroup: APP_GROUP
})

/** The part of the keystore that needs no prompt, and is the same on both platforms. */
export function createKeychainSecrets(
  keychain: KeychainLibrary
): Pick<Keystore, 'writeSecret' | 'readSecret' | 'deleteSecret'> {
  return {
    async writeSecret(name, value) {
      await keychain.setGenericPassword(ACCOUNT_NAME, value, {
        ...getSecretOptions(name),
        accessible: keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH
      })
    },
    async readSecret(name) {
      const item = await keychain.getGenericPassword(getSecretOptions(name))
      return item ? item.password : null
    },
    async deleteSecret(name) {
      await keychain.resetGenericPassword(getSecretOptions(name))
    }
  }
}

/** Lists the items that need no authentication. Listing the others would show a prompt on iOS. */
export function listUnprotectedServices(
  keychain: KeychainLibrary
): Promise<string[]> {
  return keychain.getAllGenericPasswordServices({ skipUIAuth: true })
}
