import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { EFF_WORDS } from './effWords'
import { generatePassphrase } from './generatePassphrase'
import type { PassphraseOptions } from './generatorOptions'

function generateWith(options: Partial<PassphraseOptions>) {
  return generatePassphrase(nodeCrypto, {
    wordCount: 6,
    separator: ' ',
    isCapitalized: false,
    endsWithDigit: false,
    ...options
  })
}

it('has 7,776 distinct words to draw from', () => {
  expect(new Set(EFF_WORDS).size).toBe(7776)
})

it.each([3, 10])('joins %i words of the list', async (wordCount) => {
  const { password } = await generateWith({ wordCount, separator: '.' })

  expect(
    password.split('.').filter((word) => EFF_WORDS.includes(word))
  ).toHaveLength(wordCount)
})

it('capitalises each word', async () => {
  const { password } = await generateWith({ isCapitalized: true })

  expect(password).toMatch(/^([A-Z][a-z-]+ ?){6}$/)
})

it('ends with a digit', async () => {
  expect((await generateWith({ endsWithDigit: true })).password).toMatch(
    /[a-z]\d$/
  )
})

it('counts the words and the digit as entropy, and not the capitals', async () => {
  const { entropyBits } = await generateWith({
    isCapitalized: true,
    endsWithDigit: true
  })

  expect(entropyBits).toBeCloseTo(Math.log2(7776 ** 6 * 10), 9)
})

it.each([2, 11])('rejects %i words', async (wordCount) => {
  await expect(generateWith({ wordCount })).rejects.toThrow(RangeError)
})
