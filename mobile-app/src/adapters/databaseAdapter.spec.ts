import type { Scalar } from '@op-engineering/op-sqlite'
import { createDatabaseAdapter } from './databaseAdapter'

function createConnection(rows: Record<string, Scalar>[] = []) {
  return { execute: jest.fn().mockResolvedValue({ rows, rowsAffected: 0 }) }
}

it('returns BLOB columns as Uint8Array and other columns unchanged', async () => {
  const connection = createConnection([
    { id: 'a', size: 2, note: null, data: Uint8Array.of(1, 2).buffer }
  ])
  const database = createDatabaseAdapter(async () => connection)

  expect(await database.execute('SELECT * FROM records')).toEqual([
    { id: 'a', size: 2, note: null, data: Uint8Array.of(1, 2) }
  ])
})

it('runs concurrent first statements on one connection', async () => {
  const openConnection = jest.fn(async () => createConnection())
  const database = createDatabaseAdapter(openConnection)

  await Promise.all([
    database.execute('SELECT 1'),
    database.execute('SELECT 2')
  ])

  expect(openConnection).toHaveBeenCalledTimes(1)
})

it('reports a failure to open, and opens again for the next statement', async () => {
  const database = createDatabaseAdapter(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('disk is full'))
      .mockResolvedValue(createConnection([{ value: 1 }]))
  )

  await expect(database.execute('SELECT 1')).rejects.toThrow('disk is full')
  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }])
})
