import fc from 'fast-check'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { encodeBase32 } from './base32'
import uriCases from './fixtures/uriCases.json'
import { generateCode } from './generateCode'
import {
  findUnusualSettings,
  OTP_ALGORITHMS,
  OTP_TYPES,
  parseOtpAccount
} from './otpAccount'
import { formatOtpUri, parseOtpUri } from './otpUri'

const CASE_TIME = 1_700_000_000_000
const BASE_URI =
  'otpauth://totp/Acme:ann?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'

describe.each(uriCases)(
  'a URI with $description',
  ({ uri, account, code, unusualSettings }) => {
    it('gives its fields', () => {
      expect(parseOtpUri(uri)).toMatchObject(account)
    })

    it('gives the code that the service expects', () => {
      expect(generateCode(nodeCrypto, parseOtpUri(uri), CASE_TIME)).toBe(code)
    })

    it('reports exactly its unusual settings', () => {
      expect(findUnusualSettings(parseOtpUri(uri))).toEqual(unusualSettings)
    })
  }
)

describe('parseOtpUri', () => {
  it.each([
    ['https://example.com/?secret=JBSWY3DPEHPK3PXP', 'not_otp_uri'],
    ['otpauth://motp/ann?secret=JBSWY3DPEHPK3PXP', 'unsupported_type'],
    ['otpauth://totp/ann', 'missing_secret'],
    ['otpauth://totp/ann?secret=ABC!', 'invalid_secret'],
    ['otpauth://totp/ann?secret=A', 'invalid_secret'],
    ['otpauth://totp/ann?secret=JBSWY3DPEHPK3PXß', 'invalid_secret'],
    [`${BASE_URI}&algorithm=MD5`, 'unsupported_algorithm'],
    [`${BASE_URI}&digits=70000`, 'invalid_digits'],
    [`${BASE_URI}&digits=6.5`, 'invalid_digits'],
    [`${BASE_URI}&period=0`, 'invalid_period'],
    [
      'otpauth://hotp/ann?secret=JBSWY3DPEHPK3PXP&counter=18446744073709551615',
      'invalid_counter'
    ]
  ])('rejects %s as %s', (uri, code) => {
    expect(() => parseOtpUri(uri)).toThrow(expect.objectContaining({ code }))
  })

  it('ignores the case of the scheme, the type and the parameter names', () => {
    expect(
      parseOtpUri('OTPAUTH://TOTP/ann?SECRET=JBSWY3DPEHPK3PXP&Digits=8')
    ).toMatchObject({ otpType: 'totp', digits: 8 })
  })

  it('reads parameters that are separated by an HTML entity', () => {
    expect(parseOtpUri(`${BASE_URI}&amp;digits=8`).digits).toBe(8)
  })

  it('keeps an unescaped percent sign in a name', () => {
    expect(
      parseOtpUri('otpauth://totp/100% Bank:ann?secret=JBSWY3DPEHPK3PXP').issuer
    ).toBe('100% Bank')
  })

  it('keeps the secret out of its error', () => {
    expect(() => parseOtpUri('otpauth://totp/ann?secret=TOPSECRET1')).toThrow(
      expect.objectContaining({
        value: '',
        message: expect.not.stringContaining('TOPSECRET')
      })
    )
  })
})

describe('formatOtpUri', () => {
  it('writes a URI that parses to the same account', () => {
    const nameArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    const accountArbitrary = fc
      .record({
        otpType: fc.constantFrom(...OTP_TYPES),
        issuer: nameArbitrary,
        label: nameArbitrary,
        secret: fc.uint8Array({ minLength: 1 }).map(encodeBase32),
        algorithm: fc.constantFrom(...OTP_ALGORITHMS),
        digits: fc.integer({ min: 6, max: 10 }),
        period: fc.integer({ min: 1, max: 86_400 }),
        counter: fc.maxSafeNat()
      })
      .map(parseOtpAccount)
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        expect(parseOtpUri(formatOtpUri(account))).toEqual(account)
      }),
      { seed: 1, numRuns: 500 }
    )
  })

  it('keeps a time-based account named Steam time-based', () => {
    const account = parseOtpAccount({
      issuer: 'Steam',
      label: 'ann',
      secret: 'JBSWY3DPEHPK3PXP'
    })

    expect(parseOtpUri(formatOtpUri(account))).toEqual(account)
  })
})
