import type { Database, SqlRow, SqlValue } from '../../platform/database'
import type { KeystorePolicy, KeystoreSlot } from '../../platform/keystore'

export interface PasswordWrap {
  kdfSalt: Uint8Array
  kdfRounds: number
  wrappedKey: Uint8Array
}

/** The ways to obtain the vault key. At least one is set. */
export interface KeyProtection {
  passwordWrap: PasswordWrap | null
  keystoreSlot: KeystoreSlot | null
}

export interface VaultHeader extends KeyProtection {
  id: string
  /** 0 is the user's own vault. Each higher index is a decoy of the one below. */
  vaultIndex: number
  createdAt: number
  /** Counts commits, so that a session notices a write by another session. */
  revision: number
  /** An empty envelope, which opens only with the vault key. */
  keyCheck: Uint8Array
}

/** Ordered by `vaultIndex`. */
export async function readVaultHeaders(
  database: Database
): Promise<VaultHeader[]> {
  const rows = await database.execute(
    'SELECT * FROM vaults ORDER BY vault_index'
  )
  return rows.map(parseHeaderRow)
}

export async function readVaultHeader(
  database: Database,
  vaultId: string
): Promise<VaultHeader | null> {
  const [row] = await database.execute('SELECT * FROM vaults WHERE id = ?', [
    vaultId
  ])
  return row ? parseHeaderRow(row) : null
}

export async function writeVaultHeader(
  database: Database,
  header: VaultHeader
): Promise<void> {
  const { passwordWrap, keystoreSlot } = header
  const values: SqlValue[] = [
    header.id,
    header.vaultIndex,
    header.createdAt,
    header.revision,
    header.keyCheck,
    passwordWrap?.kdfSalt ?? null,
    passwordWrap?.kdfRounds ?? null,
    passwordWrap?.wrappedKey ?? null,
    keystoreSlot?.id ?? null,
    keystoreSlot?.policy ?? null
  ]
  await database.execute(
    `INSERT INTO vaults (id, vault_index, created_at, revision, key_check, kdf_salt, kdf_rounds, wrapped_key, keystore_slot_id, keystore_policy)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       revision = excluded.revision, kdf_salt = excluded.kdf_salt, kdf_rounds = excluded.kdf_rounds,
       wrapped_key = excluded.wrapped_key, keystore_slot_id = excluded.keystore_slot_id, keystore_policy = excluded.keystore_policy`,
    values
  )
}

/** Deletes the vaults from `firstVaultIndex` on, with all their rows, and returns their headers. */
export async function deleteVaults(
  transaction: Database,
  firstVaultIndex: number
): Promise<VaultHeader[]> {
  const headers = await readVaultHeaders(transaction)
  const deletedHeaders = headers.filter(
    (header) => header.vaultIndex >= firstVaultIndex
  )
  for (const { id } of deletedHeaders) {
    await transaction.execute('DELETE FROM records WHERE vault_id = ?', [id])
    await transaction.execute('DELETE FROM documents WHERE vault_id = ?', [id])
    await transaction.execute('DELETE FROM vaults WHERE id = ?', [id])
  }
  return deletedHeaders
}

// The table is STRICT, so SQLite guarantees each column's type.
function parseHeaderRow(row: SqlRow): VaultHeader {
  const passwordWrap = {
    kdfSalt: row.kdf_salt as Uint8Array,
    kdfRounds: row.kdf_rounds as number,
    wrappedKey: row.wrapped_key as Uint8Array
  }
  const keystoreSlot = {
    id: row.keystore_slot_id as string,
    policy: row.keystore_policy as KeystorePolicy
  }
  return {
    id: row.id as string,
    vaultIndex: row.vault_index as number,
    createdAt: row.created_at as number,
    revision: row.revision as number,
    keyCheck: row.key_check as Uint8Array,
    passwordWrap: row.wrapped_key === null ? null : passwordWrap,
    keystoreSlot: row.keystore_slot_id === null ? null : keystoreSlot
  }
}
