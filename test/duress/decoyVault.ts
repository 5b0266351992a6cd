import { createDecoy } from '@sixfold/vault-core/decoy/createDecoy'
import { unlockWithPassword } from '@sixfold/vault-core/unlock/unlockVault'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { SAMPLE_DECOY_PASSWORD } from '../../dev/sample-vault/seedProtections'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { getSession } from '../support/testVault'

export function addDecoy(
  session: VaultSession,
  password = SAMPLE_DECOY_PASSWORD
) {
  return createDecoy(session, {
    password,
    withdrawPublishedData: async () => {}
  })
}

export async function openVault(
  device: SimulatedDevice,
  password: string
): Promise<VaultSession> {
  return getSession(
    await unlockWithPassword(await openVaultDevice(device.services), password)
  )
}
