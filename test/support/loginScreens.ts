import { screen } from '@testing-library/react-native'
import { seedPremium } from '../../dev/sample-vault/seedPremium'
import type { VaultSeed } from '../../dev/sample-vault/seedVault'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import {
  createDeviceWithVault,
  launchApp,
  waitUntilUnlocked
} from './renderApp'
import { press } from './userActions'

/** The first estimate loads the dictionaries, which takes seconds under Jest. */
const SCORE_TIMEOUT_MS = 20_000

export async function launchPremiumApp(
  seed: VaultSeed = {}
): Promise<SimulatedDevice> {
  const device = await createDeviceWithVault(seed)
  await seedPremium(device)
  await launchApp(device)
  await waitUntilUnlocked()
  return device
}

export async function openLogin(title = 'Demo'): Promise<void> {
  await press(/Logins/, 'tab')
  await press(new RegExp(`^${title}`))
}

export function findScore(score: number) {
  return screen.findByLabelText(
    `Security score: ${score} out of 100`,
    {},
    { timeout: SCORE_TIMEOUT_MS }
  )
}
