import { markCodeUsed } from '@sixfold/vault-core/notes/backupCodes'
import { SyncError } from '@sixfold/vault-core/sync/syncError'
import { isHiddenRecord } from '@sixfold/vault-core/travel/travelChanges'
import { isTravelModeOn } from '@sixfold/vault-core/travel/travelState'
import { createNoteContent } from '@sixfold/vault-core/vault/itemContent'
import {
  addItem,
  editItems,
  purgeTrashedItems,
  trashItem
} from '@sixfold/vault-core/vault/itemOperations'
import { incrementCounter } from '@sixfold/vault-core/vault/otpOperations'
import {
  getNewestVersion,
  MAX_VERSION_COUNT,
  type RecordVersion,
  type VaultRecord
} from '@sixfold/vault-core/vault/records'
import fc from 'fast-check'
import { createInMemoryServer } from '../../dev/in-memory-server/inMemoryServer'
import { SAMPLE_EMAIL } from '../../dev/sample-vault/seedSync'
import {
  addTestNote,
  createSyncedPeer,
  getStoredVault,
  readStoredPayload,
  type Peer
} from '../support/testSync'
import { buildTestOtpItem } from '../support/testVault'

const SEED = 20_270_112
const RUN_COUNT = 60
const DAY_MS = 86_400_000
const CODE_IDS = ['a', 'b', 'c', 'd']

const peerIndex = fc.nat(2)
const editArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'rename',
    'trash',
    'purge',
    'advanceCounter',
    'useCode',
    'toggleTravelSafe'
  ),
  targetIndex: fc.nat(11)
})
const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      peerIndex,
      edit: editArbitrary
    })
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      peerIndex,
      fault: fc.constantFrom(
        'none',
        'lostResponse',
        'unreachable',
        'captivePortal',
        'concurrentEdit',
        'concurrentSync'
      ),
      path: fc.constantFrom('sync/get', 'sync/put'),
      edit: editArbitrary,
      togglesTravelMode: fc.nat(3).map((value) => value === 0)
    })
  },
  fc.record({
    type: fc.constant('skewClock'),
    peerIndex,
    offsetMs: fc.integer({ min: -60 * DAY_MS, max: 60 * DAY_MS })
  }),
  fc.record({
    type: fc.constant('rollBack'),
    peerIndex,
    snapshotIndex: fc.nat()
  })
)

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never
type Edit = ValueOf<typeof editArbitrary>
type Step = ValueOf<typeof stepArbitrary>

/** Runs `steps` on three devices, lets them sync undisturbed, and returns everything that each one ever stored. */
async function runSimulation(steps: Step[]) {
  const server = createInMemoryServer()
  const firstPeer = await createSyncedPeer(server)
  const hotpId = await addItem(
    firstPeer.session,
    buildTestOtpItem({ otpType: 'hotp' })
  )
  const codes = CODE_IDS.map((id) => ({ id, value: id }))
  const codesId = await addItem(firstPeer.session, {
    content: createNoteContent({
      title: 'Codes',
      kind: 'backupCodes',
      codes,
      createdAt: 0
    })
  })
  const noteIds = [await addTestNote(firstPeer.session, 'Shared')]
  await firstPeer.runSync()
  const peers = [
    firstPeer,
    await createSyncedPeer(server),
    await createSyncedPeer(server)
  ]
  const serverSnapshots = [getStoredVault(server)]
  let editCount = 0
  let removalCount = 0
  const hiddenRecordsAfterSync: VaultRecord[] = []

  const writeLogs = peers.map(({ session }) => {
    const log = session.listRecords()
    session.subscribe(({ recordIds }) => {
      const records = recordIds.flatMap((id) => session.getRecord(id) ?? [])
      log.push(...records)
      removalCount += recordIds.length - records.length
    })
    return log
  })

  async function applyEdit({ session }: Peer, { type, targetIndex }: Edit) {
    const title = `Edit ${++editCount}`
    if (type === 'add') return noteIds.push(await addTestNote(session, title))
    if (type === 'advanceCounter')
      return session.getRecord(hotpId) && incrementCounter(session, hotpId)
    if (type === 'useCode')
      return (
        session.getRecord(codesId) &&
        markCodeUsed(session, codesId, CODE_IDS[targetIndex % CODE_IDS.length]!)
      )

    const id = noteIds[targetIndex % noteIds.length]!
    const item = session.items.getItem(id)
    if (!item) return
    if (type === 'toggleTravelSafe')
      return editItems(session, [id], { travelSafe: !item.travelSafe })
    if (type === 'rename') return editItems(session, [id], { title })
    return type === 'trash'
      ? trashItem(session, id)
      : purgeTrashedItems(session, [id])
  }

  async function applySync(step: Extract<Step, { type: 'sync' }>) {
    const peer = peers[step.peerIndex]!
    const otherPeer = peers[(step.peerIndex + 1) % peers.length]!
    const scope = { path: step.path, requestCount: 1 }
    if (step.fault === 'concurrentEdit') {
      server.addFault(
        { type: 'interleave', task: () => applyEdit(peer, step.edit) },
        scope
      )
    } else if (step.fault === 'concurrentSync') {
      const task = () =>
        applyEdit(otherPeer, step.edit).then(() => otherPeer.runSync())
      server.addFault({ type: 'interleave', task }, scope)
    } else if (step.fault !== 'none')
      server.addFault({ type: step.fault }, scope)

    const transition = isTravelModeOn(peer.session) ? 'leave' : 'enter'
    const travelTransition = step.togglesTravelMode ? transition : undefined
    await peer.runSync({ travelTransition }).catch((error: unknown) => {
      if (!(error instanceof SyncError && error.code === 'unreachable'))
        throw error
    })
    if (step.fault === 'none' && isTravelModeOn(peer.session))
      hiddenRecordsAfterSync.push(
        ...peer.session.listRecords().filter(isHiddenRecord)
      )
    server.clearFaults()
    serverSnapshots.push(getStoredVault(server))
  }

  for (const step of steps) {
    const peer = peers[step.peerIndex]!
    if (step.type === 'edit') await applyEdit(peer, step.edit)
    if (step.type === 'sync') await applySync(step)
    if (step.type === 'skewClock')
      peer.device.clock.setTime(Date.now() + step.offsetMs)
    // In travel mode the server can hold a record's only copy, which a rollback would take with it.
    const isAnyTravelling = peers.some(({ session }) => isTravelModeOn(session))
    if (step.type === 'rollBack' && !isAnyTravelling)
      server.setVault(
        SAMPLE_EMAIL,
        serverSnapshots[step.snapshotIndex % serverSnapshots.length]!
      )
  }
  for (const peer of [...peers, ...peers])
    await peer.runSync({ travelTransition: 'leave' })

  return {
    writeLogs,
    removalCount,
    hiddenRecordsAfterSync,
    deviceRecords: peers.map(({ session }) => indexById(session.listRecords())),
    serverRecords: indexById(readStoredPayload(server).records)
  }
}

