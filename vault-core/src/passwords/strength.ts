/** A master, decoy or backup password must have this much. */
export const MIN_MASTER_PASSWORD_BITS = 40
/** A login's password is weak below this. */
export const MIN_STRONG_PASSWORD_BITS = 60
const MIN_VERY_STRONG_PASSWORD_BITS = 80

export type StrengthLevel = 1 | 2 | 3 | 4

export function getStrengthLevel(entropyBits: number): StrengthLevel {
  if (entropyBits < MIN_MASTER_PASSWORD_BITS) return 1
  if (entropyBits < MIN_STRONG_PASSWORD_BITS) return 2
  return entropyBits < MIN_VERY_STRONG_PASSWORD_BITS ? 3 : 4
}
