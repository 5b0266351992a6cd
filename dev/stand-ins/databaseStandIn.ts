import type { Database, SqlRow } from '@sixfold/vault-core/platform/database'
import type { SqlJsStatic } from 'sql.js'

const WRITE_STATEMENT_PATTERN =
  /^\s*(ALTER|CREATE|DELETE|DROP|INSERT|REPLACE|UPDATE|VACUUM)\b/i

/** Real SQLite, compiled to WebAssembly, on a file in memory. */
export function createDatabaseStandIn(
  sqlJs: SqlJsStatic,
  initialFileBytes?: Uint8Array,
  onStatement?: () => void
) {
  // sql.js writes into the array that it is given.
  const openConnection = (fileBytes?: Uint8Array) =>
    new sqlJs.Database(fileBytes && Uint8Array.from(fileBytes))

  let connection = openConnection(initialFileBytes)
  let remainingWriteCount = Infinity

  const service: Database = {
    async execute(sql, parameters = []) {
      if (WRITE_STATEMENT_PATTERN.test(sql)) {
        if (remainingWriteCount === 0) {
          throw new Error('database or disk is full')
        }
        remainingWriteCount -= 1
      }
      const statement = connection.prepare(sql)
      try {
        statement.bind(parameters)
        const rows: SqlRow[] = []
        while (statement.step()) rows.push(statement.getAsObject())
        return rows
      } finally {
        statement.free()
        onStatement?.()
      }
    }
  }

  function isInTransaction(): boolean {
    // sql.js does not expose sqlite3_get_autocommit, and BEGIN fails only inside a transaction.
    try {
      connection.exec('BEGIN; ROLLBACK')
      return false
    } catch {
      return true
    }
  }

  return {
    service,
    isInTransaction,
    /** The raw file, free pages included. Throws inside a write transaction. */
    exportFile: (): Uint8Array => connection.export(),
    /** Opens a new connection on `fileBytes`, or on the same file. An open transaction is lost, as in a kill. */
    reopen(fileBytes?: Uint8Array) {
      if (isInTransaction()) connection.exec('ROLLBACK')
      const nextConnection = openConnection(fileBytes ?? connection.export())
      connection.close()
      connection = nextConnection
    },
    /** Every write statement fails after the next `allowedWriteCount`. */
    fillDisk(allowedWriteCount = 0) {
      remainingWriteCount = allowedWriteCount
    },
    freeDisk() {
      remainingWriteCount = Infinity
    },
    isDiskFull: () => remainingWriteCount === 0
  }
}

export type DatabaseStandIn = ReturnType<typeof createDatabaseStandIn>
