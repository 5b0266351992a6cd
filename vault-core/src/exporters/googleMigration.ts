import { base64 } from '@scure/base'
import { PbfWriter } from 'pbf'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import {
  ALGORITHM_VALUES,
  DIGITS_VALUES,
  ENTRY_FIELDS,
  PAYLOAD_FIELDS,
  TYPE_VALUES
} from '../importers/authenticators/googleMigrationSchema'
import { decodeBase32 } from '../otp/base32'
import type { OtpEntry } from '../vault/items'

const MAX_BATCH_ENTRIES = 10
/** A denser code is hard to scan from another phone's screen. */
const MAX_BATCH_BYTES = 480

/** Returns one URI for each QR code. `entries` must be ones that `planExport` accepts for this format. */
export function exportMigrationUris(
  crypto: CryptoProvider,
  entries: readonly OtpEntry[]
): string[] {
  // 24 bits keep the id a positive int32.
  const exportId = crypto
    .generateRandomBytes(3)
    .reduce((id, byte) => id * 256 + byte, 0)
  return splitIntoBatches(entries.map(encodeEntry)).map(
    (batch, batchIndex, batches) => {
      const writer = new PbfWriter()
      for (const entry of batch)
        writer.writeBytesField(PAYLOAD_FIELDS.entry, entry)
      writer.writeVarintField(PAYLOAD_FIELDS.version, 1)
      writer.writeVarintField(PAYLOAD_FIELDS.batchCount, batches.length)
      writer.writeVarintField(PAYLOAD_FIELDS.batchIndex, batchIndex)
      writer.writeVarintField(PAYLOAD_FIELDS.exportId, exportId)
      return `otpauth-migration://offline?data=${encodeURIComponent(base64.encode(writer.finish()))}`
    }
  )
}

function encodeEntry(entry: OtpEntry): Uint8Array {
  const { issuer, label } = entry
  const writer = new PbfWriter()
  writer.writeBytesField(ENTRY_FIELDS.secret, decodeBase32(entry.secret))
  // A reader takes the text before a colon for the issuer.
  writer.writeStringField(
    ENTRY_FIELDS.name,
    label.includes(':') ? `${issuer}:${label}` : label
  )
  writer.writeStringField(ENTRY_FIELDS.issuer, issuer)
  writer.writeVarintField(
    ENTRY_FIELDS.algorithm,
    ALGORITHM_VALUES.indexOf(entry.algorithm)
  )
  writer.writeVarintField(
    ENTRY_FIELDS.digits,
    DIGITS_VALUES.indexOf(String(entry.digits))
  )
  writer.writeVarintField(ENTRY_FIELDS.type, TYPE_VALUES.indexOf(entry.otpType))
  if (entry.otpType === 'hotp')
    writer.writeVarintField(ENTRY_FIELDS.counter, entry.counter)
  return writer.finish()
}

function splitIntoBatches(entries: Uint8Array[]): Uint8Array[][] {
  const batches: Uint8Array[][] = []
  let byteLength = 0
  for (const entry of entries) {
    const batch = batches.at(-1)
    if (
      batch &&
      batch.length < MAX_BATCH_ENTRIES &&
      byteLength + entry.length <= MAX_BATCH_BYTES
    ) {
      batch.push(entry)
      byteLength += entry.length
    } else {
      batches.push([entry])
      byteLength = entry.length
    }
  }
  return batches
}
