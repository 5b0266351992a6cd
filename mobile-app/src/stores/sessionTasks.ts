import { resetThrottle } from '@sixfold/vault-core/unlock/throttle'
import { purgeExpiredItems } from '@sixfold/vault-core/vault/itemOperations'
import { maintainRecordCache } from '@sixfold/vault-core/vault/updateRecordCache'
import { startBreachMonitor } from './breachStore'
import { getDraftStore } from './draftStore'
import { watchPurchases } from './purchases'
import { watchSavedBackups } from './savedBackupStore'
import type { SessionScope } from './scopes'
import { startSuggestions } from './suggestions'
import { startSync } from './syncStore'
import { startWidgetPublisher } from './widgetStore'

/** The work that follows each unlock, once the first screen has rendered. */
export async function startSessionTasks(scope: SessionScope): Promise<void> {
  startSuggestions(scope)
  startWidgetPublisher(scope)
  startSync(scope)
  watchPurchases(scope)
  watchSavedBackups(scope)
  startBreachMonitor(scope)
  maintainRecordCache(scope.session)
  await getDraftStore(scope).getState().clearSavedDrafts()
  // A password unlock has reset it already. A biometric unlock has not.
  await resetThrottle(scope.session.device)
  await purgeExpiredItems(scope.session)
}
