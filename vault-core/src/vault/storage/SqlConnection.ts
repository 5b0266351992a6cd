import type { Database, SqlRow, SqlValue } from '../../platform/database'
import { TaskQueue } from '../../platform/TaskQueue'

/** Serializes access to one connection, so that no statement runs inside another caller's transaction. */
export class SqlConnection {
  private readonly database: Database
  private readonly queue = new TaskQueue()

  constructor(database: Database) {
    this.database = database
  }

  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    return this.queue.enqueue(() => this.database.execute(sql, parameters))
  }

  /** `work` must use only its argument: a call to this connection from inside it would deadlock. */
  runReadTransaction<Result>(
    work: (transaction: Database) => Promise<Result>
  ): Promise<Result> {
    return this.runTransaction('BEGIN', work)
  }

  /** Takes the write lock first, so that what `work` reads cannot be changed by another process. */
  runWriteTransaction<Result>(
    work: (transaction: Database) => Promise<Result>
  ): Promise<Result> {
    return this.runTransaction('BEGIN IMMEDIATE', work)
  }

  private runTransaction<Result>(
    beginStatement: string,
    work: (transaction: Database) => Promise<Result>
  ): Promise<Result> {
    return this.queue.enqueue(async () => {
      await this.database.execute(beginStatement)
      try {
        const result = await work(this.database)
        await this.database.execute('COMMIT')
        return result
      } catch (error) {
        // After SQLITE_FULL or an I/O error SQLite may have rolled back already, and ROLLBACK then fails.
        await this.database.execute('ROLLBACK').catch(() => {})
        throw error
      }
    })
  }
}
