import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { openEnvelope, sealEnvelope } from '../crypto/envelope'
import { encodePassword, encodeUtf8 } from '../crypto/utf8'
import { forEachInBatches, yieldToEventLoop } from '../importers/batches'
import { ImportError, toImportError } from '../importers/importError'
import { assertFileSize, assertItemCount } from '../importers/limits'
import {
  deriveArgon2Key,
  parseJsonBytes,
  requirePlaintext
} from '../importers/parsing/decryption'
import { getNewestVersion, type VaultRecord } from '../vault/records'
import {
  BACKUP_COST,
  encodeBackupHeader,
  HEADER_LENGTH,
  parseBackupHeader,
  SALT_LENGTH,
  type BackupHeader
} from './backupHeader'

export interface Backup {
  /** Unix milliseconds. */
  createdAt: number
  records: VaultRecord[]
}

export interface EncryptedBackup {
  bytes: Uint8Array
  /** Opens `writtenBytes` with the passphrase, as a restore would, and rejects unless it holds the same content. */
  verify(writtenBytes: Uint8Array): Promise<void>
}

/** Rejects with ImportError when the backup would exceed what a restore accepts. */
export async function createBackupFile(
  crypto: CryptoProvider,
  backup: Backup,
  passphrase: string
): Promise<EncryptedBackup> {
  assertRecordCount(backup.records)
  const header = {
    ...BACKUP_COST,
    salt: crypto.generateRandomBytes(SALT_LENGTH)
  }
  const [key, plaintext] = await Promise.all([
    deriveBackupKey(crypto, header, passphrase),
    serializeBackup(backup)
  ])
  const headerBytes = encodeBackupHeader(header, plaintext.length)
  const bytes = concatBytes(
    headerBytes,
    sealEnvelope(crypto, key, plaintext, headerBytes)
  )
  key.fill(0)
  assertFileSize(bytes.length)
  const expectedHash = crypto.computeHash('SHA256', plaintext)
  plaintext.fill(0)

  return {
    bytes,
    async verify(writtenBytes) {
      const writtenPlaintext = await decryptFile(
        crypto,
        writtenBytes,
        passphrase
      )
      const writtenHash = crypto.computeHash('SHA256', writtenPlaintext)
      writtenPlaintext.fill(0)
      if (equalBytes(writtenHash, expectedHash)) return
      throw new ImportError(
        'damaged_file',
        'writtenBytes holds different content'
      )
    }
  }
}

/** Rejects with ImportError only. */
export async function openBackupFile(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  passphrase: string
): Promise<Backup> {
  try {
    const plaintext = await decryptFile(crypto, bytes, passphrase)
    await yieldToEventLoop()
    const backup = parseJsonBytes(plaintext) as Backup
    plaintext.fill(0)
    if (!Number.isFinite(backup.createdAt) || !backup.records.every(isRecord)) {
      throw new ImportError('damaged_file', 'createdAt or a record is invalid')
    }
    assertRecordCount(backup.records)
    return backup
  } catch (error) {
    throw toImportError(error)
  }
}

async function decryptFile(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  passphrase: string
) {
  const key = await deriveBackupKey(
    crypto,
    parseBackupHeader(bytes),
    passphrase
  )
  const plaintext = openEnvelope(
    crypto,
    key,
    bytes.subarray(HEADER_LENGTH),
    bytes.subarray(0, HEADER_LENGTH)
  )
  key.fill(0)
  return requirePlaintext(plaintext)
}

function deriveBackupKey(
  crypto: CryptoProvider,
  header: BackupHeader,
  passphrase: string
) {
  return deriveArgon2Key(
    { crypto, getPassword: () => encodePassword(passphrase) },
    header
  )
}

async function serializeBackup({
  createdAt,
  records
}: Backup): Promise<Uint8Array> {
  const recordTexts: string[] = []
  await forEachInBatches(records, (record) =>
    recordTexts.push(JSON.stringify(record))
  )
  return encodeUtf8(
    `{"createdAt":${createdAt},"records":[${recordTexts.join(',')}]}`
  )
}

/** Tombstones are not items, and do not count towards the limit. */
function assertRecordCount(records: VaultRecord[]): void {
  assertItemCount(
    records.filter((record) => !getNewestVersion(record).deleted).length
  )
}

/** Checks what a merge relies on. Other fields may come from a later release, and pass through. */
function isRecord(record: VaultRecord): boolean {
  return (
    typeof record.id === 'string' &&
    typeof record.counter === 'number' &&
    Array.isArray(record.usedCodeIds) &&
    record.versions.length > 0 &&
    record.versions.every(
      ({ versionId, updatedAt }) =>
        typeof versionId === 'string' && typeof updatedAt === 'number'
    )
  )
}
