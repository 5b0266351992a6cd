import type { DB, Scalar } from '@op-engineering/op-sqlite'
import type { Database, SqlRow } from '@sixfold/vault-core/platform/database'

type Connection = Pick<DB, 'execute'>

/** op-sqlite returns a BLOB as an ArrayBuffer. The row is converted in place, as unlocking reads every record. */
function convertBlobs(row: Record<string, Scalar>): SqlRow {
  for (const column in row) {
    const value = row[column]
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value)
  }
  // SQLite has no boolean type, so the remaining values are strings, numbers and nulls.
  return row as SqlRow
}

export function createDatabaseAdapter(
  openConnection: () => Promise<Connection>
): Database {
  let connectionPromise: Promise<Connection> | null = null

  function getConnection(): Promise<Connection> {
    connectionPromise ??= openConnection().catch((error: unknown) => {
      connectionPromise = null
      throw error
    })
    return connectionPromise
  }

  return {
    async execute(sql, parameters) {
      const connection = await getConnection()
      const { rows } = await connection.execute(sql, parameters)
      return rows.map(convertBlobs)
    }
  }
}
