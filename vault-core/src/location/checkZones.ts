import type {
  LocationProvider,
  PositionRequest,
  PositionResult
} from './locationProvider'
import { classifyPosition, type SafeZone, type ZoneVerdict } from './safeZones'

export const UNLOCK_FIX_TIMEOUT_MS = 10_000
/** Leaves time to answer the system's permission dialog. */
export const SETUP_FIX_TIMEOUT_MS = 30_000

/** Never rejects. It has its own timer, because the provider's does not run while a permission dialog is open. */
export function readPosition(
  provider: LocationProvider,
  request: PositionRequest
): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout>
  return new Promise<PositionResult>((resolve) => {
    const resolveWithoutFix = () => resolve({ status: 'noFix' })
    timer = setTimeout(resolveWithoutFix, request.timeoutMs)
    provider.getPosition(request).then(resolve, resolveWithoutFix)
  }).finally(() => clearTimeout(timer))
}

export async function checkZones(
  provider: LocationProvider,
  zones: readonly SafeZone[],
  timeoutMs: number
): Promise<ZoneVerdict> {
  // A damaged zone list reads as empty, and must not shut the vault everywhere.
  if (zones.length === 0) return 'noFix'
  const result = await readPosition(provider, {
    timeoutMs,
    desiredAccuracyM: Math.min(...zones.map(({ radiusM }) => radiusM))
  })
  return result.status === 'success'
    ? classifyPosition(result.position, zones)
    : result.status
}
