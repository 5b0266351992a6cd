import { generateRandomIndex, type RandomSource } from './generateRandomIndex'
import {
  assertInRange,
  CHARACTER_SETS,
  PASSWORD_LENGTH_RANGE,
  type GeneratedPassword,
  type PasswordOptions
} from './generatorOptions'

/** Uniform over the passwords that contain every chosen set. */
export function generatePassword(
  crypto: RandomSource,
  { length, characterSets }: PasswordOptions
): GeneratedPassword {
  assertInRange('length', length, PASSWORD_LENGTH_RANGE)
  if (characterSets.length === 0)
    throw new RangeError('characterSets must not be empty')

  const sets = [...new Set(characterSets)].map((name) => CHARACTER_SETS[name])
  const alphabet = sets.join('')
  // Inserting one character of each set would bias the result, so a candidate that lacks a set is rejected.
  while (true) {
    const characters = Array.from({ length }, () =>
      alphabet.charAt(generateRandomIndex(crypto, alphabet.length))
    )
    const hasEverySet = sets.every((set) =>
      characters.some((character) => set.includes(character))
    )
    if (hasEverySet) {
      const setSizes = sets.map((set) => set.length)
      return {
        password: characters.join(''),
        entropyBits: Math.log2(
          countPasswords(length, alphabet.length, setSizes)
        )
      }
    }
  }
}

/** Inclusion-exclusion: the strings with the other required sets, minus those of them that lack the first. */
function countPasswords(
  length: number,
  alphabetSize: number,
  [firstSetSize, ...otherSetSizes]: number[]
): number {
  if (firstSetSize === undefined) return alphabetSize ** length
  return (
    countPasswords(length, alphabetSize, otherSetSizes) -
    countPasswords(length, alphabetSize - firstSetSize, otherSetSizes)
  )
}