function indexById(records: VaultRecord[]): Record<string, VaultRecord> {
  return Object.fromEntries(records.map((record) => [record.id, record]))
}

/** A version may leave the history only behind a purge, or behind a full history of later edits. */
function isAccountedFor(
  version: RecordVersion,
  { versions }: VaultRecord
): boolean {
  if (versions.some(({ versionId }) => versionId === version.versionId))
    return true
  const oldest = versions.at(-1)!
  return (
    (oldest.deleted || versions.length === MAX_VERSION_COUNT) &&
    oldest.updatedAt >= version.updatedAt
  )
}

type Outcome = Awaited<ReturnType<typeof runSimulation>>

const outcomes: Outcome[] = []

/** Each write of a record on any device, with the next one on that device or, for the last, the server's final copy. */
function listTransitions({ writeLogs, serverRecords }: Outcome) {
  return writeLogs.flatMap((log) =>
    log.map((before, index) => ({
      before,
      after:
        log.slice(index + 1).find(({ id }) => id === before.id) ??
        serverRecords[before.id]!
    }))
  )
}

beforeAll(async () => {
  const scripts = fc.sample(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    {
      seed: SEED,
      numRuns: RUN_COUNT
    }
  )
  for (const steps of scripts) outcomes.push(await runSimulation(steps))
}, 180_000)

it('ends with the same records on every device and on the server', () => {
  for (const { deviceRecords, serverRecords } of outcomes)
    expect(deviceRecords).toEqual([serverRecords, serverRecords, serverRecords])
})

it('removes records for travel mode in most runs', () => {
  const travelOutcomes = outcomes.filter(({ removalCount }) => removalCount > 0)

  expect(travelOutcomes.length).toBeGreaterThan(RUN_COUNT / 2)
})

it('leaves no hidden record on a travelling device after an undisturbed sync', () => {
  expect(outcomes.flatMap((outcome) => outcome.hiddenRecordsAfterSync)).toEqual(
    []
  )
})

it('never lowers an HOTP counter', () => {
  const regressions = outcomes
    .flatMap(listTransitions)
    .filter(({ before, after }) => after.counter < before.counter)

  expect(regressions).toEqual([])
})

it('never makes a used backup code unused', () => {
  const regressions = outcomes
    .flatMap(listTransitions)
    .filter(({ before, after }) =>
      before.usedCodeIds.some((id) => !after.usedCodeIds.includes(id))
    )

  expect(regressions).toEqual([])
})

it('keeps every edit in its item’s history', () => {
  const lostEdits = outcomes.flatMap(({ writeLogs, serverRecords }) =>
    writeLogs
      .flat()
      .filter(
        (record) =>
          !isAccountedFor(getNewestVersion(record), serverRecords[record.id]!)
      )
  )

  expect(lostEdits).toEqual([])
})
