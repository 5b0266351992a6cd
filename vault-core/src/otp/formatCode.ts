/** Splits a numeric code into groups that are easy to read: 3+3, 3+4, 4+4, 3+3+3 or 3+3+4. A short code stays whole. */
export function splitCode(code: string): string[] {
  if (code.length < 6) return [code]
  if (code.length > 8)
    return [code.slice(0, 3), code.slice(3, 6), code.slice(6)]
  const middleIndex = Math.floor(code.length / 2)
  return [code.slice(0, middleIndex), code.slice(middleIndex)]
}

/** Writes a Base32 secret in groups of four. */
export function formatSecret(secret: string): string {
  return secret.replace(/(.{4})(?=.)/g, '$1 ')
}
