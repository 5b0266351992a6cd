import { base32nopad } from '@scure/base'

/** Removes what people and services add for readability: whitespace, hyphens, padding and lower case. */
export function stripBase32Formatting(text: string): string {
  return text
    .replace(/[\s-]+/g, '')
    .replace(/([^=]|^)=+$/, '$1')
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase())
}

export function isBase32(text: string): boolean {
  return /^[A-Z2-7]*$/.test(stripBase32Formatting(text))
}

/** Accepts any length and discards trailing bits that do not fill a byte, as authenticators do. Throws unless `isBase32(text)`. */
export function decodeBase32(text: string): Uint8Array {
  const characters = stripBase32Formatting(text)
  const wholeBlocks = characters.padEnd(
    Math.ceil(characters.length / 8) * 8,
    'A'
  )
  return base32nopad
    .decode(wholeBlocks)
    .subarray(0, Math.floor((characters.length * 5) / 8))
}

export function encodeBase32(bytes: Uint8Array): string {
  return base32nopad.encode(bytes)
}
