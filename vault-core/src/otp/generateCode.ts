import { base32nopad } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import type { OtpParameters } from './otpAccount'

const STEAM_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY'

/** Holds the counter during one synchronous HMAC. Allocating it costs as much as the HMAC. */
const message = new Uint8Array(8)
const messageView = new DataView(message.buffer)

/** Maps an HOTP counter or a time step to its code. */
export type CodeGenerator = (counter: number) => string

/** Decodes the secret once, for a caller that generates a code every period. */
export function createCodeGenerator(
  crypto: CryptoProvider,
  parameters: OtpParameters
): CodeGenerator {
  const { otpType, algorithm, digits } = parameters
  const key = base32nopad.decode(parameters.secret)

  return (counter) => {
    messageView.setUint32(0, Math.floor(counter / 2 ** 32))
    messageView.setUint32(4, counter % 2 ** 32)
    const value = truncateHmac(crypto.computeHmac(algorithm, key, message))
    if (otpType === 'steam') return encodeSteamCode(value, digits)
    return String(value % 10 ** digits).padStart(digits, '0')
  }
}

/** The code that is valid at `time`, in Unix milliseconds. HOTP uses `account.counter` instead. */
export function generateCode(
  crypto: CryptoProvider,
  account: OtpParameters & { counter: number },
  time: number
): string {
  const counter =
    account.otpType === 'hotp'
      ? account.counter
      : getTimeStep(account.period, time)
  return createCodeGenerator(crypto, account)(counter)
}

export function getTimeStep(period: number, time: number): number {
  return Math.floor(time / (period * 1000))
}

/** Whole seconds until the code changes, from `period` down to 1. */
export function getRemainingSeconds(period: number, time: number): number {
  return period - (Math.floor(time / 1000) % period)
}

/** Dynamic truncation, RFC 4226 section 5.3. */
function truncateHmac(hmac: Uint8Array): number {
  const offset = hmac[hmac.length - 1]! & 0x0f
  return (
    ((hmac[offset]! & 0x7f) << 24) |
    (hmac[offset + 1]! << 16) |
    (hmac[offset + 2]! << 8) |
    hmac[offset + 3]!
  )
}

function encodeSteamCode(value: number, length: number): string {
  let code = ''
  let remainder = value
  while (code.length < length) {
    code += STEAM_ALPHABET[remainder % STEAM_ALPHABET.length]
    remainder = Math.floor(remainder / STEAM_ALPHABET.length)
  }
  return code
}
