import { createCodeGenerator, getTimeStep } from '../otp/generateCode'
import { TaskQueue } from '../platform/TaskQueue'
import type { OtpEntry } from '../vault/items'
import { VaultError } from '../vault/vaultError'
import type { VaultSession } from '../vault/VaultSession'
import type { WidgetHost } from './widgetHost'
import { encodeWidgetPayload, getPublishedIssuer } from './widgetPayload'
import {
  areWidgetsEnabled,
  getWidgetBlocker,
  saveWidgetsEnabled,
  selectWidgetEntries,
  WIDGET_SETTINGS
} from './widgetSettings'

/** Keeps what the widgets, the watch and the live activity hold equal to the open vault's pinned entries. */
export class WidgetPublisher {
  private readonly session: VaultSession
  private readonly host: WidgetHost
  private readonly onResult: (isSuccess: boolean) => void
  private readonly queue = new TaskQueue()
  /** Null is a withdrawal. Undefined is unknown: the host may hold the data of another vault. */
  private requestedPayload: string | null | undefined

  constructor(
    session: VaultSession,
    host: WidgetHost,
    onResult: (isSuccess: boolean) => void
  ) {
    this.session = session
    this.host = host
    this.onResult = onResult
  }

  /** Replaces whatever was published before, then follows the vault until it locks. A lock withdraws nothing. */
  start(): Promise<void> {
    this.session.subscribe(() => {
      const hasChanged = this.buildPayload() !== this.requestedPayload
      if (hasChanged || this.isEnabledButBlocked()) void this.publish()
    })
    return this.publish()
  }

  /** Sends the current state, changed or not. It reports through `onResult` and never rejects. */
  async publish(): Promise<void> {
    // A locked session has no items, which must not be taken for a vault without pinned entries.
    if (this.session.isLocked) return
    const payload = this.buildPayload()
    const hasChanged = payload !== this.requestedPayload
    this.requestedPayload = payload
    try {
      await Promise.all([
        this.queue.enqueue(() => this.sendPayload(payload)),
        // The activity may show an entry that is no longer published.
        hasChanged && this.queue.enqueue(() => this.host.endLiveActivity()),
        // Otherwise lifting the blocker would publish the secrets again unasked.
        this.isEnabledButBlocked() && saveWidgetsEnabled(this.session, false)
      ])
      this.onResult(true)
    } catch {
      this.requestedPayload = undefined
      this.onResult(false)
    }
  }

  /** Rejects with VaultError `item_not_found` unless the entry is published. */
  startLiveActivity(entryId: string): Promise<void> {
    return this.queue.enqueue(() => {
      this.session.cipher.assertUsable()
      const entry = this.listPublishedEntries().find(({ id }) => id === entryId)
      if (!entry)
        throw new VaultError(
          'item_not_found',
          `entry ${entryId} is not published`
        )

      const { crypto, clock } = this.session.device
      const generateCodeAt = createCodeGenerator(crypto, entry)
      const timeStep = getTimeStep(entry.period, clock.getTime())
      return this.host.startLiveActivity({
        issuer: getPublishedIssuer(entry),
        code: generateCodeAt(timeStep),
        nextCode: generateCodeAt(timeStep + 1),
        expiresAt: (timeStep + 1) * entry.period * 1000,
        period: entry.period
      })
    })
  }

  private listPublishedEntries(): OtpEntry[] {
    return areWidgetsEnabled(this.session)
      ? selectWidgetEntries(this.session.items.listItems('otp'))
      : []
  }

  private buildPayload(): string | null {
    const entries = this.listPublishedEntries()
    if (entries.length === 0) return null
    return encodeWidgetPayload(
      entries.map((entry) => ({ ...entry, issuer: getPublishedIssuer(entry) }))
    )
  }

  private async sendPayload(payload: string | null): Promise<void> {
    if (payload === null) return this.host.withdraw()
    try {
      await this.host.publish(payload)
    } catch (error) {
      // The previous payload may hold an entry that has since been removed.
      await this.host.withdraw()
      throw error
    }
  }

  private isEnabledButBlocked(): boolean {
    return (
      this.session.getDocument(WIDGET_SETTINGS).isEnabled &&
      getWidgetBlocker(this.session) !== null
    )
  }
}
