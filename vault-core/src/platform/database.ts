export type SqlValue = string | number | Uint8Array | null
export type SqlRow = Record<string, SqlValue>

/** One SQLite connection in autocommit mode. */
export interface Database {
  /** Runs one statement. BLOB columns are returned as Uint8Array. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>
}
