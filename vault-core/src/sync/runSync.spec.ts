import { base64 } from '@scure/base'
import {
  createInMemoryServer,
  type InMemoryServer
} from '../../../dev/in-memory-server/inMemoryServer'
import {
  SAMPLE_EMAIL,
  SAMPLE_SYNC_KEY
} from '../../../dev/sample-vault/seedSync'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import {
  addTestNote,
  countUploads,
  createSyncedPeer,
  getStoredVault,
  listNoteTitles,
  listStoredNoteTitles,
  readStoredPayload,
  type Peer
} from '../../../test/support/testSync'
import { reopenVault } from '../../../test/support/testVault'
import {
  editItems,
  purgeTrashedItems,
  trashItem
} from '../vault/itemOperations'
import { listLiveVersions } from '../vault/records'
import { computeTransferTimeout } from './remoteVault'
import { readSignInToken } from './signInToken'
import { signOut } from './syncAccount'
import { encryptSyncBlob } from './syncBlob'
import { deriveSyncSecrets, generateSyncKey } from './syncKey'
import { beginKeyReplacement, setSyncKey } from './syncSetup'
import { hasUnsyncedChanges, SYNC_STATE } from './syncState'

const NEXT_PUT = { path: 'sync/put', requestCount: 1 } as const
const NEXT_GET = { path: 'sync/get', requestCount: 1 } as const

let server: InMemoryServer
let first: Peer
let second: Peer
/** A note named Shared, which both peers and the server have. */
let sharedId: string

beforeEach(async () => {
  server = createInMemoryServer()
  first = await createSyncedPeer(server)
  sharedId = await addTestNote(first.session, 'Shared')
  await first.runSync()
  second = await createSyncedPeer(server)
})

const expectFailure = (run: Promise<unknown>, code: string) =>
  expect(run).rejects.toMatchObject({ code })

const renameShared = ({ session }: Peer, title: string) =>
  editItems(session, [sharedId], { title })

const storeBlob = (blob: string) =>
  server.setVault(SAMPLE_EMAIL, {
    ...getStoredVault(server),
    etag: 'changed',
    blob
  })

async function addAndSync(peer: Peer, title: string) {
  await addTestNote(peer.session, title)
  await peer.runSync()
}

describe('merging', () => {
  it('combines items that two devices added', async () => {
    await addAndSync(first, 'First')
    await addAndSync(second, 'Second')
    await first.runSync()

    expect(listNoteTitles(first.session)).toEqual(['First', 'Second', 'Shared'])
  })

  it('downloads no blob when neither side has changed', async () => {
    expect(await first.runSync()).toEqual({
      etag: getStoredVault(server).etag,
      records: null
    })
  })

  it('returns the confirmed records on a forced download', async () => {
    const { records } = await first.runSync({ forcesDownload: true })

    expect(records).toEqual(first.session.listRecords())
  })

  it('uploads nothing when it only receives', async () => {
    await addAndSync(first, 'First')

    await second.runSync()

    expect(countUploads(second)).toBe(0)
  })

  it('keeps a record on the server that the device lacks', async () => {
    await first.session.commit(() => ({ removedRecordIds: [sharedId] }))

    await addAndSync(first, 'First')

    expect(listStoredNoteTitles(server)).toEqual(['First', 'Shared'])
  })

  it('carries a purge to the other device', async () => {
    await trashItem(first.session, sharedId)
    await purgeTrashedItems(first.session, [sharedId])
    await first.runSync()

    await second.runSync()

    expect(second.session.items.getItem(sharedId)).toBeUndefined()
  })

  it('starts again when another device uploads first', async () => {
    server.addFault(
      { type: 'interleave', task: () => addAndSync(second, 'Second') },
      NEXT_PUT
    )

    await addAndSync(first, 'First')

    expect(listStoredNoteTitles(server)).toEqual(['First', 'Second', 'Shared'])
  })

  it('leaves an edit made during the upload queued', async () => {
    server.addFault(
      { type: 'interleave', task: () => renameShared(first, 'Late') },
      NEXT_PUT
    )

    await addAndSync(first, 'First')

    expect(listNoteTitles(first.session)).toEqual(['First', 'Late'])
    expect(hasUnsyncedChanges(first.session)).toBe(true)
  })

  it('keeps the queue across a restart', async () => {
    await addTestNote(first.session, 'First')

    expect(hasUnsyncedChanges(await reopenVault(first.device))).toBe(true)
  })

  it('passes a payload field of a later release through', async () => {
    const { encryptionKey } = deriveSyncSecrets(nodeCrypto, SAMPLE_SYNC_KEY)
    const payload = { ...readStoredPayload(server), folders: ['Work'] }
    storeBlob(
      base64.encode(encryptSyncBlob(nodeCrypto, encryptionKey, payload))
    )

    await addAndSync(first, 'First')

    expect(readStoredPayload(server)).toMatchObject({ folders: ['Work'] })
  })
})

