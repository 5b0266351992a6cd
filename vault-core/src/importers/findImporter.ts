import { aegisImporter } from './authenticators/aegis'
import {
  andOtpEncryptedImporter,
  andOtpImporter
} from './authenticators/andOtp'
import {
  bitwardenAuthenticatorCsvImporter,
  bitwardenAuthenticatorImporter
} from './authenticators/bitwardenAuthenticator'
import { enteAuthEncryptedImporter } from './authenticators/enteAuth'
import { freeOtpImporter } from './authenticators/freeOtp'
import { freeOtpPlusImporter } from './authenticators/freeOtpPlus'
import { lastPassAuthenticatorImporter } from './authenticators/lastPassAuthenticator'
import { protonAuthenticatorImporter } from './authenticators/protonAuthenticator'
import { raivoImporter } from './authenticators/raivo'
import { steamImporter } from './authenticators/steam'
import { stratumImporter } from './authenticators/stratum'
import { twoFasImporter } from './authenticators/twoFas'
import { uriListImporters } from './authenticators/uriList'
import type { Importer } from './importer'
import { ImportError } from './importError'
import { hasSignature, type ImportFile } from './parsing/importFile'
import { applePasswordsImporter } from './password-managers/applePasswords'
import { bitwardenCsvImporter } from './password-managers/bitwardenCsv'
import { bitwardenImporter } from './password-managers/bitwardenJson'
import { chromeImporter } from './password-managers/chrome'
import { credentialExchangeImporter } from './password-managers/credentialExchange'
import {
  dashlaneCsvImporters,
  dashlaneZipImporter
} from './password-managers/dashlane'
import { firefoxImporter } from './password-managers/firefox'
import { keePassXcImporter } from './password-managers/keePassXc'
import { lastPassImporter } from './password-managers/lastPass'
import {
  onePasswordCsvImporter,
  onePasswordImporter
} from './password-managers/onePassword'
import {
  protonPassCsvImporter,
  protonPassImporter
} from './password-managers/protonPass'
import type { ImportSource } from './sources'

/** The first match wins, so a format precedes those whose keys or columns are a subset of its own. */
const IMPORTERS: Importer[] = [
  aegisImporter,
  twoFasImporter,
  enteAuthEncryptedImporter,
  protonAuthenticatorImporter,
  raivoImporter,
  andOtpImporter,
  steamImporter,
  freeOtpPlusImporter,
  freeOtpImporter,
  stratumImporter,
  lastPassAuthenticatorImporter,
  credentialExchangeImporter,
  bitwardenAuthenticatorImporter,
  onePasswordImporter,
  protonPassImporter,
  bitwardenImporter,
  dashlaneZipImporter,
  bitwardenCsvImporter,
  bitwardenAuthenticatorCsvImporter,
  protonPassCsvImporter,
  lastPassImporter,
  keePassXcImporter,
  onePasswordCsvImporter,
  ...dashlaneCsvImporters,
  applePasswordsImporter,
  chromeImporter,
  firefoxImporter,
  ...uriListImporters,
  andOtpEncryptedImporter
]

// Compressed data looks as random as andOTP's ciphertext, which has no signature of its own.
const FOREIGN_SIGNATURES = [
  '\x89PNG',
  '\xff\xd8\xff',
  'GIF8',
  'RIFF',
  '%PDF',
  'PK\x03\x04',
  '\x1f\x8b\x08',
  '7z\xbc\xaf',
  '\x03\xd9\xa2\x9a'
]

export function findImporter(
  file: ImportFile,
  source?: ImportSource
): Importer {
  const isForeign = FOREIGN_SIGNATURES.some((signature) =>
    hasSignature(file.bytes, signature)
  )
  const matches = IMPORTERS.filter(
    (importer) =>
      importer.matchesFile(file) &&
      !(isForeign && importer === andOtpEncryptedImporter)
  )
  const importer = matches.find((match) => !source || match.source === source)
  if (importer) return importer

  if (matches[0]) {
    throw new ImportError(
      'wrong_source',
      `source is ${source}, but the file matches ${matches[0].source}`
    )
  }
  if (file.text === null && !isForeign) {
    throw new ImportError('not_utf8', 'the file is not UTF-8 text')
  }
  if (file.json === undefined && /^\s*[[{]/.test(file.text ?? '')) {
    throw new ImportError('damaged_file', 'the JSON is incomplete or invalid')
  }
  throw new ImportError('unknown_format', 'no importer matches the file')
}
