import { editItems } from '@sixfold/vault-core/vault/itemOperations'
import {
  buildLoginItem,
  SAMPLE_ITEMS_WITH_LOGINS
} from '../sample-vault/sampleLogins'
import { seedPremium } from '../sample-vault/seedPremium'
import type { VaultSeed } from '../sample-vault/seedVault'
import { checkAndRateLogins, CHECKED_VAULT, rateLogins } from './loginVaults'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const DAY_MS = 86_400_000

const UNCHECKED_VAULT: VaultSeed = {
  items: SAMPLE_ITEMS_WITH_LOGINS,
  edit: rateLogins
}

const ZERO_SCORE_VAULT: VaultSeed = {
  items: Array.from({ length: 40 }, (_, index) =>
    buildLoginItem({
      title: `Shop ${index + 1}`,
      password: `shopping${index % 16}`
    })
  ),
  async edit(session, itemIds) {
    await checkAndRateLogins(session)
    await editItems(session, itemIds.slice(0, 1), {
      password: 'Rm3?vx7Bq_hT5wz&Jc8p'
    })
    await rateLogins(session)
  }
}

/** Long repeats are the slowest to estimate, so the rating outlasts the capture. */
const UNRATED_VAULT: VaultSeed = {
  items: Array.from({ length: 2000 }, (_, index) =>
    buildLoginItem({
      password: String(index).padStart(64, 'x'),
      siteHasNoTwoFactor: true
    })
  )
}

/** Opens the security centre on a premium phone, then runs `run`. */
function createScenario(
  name: string,
  vault: VaultSeed,
  run?: (steps: ScenarioSteps) => Promise<unknown>
): Scenario {
  return {
    name,
    vault,
    prepare: seedPremium,
    async run(steps) {
      await steps.press('Security centre')
      await run?.(steps)
    }
  }
}

export const scenarios: Scenario[] = [
  createScenario('security-centre', CHECKED_VAULT),
  createScenario('security-unchecked', UNCHECKED_VAULT, ({ scrollToText }) =>
    scrollToText(/^A check sends/)
  ),
  createScenario(
    'security-checking',
    UNCHECKED_VAULT,
    async ({ device, press, findText }) => {
      device.server.addFault(
        { type: 'delay', durationMs: 9000 },
        { requestCount: 3 }
      )
      await press('Check now')
      await findText(/^Checking for breaches… 66%/)
    }
  ),
  createScenario(
    'security-offline',
    CHECKED_VAULT,
    async ({ device, press }) => {
      device.network.setAirplaneMode(true)
      device.clock.advance(3 * DAY_MS)
      await press('Back')
      await press('Security centre')
    }
  ),
  createScenario(
    'security-failed',
    CHECKED_VAULT,
    async ({ device, press, findText }) => {
      device.server.addFault({ type: 'unreachable' })
      await press('Check now')
      await findText(/couldn’t be checked/)
    }
  ),
  createScenario('security-perfect', {
    items: [buildLoginItem({ siteHasNoTwoFactor: true })],
    edit: checkAndRateLogins
  }),
  { ...createScenario('security-zero', ZERO_SCORE_VAULT), width: 320 },
  createScenario('security-rating', UNRATED_VAULT, ({ findText }) =>
    findText('Rating your passwords…')
  ),
  createScenario('security-empty', {}),
  { name: 'security-free', run: ({ press }) => press('Security centre') },
  createScenario('security-breached', CHECKED_VAULT, ({ press }) =>
    press(/^Breached/)
  ),
  createScenario('security-breached-unchecked', UNCHECKED_VAULT, ({ press }) =>
    press(/^Breached/)
  ),
  createScenario('security-reused', ZERO_SCORE_VAULT, ({ press }) =>
    press(/^Reused/)
  ),
  createScenario('security-no-2fa', CHECKED_VAULT, ({ press }) =>
    press(/^Without 2FA/)
  ),
  createScenario(
    'security-no-2fa-selection',
    CHECKED_VAULT,
    async ({ press }) => {
      await press(/^Without 2FA/)
      await press('Mark sites that have no 2FA')
      await press(/^Figma/, 'checkbox')
    }
  )
]
