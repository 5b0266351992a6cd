import { generateRandomIndex, type RandomSource } from './generateRandomIndex'

/** Returns 0, 1, 2 and so on as 16-bit values, and wraps around. */
function createCountingSource(firstValue: number): RandomSource {
  let nextValue = firstValue
  return {
    generateRandomBytes() {
      const value = nextValue++ % 2 ** 16
      return Uint8Array.of(value >> 8, value & 255)
    }
  }
}

it.each([10, 75, 7776])(
  'returns each of %i indexes equally often over all random values',
  (length) => {
    const expectedCount = 2 * Math.floor(2 ** 16 / length)
    const source = createCountingSource(0)
    const counts = Array.from({ length }, () => 0)

    for (let drawIndex = 0; drawIndex < expectedCount * length; drawIndex++)
      counts[generateRandomIndex(source, length)]!++

    expect(new Set(counts)).toEqual(new Set([expectedCount]))
  }
)

it('rejects a length that 16 bits cannot cover', () => {
  expect(() => generateRandomIndex(createCountingSource(0), 70_000)).toThrow(
    RangeError
  )
})
