import { ZxcvbnFactory, type MatchEstimated } from '@zxcvbn-ts/core'
import * as commonLanguage from '@zxcvbn-ts/language-common'
import * as englishLanguage from '@zxcvbn-ts/language-en'
import { yieldToEventLoop } from '../importers/batches'
import type { EntropyEstimator } from './loadEntropyEstimator'
import { createWordMatcher } from './wordMatcher'

// This module holds 2 MB of dictionaries. Only `loadEntropyEstimator` imports it.

/** zxcvbn's cost grows faster than the length. Further characters are ignored, which can only underestimate. */
const MAX_ANALYZED_LENGTH = 64

const CHARACTER_POOLS = [
  { pattern: /[a-z]/, size: 26 },
  { pattern: /[A-Z]/, size: 26 },
  { pattern: /\d/, size: 10 },
  { pattern: /[ -/:-@[-`{-~]/, size: 33 },
  { pattern: /[^ -~]/, size: 64 }
]

/** Below this, a list is a sequence such as the months, which zxcvbn must index itself to find runs of. */
const MIN_RANKED_LIST_LENGTH = 1000
/** zxcvbn's figure for any word of a diceware list, which is in alphabetical order. */
const DICEWARE_RANK = 6 ** 5 / 2
/** The dictionaries are indexed while the user types, so the thread is released about once a frame. */
const WORDS_PER_BATCH = 10_000

const wordLists = Object.entries({
  ...commonLanguage.dictionary,
  ...englishLanguage.dictionary
})

export async function createEntropyEstimator(): Promise<EntropyEstimator> {
  const zxcvbn = new ZxcvbnFactory(
    {
      dictionary: Object.fromEntries(
        wordLists.filter(([, words]) => words.length < MIN_RANKED_LIST_LENGTH)
      ),
      graphs: commonLanguage.adjacencyGraphs
    },
    { words: createWordMatcher(await rankWords()) }
  )
  return (password) => estimateEntropy(zxcvbn, password)
}

/** Each word's lowest rank in any list. */
async function rankWords(): Promise<Map<string, number>> {
  const ranksByWord = new Map<string, number>()
  for (const [name, words] of wordLists) {
    if (words.length < MIN_RANKED_LIST_LENGTH) continue
    const isDiceware = name.startsWith('diceware')
    for (let index = 0; index < words.length; index += 1) {
      if (index % WORDS_PER_BATCH === 0) await yieldToEventLoop()
      const word = words[index]!
      const rank = isDiceware ? DICEWARE_RANK : index + 1
      if (rank < (ranksByWord.get(word) ?? Infinity))
        ranksByWord.set(word, rank)
    }
  }
  return ranksByWord
}

/**
 * Bits of entropy: log2(guesses) for each pattern that zxcvbn finds, and character-pool bits for the rest.
 * zxcvbn alone allows 10 guesses per random character, and the pool formula alone rates "Password123!" strong.
 */
function estimateEntropy(zxcvbn: ZxcvbnFactory, password: string): number {
  const segments = zxcvbn.check(password.slice(0, MAX_ANALYZED_LENGTH))
    .sequence as MatchEstimated[]
  return segments.reduce(
    (bits, segment) => bits + getSegmentEntropy(segment),
    0
  )
}

function getSegmentEntropy({
  pattern,
  token,
  guesses
}: MatchEstimated): number {
  if (pattern !== 'bruteforce') return Math.log2(guesses)
  const poolSize = CHARACTER_POOLS.filter((pool) =>
    pool.pattern.test(token)
  ).reduce((sum, pool) => sum + pool.size, 0)
  return Array.from(token).length * Math.log2(poolSize)
}
