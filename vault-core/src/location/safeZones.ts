import { defineDocument } from '../vault/documents'
import type { Coordinates, Position } from './locationProvider'

export const ZONE_RADIUS_OPTIONS_M = [100, 250, 500, 1000, 5000, 25_000]
const EARTH_RADIUS_M = 6_371_008.8

export interface SafeZone extends Coordinates {
  id: string
  name: string
  radiusM: number
}

/** Encrypted, one for each vault, and never synced or exported. The switch is `locationLock` in the settings. */
export const SAFE_ZONES = defineDocument<{ zones: SafeZone[] }>('safe-zones', {
  zones: []
})

/** Why a position cannot decide whether the device is in a zone. */
export type LocationProblem = 'denied' | 'noFix' | 'mocked' | 'inaccurate'

export type ZoneVerdict = 'inside' | 'outside' | LocationProblem

/** `outside` needs a position that is accurate enough for every zone. */
export function classifyPosition(
  position: Position,
  zones: readonly SafeZone[]
): ZoneVerdict {
  if (position.isMocked) return 'mocked'
  const decidableZones = zones.filter(
    ({ radiusM }) => position.accuracyM <= radiusM
  )
  if (
    decidableZones.some(
      (zone) => computeDistance(position, zone) <= zone.radiusM
    )
  )
    return 'inside'
  return decidableZones.length === zones.length ? 'outside' : 'inaccurate'
}

/** The great-circle distance in metres, by the haversine formula. */
export function computeDistance(
  first: Coordinates,
  second: Coordinates
): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2
  const angleHaversine =
    haversine(second.latitude - first.latitude) +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      haversine(second.longitude - first.longitude)
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(angleHaversine)))
}
