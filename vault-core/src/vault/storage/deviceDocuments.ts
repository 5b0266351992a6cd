import type { Database } from '../../platform/database'
import type { DocumentDefinition } from '../documents'

/** Device documents are shared by all vaults and are not encrypted. */
export async function readDeviceDocument<Value extends object>(
  database: Database,
  definition: DocumentDefinition<Value>
): Promise<Value> {
  const [row] = await database.execute(
    'SELECT json FROM device_documents WHERE id = ?',
    [definition.name]
  )
  return row
    ? { ...definition.defaultValue, ...JSON.parse(row.json as string) }
    : definition.defaultValue
}

export async function writeDeviceDocument<Value extends object>(
  database: Database,
  definition: DocumentDefinition<Value>,
  value: Value
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO device_documents (id, json) VALUES (?, ?)',
    [definition.name, JSON.stringify(value)]
  )
}
