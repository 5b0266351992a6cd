import { getYearlySavingPercent } from './products'

describe('getYearlySavingPercent', () => {
  it('rounds the saving down', () => {
    expect(getYearlySavingPercent(2.99, 19.99)).toBe(44)
  })

  it('is 0 when the yearly plan costs more', () => {
    expect(getYearlySavingPercent(1, 20)).toBe(0)
  })
})
