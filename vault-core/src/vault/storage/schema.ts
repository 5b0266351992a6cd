import type { Database } from '../../platform/database'
import { VaultError } from '../vaultError'
import type { SqlConnection } from './SqlConnection'

/** Entry n migrates schema version n to n + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE vaults (
      id TEXT PRIMARY KEY,
      vault_index INTEGER NOT NULL UNIQUE,
      created_at INTEGER NOT NULL,
      revision INTEGER NOT NULL,
      key_check BLOB NOT NULL,
      kdf_salt BLOB,
      kdf_rounds INTEGER,
      wrapped_key BLOB,
      keystore_slot_id TEXT,
      keystore_policy TEXT,
      CHECK (wrapped_key IS NOT NULL OR keystore_slot_id IS NOT NULL)
    ) STRICT`,
    `CREATE TABLE records (
      vault_id TEXT NOT NULL,
      id TEXT NOT NULL,
      envelope BLOB NOT NULL,
      PRIMARY KEY (vault_id, id)
    ) STRICT`,
    `CREATE TABLE documents (
      vault_id TEXT NOT NULL,
      id TEXT NOT NULL,
      envelope BLOB NOT NULL,
      PRIMARY KEY (vault_id, id)
    ) STRICT`,
    `CREATE TABLE device_documents (
      id TEXT PRIMARY KEY,
      json TEXT NOT NULL
    ) STRICT`
  ],
  [
    `CREATE TABLE segments (
      vault_id TEXT NOT NULL,
      id TEXT NOT NULL,
      envelope BLOB NOT NULL,
      PRIMARY KEY (vault_id, id)
    ) STRICT`,
    `CREATE TRIGGER delete_segment_after_insert AFTER INSERT ON records BEGIN
      DELETE FROM segments WHERE vault_id = NEW.vault_id AND id = substr(NEW.id, 1, 2);
    END`,
    `CREATE TRIGGER delete_segment_after_update AFTER UPDATE ON records BEGIN
      DELETE FROM segments WHERE vault_id = OLD.vault_id AND id = substr(OLD.id, 1, 2);
    END`,
    `CREATE TRIGGER delete_segment_after_delete AFTER DELETE ON records BEGIN
      DELETE FROM segments WHERE vault_id = OLD.vault_id AND id = substr(OLD.id, 1, 2);
    END`
  ]
]

export const SCHEMA_VERSION = MIGRATIONS.length

const CONNECTION_PRAGMAS = [
  // The AutoFill extension opens the same file from its own process.
  'PRAGMA busy_timeout = 5000',
  'PRAGMA secure_delete = ON',
  // VACUUM would otherwise copy the database to a temporary file, for which Android has no directory.
  'PRAGMA temp_store = MEMORY',
  'PRAGMA synchronous = FULL',
  // On Apple's systems, plain fsync does not reach the storage.
  'PRAGMA fullfsync = ON'
]

export async function configureConnection(
  connection: SqlConnection
): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) await connection.execute(pragma)
}

/** 0 for a new file. Throws VaultError `newer_format` for a schema that this release does not know. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.execute('PRAGMA user_version')
  const version = row?.user_version
  if (typeof version !== 'number')
    throw new Error('PRAGMA user_version returned no integer')
  if (version > SCHEMA_VERSION) {
    throw new VaultError(
      'newer_format',
      `schema version must be at most ${SCHEMA_VERSION}, received ${version}`
    )
  }
  return version
}

export function migrateSchema(connection: SqlConnection): Promise<void> {
  return connection.runWriteTransaction(async (transaction) => {
    const version = await readSchemaVersion(transaction)
    for (const statement of MIGRATIONS.slice(version).flat())
      await transaction.execute(statement)
    await transaction.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`)
  })
}
