import { BREACH_RESULTS } from '@sixfold/vault-core/passwords/passwordResults'
import { SecurityAudit } from '@sixfold/vault-core/passwords/SecurityAudit'
import type { SecurityReport } from '@sixfold/vault-core/passwords/securityReport'
import { TaskQueue } from '@sixfold/vault-core/platform/TaskQueue'
import { reportError } from '../components/reportError'
import { defineSessionStore, useSessionStore } from './defineStore'

/** Lets a screen transition finish first. Changes within it share one update. */
const UPDATE_DELAY_MS = 400

/** Created by the first screen that shows a login, so that unlocking and reading codes never wait for scoring. */
const getSecurityStore = defineSessionStore<{ report: SecurityReport }>(
  ({ session }) =>
    (set) => {
      const audit = new SecurityAudit(session)
      const queue = new TaskQueue()
      let breachResults = session.getDocument(BREACH_RESULTS)
      let timer: ReturnType<typeof setTimeout> | undefined

      function scheduleUpdate(): void {
        clearTimeout(timer)
        timer = setTimeout(() => {
          queue
            .enqueue(() => audit.update((report) => set({ report })))
            .catch(reportError)
        }, UPDATE_DELAY_MS)
      }

      session.subscribe(({ recordIds }) => {
        const latestResults = session.getDocument(BREACH_RESULTS)
        if (recordIds.length === 0 && latestResults === breachResults) return
        breachResults = latestResults
        set({ report: audit.buildReport() })
        scheduleUpdate()
      })
      session.onLock(() => clearTimeout(timer))
      scheduleUpdate()
      return { report: audit.buildReport() }
    }
)

export function useSecurityReport(): SecurityReport {
  return useSessionStore(getSecurityStore, (state) => state.report)
}
