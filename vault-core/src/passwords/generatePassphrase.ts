import { generateRandomIndex, type RandomSource } from './generateRandomIndex'
import {
  assertInRange,
  WORD_COUNT_RANGE,
  type GeneratedPassword,
  type PassphraseOptions
} from './generatorOptions'

const DIGIT_COUNT = 10

/** Draws from the EFF's long word list, which loads on the first call. */
export async function generatePassphrase(
  crypto: RandomSource,
  { wordCount, separator, isCapitalized, endsWithDigit }: PassphraseOptions
): Promise<GeneratedPassword> {
  assertInRange('wordCount', wordCount, WORD_COUNT_RANGE)
  const { EFF_WORDS } = await import('./effWords')

  const words = Array.from(
    { length: wordCount },
    () => EFF_WORDS[generateRandomIndex(crypto, EFF_WORDS.length)]!
  )
  const phrase = (isCapitalized ? words.map(capitalizeWord) : words).join(
    separator
  )
  const entropyBits = wordCount * Math.log2(EFF_WORDS.length)
  if (!endsWithDigit) return { password: phrase, entropyBits }
  return {
    password: `${phrase}${generateRandomIndex(crypto, DIGIT_COUNT)}`,
    entropyBits: entropyBits + Math.log2(DIGIT_COUNT)
  }
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}
