import fc from 'fast-check'
import {
  buildTestOtpItem,
  createTestVault,
  reopenVault
} from '../../../test/support/testVault'
import {
  addItem,
  addItems,
  editItems,
  purgeTrashedItems,
  trashItem
} from './itemOperations'
import { deleteVaults } from './storage/vaultTable'
import {
  CACHE_UPDATE_DELAY_MS,
  maintainRecordCache,
  updateRecordCache
} from './updateRecordCache'
import type { VaultSession } from './VaultSession'

const IDS = ['aa-1', 'aa-2', 'aa-3', 'bb-1', 'bb-2', 'bb-3', 'cc-1']

function buildItem(id: string) {
  return { ...buildTestOtpItem({ issuer: id }), id }
}

async function createFilledVault(ids = IDS) {
  const vault = await createTestVault()
  await addItems(vault.session, ids.map(buildItem))
  return vault
}

async function createCachedVault() {
  const vault = await createFilledVault()
  await updateRecordCache(vault.session)
  return vault
}

async function listSegmentIds({ device }: VaultSession) {
  const rows = await device.connection.execute(
    'SELECT id FROM segments ORDER BY id'
  )
  return rows.map(({ id }) => id)
}

function damageRow({ device }: VaultSession, table: string, id: string) {
  return device.connection.execute(
    `UPDATE ${table} SET envelope = zeroblob(64) WHERE id = ?`,
    [id]
  )
}

describe('updateRecordCache', () => {
  it('writes a segment for each id prefix with three records', async () => {
    const { session } = await createCachedVault()

    expect(await listSegmentIds(session)).toEqual(['aa', 'bb'])
  })

  it('writes more segments than one transaction holds', async () => {
    const prefixes = Array.from({ length: 40 }, (_, index) => `${index + 10}`)
    const { session } = await createFilledVault(
      prefixes.flatMap((prefix) => [`${prefix}a`, `${prefix}b`, `${prefix}c`])
    )

    await updateRecordCache(session)

    expect(await listSegmentIds(session)).toEqual(prefixes)
  })

  it('writes nothing from a session that has missed another one’s edit', async () => {
    const { device, session } = await createFilledVault()
    await editItems(await reopenVault(device), ['aa-1'], { issuer: 'Edited' })

    await updateRecordCache(session)

    expect(await listSegmentIds(session)).toEqual([])
  })

  it('writes nothing from a locked session', async () => {
    const { session } = await createFilledVault()
    session.lock()

    await expect(updateRecordCache(session)).rejects.toMatchObject({
      code: 'locked'
    })

    expect(await listSegmentIds(session)).toEqual([])
  })

  it('keeps a damaged record reported', async () => {
    const { device, session } = await createCachedVault()
    await damageRow(session, 'records', 'aa-1')

    await updateRecordCache(await reopenVault(device))

    expect((await reopenVault(device)).isRecordDamaged('aa-1')).toBe(true)
  })
})

describe('unlocking a cached vault', () => {
  it('decrypts a segment in place of its rows', async () => {
    const { device } = await createCachedVault()
    const decryptAesGcm = jest.spyOn(device.services.crypto, 'decryptAesGcm')

    await reopenVault(device)

    const purposes = decryptAesGcm.mock.calls.map(
      ([{ associatedData }]) =>
        Buffer.from(associatedData!).toString().split(':')[1]
    )
    decryptAesGcm.mockRestore()
    expect(purposes).toEqual(['key-check', 'segment', 'segment', 'record'])
  })

  it('reads the rows of a damaged segment', async () => {
    const { device, session } = await createCachedVault()

    await damageRow(session, 'segments', 'aa')

    expect(new Set((await reopenVault(device)).listRecords())).toEqual(
      new Set(session.listRecords())
    )
  })

  it('gives the stored records after any writes and cache updates', async () => {
    const operations = {
      add: (session: VaultSession, id: string) =>
        addItem(session, buildItem(id)),
      count: (session: VaultSession, id: string) =>
        session.commit(() => ({
          records: session
            .listRecords()
            .filter((record) => record.id === id)
            .map((record) => ({ ...record, counter: record.counter + 1 }))
        })),
      remove: (session: VaultSession, id: string) =>
        session.commit(() => ({ removedRecordIds: [id] })),
      cache: updateRecordCache
    }
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.values(operations)),
      fc.constantFrom(...IDS, 'aa-4', 'cc-2', 'cc-3', 'a')
    )

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
        const { device, session } = await createCachedVault()
        for (const [runOperation, id] of steps) await runOperation(session, id)

        expect(new Set((await reopenVault(device)).listRecords())).toEqual(
          new Set(session.listRecords())
        )
      }),
      { seed: 1, numRuns: 50 }
    )
  })
})

describe('a segment', () => {
  async function readSegmentFragment({ device }: VaultSession) {
    const [row] = await device.connection.execute(
      "SELECT envelope FROM segments WHERE id = 'aa'"
    )
    return Buffer.from(row!.envelope as Uint8Array).subarray(20, 36)
  }

  it('outlives an edit to a record of another segment', async () => {
    const { session } = await createCachedVault()

    await editItems(session, ['aa-1'], { issuer: 'Edited' })

    expect(await listSegmentIds(session)).toEqual(['bb'])
  })

  it.each([
    [
      'one of its records is purged',
      (session: VaultSession) => purgeTrashedItems(session, ['aa-1'])
    ],
    [
      'one of its records leaves the device',
      (session: VaultSession) =>
        session.commit(() => ({ removedRecordIds: ['aa-1'] }))
    ],
    [
      'its vault is erased',
      (session: VaultSession) => deleteVaults(session.device.connection, 0)
    ]
  ])('is erased from the file when %s', async (_description, erase) => {
    const { device, session } = await createFilledVault()
    await trashItem(session, 'aa-1')
    await updateRecordCache(session)
    const fragment = await readSegmentFragment(session)

    await erase(session)

    expect(Buffer.from(device.database.exportFile()).includes(fragment)).toBe(
      false
    )
  })
})

describe('maintainRecordCache', () => {
  afterEach(() => jest.useRealTimers())

  async function createMaintainedVault() {
    const { session } = await createFilledVault()
    jest.useFakeTimers()
    maintainRecordCache(session)
    await jest.advanceTimersByTimeAsync(CACHE_UPDATE_DELAY_MS)
    return session
  }

  it('writes the segments after the unlock', async () => {
    const session = await createMaintainedVault()

    expect(await listSegmentIds(session)).toEqual(['aa', 'bb'])
  })

  it('writes a segment again after an edit', async () => {
    const session = await createMaintainedVault()

    await editItems(session, ['aa-1'], { issuer: 'Edited' })
    await jest.advanceTimersByTimeAsync(CACHE_UPDATE_DELAY_MS)

    expect(await listSegmentIds(session)).toEqual(['aa', 'bb'])
  })
})
