import initSqlJs from 'sql.js'
import { createDatabaseStandIn } from './databaseStandIn'

async function createDatabaseWithTable() {
  const database = createDatabaseStandIn(await initSqlJs())
  await database.service.execute('CREATE TABLE rows (value BLOB) STRICT')
  return database
}

it('keeps committed rows and loses the open transaction when it reopens', async () => {
  const { service, reopen } = await createDatabaseWithTable()
  await service.execute('INSERT INTO rows VALUES (?)', [Uint8Array.of(1)])
  await service.execute('BEGIN')
  await service.execute('INSERT INTO rows VALUES (?)', [Uint8Array.of(2)])

  reopen()

  expect(await service.execute('SELECT value FROM rows')).toEqual([
    { value: Uint8Array.of(1) }
  ])
})

it('keeps the PRAGMAs of the connection across an export', async () => {
  const { service, exportFile } = await createDatabaseWithTable()
  await service.execute('PRAGMA secure_delete = ON')

  exportFile()

  expect(await service.execute('PRAGMA secure_delete')).toEqual([
    { secure_delete: 1 }
  ])
})

it('rejects a write when the disk is full', async () => {
  const { service, fillDisk } = await createDatabaseWithTable()

  fillDisk()

  await expect(
    service.execute('INSERT INTO rows VALUES (NULL)')
  ).rejects.toThrow('disk is full')
})
