import { encodeUtf8 } from '../crypto/utf8'
import { ImportError } from '../importers/importError'
import { assertFileSize } from '../importers/limits'
import {
  assertArgon2Cost,
  type Argon2Cost
} from '../importers/parsing/decryption'

export const BACKUP_COST: Argon2Cost = {
  memoryKiB: 64 * 1024,
  passes: 3,
  parallelism: 1
}
export const SALT_LENGTH = 16
export const HEADER_LENGTH = 44

const SIGNATURE = encodeUtf8('SIXFOLDB')
const FORMAT_VERSION = 1
/** The nonce and the tag. */
const ENVELOPE_OVERHEAD = 28

/** Integers are 32-bit big-endian. */
const OFFSETS = {
  version: 8,
  memoryKiB: 12,
  passes: 16,
  parallelism: 20,
  plaintextLength: 24,
  salt: 28
}

export interface BackupHeader extends Argon2Cost {
  salt: Uint8Array
}

export function isBackupFile(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[index] === byte)
}

export function encodeBackupHeader(
  header: BackupHeader,
  plaintextLength: number
): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH)
  const view = new DataView(bytes.buffer)
  bytes.set(SIGNATURE)
  view.setUint32(OFFSETS.version, FORMAT_VERSION)
  view.setUint32(OFFSETS.memoryKiB, header.memoryKiB)
  view.setUint32(OFFSETS.passes, header.passes)
  view.setUint32(OFFSETS.parallelism, header.parallelism)
  view.setUint32(OFFSETS.plaintextLength, plaintextLength)
  bytes.set(header.salt, OFFSETS.salt)
  return bytes
}

/** Checks everything about a whole file that needs no passphrase. Throws ImportError. */
export function parseBackupHeader(bytes: Uint8Array): BackupHeader {
  assertFileSize(bytes.length)
  if (bytes.length === 0)
    throw new ImportError('empty_file', 'the file has no content')
  if (!isBackupFile(bytes)) {
    throw new ImportError('not_backup', 'the file must start with SIXFOLDB')
  }
  if (bytes.length < HEADER_LENGTH) {
    throw new ImportError(
      'damaged_file',
      `the header has only ${bytes.length} bytes`
    )
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_LENGTH)
  const version = view.getUint32(OFFSETS.version)
  if (version !== FORMAT_VERSION) {
    throw new ImportError(
      version > FORMAT_VERSION ? 'newer_version' : 'damaged_file',
      `version must be ${FORMAT_VERSION}, received ${version}`
    )
  }
  // The length tells a truncated file from a wrong passphrase, which the tag cannot.
  const expectedLength =
    HEADER_LENGTH + ENVELOPE_OVERHEAD + view.getUint32(OFFSETS.plaintextLength)
  if (bytes.length !== expectedLength) {
    throw new ImportError(
      'damaged_file',
      `the file must be ${expectedLength} bytes, received ${bytes.length}`
    )
  }
  const header = {
    memoryKiB: view.getUint32(OFFSETS.memoryKiB),
    passes: view.getUint32(OFFSETS.passes),
    parallelism: view.getUint32(OFFSETS.parallelism),
    salt: bytes.subarray(OFFSETS.salt, HEADER_LENGTH)
  }
  assertArgon2Cost(header)
  return header
}
