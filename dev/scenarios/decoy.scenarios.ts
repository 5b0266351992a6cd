import { seedPremium } from '../sample-vault/seedPremium'
import { SAMPLE_DECOY_PASSWORD } from '../sample-vault/seedProtections'
import { SAMPLE_PASSWORD } from '../sample-vault/seedVault'
import {
  confirmMasterPassword,
  pressInSecuritySettings
} from './protectionSteps'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const openDecoy = (steps: ScenarioSteps, ...controlNames: string[]) =>
  pressInSecuritySettings(steps, /^Decoy vault/, ...controlNames)

async function submitDecoyPassword(steps: ScenarioSteps, password: string) {
  await openDecoy(steps, 'Set a decoy password', 'Continue')
  await steps.fill('Decoy password', password)
  await steps.fill('Type it again', password)
  await steps.press('Create decoy vault')
  await confirmMasterPassword(steps)
}

export const scenarios: Scenario[] = [
  { name: 'decoy-setup', run: openDecoy },
  {
    name: 'decoy-needs-password',
    vault: { password: null },
    prepare: seedPremium,
    run: (steps) => openDecoy(steps, 'Set a decoy password')
  },
  {
    name: 'decoy-warning',
    prepare: seedPremium,
    run: (steps) => openDecoy(steps, 'Set a decoy password')
  },
  {
    name: 'decoy-same-password',
    prepare: seedPremium,
    async run(steps) {
      await submitDecoyPassword(steps, SAMPLE_PASSWORD)
      await steps.findText(/^That’s your master password/)
    }
  },
  {
    name: 'decoy-ready',
    prepare: seedPremium,
    async run(steps) {
      await submitDecoyPassword(steps, SAMPLE_DECOY_PASSWORD)
      await steps.findText('Your decoy vault is ready')
    }
  },
  { name: 'decoy-remove', run: (steps) => openDecoy(steps, 'Remove') },
  {
    name: 'decoy-recovery',
    vault: { password: null },
    isLocked: true,
    run: ({ press }) => press('Can’t unlock?')
  }
]
