import type { SheetRequestInput } from '@sixfold/vault-core/autofill/sheetRequest'
import { SAMPLE_ITEMS_WITH_LOGINS } from '../sample-vault/sampleLogins'
import { SAMPLE_PASSKEYS } from '../sample-vault/samplePasskeys'
import { seedPremium } from '../sample-vault/seedPremium'
import type { VaultSeed } from '../sample-vault/seedVault'
import type { Scenario } from './scenario'

export const PASSKEY_VAULT: VaultSeed = {
  items: [...SAMPLE_ITEMS_WITH_LOGINS, ...SAMPLE_PASSKEYS],
  password: null
}

/** A scenario whose `run` starts with the AutoFill sheet open. It defaults to PASSKEY_VAULT with premium. */
export function createSheetScenario(
  request: SheetRequestInput,
  scenario: Scenario
): Scenario {
  return {
    vault: PASSKEY_VAULT,
    prepare: seedPremium,
    ...scenario,
    async run(steps) {
      steps.device.appLifecycle.moveToBackground()
      steps.device.credentialProvider.sendRequest(request)
      // Until the next render, a step would find the app's controls.
      await steps.wait(0)
      await scenario.run?.(steps)
    }
  }
}
