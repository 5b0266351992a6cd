import type { CryptoProvider } from '../crypto/cryptoProvider'
import type { LocationProvider } from '../location/locationProvider'
import type { Clock } from '../platform/clock'
import type { Database } from '../platform/database'
import type { Keystore } from '../platform/keystore'
import {
  configureConnection,
  migrateSchema,
  readSchemaVersion,
  SCHEMA_VERSION
} from './storage/schema'
import { SqlConnection } from './storage/SqlConnection'

export interface VaultServices {
  clock: Clock
  crypto: CryptoProvider
  database: Database
  keystore: Keystore
  location: LocationProvider
}

/** The device's services, with a database that is ready to use. */
export interface VaultDevice extends Omit<VaultServices, 'database'> {
  connection: SqlConnection
}

// Two users of one connection, such as the app and the Android AutoFill sheet, must share one queue.
const connections = new WeakMap<Database, SqlConnection>()

/** Throws VaultError `newer_format`, or the driver's error for an unreadable file. Neither changes anything. */
export async function openVaultDevice({
  clock,
  crypto,
  database,
  keystore,
  location
}: VaultServices): Promise<VaultDevice> {
  const connection = connections.get(database) ?? new SqlConnection(database)
  connections.set(database, connection)

  await configureConnection(connection)
  const schemaVersion = await readSchemaVersion(connection)
  // The iOS keychain outlives an uninstall, while the database does not.
  if (schemaVersion === 0) await keystore.clear()
  if (schemaVersion < SCHEMA_VERSION) await migrateSchema(connection)
  return { clock, connection, crypto, keystore, location }
}
