import { TRANSFER_ITEMS } from '../../../test/fixtures/transferItems'
import { createTestDevice } from '../../../test/support/testDevice'
import { createVault } from '../unlock/createVault'
import {
  addItems,
  editItems,
  purgeTrashedItems,
  trashItem
} from '../vault/itemOperations'
import type { VaultRecord } from '../vault/records'
import { openVaultDevice } from '../vault/vaultDevice'
import type { VaultSession } from '../vault/VaultSession'
import { computeEditChecksum } from './backupStatus'
import { planRestore, restoreBackup } from './restoreBackup'

async function openSession(records: VaultRecord[] = []): Promise<VaultSession> {
  const device = await openVaultDevice((await createTestDevice()).services)
  const result = await createVault(device, {
    records,
    biometricPrompt: { title: '', cancelLabel: '' }
  })
  if (result.status !== 'success') throw new Error(`status is ${result.status}`)
  return result.session
}

async function purgeItem(session: VaultSession, id: string): Promise<void> {
  await trashItem(session, id)
  await purgeTrashedItems(session, [id])
}

let session: VaultSession
let records: VaultRecord[]

beforeEach(async () => {
  session = await openSession()
  await addItems(session, TRANSFER_ITEMS)
  records = session.listRecords()
})

it('restores every record into an empty vault', async () => {
  const emptySession = await openSession()

  await restoreBackup(emptySession, records, new Set())

  expect(emptySession.listRecords()).toEqual(records)
})

it('keeps an edit that is newer than the backup', async () => {
  await editItems(session, ['note'], { title: 'Edited' })

  await restoreBackup(session, records, new Set())

  expect(session.items.getItem('note')).toMatchObject({ title: 'Edited' })
})

it('counts new, newer and unchanged items', async () => {
  const olderSession = await openSession(records.slice(1))
  await editItems(session, ['note'], { title: 'Edited' })

  expect(planRestore(olderSession, session.listRecords())).toEqual({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 8,
    deletedItems: []
  })
})

describe.each([
  ['trashed', trashItem],
  ['purged', purgeItem]
])('an item that was %s', (_name, deleteItem) => {
  beforeEach(() => deleteItem(session, 'note'))

  it('is listed', () => {
    expect(planRestore(session, records).deletedItems).toMatchObject([
      { id: 'note' }
    ])
  })

  it('stays deleted unless it is chosen', async () => {
    await restoreBackup(session, records, new Set())

    expect(session.items.listItems('note')).toMatchObject([{ id: 'codes' }])
  })

  it('returns when it is chosen', async () => {
    await restoreBackup(session, records, new Set(['note']))

    expect(session.items.getItem('note')).toMatchObject({
      body: '12-34-56',
      trashedAt: null
    })
  })

  it('is not deleted from a vault that still has it', async () => {
    const olderSession = await openSession(records)

    await restoreBackup(olderSession, session.listRecords(), new Set())

    expect(olderSession.items.getItem('note')).toMatchObject({
      trashedAt: null
    })
  })
})

describe('an item that was purged from the backup’s Recently deleted', () => {
  beforeEach(async () => {
    await trashItem(session, 'note')
    records = session.listRecords()
    await purgeTrashedItems(session, ['note'])
  })

  it('is listed', () => {
    expect(planRestore(session, records).deletedItems).toMatchObject([
      { id: 'note' }
    ])
  })

  it('returns outside Recently deleted when it is chosen', async () => {
    await restoreBackup(session, records, new Set(['note']))

    expect(session.items.getItem('note')).toMatchObject({ trashedAt: null })
  })
})

it('changes the edit checksum with an edit', async () => {
  await editItems(session, ['note'], { title: 'Edited' })

  expect(computeEditChecksum(session.listRecords())).not.toBe(
    computeEditChecksum(records)
  )
})
