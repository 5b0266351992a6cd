import { defineDocument } from '../vault/documents'
import type { OtpEntry } from '../vault/items'
import { VAULT_SETTINGS } from '../vault/settings'
import type { VaultSession } from '../vault/VaultSession'
import type { WidgetHost } from './widgetHost'

/** Keeps the payload well under the 100 KB of a Wear OS data item. */
export const MAX_WIDGET_ENTRY_COUNT = 50

export const WIDGET_SETTINGS = defineDocument('widgets', { isEnabled: false })

/** A setting that published secrets would bypass. */
export type WidgetBlocker = 'revealNeedsBiometric' | 'locationLock'

export function getWidgetBlocker(session: VaultSession): WidgetBlocker | null {
  const settings = session.getDocument(VAULT_SETTINGS)
  if (settings.locationLock) return 'locationLock'
  return settings.revealNeedsBiometric ? 'revealNeedsBiometric' : null
}

export function areWidgetsEnabled(session: VaultSession): boolean {
  return (
    session.getDocument(WIDGET_SETTINGS).isEnabled &&
    getWidgetBlocker(session) === null
  )
}

/** HOTP is excluded because its counter cannot be saved outside the vault. */
export function isWidgetEntry(entry: OtpEntry): boolean {
  return entry.pinned && entry.otpType !== 'hotp'
}

/** The entries that leave the vault while widgets are enabled, in the order of `entries`. */
export function selectWidgetEntries(entries: readonly OtpEntry[]): OtpEntry[] {
  return entries.filter(isWidgetEntry).slice(0, MAX_WIDGET_ENTRY_COUNT)
}

/** The publisher follows the setting. */
export function saveWidgetsEnabled(
  session: VaultSession,
  isEnabled: boolean
): Promise<void> {
  return session.updateDocument(WIDGET_SETTINGS, () => ({ isEnabled }))
}

/** Resolves once the setting is saved and nothing is left outside the vault on this device. */
export async function disableWidgets(
  session: VaultSession,
  host: WidgetHost
): Promise<void> {
  await saveWidgetsEnabled(session, false)
  await Promise.all([host.withdraw(), host.endLiveActivity()])
}
