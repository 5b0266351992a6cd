import { TaskQueue } from '../platform/TaskQueue'
import { isDiskFullError } from '../vault/vaultError'
import type { VaultEvent, VaultSession } from '../vault/VaultSession'
import { computeBackoffDelay } from './backoff'
import { LiveUpdates } from './LiveUpdates'
import { runSync } from './runSync'
import { readSignInToken } from './signInToken'
import { isSyncError, isTransientCode, SyncError } from './syncError'
import { deriveSyncSecrets } from './syncKey'
import type { ConfirmedCopy, SyncOptions } from './SyncRun'
import type { SyncServer } from './syncServer'
import { hasUnsyncedChanges, isSyncEnabled, SYNC_STATE } from './syncState'
import type { SyncActivity } from './syncStatus'

export const EDIT_DEBOUNCE_MS = 800

export type SyncResult =
  | { status: 'success'; confirmed: ConfirmedCopy }
  | { status: 'failure'; error: SyncError }

export interface SyncEngineOptions {
  session: VaultSession
  server: SyncServer
  /** Resends the store's receipt, and resolves to whether the device has premium. */
  refreshEntitlement(): Promise<boolean>
  onActivityChange(activity: SyncActivity): void
}

/** Decides when to sync: after edits, on a hint from the server, when the network returns, and after a failure. */
export class SyncEngine {
  private readonly options: SyncEngineOptions
  private readonly session: VaultSession
  private readonly liveUpdates: LiveUpdates
  private readonly queue = new TaskQueue()
  private problem: SyncActivity['problem'] = null
  private failureCount = 0
  /** Running or queued. */
  private runCount = 0
  private isDebouncing = false
  private hasRecordsChangedInRun = false
  private timer: ReturnType<typeof setTimeout> | undefined

  /** Makes no request while sync is off, and stops when the session locks. */
  constructor(options: SyncEngineOptions) {
    const { session, server } = options
    this.options = options
    this.session = session
    this.liveUpdates = new LiveUpdates(server, {
      onEtag: (etag) => void this.syncIfOutdated(etag),
      onRefusal: () => this.requestSync()
    })

    session.subscribe((event) => this.handleVaultEvent(event))
    session.onLock(server.network.subscribe(() => this.reconnect()))
    session.onLock(() => this.stop())
  }

  /** Runs after any run that is under way. It never rejects. */
  syncNow(options: SyncOptions = {}): Promise<SyncResult> {
    this.cancelTimer()
    this.runCount++
    this.publishActivity()
    return this.queue.enqueue(async () => {
      this.hasRecordsChangedInRun = false
      const result = await this.attemptSync(options)
      this.runCount--
      if (this.isEnabled()) this.handleResult(result)
      this.publishActivity()
      return result
    })
  }

  /** Syncs unless sync is off or a run is already waiting to start. */
  requestSync(): void {
    if (this.isEnabled() && this.runCount < 2) void this.syncNow()
  }

  /** For a change of network or a return to the foreground, after which the socket may be dead without notice. */
  reconnect(): void {
    this.liveUpdates.disconnect()
    this.failureCount = 0
    this.requestSync()
  }

  /** Uploads waiting edits at once, because the app is about to be suspended. */
  flushEdits(): void {
    if (this.isDebouncing) this.requestSync()
  }

  private async attemptSync(options: SyncOptions): Promise<SyncResult> {
    const { session, server, refreshEntitlement } = this.options
    const runOptions = {
      ...options,
      extendsTimeout: this.problem === 'timeout'
    }
    try {
      const confirmed = await runSync(session, server, runOptions).catch(
        async (error: unknown) => {
          const hasRenewed =
            isSyncError(error, 'premium_required') &&
            (await refreshEntitlement())
          if (!hasRenewed) throw error
          return runSync(session, server, runOptions)
        }
      )
      const isSignedIn = await this.connectLiveUpdates()
      // The download has succeeded, but the next edit could not be uploaded.
      this.problem = isSignedIn ? null : 'sign_in_required'
      return { status: 'success', confirmed }
    } catch (cause) {
      return { status: 'failure', error: convertToSyncError(cause) }
    }
  }

  private handleResult(result: SyncResult): void {
    if (result.status === 'success') {
      this.failureCount = 0
      if (this.hasRecordsChangedInRun && hasUnsyncedChanges(this.session))
        this.debounceSync()
      return
    }
    const { code, details } = result.error
    if (code === 'setup_changed') return this.requestSync()
    this.problem = code
    if (!isTransientCode(code)) return
    const delayMs = Math.max(
      computeBackoffDelay(++this.failureCount),
      (details.retryAfterSeconds ?? 0) * 1000
    )
    this.startTimer(delayMs)
  }

  private handleVaultEvent({ recordIds }: VaultEvent): void {
    if (!this.isEnabled()) return this.stop()
    if (recordIds.length === 0) return
    // The run's own writes also arrive here, so `handleResult` checks whether anything is left to upload.
    if (this.runCount > 0) this.hasRecordsChangedInRun = true
    else this.debounceSync()
  }

  private debounceSync(): void {
    this.startTimer(EDIT_DEBOUNCE_MS)
    this.isDebouncing = true
    this.publishActivity()
  }

  private async syncIfOutdated(etag: string | null): Promise<void> {
    // The hint for this device's own put can arrive before the put's response.
    await this.queue.enqueue(async () => {})
    const { checkpoint } = this.session.getDocument(SYNC_STATE)
    if (etag !== checkpoint?.etag) this.requestSync()
  }

  /** Resolves to false when there is no JWT to connect with. */
  private async connectLiveUpdates(): Promise<boolean> {
    const token = await readSignInToken(this.session)
    const state = this.session.getDocument(SYNC_STATE)
    if (token !== null && isSyncEnabled(state)) {
      const { syncToken } = deriveSyncSecrets(
        this.session.device.crypto,
        state.syncKey
      )
      this.liveUpdates.connect({ token, syncToken })
    }
    return token !== null
  }

  private startTimer(delayMs: number): void {
    this.cancelTimer()
    this.timer = setTimeout(() => {
      this.isDebouncing = false
      this.requestSync()
    }, delayMs)
  }

  private cancelTimer(): void {
    clearTimeout(this.timer)
    this.isDebouncing = false
  }

  private stop(): void {
    this.cancelTimer()
    this.liveUpdates.disconnect()
    this.problem = null
    this.publishActivity()
  }

  /** False once the session has locked, because its documents then have their default values. */
  private isEnabled(): boolean {
    return isSyncEnabled(this.session.getDocument(SYNC_STATE))
  }

  private publishActivity(): void {
    if (this.session.isLocked) return
    this.options.onActivityChange({
      isSyncing: this.runCount > 0 || this.isDebouncing,
      problem: this.problem
    })
  }
}

function convertToSyncError(cause: unknown): SyncError {
  if (cause instanceof SyncError) return cause
  const code = isDiskFullError(cause) ? 'disk_full' : 'unexpected'
  return new SyncError(code, String(cause))
}
