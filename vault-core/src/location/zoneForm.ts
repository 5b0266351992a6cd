import { z } from 'zod'
import type { Coordinates } from './locationProvider'
import { ZONE_RADIUS_OPTIONS_M } from './safeZones'

export const MAX_ZONE_NAME_LENGTH = 40

/** The decimals are required, so that a decimal comma is never taken for the separator. */
const DEGREES = String.raw`([+-]?\d{1,3}[.,]\d+)\s*°?\s*`
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\)?$`,
  'i'
)

/** Reads decimal degrees, latitude first, as map apps copy them: `50.087, 14.421` or `50,087° N 14,421° E`. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().replace(/\u2212/g, '-'))
  if (!match) return null
  const latitude = parseDegrees(match[1]!, match[2])
  const longitude = parseDegrees(match[3]!, match[4])
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : null
}

/** Five decimals are about one metre. */
export function formatCoordinates({
  latitude,
  longitude
}: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`
}

export const zoneFormSchema = z.object({
  name: z.string().trim().min(1, 'name_required').max(MAX_ZONE_NAME_LENGTH),
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .pipe(
      z.custom<Coordinates>((value) => value !== null, 'invalid_coordinates')
    ),
  radiusM: z.literal(ZONE_RADIUS_OPTIONS_M)
})

export type ZoneFormValues = z.input<typeof zoneFormSchema>

function parseDegrees(digits: string, hemisphere = ''): number {
  const degrees = Number(digits.replace(',', '.'))
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees
}