describe('conflicts', () => {
  async function editOnBothDevices(firstTitle: string, secondTitle: string) {
    await renameShared(first, firstTitle)
    second.device.clock.advance(1000)
    await renameShared(second, secondTitle)
    await first.runSync()
    await second.runSync()
  }

  it('reports an item that two devices edited', async () => {
    await editOnBothDevices('Earlier', 'Later')

    expect(second.getState().conflictRecordIds).toEqual([sharedId])
  })

  it('keeps the losing edit in the history', async () => {
    await editOnBothDevices('Earlier', 'Later')

    expect(listLiveVersions(second.session.getRecord(sharedId)!)).toMatchObject(
      [{ title: 'Later' }, { title: 'Earlier' }, { title: 'Shared' }]
    )
  })

  it('does not report two identical edits', async () => {
    await editOnBothDevices('Same', 'Same')

    expect(second.getState().conflictRecordIds).toEqual([])
  })

  it('does not report a device that is more than ten edits behind', async () => {
    for (let index = 0; index < 12; index++)
      await renameShared(first, `Edit ${index}`)
    await first.runSync()

    await second.runSync()

    expect(second.getState().conflictRecordIds).toEqual([])
  })
})

describe('bad responses', () => {
  const truncateBlob = () => storeBlob(getStoredVault(server).blob.slice(0, 40))

  it.each<[string, () => unknown, string]>([
    [
      'a captive portal',
      () => server.addFault({ type: 'captivePortal' }),
      'unreachable'
    ],
    [
      'a 503',
      () => server.addFault({ type: 'refuse', code: 'SERVICE_UNAVAILABLE' }),
      'unreachable'
    ],
    ['a truncated blob', truncateBlob, 'damaged_blob'],
    ['a blob that is not Base64', () => storeBlob('<html>'), 'damaged_blob'],
    ['a newer format', () => storeBlob(btoa('SFSY\x02')), 'newer_format'],
    [
      'a wrong sync key',
      () => setSyncKey(second.session, generateSyncKey(nodeCrypto)),
      'wrong_key'
    ]
  ])(
    'changes and uploads nothing after %s',
    async (_description, prepare, code) => {
      await addTestNote(second.session, 'Second')
      await prepare()

      await expectFailure(second.runSync(), code)

      expect(listNoteTitles(second.session)).toEqual(['Second', 'Shared'])
      expect(countUploads(second)).toBe(0)
    }
  )

  it('replaces a damaged blob on request', async () => {
    truncateBlob()

    await second.runSync({ overwritesDamagedBlob: true })

    expect(listStoredNoteTitles(server)).toEqual(['Shared'])
  })

  it('never replaces a blob of a newer format', async () => {
    storeBlob(btoa('SFSY\x02'))

    await expectFailure(
      second.runSync({ overwritesDamagedBlob: true }),
      'newer_format'
    )
  })

  it('restores a rolled-back server and says so', async () => {
    const olderVault = getStoredVault(server)
    await addAndSync(first, 'First')
    server.setVault(SAMPLE_EMAIL, olderVault)

    await first.runSync()

    expect(listStoredNoteTitles(server)).toEqual(['First', 'Shared'])
    expect(first.getState().wasRolledBack).toBe(true)
  })

  it('does not upload again after a put whose response was lost', async () => {
    server.addFault({ type: 'lostResponse' }, NEXT_PUT)
    await expectFailure(addAndSync(second, 'Second'), 'unreachable')

    await second.runSync()

    expect(countUploads(second)).toBe(1)
    expect(hasUnsyncedChanges(second.session)).toBe(false)
  })

  it('allows 10 seconds, and 5 more for each whole MiB', () => {
    const byteCounts = [1024 * 1024 - 1, 1024 * 1024, 16 * 1024 * 1024]

    expect(byteCounts.map(computeTransferTimeout)).toEqual([
      10_000, 15_000, 90_000
    ])
  })
})

