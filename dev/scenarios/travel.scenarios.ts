import { editItems } from '@sixfold/vault-core/vault/itemOperations'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { seedPremium } from '../sample-vault/seedPremium'
import {
  enableSampleLocationLock,
  seedTravelMode
} from '../sample-vault/seedProtections'
import { SAMPLE_ITEMS_WITH_LOGINS } from '../sample-vault/sampleLogins'
import { SAMPLE_EMAIL, seedSync } from '../sample-vault/seedSync'
import type { VaultSeed } from '../sample-vault/seedVault'
import {
  confirmMasterPassword,
  pressInSecuritySettings
} from './protectionSteps'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const openTravelMode = (
  steps: ScenarioSteps,
  ...controlNames: (string | RegExp)[]
) => pressInSecuritySettings(steps, /^Travel mode/, ...controlNames)

/** Marks two codes, and a login without its linked code. */
async function markTravelSafeItems(session: VaultSession): Promise<void> {
  const login = session.items
    .listItems('login')
    .find(({ otpEntryId }) => otpEntryId)!
  const entries = session.items
    .listItems('otp')
    .filter(({ id }) => id !== login.otpEntryId)
  const ids = [login, ...entries.slice(0, 2)].map(({ id }) => id)
  await editItems(session, ids, { travelSafe: true })
}

const vault: VaultSeed = {
  items: SAMPLE_ITEMS_WITH_LOGINS,
  edit: markTravelSafeItems
}

export const scenarios: Scenario[] = [
  { name: 'travel-setup', vault, prepare: seedSync, run: openTravelMode },
  {
    name: 'travel-needs-sync',
    prepare: seedPremium,
    run: (steps) => openTravelMode(steps, 'Turn on travel mode')
  },
  {
    name: 'travel-items',
    vault,
    prepare: seedPremium,
    run: (steps) => openTravelMode(steps, /^Travel-safe items/)
  },
  {
    name: 'travel-items-empty',
    vault: { items: [] },
    prepare: seedPremium,
    run: (steps) => openTravelMode(steps, /^Travel-safe items/)
  },
  {
    name: 'travel-confirm',
    vault: {
      ...vault,
      edit: (session) =>
        markTravelSafeItems(session).then(() =>
          enableSampleLocationLock(session)
        )
    },
    prepare: seedSync,
    run: (steps) => openTravelMode(steps, 'Turn on travel mode')
  },
  {
    name: 'travel-confirm-offline',
    prepare: seedSync,
    async run(steps) {
      await openTravelMode(steps, 'Turn on travel mode')
      await steps.findText('Ready to travel?')
      steps.device.network.setAirplaneMode(true)
      await steps.press('Turn on travel mode')
      await confirmMasterPassword(steps)
      await steps.findText('Nothing was removed')
    }
  },
  { name: 'travel-on', vault, prepare: seedTravelMode, run: openTravelMode },
  {
    name: 'travel-leave-offline',
    vault,
    prepare: seedTravelMode,
    async run(steps) {
      steps.device.network.setAirplaneMode(true)
      await openTravelMode(steps, 'Turn off travel mode')
      await confirmMasterPassword(steps)
      await steps.findText('Travel mode is still on')
    }
  },
  {
    name: 'travel-leave-older-copy',
    vault,
    prepare: seedTravelMode,
    async run(steps) {
      steps.device.server.setVault(SAMPLE_EMAIL, null)
      await openTravelMode(steps, 'Turn off travel mode')
      await confirmMasterPassword(steps)
      await steps.findText(/^Travel mode is off, but/)
    }
  },
  {
    name: 'travel-blocked-export',
    vault,
    prepare: seedTravelMode,
    async run({ press }) {
      await press('Settings')
      await press('Export')
    }
  },
  {
    name: 'travel-sync',
    vault,
    prepare: seedTravelMode,
    async run({ press }) {
      await press('Settings')
      await press(/^Sync/)
    }
  },
  {
    name: 'travel-item-removal',
    vault,
    prepare: seedTravelMode,
    async run({ press }) {
      await press(/Logins/, 'tab')
      await press(/^Cloudflare/)
      await press(/^Travel-safe/, 'switch')
    }
  }
]
