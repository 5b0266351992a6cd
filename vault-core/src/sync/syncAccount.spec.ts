import {
  createInMemoryServer,
  type InMemoryServer
} from '../../../dev/in-memory-server/inMemoryServer'
import { SAMPLE_EMAIL } from '../../../dev/sample-vault/seedSync'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import {
  addTestNote,
  createSyncedPeer,
  listNoteTitles,
  type Peer
} from '../../../test/support/testSync'
import { getSession } from '../../../test/support/testVault'
import { createVault } from '../unlock/createVault'
import { readSignInToken } from './signInToken'
import {
  deleteAccount,
  hasRemoteVault,
  requestSignInCode,
  signIn,
  signOut
} from './syncAccount'
import { generateSyncKey } from './syncKey'
import { setSyncKey } from './syncSetup'
import { SYNC_STATE } from './syncState'

let server: InMemoryServer
let peer: Peer

beforeEach(async () => {
  server = createInMemoryServer()
  peer = await createSyncedPeer(server)
})

async function signInAs(email: string) {
  await requestSignInCode(peer.syncServer, { email, language: 'en' })
  await signIn(peer.session, peer.syncServer, {
    email,
    code: server.getLatestCode(email)
  })
}

it('keeps the sync key when the same account signs in again', async () => {
  const previousState = peer.getState()

  await signInAs(SAMPLE_EMAIL)

  expect(peer.getState()).toEqual(previousState)
})

it('discards the sync key when another account signs in', async () => {
  await signInAs('bob@example.com')

  expect(peer.getState()).toEqual({
    ...SYNC_STATE.defaultValue,
    email: 'bob@example.com'
  })
})

it('finds that a synced account has a vault', async () => {
  expect(await hasRemoteVault(peer.session, peer.syncServer)).toBe(true)
})

it('finds that a new account has no vault', async () => {
  await signInAs('bob@example.com')

  expect(await hasRemoteVault(peer.session, peer.syncServer)).toBe(false)
})

it('keeps the items and forgets the JWT on sign-out', async () => {
  await addTestNote(peer.session, 'Kept')

  await signOut(peer.session)

  expect(listNoteTitles(peer.session)).toEqual(['Kept'])
  expect(await readSignInToken(peer.session)).toBeNull()
})

it('deletes the account at once with the sync key', async () => {
  await deleteAccount(peer.session, peer.syncServer, 'en')

  expect(server.getAccount(SAMPLE_EMAIL)).toBeUndefined()
})

it('schedules the deletion when the sync key is outdated', async () => {
  await setSyncKey(peer.session, generateSyncKey(nodeCrypto))

  const scheduledAt = await deleteAccount(peer.session, peer.syncServer, 'en')

  expect(scheduledAt).toBe(
    Date.parse(server.getAccount(SAMPLE_EMAIL)!.deletionScheduledAt!)
  )
})

it('gives a second vault on the device no account and no sync key', async () => {
  const decoy = getSession(
    await createVault(peer.session.device, { vaultIndex: 1, password: 'decoy' })
  )

  expect(decoy.getDocument(SYNC_STATE)).toEqual(SYNC_STATE.defaultValue)
  expect(await readSignInToken(decoy)).toBeNull()
})