describe('access', () => {
  it('still downloads after premium has lapsed', async () => {
    await addAndSync(first, 'First')
    server.endPremium(SAMPLE_EMAIL)

    await expectFailure(addAndSync(second, 'Second'), 'premium_required')

    expect(listNoteTitles(second.session)).toEqual([
      'First',
      'Second',
      'Shared'
    ])
  })

  it('discards a JWT that the server refuses', async () => {
    server.revokeTokens()

    await expectFailure(first.runSync(), 'sign_in_required')

    expect(await readSignInToken(first.session)).toBeNull()
  })

  it('downloads by email address once the JWT has expired', async () => {
    await addAndSync(first, 'First')
    second.device.clock.advance(91 * 86_400_000)

    await second.runSync()

    expect(listNoteTitles(second.session)).toEqual(['First', 'Shared'])
  })

  it('writes nothing after a sign-out during the download', async () => {
    await addAndSync(first, 'First')
    server.addFault(
      { type: 'interleave', task: () => signOut(second.session) },
      NEXT_GET
    )

    await expectFailure(second.runSync(), 'setup_changed')

    expect(second.getState()).toEqual(SYNC_STATE.defaultValue)
    expect(listNoteTitles(second.session)).toEqual(['Shared'])
  })

  it('uploads nothing after a lock during the download', async () => {
    server.addFault(
      { type: 'interleave', task: async () => second.session.lock() },
      NEXT_GET
    )

    await expectFailure(addAndSync(second, 'Second'), 'locked')

    expect(countUploads(second)).toBe(0)
  })
})

describe('replacing the sync key', () => {
  const newKey = generateSyncKey(nodeCrypto)

  beforeEach(() => beginKeyReplacement(first.session, newKey))

  it('encrypts the blob with the new key', async () => {
    await first.runSync()

    expect(readStoredPayload(server, newKey).records).toHaveLength(1)
  })

  it('refuses a device with the old key', async () => {
    await first.runSync()

    await expectFailure(second.runSync(), 'wrong_key')
  })

  it('syncs the other device’s waiting edits once it has the new key', async () => {
    await addTestNote(second.session, 'Second')
    await first.runSync()

    await setSyncKey(second.session, newKey)
    await second.runSync()
    await first.runSync()

    expect(listNoteTitles(first.session)).toEqual(['Second', 'Shared'])
  })

  it.each(['lostResponse', 'unreachable'] as const)(
    'completes at the next sync after the fault %s',
    async (type) => {
      server.addFault({ type }, NEXT_PUT)
      await expectFailure(first.runSync(), 'unreachable')

      await first.runSync()

      expect(first.getState()).toMatchObject({
        syncKey: newKey,
        pendingSyncKey: null
      })
      expect(getStoredVault(server).syncToken).toBe(
        deriveSyncSecrets(nodeCrypto, newKey).syncToken
      )
    }
  )
})
