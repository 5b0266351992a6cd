import { screen } from '@testing-library/react-native'
import type { InMemoryServer } from '../../dev/in-memory-server/inMemoryServer'
import { seedSync } from '../../dev/sample-vault/seedSync'
import { seedVault, type VaultSeed } from '../../dev/sample-vault/seedVault'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { launchApp, TEST_TIME, waitUntilUnlocked } from './renderApp'
import { createTestDevice } from './testDevice'
import { press } from './userActions'

/** Longer than the debounce of an edit and the first backoff. */
const SYNC_TIMEOUT_MS = 10_000

/** A new phone whose clock stands at TEST_TIME. Without `server`, it gets its own. */
export async function createDeviceOnServer(
  server?: InMemoryServer
): Promise<SimulatedDevice> {
  const device = await createTestDevice({ server })
  device.clock.freeze()
  device.clock.setTime(TEST_TIME)
  return device
}

/** A premium phone that has synced with the sample account. The app is not launched. */
export async function createSyncedDevice({
  server,
  ...seed
}: VaultSeed & { server?: InMemoryServer } = {}): Promise<SimulatedDevice> {
  const device = await createDeviceOnServer(server)
  await seedVault(device, { items: [], password: null, ...seed })
  await seedSync(device)
  return device
}

export async function launchAndUnlock(device: SimulatedDevice): Promise<void> {
  await launchApp(device)
  await waitUntilUnlocked()
}

export async function openSyncScreen(): Promise<void> {
  await press('Settings')
  await press(/^Sync/)
}

export function findSyncStatus(title: string) {
  return screen.findByRole(
    'heading',
    { name: title },
    { timeout: SYNC_TIMEOUT_MS }
  )
}
