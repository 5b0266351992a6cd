import {
  MatcherBaseClass,
  type L33tMatch,
  type Matcher,
  type MatchOptions
} from '@zxcvbn-ts/core'

// zxcvbn sorts its dictionaries into an index in one step, which holds the JavaScript thread for over a second without
// a JIT. This matcher finds the words in a Map instead, and leaves scoring them to zxcvbn.

const MAX_WORD_LENGTH = 20
const MAX_READING_COUNT = 16

type RanksByWord = ReadonlyMap<string, number>

export function createWordMatcher(ranksByWord: RanksByWord): Matcher {
  class WordMatching extends MatcherBaseClass {
    private readonly lettersBySymbol = invertL33tTable(this.options.l33tTable)

    match({ password }: MatchOptions): L33tMatch[] {
      // Only ASCII is lower-cased, because some other letters change length and would shift the indexes.
      const text = password.replace(/[A-Z]+/g, (letters) =>
        letters.toLowerCase()
      )
      const readings = new Set([
        text,
        ...listL33tReadings(text, this.lettersBySymbol)
      ])
      const forwardWords = new Map<string, FoundWord>()
      for (const reading of readings) {
        for (const found of findWords(ranksByWord, reading)) {
          // A lone symbol is not a word.
          if (reading === text || found.word.length > 1)
            forwardWords.set(`${found.index} ${found.word}`, found)
        }
      }
      const reversedWords = findWords(
        ranksByWord,
        text.split('').reverse().join('')
      )
      return [
        ...[...forwardWords.values()].map((found) =>
          createMatch(password, text, found, false)
        ),
        ...reversedWords.map((found) =>
          createMatch(password, text, found, true)
        )
      ]
    }
  }
  // The matches have the pattern `dictionary`, so zxcvbn's own scoring and feedback apply instead of these.
  return { Matching: WordMatching, scoring: () => 0, feedback: () => null }
}

function invertL33tTable(
  symbolsByLetter: Record<string, string[]>
): Map<string, string[]> {
  const lettersBySymbol = new Map<string, string[]>()
  for (const [letter, symbols] of Object.entries(symbolsByLetter)) {
    for (const symbol of symbols)
      lettersBySymbol.set(symbol, [
        ...(lettersBySymbol.get(symbol) ?? []),
        letter
      ])
  }
  return lettersBySymbol
}

/** The ways to read each symbol of `text` as a letter: `1` can be `i` or `l`. */
function listL33tReadings(
  text: string,
  lettersBySymbol: Map<string, string[]>
): string[] {
  let readings = ['']
  for (const character of text) {
    const letters = lettersBySymbol.get(character) ?? [character]
    readings = letters
      .flatMap((letter) => readings.map((reading) => reading + letter))
      .slice(0, MAX_READING_COUNT)
  }
  return readings
}

interface FoundWord {
  word: string
  rank: number
  index: number
}

function findWords(ranksByWord: RanksByWord, text: string): FoundWord[] {
  const words: FoundWord[] = []
  for (let index = 0; index < text.length; index += 1) {
    const lastEnd = Math.min(text.length, index + MAX_WORD_LENGTH)
    for (let end = index + 1; end <= lastEnd; end += 1) {
      const word = text.slice(index, end)
      const rank = ranksByWord.get(word)
      if (rank !== undefined) words.push({ word, rank, index })
    }
  }
  return words
}

function createMatch(
  password: string,
  text: string,
  { word, rank, index }: FoundWord,
  reversed: boolean
): L33tMatch {
  const start = reversed ? text.length - index - word.length : index
  const end = start + word.length
  const subs = reversed ? [] : listSubstitutions(text.slice(start, end), word)
  return {
    pattern: 'dictionary',
    dictionaryName: 'words',
    i: start,
    j: end - 1,
    token: password.slice(start, end),
    matchedWord: word,
    rank,
    reversed,
    l33t: subs.length > 0,
    subs,
    subDisplay: ''
  }
}

function listSubstitutions(token: string, word: string): L33tMatch['subs'] {
  const substitutions = new Map<string, L33tMatch['subs'][number]>()
  for (let index = 0; index < word.length; index += 1) {
    const [letter, substitution] = [word[index]!, token[index]!]
    if (letter !== substitution)
      substitutions.set(letter + substitution, { letter, substitution })
  }
  return [...substitutions.values()]
}
