import fc from 'fast-check'
import { HOTP, Secret } from 'otpauth'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { encodeBase32 } from './base32'
import codeVectors from './fixtures/codeVectors.json'
import { generateCode, getRemainingSeconds } from './generateCode'
import { OTP_ALGORITHMS, parseOtpAccount } from './otpAccount'

describe('generateCode', () => {
  // The HOTP and TOTP rows are the test vectors of RFC 4226 and RFC 6238.
  it.each(codeVectors)(
    'gives $code for $otpType with $algorithm at time $unixTime, counter $counter',
    (vector) => {
      expect(
        generateCode(
          nodeCrypto,
          parseOtpAccount(vector),
          vector.unixTime * 1000
        )
      ).toBe(vector.code)
    }
  )

  it('agrees with otpauth for any secret, algorithm, length and counter', () => {
    const accountArbitrary = fc.record({
      secret: fc.uint8Array({ minLength: 1, maxLength: 200 }).map(encodeBase32),
      algorithm: fc.constantFrom(...OTP_ALGORITHMS),
      digits: fc.integer({ min: 6, max: 10 }),
      counter: fc.maxSafeNat()
    })
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        const code = generateCode(
          nodeCrypto,
          parseOtpAccount({ ...account, otpType: 'hotp' }),
          0
        )

        expect(code).toBe(
          HOTP.generate({
            ...account,
            secret: Secret.fromBase32(account.secret)
          })
        )
      }),
      { seed: 1 }
    )
  })
})

describe('getRemainingSeconds', () => {
  it.each([
    [0, 30],
    [999, 30],
    [29_000, 1],
    [29_999, 1],
    [30_000, 30]
  ])('at %i ms is %i', (time, expectedSeconds) => {
    expect(getRemainingSeconds(30, time)).toBe(expectedSeconds)
  })
})
