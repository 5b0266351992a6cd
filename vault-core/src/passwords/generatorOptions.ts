import { defineDocument } from '../vault/documents'

export const CHARACTER_SETS = {
  upperCase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowerCase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // Quotes, brackets, slashes and spaces are left out, because many sites reject them.
  symbols: '!#$%&*+-=?@^_'
}
export type CharacterSetName = keyof typeof CHARACTER_SETS

export interface IntegerRange {
  min: number
  max: number
}

export const PASSWORD_LENGTH_RANGE: IntegerRange = { min: 8, max: 128 }
export const WORD_COUNT_RANGE: IntegerRange = { min: 3, max: 10 }

export interface PasswordOptions {
  length: number
  characterSets: CharacterSetName[]
}

export interface PassphraseOptions {
  wordCount: number
  separator: '-' | '.' | ' '
  isCapitalized: boolean
  endsWithDigit: boolean
}

export interface GeneratorOptions extends PasswordOptions, PassphraseOptions {
  mode: 'password' | 'passphrase'
}

export interface GeneratedPassword {
  password: string
  /** log2 of the number of equally likely results. */
  entropyBits: number
}

export const GENERATOR_OPTIONS = defineDocument<GeneratorOptions>(
  'generator-options',
  {
    mode: 'password',
    length: 20,
    characterSets: ['upperCase', 'lowerCase', 'digits', 'symbols'],
    wordCount: 6,
    separator: '-',
    isCapitalized: false,
    endsWithDigit: false
  }
)

export function assertInRange(
  name: string,
  value: number,
  { min, max }: IntegerRange
): void {
  if (!Number.isInteger(value) || value < min || value > max)
    throw new RangeError(`${name} must be ${min}-${max}, received ${value}`)
}
