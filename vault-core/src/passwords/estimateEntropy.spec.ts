import {
  loadEntropyEstimator,
  type EntropyEstimator
} from './loadEntropyEstimator'
import { MIN_STRONG_PASSWORD_BITS } from './strength'

let estimateEntropy: EntropyEstimator

beforeAll(async () => {
  estimateEntropy = await loadEntropyEstimator()
})

it.each([
  'password123',
  'Password123!',
  'P@55w0rd!2024',
  'qwertyuiopasdfghjkl',
  'abcdefghijklmnopqrstuvwxyz',
  '1234567890123456789012',
  '🔑🔑🔑🔑🔑🔑🔑🔑🔑🔑🔑🔑',
  'x7#Kq2'
])('rates %s weak', (password) => {
  expect(estimateEntropy(password)).toBeLessThan(MIN_STRONG_PASSWORD_BITS)
})

it.each([
  'vK7#qm2Rz!eW9tb$',
  'xkqzvjwpdhgnbfrt',
  'almanac-marbling-manifesto-console-untainted-animate'
])('rates %s strong', (password) => {
  expect(estimateEntropy(password)).toBeGreaterThanOrEqual(
    MIN_STRONG_PASSWORD_BITS
  )
})

it('gives an empty password no entropy', () => {
  expect(estimateEntropy('')).toBe(0)
})

it('rates 1,000 repeated characters weak', () => {
  expect(estimateEntropy('a'.repeat(1000))).toBeLessThan(
    MIN_STRONG_PASSWORD_BITS
  )
})

it('analyses only the start of a very long password', () => {
  const start = 'vK7#qm2Rz!eW9tb$'.repeat(4)

  expect(estimateEntropy(start + 'Tq8=xw4Hn@'.repeat(100_000))).toBe(
    estimateEntropy(start)
  )
})
