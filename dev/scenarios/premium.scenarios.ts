import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import { seedLapsedPremium, seedPremium } from '../sample-vault/seedPremium'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

async function openPremium({ press }: ScenarioSteps) {
  await press('Settings')
  await press(/^Premium/, 'button')
}

async function openPaywall(steps: ScenarioSteps) {
  await openPremium(steps)
  await steps.findText('Yearly')
}

function pressOnPaywall(name: string, expectedText: string | RegExp) {
  return async (steps: ScenarioSteps) => {
    await openPaywall(steps)
    await steps.press(name)
    await steps.findText(expectedText)
  }
}

export const scenarios: Scenario[] = [
  { name: 'premium-paywall', run: openPaywall },
  { name: 'premium-paywall-narrow', width: 320, height: 640, run: openPaywall },
  {
    name: 'premium-paywall-lapsed',
    prepare: seedLapsedPremium,
    run: openPaywall
  },
  {
    name: 'premium-paywall-tab',
    async run({ press, findText }) {
      await press('Logins', 'tab')
      await findText('Yearly')
    }
  },
  {
    name: 'premium-paywall-loading',
    prepare(device) {
      device.services.billing.getOffers = () => new Promise(() => {})
    },
    async run(steps) {
      await openPremium(steps)
      await steps.findText('Sixfold Premium')
    }
  },
  {
    name: 'premium-store-unreachable',
    prepare: (device) => device.billing.setStoreReachable(false),
    async run(steps) {
      await openPremium(steps)
      await steps.findText('Can’t load the prices')
    }
  },
  {
    name: 'premium-pending',
    prepare: (device) => device.billing.setOutcome('pending'),
    run: pressOnPaywall('Continue', 'Waiting for approval')
  },
  {
    name: 'premium-failed',
    prepare: (device) => device.billing.setOutcome('failed'),
    run: pressOnPaywall('Continue', 'The purchase didn’t go through')
  },
  {
    name: 'premium-restore-not-found',
    run: pressOnPaywall('Restore purchase', 'No subscription found')
  },
  { name: 'premium-purchased', run: pressOnPaywall('Continue', /^Renews on/) },
  {
    name: 'premium-subscription',
    async run(steps) {
      await steps.device.billing.sendTransaction(PRODUCT_IDS.yearly)
      await steps.press('Settings')
      await steps.press(/Renews on/, 'button')
      await steps.findText('Manage subscription')
    }
  },
  {
    name: 'premium-subscription-unverified',
    prepare: (device) => device.network.setAirplaneMode(true),
    async run(steps) {
      await steps.device.billing.sendTransaction(PRODUCT_IDS.monthly)
      await steps.press('Settings')
      await steps.press(/Confirming your purchase/, 'button')
      await steps.findText('Manage subscription')
    }
  },
  {
    name: 'premium-subscription-other-store',
    prepare: seedPremium,
    async run(steps) {
      await openPremium(steps)
      await steps.findText('Included')
    }
  }
]
