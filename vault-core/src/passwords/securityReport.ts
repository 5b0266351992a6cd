import { getSiteDomain, listLoginDomains } from '../logins/loginUrls'
import type { ItemIndex } from '../vault/ItemIndex'
import type { Login } from '../vault/items'
import {
  getPasswordResult,
  type AuditResults,
  type PasswordResults
} from './passwordResults'
import { computeScore, type IssueCounts, type IssueKind } from './securityScore'
import { MIN_STRONG_PASSWORD_BITS } from './strength'

export interface LoginStatus {
  /** Most urgent first. */
  issues: IssueKind[]
  /** It has a linked code, or the vault has a passkey for its site. */
  hasTwoFactor: boolean
  /** Undefined until a breach check has covered its current password. */
  breachCount: number | undefined
  /** The other logins with the same password. */
  reuseCount: number
}

export interface SecurityReport {
  score: number
  statusByLoginId: ReadonlyMap<string, LoginStatus>
  issueCounts: IssueCounts
  /** Issues that a login had earlier and no longer has. */
  fixedCounts: IssueCounts
  atRiskCount: number
  twoFactorCount: number
  /** Passwords whose strength is not estimated yet. They count as not weak. */
  unratedCount: number
  /** Passwords that no breach check has covered. */
  uncheckedCount: number
}

interface StoredResults extends AuditResults {
  breachCounts: PasswordResults
}

export function isAtRisk({ issues }: LoginStatus): boolean {
  return issues.some((kind) => kind !== 'noTwoFactor')
}

/** One pass over the logins and their stored results. It estimates and hashes nothing. */
export function buildSecurityReport(
  items: ItemIndex,
  results: StoredResults
): SecurityReport {
  const logins = items.listItems('login')
  const loginCountByPassword = countLoginsByPassword(logins)
  const passkeyDomains = new Set(
    items.listItems('passkey').map((passkey) => getSiteDomain(passkey.rpId))
  )
  const statusByLoginId = new Map<string, LoginStatus>()
  const issueCounts = createZeroCounts()
  const fixedCounts = createZeroCounts()
  const totals = {
    atRiskCount: 0,
    twoFactorCount: 0,
    unratedCount: 0,
    uncheckedCount: 0
  }

  for (const login of logins) {
    const hasPassword = login.password !== ''
    const entropyBits = getPasswordResult(results.entropyBits, login)
    const breachCount = getPasswordResult(results.breachCounts, login)
    const reuseCount = (loginCountByPassword.get(login.password) ?? 1) - 1
    const hasTwoFactor =
      hasLinkedCode(items, login) || hasPasskey(passkeyDomains, login)
    const isUnrated = hasPassword && entropyBits === undefined

    const issues: IssueKind[] = []
    if (breachCount) issues.push('breached')
    if (reuseCount > 0) issues.push('reused')
    if (entropyBits !== undefined && entropyBits < MIN_STRONG_PASSWORD_BITS)
      issues.push('weak')
    if (!hasTwoFactor && !login.siteHasNoTwoFactor) issues.push('noTwoFactor')
    const status = { issues, hasTwoFactor, breachCount, reuseCount }
    statusByLoginId.set(login.id, status)

    if (isAtRisk(status)) totals.atRiskCount++
    for (const kind of issues) issueCounts[kind]++
    if (hasTwoFactor) totals.twoFactorCount++
    if (hasPassword && breachCount === undefined) totals.uncheckedCount++
    if (isUnrated) totals.unratedCount++
    else
      for (const kind of results.recordedIssues[login.id] ?? [])
        if (!issues.includes(kind)) fixedCounts[kind]++
  }

  return {
    score: computeScore(issueCounts),
    statusByLoginId,
    issueCounts,
    fixedCounts,
    ...totals
  }
}

function createZeroCounts(): IssueCounts {
  return { breached: 0, reused: 0, weak: 0, noTwoFactor: 0 }
}

function countLoginsByPassword(logins: readonly Login[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { password } of logins)
    if (password !== '') counts.set(password, (counts.get(password) ?? 0) + 1)
  return counts
}

function hasLinkedCode(items: ItemIndex, { otpEntryId }: Login): boolean {
  return otpEntryId !== null && items.getItem(otpEntryId)?.trashedAt === null
}

function hasPasskey(passkeyDomains: Set<string | null>, login: Login): boolean {
  return (
    passkeyDomains.size > 0 &&
    listLoginDomains(login).some((domain) => passkeyDomains.has(domain))
  )
}
