import {
  buildTestOtpItem,
  createTestVault
} from '../../../test/support/testVault'
import { createLoginContent } from './itemContent'
import {
  addItem,
  editItems,
  purgeExpiredItems,
  purgeTrashedItems,
  restoreTrashedItem,
  trashItem
} from './itemOperations'
import { restoreVersion } from './restoreVersion'

const DAY_MS = 86_400_000

async function createVaultWithEntry() {
  const { device, session } = await createTestVault()
  return {
    device,
    session,
    id: await addItem(session, buildTestOtpItem({ issuer: 'Original' }))
  }
}

describe('editItems', () => {
  it('creates no version for a patch that changes nothing', async () => {
    const { session, id } = await createVaultWithEntry()

    await editItems(session, [id], { issuer: 'Original' })

    expect(session.getRecord(id)?.versions).toHaveLength(1)
  })

  it('moves a replaced password into the password history', async () => {
    const { session } = await createTestVault()
    const id = await addItem(session, {
      content: createLoginContent({
        title: 'Bank',
        password: 'first',
        createdAt: 0
      })
    })

    await editItems(session, [id], { password: 'second' })

    expect(session.items.getItem(id)).toMatchObject({
      password: 'second',
      passwordHistory: [{ password: 'first' }]
    })
  })
})

describe('restoreVersion', () => {
  it('saves the earlier content as the newest version', async () => {
    const { session, id } = await createVaultWithEntry()
    const { versionId } = session.getRecord(id)!.versions[0]!
    await editItems(session, [id], { issuer: 'Edited' })

    await restoreVersion(session, id, versionId)

    expect(session.getRecord(id)?.versions).toMatchObject([
      { issuer: 'Original' },
      { issuer: 'Edited' },
      { issuer: 'Original' }
    ])
  })
})

describe('"Recently deleted"', () => {
  it('takes a deleted item out of its list', async () => {
    const { session, id } = await createVaultWithEntry()

    await trashItem(session, id)

    expect([
      session.items.listItems('otp'),
      session.items.listTrashedItems()
    ]).toMatchObject([[], [{ id }]])
  })

  it('returns a restored item to its list', async () => {
    const { session, id } = await createVaultWithEntry()
    await trashItem(session, id)

    await restoreTrashedItem(session, id)

    expect([
      session.items.listItems('otp'),
      session.items.listTrashedItems()
    ]).toMatchObject([[{ id }], []])
  })

  it('keeps an item until 30 days have passed', async () => {
    const { device, session, id } = await createVaultWithEntry()
    await trashItem(session, id)
    device.clock.advance(30 * DAY_MS - 60_000)

    await purgeExpiredItems(session)

    expect(session.items.getItem(id)).toBeDefined()
  })

  it('leaves only a tombstone after 30 days', async () => {
    const { device, session, id } = await createVaultWithEntry()
    await trashItem(session, id)
    device.clock.advance(30 * DAY_MS)

    await purgeExpiredItems(session)

    expect(session.getRecord(id)?.versions).toEqual([
      {
        versionId: expect.any(String),
        updatedAt: expect.any(Number),
        deleted: true
      }
    ])
  })

  it('never purges an item that is not in it', async () => {
    const { session, id } = await createVaultWithEntry()

    await purgeTrashedItems(session, [id])

    expect(session.items.getItem(id)).toBeDefined()
  })
})
