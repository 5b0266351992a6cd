import { ZxcvbnFactory } from '@zxcvbn-ts/core'
import { createWordMatcher } from './wordMatcher'

const WORDS = ['password', 'liability', 'harbour', 'orbit', 'a']

const reference = new ZxcvbnFactory({ dictionary: { words: WORDS } })
const zxcvbn = new ZxcvbnFactory(
  {},
  {
    words: createWordMatcher(
      new Map(WORDS.map((word, index) => [word, index + 1]))
    )
  }
)

it.each([
  ['a plain word', 'harbour'],
  ['capitals', 'HarBour'],
  ['two words', 'orbitharbour'],
  ['a word among other characters', 'xq9Kharbour;Z'],
  ['symbols for letters', 'P@55w0rd'],
  ['one symbol for two letters', 'l1@b11ity'],
  ['a reversed word', 'ruobraHxq'],
  ['a word after an emoji', '🔑İharbour'],
  ['a repeated word', 'orbitorbitorbit'],
  ['no word', 'xkq4vjw']
])(
  'needs as many guesses as zxcvbn’s own matcher for %s',
  (_description, password) => {
    expect(zxcvbn.check(password).guessesLog10).toBeCloseTo(
      reference.check(password).guessesLog10
    )
  }
)
