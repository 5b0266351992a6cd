import { createInMemoryServer } from '../../../dev/in-memory-server/inMemoryServer'
import {
  SAMPLE_EMAIL,
  SAMPLE_SYNC_KEY
} from '../../../dev/sample-vault/seedSync'
import {
  createPeer,
  createSyncedPeer,
  readStoredPayload,
  type Peer
} from '../../../test/support/testSync'
import { buildTestOtpItem } from '../../../test/support/testVault'
import { getDefaultSelection } from '../importers/planImport'
import { createLoginContent, createNoteContent } from '../vault/itemContent'
import { addItem, addItems, trashItem } from '../vault/itemOperations'
import type { NewItem } from '../vault/items'
import { completePairing, planPairing } from './pairing'
import { writeSignInToken } from './signInToken'
import { SYNC_STATE } from './syncState'

const EXPORTED_ITEMS = [
  buildTestOtpItem({ issuer: 'GitHub' }),
  buildTestOtpItem({ issuer: 'Mail', secret: 'MFRGGZDFMZTWQ2LK' })
]

let first: Peer
let second: Peer

beforeEach(async () => {
  const server = createInMemoryServer()
  first = await createSyncedPeer(server)
  second = await createPeer({ server })
  await writeSignInToken(second.session, server.issueToken(SAMPLE_EMAIL))
  await second.session.updateDocument(SYNC_STATE, () => ({
    email: SAMPLE_EMAIL
  }))
})

/** Pairs the second device with the default selection, and syncs both. */
async function pairDevices() {
  await first.runSync()
  const { records } = readStoredPayload(first.device.server)
  const pairing = await planPairing(second.session, SAMPLE_SYNC_KEY, records)
  await completePairing(
    second.session,
    pairing,
    getDefaultSelection(pairing.plan)
  )
  await second.runSync()
  await first.runSync()
}

const listIssuers = ({ session }: Peer) =>
  session.items.listItems('otp').map(({ issuer }) => issuer)

it('makes no duplicates of an export that both phones imported', async () => {
  await addItems(first.session, EXPORTED_ITEMS)
  await addItems(second.session, EXPORTED_ITEMS)

  await pairDevices()

  expect([first, second].map(listIssuers)).toEqual([
    ['GitHub', 'Mail'],
    ['GitHub', 'Mail']
  ])
})

it('uploads the items that only the second phone has', async () => {
  await addItems(second.session, EXPORTED_ITEMS)

  await pairDevices()

  expect(listIssuers(first)).toEqual(['GitHub', 'Mail'])
})

it('keeps an entry with unusual settings', async () => {
  await addItem(second.session, buildTestOtpItem({ period: 600 }))

  await pairDevices()

  expect(listIssuers(first)).toEqual(['Acme'])
})

it('keeps a duplicate that was left out in Recently deleted', async () => {
  await addItem(first.session, buildTestOtpItem())
  await addItem(second.session, buildTestOtpItem({}, { tags: ['Work'] }))

  await pairDevices()

  expect(second.session.items.listTrashedItems()).toMatchObject([
    { tags: ['Work'] }
  ])
})

it.each([{ notes: 'Only here' }, { digits: 8 }, { period: 60 }])(
  'keeps an entry whose %j the server’s twin lacks',
  async (fields) => {
    await addItem(first.session, buildTestOtpItem())
    await addItem(second.session, buildTestOtpItem({}, fields))

    await pairDevices()

    expect(first.session.items.listItems('otp')).toContainEqual(
      expect.objectContaining(fields)
    )
  }
)

it.each([
  { notes: 'Only here' },
  { urls: ['example.com', 'example.org'] },
  { passwordHistory: [{ password: 'earlier', replacedAt: 0 }] }
])('keeps a login whose %j the server’s twin lacks', async (fields) => {
  const content = createLoginContent({
    title: 'Demo',
    urls: ['example.com'],
    createdAt: 0
  })
  await addItem(first.session, { content })
  await addItem(second.session, { content: { ...content, ...fields } })

  await pairDevices()

  expect(first.session.items.listItems('login')).toContainEqual(
    expect.objectContaining(fields)
  )
})

it('keeps an item whose twin on the server is deleted', async () => {
  await trashItem(
    first.session,
    await addItem(first.session, buildTestOtpItem())
  )
  await addItem(second.session, buildTestOtpItem())

  await pairDevices()

  expect(listIssuers(first)).toEqual(['Acme'])
})

it('keeps the higher HOTP counter of two duplicates', async () => {
  await addItem(
    first.session,
    buildTestOtpItem({ otpType: 'hotp', counter: 2 })
  )
  await addItem(
    second.session,
    buildTestOtpItem({ otpType: 'hotp', counter: 9 })
  )

  await pairDevices()

  expect(first.session.items.listItems('otp')).toMatchObject([{ counter: 9 }])
})

it('keeps a backup code used that only the duplicate had marked', async () => {
  const buildNote = (codeId: string, usedCodeIds: string[]): NewItem => ({
    usedCodeIds,
    content: createNoteContent({
      title: 'Codes',
      kind: 'backupCodes',
      codes: [{ id: codeId, value: '1111-2222' }],
      createdAt: 0
    })
  })
  await addItem(first.session, buildNote('original', []))
  await addItem(second.session, buildNote('duplicate', ['duplicate']))

  await pairDevices()

  expect(first.session.items.listItems('note')).toMatchObject([
    { usedCodeIds: ['original'] }
  ])
})

it('moves a login’s link from a duplicate to its original', async () => {
  const originalId = await addItem(first.session, buildTestOtpItem())
  const otpEntryId = await addItem(second.session, buildTestOtpItem())
  await addItem(second.session, {
    content: createLoginContent({ title: 'Acme', otpEntryId, createdAt: 0 })
  })

  await pairDevices()

  expect(first.session.items.listItems('login')).toMatchObject([
    { otpEntryId: originalId }
  ])
})
