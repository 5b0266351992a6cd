import {
  createInMemoryServer,
  type InMemoryServer
} from '../../../dev/in-memory-server/inMemoryServer'
import { SAMPLE_EMAIL } from '../../../dev/sample-vault/seedSync'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import {
  addTestNote,
  countUploads,
  createPeer,
  createSyncedPeer,
  listNoteTitles,
  listStoredNoteTitles,
  type Peer
} from '../../../test/support/testSync'
import { EDIT_DEBOUNCE_MS, SyncEngine } from './SyncEngine'
import { generateSyncKey } from './syncKey'
import { beginKeyReplacement } from './syncSetup'
import { getSyncStatus, type SyncActivity } from './syncStatus'

const HOUR_MS = 3_600_000

let server: InMemoryServer
let peer: Peer
let engine: SyncEngine
let activity: SyncActivity
const refreshEntitlement = jest.fn<Promise<boolean>, []>()

function createEngine({ session, syncServer }: Peer) {
  return new SyncEngine({
    session,
    server: syncServer,
    refreshEntitlement,
    onActivityChange: (newActivity) => (activity = newActivity)
  })
}

const getStatus = () =>
  getSyncStatus(activity, { isEnabled: true, conflictCount: 0 })
const countMessages = () => peer.device.network.getSentMessages().length

async function addNoteAndWait(title: string) {
  await addTestNote(peer.session, title)
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS)
}

beforeEach(async () => {
  // Reading a Request's body needs the real microtask queues.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  refreshEntitlement.mockResolvedValue(false)
  server = createInMemoryServer()
  peer = await createSyncedPeer(server)
  engine = createEngine(peer)
  await engine.syncNow()
  await jest.advanceTimersByTimeAsync(0)
})

afterEach(() => jest.useRealTimers())

it('uploads several quick edits in one put', async () => {
  const previousCount = countUploads(peer)
  await addTestNote(peer.session, 'One')
  await addNoteAndWait('Two')

  expect(listStoredNoteTitles(server)).toEqual(['One', 'Two'])
  expect(countUploads(peer) - previousCount).toBe(1)
})

it('makes one get and one put for an edit, and then stays silent', async () => {
  const previousCount = countMessages()

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(countMessages() - previousCount).toBe(2)
})

it('uploads an edit that was made during a run', async () => {
  server.addFault(
    { type: 'interleave', task: () => addTestNote(peer.session, 'Two') },
    { path: 'sync/put', requestCount: 1 }
  )

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS)

  expect(listStoredNoteTitles(server)).toEqual(['One', 'Two'])
})

it('uploads waiting edits at once on flushEdits', async () => {
  await addTestNote(peer.session, 'One')

  engine.flushEdits()
  await jest.advanceTimersByTimeAsync(0)

  expect(listStoredNoteTitles(server)).toEqual(['One'])
})

it('downloads when the socket announces another device’s put', async () => {
  const otherPeer = await createSyncedPeer(server)
  await addTestNote(otherPeer.session, 'Other')

  await otherPeer.runSync()
  await jest.advanceTimersByTimeAsync(0)

  expect(listNoteTitles(peer.session)).toEqual(['Other'])
})

it('asks for the new key when the socket is refused', async () => {
  const otherPeer = await createSyncedPeer(server)
  await beginKeyReplacement(otherPeer.session, generateSyncKey(nodeCrypto))

  await otherPeer.runSync()
  await jest.advanceTimersByTimeAsync(2000)

  expect(activity.problem).toBe('wrong_key')
})

it('is queued when the server has not answered after 10 seconds', async () => {
  server.addFault({ type: 'delay', durationMs: HOUR_MS })
  await addNoteAndWait('One')

  await jest.advanceTimersByTimeAsync(9999)
  const earlierStatus = getStatus()
  await jest.advanceTimersByTimeAsync(1)

  expect([earlierStatus, getStatus()]).toEqual(['syncing', 'queued'])
})

it('allows a slow download more time on the retry', async () => {
  server.addFault({ type: 'delay', durationMs: 30_000 }, { path: 'sync/get' })

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(60_000)

  expect(listStoredNoteTitles(server)).toEqual(['One'])
})

it('retries until the server recovers', async () => {
  server.addFault(
    { type: 'refuse', code: 'INTERNAL_SERVER_ERROR' },
    { requestCount: 3 }
  )

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(14_000)

  expect(getStatus()).toBe('idle')
  expect(listStoredNoteTitles(server)).toEqual(['One'])
})

it('backs off during an outage', async () => {
  server.addFault({ type: 'unreachable' })
  const previousCount = countMessages()

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(countMessages() - previousCount).toBeLessThan(35)
})

it('syncs as soon as the network returns', async () => {
  peer.device.network.setAirplaneMode(true)
  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  peer.device.network.setAirplaneMode(false)
  await jest.advanceTimersByTimeAsync(0)

  expect(listStoredNoteTitles(server)).toEqual(['One'])
})

it('does not retry a 413', async () => {
  server.addFault(
    { type: 'refuse', code: 'PAYLOAD_TOO_LARGE' },
    { path: 'sync/put' }
  )
  const previousCount = countUploads(peer)

  await addNoteAndWait('One')
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(activity.problem).toBe('too_large')
  expect(countUploads(peer) - previousCount).toBe(1)
})

it('resends the receipt after a 402, and uploads again', async () => {
  server.endPremium(SAMPLE_EMAIL)
  refreshEntitlement.mockImplementation(async () => {
    server.grantPremium(SAMPLE_EMAIL)
    return true
  })

  await addNoteAndWait('One')

  expect(listStoredNoteTitles(server)).toEqual(['One'])
})

it('reports a full disk', async () => {
  const otherPeer = await createSyncedPeer(server)
  await addTestNote(otherPeer.session, 'x'.repeat(50_000))
  peer.device.database.fillDisk()

  await otherPeer.runSync()
  await jest.advanceTimersByTimeAsync(0)

  expect(activity.problem).toBe('disk_full')
})

it('leaves no timer after a lock', async () => {
  server.addFault({ type: 'unreachable' })
  await addNoteAndWait('One')

  peer.session.lock()

  expect(jest.getTimerCount()).toBe(0)
})

it('sends nothing while sync is off', async () => {
  peer = await createPeer({ server })
  createEngine(peer).reconnect()

  await addNoteAndWait('One')

  expect(countMessages()).toBe(0)
})
