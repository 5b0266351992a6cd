import fc from 'fast-check'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { generatePassword } from './generatePassword'
import { CHARACTER_SETS, type CharacterSetName } from './generatorOptions'

const ALL_SETS = Object.keys(CHARACTER_SETS) as CharacterSetName[]

const anyOptions = fc.record({
  length: fc.oneof(fc.constant(8), fc.integer({ min: 8, max: 128 })),
  characterSets: fc.subarray(ALL_SETS, { minLength: 1 })
})

it('has the requested length', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      expect(generatePassword(nodeCrypto, options).password).toHaveLength(
        options.length
      )
    }),
    { seed: 1 }
  )
})

it('contains every chosen set and no other', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      const { password } = generatePassword(nodeCrypto, options)

      const presentSets = ALL_SETS.filter((name) =>
        password
          .split('')
          .some((character) => CHARACTER_SETS[name].includes(character))
      )
      expect(presentSets).toEqual(options.characterSets)
    }),
    { seed: 1, numRuns: 300 }
  )
})

it('reports the entropy of one set as length times log2 of its size', () => {
  const { entropyBits } = generatePassword(nodeCrypto, {
    length: 8,
    characterSets: ['digits']
  })

  expect(entropyBits).toBeCloseTo(8 * Math.log2(10), 9)
})

it('leaves the passwords that lack a set out of the entropy', () => {
  const { entropyBits } = generatePassword(nodeCrypto, {
    length: 8,
    characterSets: ['lowerCase', 'digits']
  })

  expect(entropyBits).toBeCloseTo(Math.log2(36 ** 8 - 26 ** 8 - 10 ** 8), 9)
})

it('reports a finite entropy at the maximum length', () => {
  const { entropyBits } = generatePassword(nodeCrypto, {
    length: 128,
    characterSets: ALL_SETS
  })

  expect(entropyBits).toBeCloseTo(128 * Math.log2(75), 3)
})

it.each([7, 129, 12.5])('rejects the length %d', (length) => {
  expect(() =>
    generatePassword(nodeCrypto, { length, characterSets: ALL_SETS })
  ).toThrow(`length must be 8-128, received ${length}`)
})

it('rejects an empty choice of sets', () => {
  expect(() =>
    generatePassword(nodeCrypto, { length: 20, characterSets: [] })
  ).toThrow(RangeError)
})
