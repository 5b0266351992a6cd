import { createLoginContent } from '@sixfold/vault-core/vault/itemContent'
import { isLocationLockOn } from '@sixfold/vault-core/location/locationLock'
import {
  BREACH_RESULTS,
  type PasswordResult
} from '@sixfold/vault-core/passwords/passwordResults'
import { SyncEngine } from '@sixfold/vault-core/sync/SyncEngine'
import { deleteAccount, signOut } from '@sixfold/vault-core/sync/syncAccount'
import { generateSyncKey } from '@sixfold/vault-core/sync/syncKey'
import {
  beginKeyReplacement,
  setSyncKey
} from '@sixfold/vault-core/sync/syncSetup'
import { hasUnsyncedChanges } from '@sixfold/vault-core/sync/syncState'
import {
  enterTravelMode,
  leaveTravelMode
} from '@sixfold/vault-core/travel/travelMode'
import {
  isTravelModeOn,
  TRAVEL_STATE
} from '@sixfold/vault-core/travel/travelState'
import {
  removeMasterPassword,
  setMasterPassword
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { addItem, editItems } from '@sixfold/vault-core/vault/itemOperations'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { createInMemoryServer } from '../../dev/in-memory-server/inMemoryServer'
import { enableSampleLocationLock } from '../../dev/sample-vault/seedProtections'
import { SAMPLE_EMAIL } from '../../dev/sample-vault/seedSync'
import { SAMPLE_PASSWORD } from '../../dev/sample-vault/seedVault'
import {
  addTestNote,
  createSyncedPeer,
  getStoredVault,
  listNoteTitles,
  listStoredNoteTitles,
  type Peer
} from '../support/testSync'
import { reopenVault, TEST_PROMPT } from '../support/testVault'

const sessions: VaultSession[] = []

// Locking stops the engines' timers.
afterEach(() => {
  for (const session of sessions.splice(0)) session.lock()
})

function createEngine({ syncServer }: Peer, session: VaultSession) {
  sessions.push(session)
  return new SyncEngine({
    session,
    server: syncServer,
    refreshEntitlement: async () => false,
    onActivityChange() {}
  })
}

/** A synced device with a master password, a travel-safe note "Visa" and a note "Diary". */
async function createTraveller() {
  const server = createInMemoryServer()
  const peer = await createSyncedPeer(server)
  const { session } = peer
  await setMasterPassword(session, SAMPLE_PASSWORD, TEST_PROMPT)
  const safeId = await addTestNote(session, 'Visa')
  const hiddenId = await addTestNote(session, 'Diary')
  await editItems(session, [safeId], { travelSafe: true })
  await peer.runSync()

  /** The engine lives for this call only, so that it starts no run of its own during a test. */
  async function runTransition(transition: typeof enterTravelMode) {
    const engineSession = await reopenVault(peer.device)
    const error = await transition(
      engineSession,
      createEngine(peer, engineSession)
    )
    engineSession.lock()
    await session.refresh()
    return error
  }
  return {
    ...peer,
    server,
    safeId,
    hiddenId,
    enter: () => runTransition(enterTravelMode),
    leave: () => runTransition(leaveTravelMode)
  }
}

async function startTrip() {
  const traveller = await createTraveller()
  await traveller.enter()
  return traveller
}

/** The id and 16 bytes of the ciphertext of the record's row. */
async function readRowFragments(
  { device }: Peer,
  id: string
): Promise<Buffer[]> {
  const [row] = await device.services.database.execute(
    'SELECT envelope FROM records WHERE id = ?',
    [id]
  )
  return [
    Buffer.from(id),
    Buffer.from(row!.envelope as Uint8Array).subarray(20, 36)
  ]
}

describe('entering', () => {
  it('keeps only the travel-safe items', async () => {
    const { session } = await startTrip()

    expect(session.items.searchItems('')).toMatchObject([{ title: 'Visa' }])
  })

  it('leaves no hidden id or ciphertext in the database file', async () => {
    const traveller = await createTraveller()
    const fragments = await readRowFragments(traveller, traveller.hiddenId)
    const findFragments = () =>
      fragments.map((fragment) =>
        Buffer.from(traveller.device.database.exportFile()).includes(fragment)
      )
    expect(findFragments()).toEqual([true, true])

    await traveller.enter()

    expect(findFragments()).toEqual([false, false])
  })

  it('erases the breach results of hidden logins', async () => {
    const { session, enter } = await createTraveller()
    const id = await addItem(session, {
      content: createLoginContent({ title: 'Bank', createdAt: 0 })
    })
    await session.updateDocument(BREACH_RESULTS, () => ({
      breachCounts: { [id]: ['0:0', 7] as PasswordResult }
    }))

    await enter()

    expect(session.getDocument(BREACH_RESULTS).breachCounts).toEqual({})
  })

  it('leaves everything on a second device', async () => {
    const { server } = await startTrip()

    expect(listNoteTitles((await createSyncedPeer(server)).session)).toEqual([
      'Diary',
      'Visa'
    ])
  })

  it('leaves nothing to upload', async () => {
    const { session } = await startTrip()

    expect(hasUnsyncedChanges(session)).toBe(false)
  })

  it.each(['unreachable', 'lostResponse', 'captivePortal'] as const)(
    'removes nothing when the upload meets the fault %s',
    async (type) => {
      const { session, server, enter } = await createTraveller()
      await addTestNote(session, 'Unsynced')
      server.addFault({ type }, { path: 'sync/put' })

      await enter()

      expect(listNoteTitles(session)).toEqual(['Diary', 'Unsynced', 'Visa'])
    }
  )

  it('keeps a record that is edited during the upload', async () => {
    const { session, server, hiddenId, enter } = await createTraveller()
    await addTestNote(session, 'Unsynced')
    const task = () => editItems(session, [hiddenId], { title: 'Edited' })
    server.addFault(
      { type: 'interleave', task },
      { path: 'sync/put', requestCount: 1 }
    )

    await enter()

    expect(listNoteTitles(session)).toEqual(['Edited', 'Visa'])
  })

  it('ends the location lock in the transaction that begins travel mode', async () => {
    const traveller = await createTraveller()
    const { session } = traveller
    await enableSampleLocationLock(session)
    const lockStatesOnTrip = new Set<boolean>()
    session.subscribe(() => {
      if (isTravelModeOn(session))
        lockStatesOnTrip.add(isLocationLockOn(session))
    })

    await enterTravelMode(session, createEngine(traveller, session), {
      endsLocationLock: true
    })

    expect([...lockStatesOnTrip]).toEqual([false])
  })
})

describe('on the trip', () => {
  it('makes a new item travel-safe', async () => {
    const { session, runSync } = await startTrip()

    await addTestNote(session, 'Hotel')
    await runSync()

    expect(listNoteTitles(session)).toEqual(['Hotel', 'Visa'])
  })

  it('never writes another device’s hidden record', async () => {
    const { device, server, runSync } = await startTrip()
    const home = await createSyncedPeer(server)
    const id = await addTestNote(home.session, 'Will')
    await home.runSync()
    const execute = jest.spyOn(device.services.database, 'execute')

    await runSync()

    expect(
      execute.mock.calls.flatMap(([, parameters]) => parameters)
    ).not.toContain(id)
  })

  it('removes an item that another device has unmarked', async () => {
    const { session, server, safeId, runSync } = await startTrip()
    const home = await createSyncedPeer(server)
    await editItems(home.session, [safeId], { travelSafe: false })
    await home.runSync()

    await runSync()

    expect(listNoteTitles(session)).toEqual([])
  })

  it('keeps an unmarked item until its edit is uploaded', async () => {
    const { session, server, safeId, runSync } = await startTrip()
    await editItems(session, [safeId], { travelSafe: false })
    server.endPremium(SAMPLE_EMAIL)

    await expect(runSync()).rejects.toMatchObject({ code: 'premium_required' })

    expect(listNoteTitles(session)).toEqual(['Visa'])
  })

  it('does not replace a damaged blob with its part of the vault', async () => {
    const { server, runSync } = await startTrip()
    server.setVault(SAMPLE_EMAIL, {
      ...getStoredVault(server),
      etag: 'damaged',
      blob: 'AAAA'
    })

    await expect(
      runSync({ overwritesDamagedBlob: true })
    ).rejects.toMatchObject({ code: 'damaged_blob' })
  })

  it.each<[string, (peer: Peer) => Promise<unknown>]>([
    ['signing out', ({ session }) => signOut(session)],
    [
      'deleting the account',
      ({ session, syncServer }) => deleteAccount(session, syncServer, 'en')
    ],
    [
      'replacing the sync key',
      ({ session }) =>
        beginKeyReplacement(session, generateSyncKey(session.device.crypto))
    ]
  ])('refuses %s', async (_name, runAction) => {
    await expect(runAction(await startTrip())).rejects.toMatchObject({
      code: 'travel_mode'
    })
  })

  it('refuses to remove the master password', async () => {
    const { session } = await startTrip()

    await expect(
      removeMasterPassword(session, TEST_PROMPT)
    ).rejects.toMatchObject({ code: 'password_required' })
  })
})

describe('leaving', () => {
  it('has the edits of both devices', async () => {
    const { session, server, safeId, hiddenId, leave } = await startTrip()
    const home = await createSyncedPeer(server)
    await editItems(home.session, [hiddenId], { title: 'Edited at home' })
    await home.runSync()
    await editItems(session, [safeId], { title: 'Edited abroad' })

    await leave()

    const expectedTitles = ['Edited abroad', 'Edited at home']
    expect([listNoteTitles(session), listStoredNoteTitles(server)]).toEqual([
      expectedTitles,
      expectedTitles
    ])
  })

  it('stays in travel mode while offline', async () => {
    const { device, session, leave } = await startTrip()
    device.network.setAirplaneMode(true)

    await leave()

    expect(isTravelModeOn(session)).toBe(true)
  })

  it.each<[string, (traveller: Awaited<ReturnType<typeof startTrip>>) => void]>(
    [
      [
        'a lapsed subscription',
        ({ server }) => server.endPremium(SAMPLE_EMAIL)
      ],
      ['a revoked sign-in', ({ server }) => server.revokeTokens()],
      [
        'an expired sign-in',
        ({ device }) => device.clock.advance(400 * 86_400_000)
      ]
    ]
  )('succeeds with %s and an unsynced item', async (_name, applyFault) => {
    const traveller = await startTrip()
    await addTestNote(traveller.session, 'Hotel')
    applyFault(traveller)

    expect(await traveller.leave()).toBeNull()
    expect(listNoteTitles(traveller.session)).toEqual([
      'Diary',
      'Hotel',
      'Visa'
    ])
  })

  it('succeeds with the key that another device has put in place', async () => {
    const { session, server, leave } = await startTrip()
    const home = await createSyncedPeer(server)
    const newSyncKey = generateSyncKey(session.device.crypto)
    await beginKeyReplacement(home.session, newSyncKey)
    await home.runSync()
    await setSyncKey(session, newSyncKey)

    await leave()

    expect(listNoteTitles(session)).toEqual(['Diary', 'Visa'])
  })
})

// A failed write rolls its transaction back, as a kill at that write does. The next session reads only the disk.
describe.each(['enter', 'leave'] as const)(
  'a full disk or a kill at any write of %s',
  (transition) => {
    it('loses no item, and the next sync finishes the clean-up', async () => {
      const traveller = await createTraveller()
      const { device, session } = traveller
      const expectedTitles = ['Diary', 'Visa']

      for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
        if (transition === 'leave') await traveller.enter()
        const title = `Z ${String(writeCount).padStart(2, '0')}`
        expectedTitles.push(title)
        await addTestNote(session, title)

        device.database.fillDisk(writeCount)
        await traveller[transition]()
        hasFailed = device.database.isDiskFull()
        device.database.freeDisk()
        await traveller.runSync()

        expect(session.getDocument(TRAVEL_STATE).hasRemovalTraces).toBe(false)
        expect(listNoteTitles(session).includes('Diary')).toBe(
          !isTravelModeOn(session)
        )
        await traveller.leave()
        expect(listNoteTitles(session)).toEqual(expectedTitles)
      }
    })
  }
)
