import { runSync } from '@sixfold/vault-core/sync/runSync'
import { writeSignInToken } from '@sixfold/vault-core/sync/signInToken'
import type { SyncKey } from '@sixfold/vault-core/sync/syncKey'
import {
  createPairedState,
  SYNC_STATE
} from '@sixfold/vault-core/sync/syncState'
import { unlockWithBiometrics } from '@sixfold/vault-core/unlock/unlockVault'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { createSyncServer } from '../../mobile-app/src/stores/syncServer'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import { seedPremium } from './seedPremium'

export const SAMPLE_EMAIL = 'ann@example.com'
export const SAMPLE_SYNC_KEY: SyncKey = '6G71GMZ9G8QKWYK3PPQBJE7ZYNF6E54G'

/** Signs the session in to a premium account on `device.server`, gives it the sample key, and syncs once. */
export async function pairSession(
  device: SimulatedDevice,
  session: VaultSession
): Promise<void> {
  device.server.grantPremium(SAMPLE_EMAIL)
  await writeSignInToken(session, device.server.issueToken(SAMPLE_EMAIL))
  await session.updateDocument(SYNC_STATE, () =>
    createPairedState(SAMPLE_EMAIL, SAMPLE_SYNC_KEY)
  )
  await runSync(session, createSyncServer(device.services))
}

/** Opens the device's vault with biometrics for `work`, and locks it again. */
export async function runInVault(
  device: SimulatedDevice,
  work: (session: VaultSession) => Promise<unknown>
): Promise<void> {
  const result = await unlockWithBiometrics(
    await openVaultDevice(device.services),
    { title: 'Unlock', cancelLabel: 'Cancel' }
  )
  if (result.status !== 'success')
    throw new Error(`unlockWithBiometrics returned the status ${result.status}`)
  await work(result.session)
  result.session.lock()
}

/** Makes the device premium, with sync on and up to date. Call it before the app launches. */
export async function seedSync(device: SimulatedDevice): Promise<void> {
  await seedPremium(device)
  await runInVault(device, (session) => pairSession(device, session))
}
