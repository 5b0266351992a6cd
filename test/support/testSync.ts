import { base64 } from '@scure/base'
import { runSync } from '@sixfold/vault-core/sync/runSync'
import { decryptSyncBlob } from '@sixfold/vault-core/sync/syncBlob'
import { deriveSyncSecrets } from '@sixfold/vault-core/sync/syncKey'
import type { SyncOptions } from '@sixfold/vault-core/sync/SyncRun'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { createVault } from '@sixfold/vault-core/unlock/createVault'
import { createNoteContent } from '@sixfold/vault-core/vault/itemContent'
import { addItem } from '@sixfold/vault-core/vault/itemOperations'
import { getRecordItem } from '@sixfold/vault-core/vault/records'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import type { InMemoryServer } from '../../dev/in-memory-server/inMemoryServer'
import {
  pairSession,
  SAMPLE_EMAIL,
  SAMPLE_SYNC_KEY
} from '../../dev/sample-vault/seedSync'
import type { SimulatedDeviceOptions } from '../../dev/stand-ins/simulatedDevice'
import { createSyncServer } from '../../mobile-app/src/stores/syncServer'
import { nodeCrypto } from './nodeCrypto'
import { createTestDevice } from './testDevice'
import { getSession, TEST_PROMPT } from './testVault'

/** A device with an unlocked, empty vault and no account, for tests of the core. */
export async function createPeer(options: Partial<SimulatedDeviceOptions>) {
  const device = await createTestDevice(options)
  const session = getSession(
    await createVault(await openVaultDevice(device.services), {
      biometricPrompt: TEST_PROMPT
    })
  )
  const syncServer = createSyncServer(device.services)
  return {
    device,
    session,
    syncServer,
    runSync: (syncOptions?: SyncOptions) =>
      runSync(session, syncServer, syncOptions),
    getState: () => session.getDocument(SYNC_STATE)
  }
}

export type Peer = Awaited<ReturnType<typeof createPeer>>

/** A peer that has synced with the sample account on `server`. */
export async function createSyncedPeer(server: InMemoryServer): Promise<Peer> {
  const peer = await createPeer({ server })
  await pairSession(peer.device, peer.session)
  return peer
}

export function addTestNote(
  session: VaultSession,
  title: string
): Promise<string> {
  return addItem(session, {
    content: createNoteContent({ title, createdAt: 0 })
  })
}

export function listNoteTitles(session: VaultSession): string[] {
  return session.items.listItems('note').map(({ title }) => title)
}

export function getStoredVault(server: InMemoryServer) {
  return server.getAccount(SAMPLE_EMAIL)!.vault!
}

export function readStoredPayload(
  server: InMemoryServer,
  syncKey = SAMPLE_SYNC_KEY
) {
  const { encryptionKey } = deriveSyncSecrets(nodeCrypto, syncKey)
  const blob = base64.decode(getStoredVault(server).blob)
  return decryptSyncBlob(nodeCrypto, encryptionKey, blob)
}

/** The titles of the notes in the server's blob, sorted. */
export function listStoredNoteTitles(server: InMemoryServer): string[] {
  return readStoredPayload(server)
    .records.map(getRecordItem)
    .flatMap((item) => (item?.type === 'note' ? item.title : []))
    .sort()
}

export function countUploads({ device }: Pick<Peer, 'device'>): number {
  return device.network
    .getSentMessages()
    .filter(({ url }) => url.endsWith('/sync/put')).length
}
