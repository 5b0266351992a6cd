import { KEY_LENGTH } from '../crypto/envelope'
import { generateUuid } from '../crypto/generateId'
import type {
  AuthenticationFailure,
  AuthenticationPrompt
} from '../platform/keystore'
import {
  writeVaultContent,
  type VaultContent
} from '../vault/storage/envelopeTables'
import {
  deleteVaults,
  writeVaultHeader,
  type VaultHeader
} from '../vault/storage/vaultTable'
import { VaultCipher } from '../vault/VaultCipher'
import type { VaultDevice } from '../vault/vaultDevice'
import { VaultError } from '../vault/vaultError'
import { VaultSession } from '../vault/VaultSession'
import { createKeystoreSlot, discardVaultSecrets } from './keystoreSlots'
import { wrapVaultKey } from './passwordWrap'

export interface CreateVaultOptions extends VaultContent {
  password?: string
  /** Switches biometric unlock on. */
  biometricPrompt?: AuthenticationPrompt
  /** 0 by default. */
  vaultIndex?: number
  /** Erases the vaults from `vaultIndex` on. Without it, an existing vault makes the call fail. */
  replacesExisting?: boolean
}

export type CreateVaultResult =
  | { status: 'success'; session: VaultSession }
  | { status: AuthenticationFailure }

/** One transaction writes the vault with its first content, so a replaced vault is erased only if its replacement is stored. */
export async function createVault(
  device: VaultDevice,
  options: CreateVaultOptions
): Promise<CreateVaultResult> {
  const { password, biometricPrompt, vaultIndex = 0 } = options
  const hasPassword = password !== undefined
  if (!hasPassword && !biometricPrompt) {
    throw new VaultError(
      'last_unlock_method',
      'password or biometricPrompt is required'
    )
  }

  const id = generateUuid(device.crypto)
  const key = device.crypto.generateRandomBytes(KEY_LENGTH)
  const passwordWrap = hasPassword
    ? await wrapVaultKey(device.crypto, id, key, password)
    : null
  const keystoreSlot = biometricPrompt
    ? await createKeystoreSlot(device, key, {
        hasPassword,
        prompt: biometricPrompt
      })
    : null
  if (typeof keystoreSlot === 'string') return { status: keystoreSlot }

  const cipher = new VaultCipher(device.crypto, id, key)
  const header: VaultHeader = {
    id,
    vaultIndex,
    createdAt: device.clock.getTime(),
    revision: 0,
    keyCheck: cipher.sealJson('key-check', '', {}),
    passwordWrap,
    keystoreSlot
  }
  const replacedHeaders = await device.connection.runWriteTransaction(
    async (transaction) => {
      const deletedHeaders = options.replacesExisting
        ? await deleteVaults(transaction, vaultIndex)
        : []
      await writeVaultHeader(transaction, header)
      await writeVaultContent(transaction, cipher, options)
      return deletedHeaders
    }
  )
  await discardVaultSecrets(device, replacedHeaders)

  const session = await VaultSession.open(device, header, cipher)
  await session.refresh()
  return { status: 'success', session }
}
