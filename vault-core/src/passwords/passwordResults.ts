import { createDocumentWrite, defineDocument } from '../vault/documents'
import type { Login } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import type { IssueKind } from './securityScore'

/** A number that holds only for the password that the login had at `passwordRevision`. */
export type PasswordResult = [passwordRevision: string, value: number]
export type PasswordResults = Record<string, PasswordResult>

export interface BreachResults {
  /** By login id. 0 means "not found in the breach list". */
  breachCounts: PasswordResults
  /** When a check last covered every password. */
  lastCheckedAt: number | null
  isWeeklyCheckOn: boolean
}

export const BREACH_RESULTS = defineDocument<BreachResults>('breach-results', {
  breachCounts: {},
  lastCheckedAt: null,
  isWeeklyCheckOn: true
})

export interface AuditResults {
  /** By login id. */
  entropyBits: PasswordResults
  /** Every issue that a login has had, from which the fixed ones are counted. */
  recordedIssues: Record<string, IssueKind[]>
}

export const AUDIT_RESULTS = defineDocument<AuditResults>('audit-results', {
  entropyBits: {},
  recordedIssues: {}
})

/**
 * Changes with the password and with no other field. It is not derived from the password, so a stored result gives
 * nothing to guess against. The history's length tells apart two changes with the same timestamp.
 */
function getPasswordRevision(login: Login): string {
  return `${login.passwordChangedAt}:${login.passwordHistory.length}`
}

export function createPasswordResult(
  login: Login,
  value: number
): PasswordResult {
  return [getPasswordRevision(login), value]
}

/** Undefined when there is no result for the login's current password. */
export function getPasswordResult(
  results: PasswordResults,
  login: Login
): number | undefined {
  const result = results[login.id]
  return result && result[0] === getPasswordRevision(login)
    ? result[1]
    : undefined
}

export function omitAbsentItems<Value>(
  session: VaultSession,
  valuesByItemId: Record<string, Value>
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(valuesByItemId).filter(([id]) => session.items.getItem(id))
  )
}

/** Erases the breach and strength results of the logins that are no longer on this device. */
export function prunePasswordResults(session: VaultSession): Promise<void> {
  return session.commit(() => {
    const breachResults = session.getDocument(BREACH_RESULTS)
    const auditResults = session.getDocument(AUDIT_RESULTS)
    return {
      documents: [
        createDocumentWrite(BREACH_RESULTS, {
          ...breachResults,
          breachCounts: omitAbsentItems(session, breachResults.breachCounts)
        }),
        createDocumentWrite(AUDIT_RESULTS, {
          entropyBits: omitAbsentItems(session, auditResults.entropyBits),
          recordedIssues: omitAbsentItems(session, auditResults.recordedIssues)
        })
      ]
    }
  })
}
