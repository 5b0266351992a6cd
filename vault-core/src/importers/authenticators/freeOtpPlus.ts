import { z } from 'zod'
import { encodeBase32 } from '../../otp/base32'
import type { Importer, SourceRecord } from '../importer'
import { ImportError } from '../importError'
import {
  createRowReaders,
  hasKeys,
  rowsField,
  signedBytesField,
  textField
} from '../parsing/fields'

export const freeOtpTokenSchema = z.object({
  issuerExt: textField,
  issuerInt: textField,
  label: textField,
  type: textField,
  algo: textField,
  digits: textField,
  period: textField,
  counter: textField
})

export const freeOtpPlusImporter: Importer = {
  source: 'freeOtpPlus',
  matchesFile: ({ json }) =>
    hasKeys(json, 'tokens') || hasKeys(json, 'kdfSalt', 'keyVerifier'),
  readRows({ json }) {
    if (hasKeys(json, 'kdfSalt')) {
      throw new ImportError(
        'unsupported_encryption',
        'encrypted FreeOTP+ exports are not supported'
      )
    }
    return createRowReaders(
      z.object({ tokens: rowsField }).parse(json).tokens,
      freeOtpTokenSchema.extend({ secret: signedBytesField }),
      (token) => toFreeOtpRecord(token, token.secret)
    )
  }
}

export function toFreeOtpRecord(
  token: z.output<typeof freeOtpTokenSchema>,
  secret: Uint8Array
): SourceRecord {
  const otpType = token.type.toLowerCase() || 'totp'
  const isSteam = otpType === 'totp' && token.issuerExt === 'Steam'
  return {
    otpAccounts: [
      {
        ...token,
        otpType: isSteam ? 'steam' : otpType,
        issuer: token.issuerExt.trim() || token.issuerInt,
        secret: encodeBase32(secret),
        algorithm: token.algo
      }
    ]
  }
}
