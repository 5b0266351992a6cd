import {
  enableLocationLock,
  saveZone
} from '@sixfold/vault-core/location/locationLock'
import type { SafeZone } from '@sixfold/vault-core/location/safeZones'
import { runSync } from '@sixfold/vault-core/sync/runSync'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { createSyncServer } from '../../mobile-app/src/stores/syncServer'
import { SAMPLE_COORDINATES } from '../stand-ins/locationStandIn'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import { runInVault, seedSync } from './seedSync'

export const SAMPLE_DECOY_PASSWORD = 'quiet harbour velvet plum'

export const HOME_ZONE: SafeZone = {
  id: 'home',
  name: 'Home',
  radiusM: 250,
  ...SAMPLE_COORDINATES.home
}
export const OFFICE_ZONE: SafeZone = {
  id: 'office',
  name: 'Office',
  radiusM: 1000,
  ...SAMPLE_COORDINATES.office
}

export async function addSampleZones(session: VaultSession): Promise<void> {
  await saveZone(session, HOME_ZONE)
  await saveZone(session, OFFICE_ZONE)
}

/** The device must be at home, where it starts. */
export async function enableSampleLocationLock(
  session: VaultSession
): Promise<void> {
  await addSampleZones(session)
  await enableLocationLock(session)
}

/** Makes the device premium and synced, with travel mode on. Call it before the app launches. */
export async function seedTravelMode(device: SimulatedDevice): Promise<void> {
  await seedSync(device)
  await runInVault(device, (session) =>
    runSync(session, createSyncServer(device.services), {
      travelTransition: 'enter'
    })
  )
}
