import {
  DAY_MS,
  ENTITLEMENT,
  type Entitlement
} from '@sixfold/vault-core/premium/entitlement'
import { writeDeviceDocument } from '@sixfold/vault-core/vault/storage/deviceDocuments'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'

/** Call it before the app launches. */
export async function seedEntitlement(
  device: SimulatedDevice,
  fields: Partial<Entitlement>
): Promise<void> {
  const { connection, clock } = await openVaultDevice(device.services)
  await writeDeviceDocument(connection, ENTITLEMENT, {
    ...ENTITLEMENT.defaultValue,
    checkedAt: clock.getTime(),
    ...fields
  })
}

/** Grants a year of premium without a receipt, so the app has nothing to verify. */
export function seedPremium(device: SimulatedDevice): Promise<void> {
  const expiresAt = device.services.clock.getTime() + 365 * DAY_MS
  return seedEntitlement(device, {
    purchaseGrant: { expiresAt, hasEnded: false }
  })
}

export function seedLapsedPremium(device: SimulatedDevice): Promise<void> {
  const expiresAt = device.services.clock.getTime() - 3 * DAY_MS
  return seedEntitlement(device, {
    purchaseGrant: { expiresAt, hasEnded: true }
  })
}
