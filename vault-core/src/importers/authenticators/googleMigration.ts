import { PbfReader } from 'pbf'
import { encodeBase32 } from '../../otp/base32'
import type { RawOtpAccount } from '../../otp/otpAccount'
import { splitAccountName } from '../../otp/otpUri'
import { ImportError, toImportError } from '../importError'
import { decodeBase64 } from '../parsing/fields'
import {
  ALGORITHM_VALUES,
  DIGITS_VALUES,
  ENTRY_FIELDS,
  isMigrationUri,
  PAYLOAD_FIELDS,
  TYPE_VALUES
} from './googleMigrationSchema'

const MAX_BATCH_COUNT = 10_000

/** The content of one transfer QR code. */
export interface MigrationBatch {
  exportId: string
  batchCount: number
  /** From 0. */
  batchIndex: number
  accounts: RawOtpAccount[]
}

/** Throws ImportError. */
export function parseMigrationUri(uri: string): MigrationBatch {
  const data = isMigrationUri(uri) && /[?&]data=([^&#]+)/i.exec(uri.trim())?.[1]
  if (!data) {
    throw new ImportError(
      'not_migration_uri',
      'uri must be otpauth-migration:// with a data parameter'
    )
  }
  try {
    // A space is a literal `+` that a form decoder has already replaced.
    const base64 = decodeURIComponent(data).replaceAll(' ', '+')
    return readBatch(new PbfReader(decodeBase64(base64)))
  } catch (error) {
    throw toImportError(error)
  }
}

function readBatch(reader: PbfReader): MigrationBatch {
  const batch: MigrationBatch = {
    exportId: '0',
    batchCount: 1,
    batchIndex: 0,
    accounts: []
  }
  reader.readFields((field) => {
    switch (field) {
      case PAYLOAD_FIELDS.entry:
        batch.accounts.push(readAccount(new PbfReader(reader.readBytes())))
        break
      case PAYLOAD_FIELDS.batchCount:
        batch.batchCount = reader.readVarint() || 1
        break
      case PAYLOAD_FIELDS.batchIndex:
        batch.batchIndex = reader.readVarint()
        break
      case PAYLOAD_FIELDS.exportId:
        batch.exportId = String(reader.readVarint(true))
    }
  }, null)
  assertFullyRead(reader)
  const { batchIndex, batchCount } = batch
  if (batchIndex >= batchCount || batchCount > MAX_BATCH_COUNT) {
    throw new ImportError(
      'damaged_file',
      `batchIndex ${batchIndex} or batchCount ${batchCount} is out of range`
    )
  }
  return batch
}

function readAccount(reader: PbfReader): RawOtpAccount {
  const account: RawOtpAccount = {}
  let name = ''
  const readEnum = (values: readonly string[]) => {
    const index = reader.readVarint()
    // An unknown value must be rejected later, not replaced by the default.
    return values[index] ?? `#${index}`
  }
  reader.readFields((field) => {
    switch (field) {
      case ENTRY_FIELDS.secret:
        account.secret = encodeBase32(reader.readBytes())
        break
      case ENTRY_FIELDS.name:
        name = reader.readString()
        break
      case ENTRY_FIELDS.issuer:
        account.issuer = reader.readString()
        break
      case ENTRY_FIELDS.algorithm:
        account.algorithm = readEnum(ALGORITHM_VALUES)
        break
      case ENTRY_FIELDS.digits:
        account.digits = readEnum(DIGITS_VALUES)
        break
      case ENTRY_FIELDS.type:
        account.otpType = readEnum(TYPE_VALUES)
        break
      case ENTRY_FIELDS.counter:
        account.counter = reader.readVarint(true)
    }
  }, null)
  assertFullyRead(reader)
  return { ...account, ...splitAccountName(name, account.issuer ?? '') }
}

/** The library shortens a field that runs past the end, which would give a truncated secret. */
function assertFullyRead({ pos, length }: PbfReader): void {
  if (pos === length) return
  throw new ImportError(
    'damaged_file',
    `the message has ${length} bytes, but its fields end at ${pos}`
  )
}
