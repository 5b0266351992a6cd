import type { KeystoreSlot } from '@sixfold/vault-core/platform/keystore'
import type { SetOptions } from 'react-native-keychain'
import { createAndroidKeystore } from './androidKeystore'
import { createIosKeystore } from './iosKeystore'
import type { KeychainLibrary } from './keychainSecrets'

const slot: KeystoreSlot = { id: 'slot', policy: 'biometryOrPasscode' }
const key = Uint8Array.of(1, 2, 255)
const prompt = { title: 'Unlock', cancelLabel: 'Cancel' }

/** An in-memory keychain whose protected items call `authenticate` on read and are not listed. */
function createKeychain() {
  const items = new Map<string, SetOptions & { password: string }>()
  const authenticate = jest.fn<Promise<void>, []>()
  const keychain = {
    ACCESS_CONTROL: {
      BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
      BIOMETRY_CURRENT_SET: 'BiometryCurrentSet'
    },
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly'
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    async setGenericPassword(_account, password, options) {
      const service = options?.service ?? ''
      items.set(service, { ...options, password })
      return { service }
    },
    async getGenericPassword(options) {
      const item = items.get(options?.service ?? '')
      if (item?.accessControl) await authenticate()
      return item ?? false
    },
    resetGenericPassword: async (options) =>
      items.delete(options?.service ?? ''),
    getAllGenericPasswordServices: async () =>
      [...items.keys()].filter((service) => !items.get(service)?.accessControl)
  } as KeychainLibrary
  return { keychain, items, authenticate }
}

describe('on iOS', () => {
  function setUpKeystore() {
    const { keychain, ...controls } = createKeychain()
    return { keystore: createIosKeystore(keychain), ...controls }
  }

  it('reads a stored key', async () => {
    const { keystore } = setUpKeystore()
    await keystore.storeKey(slot, key, prompt)

    expect(await keystore.readKey(slot, prompt)).toEqual({
      status: 'success',
      key
    })
  })

  it.each([
    ['biometryOrPasscode', 'BiometryAnyOrDevicePasscode'],
    ['currentBiometrySet', 'BiometryCurrentSet']
  ] as const)('protects a %s key with %s', async (policy, accessControl) => {
    const { keystore, items } = setUpKeystore()

    await keystore.storeKey({ id: 'slot', policy }, key, prompt)

    expect(items.get('key.slot')).toMatchObject({
      accessControl,
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      accessGroup: 'group.app.sixfold.vault'
    })
  })

  it('stores nothing when the user cancels', async () => {
    const { keystore, items, authenticate } = setUpKeystore()
    authenticate.mockRejectedValue({ code: 'E_AUTH_CANCELED' })

    expect(await keystore.storeKey(slot, key, prompt)).toBe('cancelled')
    expect(items.size).toBe(0)
  })

  it('refuses to overwrite a slot', async () => {
    const { keystore } = setUpKeystore()
    await keystore.storeKey(slot, key, prompt)

    await expect(keystore.storeKey(slot, key, prompt)).rejects.toThrow(
      'already holds a key'
    )
  })

  it('reports an absent key as missing', async () => {
    expect(await setUpKeystore().keystore.readKey(slot, prompt)).toEqual({
      status: 'missing'
    })
  })

  it('reports a lockout as unavailable, not as missing', async () => {
    const { keystore, authenticate } = setUpKeystore()
    await keystore.storeKey(slot, key, prompt)
    authenticate.mockRejectedValue({ code: 'E_BIOMETRIC_LOCKOUT' })

    expect(await keystore.readKey(slot, prompt)).toEqual({
      status: 'unavailable'
    })
  })

  it('rejects on a storage error', async () => {
    const { keystore, authenticate } = setUpKeystore()
    await keystore.storeKey(slot, key, prompt)
    const error = { code: 'E_STORAGE_ACCESS_ERROR' }
    authenticate.mockRejectedValue(error)

    await expect(keystore.readKey(slot, prompt)).rejects.toBe(error)
  })

  it('reads a written secret', async () => {
    const { keystore } = setUpKeystore()
    await keystore.writeSecret('token', 'value')

    expect(await keystore.readSecret('token')).toBe('value')
  })

  it('clears secrets and the keys that it cannot list', async () => {
    const { keystore, items } = setUpKeystore()
    await keystore.storeKey(slot, key, prompt)
    await keystore.writeSecret('token', 'value')

    await keystore.clear()

    expect(items.size).toBe(0)
  })
})

describe('on Android', () => {
  function setUpKeystore() {
    const { keychain, items } = createKeychain()
    const protectedKeys = {
      storeKey: jest.fn(),
      readKey: jest.fn(),
      deleteKey: jest.fn(),
      deleteAllKeys: jest.fn()
    }
    const keystore = createAndroidKeystore(keychain, protectedKeys)
    return { keystore, items, protectedKeys }
  }

  it('decodes the key that the native module returns', async () => {
    const { keystore, protectedKeys } = setUpKeystore()
    protectedKeys.readKey.mockResolvedValue({
      status: 'success',
      keyBase64: 'AQL/'
    })

    expect(await keystore.readKey(slot, prompt)).toEqual({
      status: 'success',
      key
    })
  })

  it('clears both keys and secrets', async () => {
    const { keystore, items, protectedKeys } = setUpKeystore()
    await keystore.writeSecret('token', 'value')

    await keystore.clear()

    expect(protectedKeys.deleteAllKeys).toHaveBeenCalled()
    expect(items.size).toBe(0)
  })
})
