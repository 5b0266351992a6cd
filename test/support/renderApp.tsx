import { act, render, screen } from '@testing-library/react-native'
import { seedVault, type VaultSeed } from '../../dev/sample-vault/seedVault'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { App } from '../../mobile-app/src/App'
import { createTestDevice } from './testDevice'

/** The start of a 30-second period. */
export const TEST_TIME = Date.UTC(2027, 0, 12, 9, 41)

/** A new phone whose clock stands at TEST_TIME until the test advances it. */
export async function createFrozenDevice(): Promise<SimulatedDevice> {
  const device = await createTestDevice()
  device.clock.freeze()
  device.clock.setTime(TEST_TIME)
  return device
}

/** Renders the real app on `device`, and waits for its first screen. */
export async function launchApp(device: SimulatedDevice): Promise<void> {
  render(<App services={device.services} />)
  await screen.findAllByRole('button')
}

export async function waitUntilUnlocked(): Promise<void> {
  await screen.findAllByRole('tab')
}

export async function launchFreshApp(): Promise<SimulatedDevice> {
  const device = await createFrozenDevice()
  await launchApp(device)
  return device
}

/** By default the vault is empty and has no master password, whose key derivation would slow every test. */
export async function createDeviceWithVault(
  seed: VaultSeed = {}
): Promise<SimulatedDevice> {
  const device = await createFrozenDevice()
  await seedVault(device, { items: [], password: null, ...seed })
  return device
}

/** Launches the app on a new vault, which biometrics unlock. */
export async function launchUnlockedApp(
  seed: VaultSeed = {}
): Promise<SimulatedDevice> {
  const device = await createDeviceWithVault(seed)
  await launchApp(device)
  await waitUntilUnlocked()
  return device
}

/** Ends the app's process, and launches the app again on the same device. */
export async function restartApp(device: SimulatedDevice): Promise<void> {
  screen.unmount()
  device.endAppProcess()
  await launchApp(device)
}

/** Leaves the app in the background for `durationMs`, then returns to it. */
export async function suspendApp(
  device: SimulatedDevice,
  durationMs: number
): Promise<void> {
  await act(async () => device.appLifecycle.moveToBackground())
  device.clock.advance(durationMs)
  await act(async () => device.appLifecycle.moveToForeground())
}
