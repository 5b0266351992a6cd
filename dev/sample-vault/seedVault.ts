import { BACKUP_STATUS } from '@sixfold/vault-core/backup/backupStatus'
import { createVault } from '@sixfold/vault-core/unlock/createVault'
import { addItems } from '@sixfold/vault-core/vault/itemOperations'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import {
  VAULT_SETTINGS,
  type VaultSettings
} from '@sixfold/vault-core/vault/settings'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import { SAMPLE_ITEMS } from './sampleItems'

export const SAMPLE_PASSWORD = 'maple orbit lantern fig'

export interface VaultSeed {
  /** Defaults to SAMPLE_ITEMS. */
  items?: NewItem[]
  /** Defaults to SAMPLE_PASSWORD. Null sets no master password. */
  password?: string | null
  /** Defaults to true. */
  hasBiometrics?: boolean
  settings?: Partial<VaultSettings>
  /** Makes further changes through the core. `itemIds` are in the order of `items`. */
  edit?: (session: VaultSession, itemIds: string[]) => Promise<unknown>
}

/** Creates a vault on `device` through the core, and leaves it locked. Returns the ids of the items. */
export async function seedVault(
  device: SimulatedDevice,
  seed: VaultSeed = {}
): Promise<string[]> {
  const {
    items = SAMPLE_ITEMS,
    password = SAMPLE_PASSWORD,
    hasBiometrics = true,
    settings,
    edit
  } = seed

  const biometricsState = device.biometrics.store.getState()
  device.biometrics.setOutcome('success')
  const result = await createVault(await openVaultDevice(device.services), {
    password: password ?? undefined,
    biometricPrompt: hasBiometrics
      ? { title: 'Create a vault', cancelLabel: 'Cancel' }
      : undefined
  })
  device.biometrics.store.setState(biometricsState)
  if (result.status !== 'success') {
    throw new Error(`createVault returned the status ${result.status}`)
  }

  const { session } = result
  const itemIds = await addItems(session, items)
  if (settings) await session.updateDocument(VAULT_SETTINGS, () => settings)
  await session.updateDocument(BACKUP_STATUS, () => ({
    reminderDismissedAt: device.services.clock.getTime()
  }))
  await edit?.(session, itemIds)
  session.lock()
  return itemIds
}
