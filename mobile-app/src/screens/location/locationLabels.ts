import { t } from '@lingui/core/macro'
import type { ZoneVerdict } from '@sixfold/vault-core/location/safeZones'

export function formatRadius(radiusM: number): string {
  const radiusKm = radiusM / 1000
  return radiusKm < 1 ? t`${radiusM} m` : t`${radiusKm} km`
}

/** Why a position was not good enough for setup, and what to do. */
export function describeVerdict(
  verdict: Exclude<ZoneVerdict, 'inside'>
): string {
  switch (verdict) {
    case 'outside':
      return t`You’re outside your safe zones, so your vault wouldn’t open here. Add a zone for this place first.`
    case 'denied':
      return t`Sixfold isn’t allowed to use your location. Allow it in your phone’s settings, then try again.`
    case 'noFix':
      return t`Your phone couldn’t find its location. Check that location and Wi-Fi are on, then try again.`
    case 'inaccurate':
      return t`Your location isn’t precise enough. Allow precise location in your phone’s settings, or use a larger radius.`
    case 'mocked':
      return t`An app is simulating your location. Turn it off, then try again.`
  }
}
