import { checkBreaches } from '@sixfold/vault-core/passwords/checkBreaches'
import { SecurityAudit } from '@sixfold/vault-core/passwords/SecurityAudit'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { SAMPLE_ITEMS_WITH_LOGINS } from '../sample-vault/sampleLogins'
import type { VaultSeed } from '../sample-vault/seedVault'

/** The line of "password123". Its suffix matches under no other prefix. */
const BREACH_RANGE = 'C6008F9CAB4083784CBD1874F76618D2A97:250000\n'

export function rateLogins(session: VaultSession): Promise<void> {
  return new SecurityAudit(session).update(() => {})
}

export async function checkAndRateLogins(session: VaultSession): Promise<void> {
  await checkBreaches(session, async () => BREACH_RANGE)
  await rateLogins(session)
}

/** The sample logins, with stored strength and breach results. */
export const CHECKED_VAULT: VaultSeed = {
  items: SAMPLE_ITEMS_WITH_LOGINS,
  edit: checkAndRateLogins
}
