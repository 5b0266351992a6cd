import { yieldToEventLoop } from '../importers/batches'
import type { Login } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import {
  loadEntropyEstimator,
  type EntropyEstimator
} from './loadEntropyEstimator'
import {
  AUDIT_RESULTS,
  BREACH_RESULTS,
  createPasswordResult,
  getPasswordResult,
  omitAbsentItems,
  type AuditResults
} from './passwordResults'
import { buildSecurityReport, type SecurityReport } from './securityReport'

/** Half a frame at 60 Hz. A slice ends after the estimate that exceeds it. */
const SLICE_DURATION_MS = 8
/** A checkpoint reports and saves, which visits every login. A fixed count keeps the whole run linear. */
const MAX_CHECKPOINT_COUNT = 10
const MIN_LOGINS_PER_CHECKPOINT = 100

/** Scores a session's logins. Each password is estimated once, and the estimate is stored until the password changes. */
export class SecurityAudit {
  private readonly session: VaultSession
  private readonly loadEstimator: () => Promise<EntropyEstimator>
  /** A mutable copy of the document, which may be ahead of it. */
  private readonly results: AuditResults
  private hasUnsavedResults = false

  constructor(session: VaultSession, loadEstimator = loadEntropyEstimator) {
    this.session = session
    this.loadEstimator = loadEstimator
    const { entropyBits, recordedIssues } = session.getDocument(AUDIT_RESULTS)
    this.results = {
      entropyBits: { ...entropyBits },
      recordedIssues: { ...recordedIssues }
    }
  }

  buildReport(): SecurityReport {
    return buildSecurityReport(this.session.items, {
      ...this.results,
      breachCounts: this.session.getDocument(BREACH_RESULTS).breachCounts
    })
  }

  /** Estimates the unrated passwords in slices, and stores the results. `onReport` follows new estimates. A lock stops it. */
  async update(onReport: (report: SecurityReport) => void): Promise<void> {
    const unratedLogins = this.session.items
      .listItems('login')
      .filter((login) => this.isUnrated(login))
    if (unratedLogins.length > 0) await this.rateLogins(unratedLogins, onReport)
    if (this.session.isLocked) return

    const report = this.buildReport()
    if (unratedLogins.length > 0) onReport(report)
    this.recordIssues(report)
    await this.saveResults()
  }

  private isUnrated(login: Login): boolean {
    return (
      login.password !== '' &&
      getPasswordResult(this.results.entropyBits, login) === undefined
    )
  }

  private async rateLogins(
    logins: Login[],
    onReport: (report: SecurityReport) => void
  ): Promise<void> {
    const estimateEntropy = await this.loadEstimator()
    const loginsPerCheckpoint = Math.max(
      MIN_LOGINS_PER_CHECKPOINT,
      Math.ceil(logins.length / MAX_CHECKPOINT_COUNT)
    )
    let sliceStartTime = Date.now()

    for (const [index, login] of logins.entries()) {
      if (index > 0 && index % loginsPerCheckpoint === 0) {
        await this.saveResults()
        onReport(this.buildReport())
      }
      if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
        await yieldToEventLoop()
        sliceStartTime = Date.now()
      }
      if (this.session.isLocked) return
      this.results.entropyBits[login.id] = createPasswordResult(
        login,
        Math.floor(estimateEntropy(login.password))
      )
      this.hasUnsavedResults = true
    }
  }

  private recordIssues({ statusByLoginId }: SecurityReport): void {
    statusByLoginId.forEach(({ issues }, id) => {
      const recordedKinds = this.results.recordedIssues[id] ?? []
      const newKinds = issues.filter((kind) => !recordedKinds.includes(kind))
      if (newKinds.length === 0) return
      this.results.recordedIssues[id] = [...recordedKinds, ...newKinds]
      this.hasUnsavedResults = true
    })
  }

  private async saveResults(): Promise<void> {
    if (!this.hasUnsavedResults) return
    const { session, results } = this
    await session.updateDocument(AUDIT_RESULTS, () => ({
      entropyBits: omitAbsentItems(session, results.entropyBits),
      recordedIssues: omitAbsentItems(session, results.recordedIssues)
    }))
    this.hasUnsavedResults = false
  }
}
