import { fixedColors } from '../../theme'

const NEAR_BLACK_BRIGHTNESS = 56
const PALE_BRIGHTNESS = 175

/** `hex` is six hexadecimal digits. */
export function getBrandColors(hex: string) {
  const [red = 0, green = 0, blue = 0] = [0, 2, 4].map((offset) =>
    parseInt(hex.slice(offset, offset + 2), 16)
  )
  const isNearBlack = Math.max(red, green, blue) < NEAR_BLACK_BRIGHTNESS
  const isPale = 0.299 * red + 0.587 * green + 0.114 * blue > PALE_BRIGHTNESS
  return {
    background: isNearBlack ? fixedColors.slate : `#${hex}`,
    foreground: isPale ? fixedColors.ink : fixedColors.white
  }
}

/** The same name always gets the same colour. */
export function getInitialColor(name: string): string {
  const { initialTiles } = fixedColors
  let hash = 0
  for (const character of name.trim().toLowerCase())
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521
  return initialTiles[hash % initialTiles.length] ?? initialTiles[0]
}
