import { z } from 'zod'
import { encodeBase32 } from '../../otp/base32'
import type { Importer, SourceRecord } from '../importer'
import { ImportError } from '../importError'
import {
  createRowReaders,
  decodeBase64,
  hasKeys,
  textField
} from '../parsing/fields'

// `identity_secret` and the session tokens can approve trades, so they are never read.
export const maFileSchema = z.object({
  shared_secret: z.string(),
  account_name: textField,
  revocation_code: textField
})

const wrapperSchema = z.object({ accounts: z.record(z.string(), z.unknown()) })

export const steamImporter: Importer = {
  source: 'steam',
  matchesFile: ({ json, text }) =>
    listAccounts(json).some((account) => hasKeys(account, 'shared_secret')) ||
    isEncryptedMaFile(text ?? ''),
  readRows({ json }) {
    if (json === undefined) {
      throw new ImportError('unsupported_encryption', 'the maFile is encrypted')
    }
    return createRowReaders(listAccounts(json), maFileSchema, (maFile) =>
      toSteamRecord(maFile)
    )
  }
}

export function toSteamRecord(
  maFile: z.output<typeof maFileSchema>,
  names?: { issuer: string; label: string }
): SourceRecord {
  return {
    otpAccounts: [
      {
        otpType: 'steam',
        issuer: names?.issuer || 'Steam',
        label: names?.label || maFile.account_name,
        secret: encodeBase32(decodeBase64(maFile.shared_secret))
      }
    ],
    // Without this code, Steam does not let the user remove a lost authenticator.
    extraFields: [{ name: 'revocation_code', value: maFile.revocation_code }]
  }
}

function listAccounts(json: unknown): unknown[] {
  const wrapper = wrapperSchema.safeParse(json).data
  return wrapper ? Object.values(wrapper.accounts) : [json]
}

/** An encrypted maFile is bare Base64, and its salt is in another file. */
function isEncryptedMaFile(text: string): boolean {
  return text.length > 256 && !/[^A-Za-z\d+/=]/.test(text.trim())
}
