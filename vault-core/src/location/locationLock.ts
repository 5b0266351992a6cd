import { createDocumentWrite, type DocumentWrite } from '../vault/documents'
import { VAULT_SETTINGS } from '../vault/settings'
import { assertHasMasterPassword } from '../unlock/passwordRequirement'
import type { VaultSession } from '../vault/VaultSession'
import { checkZones, SETUP_FIX_TIMEOUT_MS } from './checkZones'
import { SAFE_ZONES, type SafeZone, type ZoneVerdict } from './safeZones'

/** `outside` means that nothing was saved, because the vault would no longer open at the current position. */
export type ZoneChangeResult = 'saved' | 'outside'

export function isLocationLockOn(session: VaultSession): boolean {
  return session.getDocument(VAULT_SETTINGS).locationLock
}

/** Switches the lock on only when the verdict is `inside`. */
export async function enableLocationLock(
  session: VaultSession
): Promise<ZoneVerdict> {
  assertHasMasterPassword(session)
  const verdict = await checkZones(
    session.device.location,
    listZones(session),
    SETUP_FIX_TIMEOUT_MS
  )
  if (verdict === 'inside')
    await session.updateDocument(VAULT_SETTINGS, () => ({ locationLock: true }))
  return verdict
}

/** Keeps the zones. */
export function disableLocationLock(session: VaultSession): Promise<void> {
  return session.updateDocument(VAULT_SETTINGS, () => ({ locationLock: false }))
}

/** For use inside `session.commit`. */
export function buildLocationLockWrite(
  session: VaultSession,
  isOn: boolean
): DocumentWrite {
  return createDocumentWrite(VAULT_SETTINGS, {
    ...session.getDocument(VAULT_SETTINGS),
    locationLock: isOn
  })
}

/** Adds `zone`, or replaces the one with its id. */
export async function saveZone(
  session: VaultSession,
  zone: SafeZone
): Promise<ZoneChangeResult> {
  const zones = listZones(session)
  if (zones.some(({ id }) => id === zone.id))
    return replaceZones(
      session,
      zones.map((other) => (other.id === zone.id ? zone : other))
    )
  await writeZones(session, [...zones, zone])
  return 'saved'
}

/** Deleting the last zone switches the lock off. */
export function deleteZone(
  session: VaultSession,
  zoneId: string
): Promise<ZoneChangeResult> {
  return replaceZones(
    session,
    listZones(session).filter(({ id }) => id !== zoneId)
  )
}

function listZones(session: VaultSession): SafeZone[] {
  return session.getDocument(SAFE_ZONES).zones
}

async function replaceZones(
  session: VaultSession,
  zones: SafeZone[]
): Promise<ZoneChangeResult> {
  if (isLocationLockOn(session)) {
    const verdict = await checkZones(
      session.device.location,
      zones,
      SETUP_FIX_TIMEOUT_MS
    )
    if (verdict === 'outside') return verdict
  }
  await writeZones(session, zones)
  return 'saved'
}

function writeZones(session: VaultSession, zones: SafeZone[]): Promise<void> {
  return session.commit(() => ({
    documents: [
      createDocumentWrite(SAFE_ZONES, { zones }),
      buildLocationLockWrite(
        session,
        isLocationLockOn(session) && zones.length > 0
      )
    ]
  }))
}
