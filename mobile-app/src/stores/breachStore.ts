import { createBreachRangeFetcher } from '@sixfold/vault-core/passwords/breachRange'
import {
  checkBreaches,
  isWeeklyCheckDue,
  type BreachCheckSummary
} from '@sixfold/vault-core/passwords/checkBreaches'
import { BREACH_RESULTS } from '@sixfold/vault-core/passwords/passwordResults'
import { reportError } from '../components/reportError'
import { loadApiClient } from './apiClient'
import { defineSessionStore } from './defineStore'
import { getPremiumStore, isPremium } from './premiumStore'
import type { SessionScope } from './scopes'

interface BreachState {
  /** From 0 to 100 during a check, otherwise null. */
  progressPercent: number | null
  /** The latest check of this session. */
  summary: BreachCheckSummary | null
  /** Resolves to null when a check is already running. */
  runCheck(): Promise<BreachCheckSummary | null>
}

export const getBreachStore = defineSessionStore<BreachState>(
  ({ services, session }) =>
    (set, get) => ({
      progressPercent: null,
      summary: null,

      async runCheck() {
        if (get().progressPercent !== null) return null
        set({ progressPercent: 0, summary: null })
        try {
          const summary = await checkBreaches(
            session,
            createBreachRangeFetcher(await loadApiClient(services)),
            (fraction) => set({ progressPercent: Math.floor(fraction * 100) })
          )
          set({ summary })
          return summary
        } finally {
          set({ progressPercent: null })
        }
      }
    })
)

/** Runs the weekly check when it is due: now, on a return to the app, and when the network or premium returns. */
export function startBreachMonitor(scope: SessionScope): void {
  const { app, services, session } = scope

  function checkIfDue(): void {
    const results = session.getDocument(BREACH_RESULTS)
    if (
      isWeeklyCheckDue(results, services.clock.getTime()) &&
      isPremium(app) &&
      services.network.isOnline() &&
      services.appLifecycle.getState() === 'active'
    )
      getBreachStore(scope).getState().runCheck().catch(reportError)
  }

  session.onLock(services.appLifecycle.subscribe(checkIfDue))
  session.onLock(services.network.subscribe(checkIfDue))
  session.onLock(getPremiumStore(app).subscribe(checkIfDue))
  checkIfDue()
}
