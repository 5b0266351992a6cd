import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'
import { Client, DatabaseError, escapeIdentifier } from 'pg'

const INVALID_CATALOG_NAME = '3D000'

export function getDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username)
  return process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/sixfold`
}

/** Returns the URL of a database that does not exist yet, on the same PostgreSQL. */
export function generateTemporaryDatabaseUrl(): string {
  const name = `sixfold_test_${randomBytes(8).toString('hex')}`
  return replaceDatabaseName(getDatabaseUrl(), name)
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await executeSql(url, 'SELECT 1')
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME) {
      return executeMaintenanceSql(
        url,
        `CREATE DATABASE ${quoteDatabaseName(url)}`
      )
    }
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${String(error)}). Start it, or set DATABASE_URL.`,
      { cause: error }
    )
  }
}

export function dropDatabase(url: string): Promise<void> {
  return executeMaintenanceSql(
    url,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(url)} WITH (FORCE)`
  )
}

export async function executeSql(url: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5000
  })
  try {
    await client.connect()
    await client.query(sql)
  } finally {
    await client.end()
  }
}

function executeMaintenanceSql(url: string, sql: string) {
  return executeSql(replaceDatabaseName(url, 'postgres'), sql)
}

function quoteDatabaseName(url: string) {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)))
}

function replaceDatabaseName(url: string, name: string) {
  const result = new URL(url)
  result.pathname = name
  return result.href
}
