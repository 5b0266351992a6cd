import { Secret, TOTP } from 'otpauth'
import { buildOtpItem } from '../../dev/sample-vault/sampleItems'
import { readCode } from '../support/codeRows'
import { launchUnlockedApp, TEST_TIME } from '../support/renderApp'

const GUARD_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY'
const SECRET = 'ON2GKYLNEBZWC3LQNRSSA23FPEQDAMZT'

async function readGuardCode(): Promise<string> {
  await launchUnlockedApp({
    items: [buildOtpItem({ otpType: 'steam', issuer: 'Steam', secret: SECRET })]
  })
  return readCode('Steam')
}

it('shows 5 characters of the guard alphabet', async () => {
  expect(await readGuardCode()).toMatch(new RegExp(`^[${GUARD_ALPHABET}]{5}$`))
})

it('shows the reference TOTP value in base 26, least significant digit first', async () => {
  // 10 digits hold the whole 31-bit value.
  const value = Number(
    TOTP.generate({
      secret: Secret.fromBase32(SECRET),
      digits: 10,
      timestamp: TEST_TIME
    })
  )
  const expectedCode = [0, 1, 2, 3, 4]
    .map((index) => GUARD_ALPHABET[Math.floor(value / 26 ** index) % 26])
    .join('')

  expect(await readGuardCode()).toBe(expectedCode)
})
