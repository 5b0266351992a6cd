import { SYNC_STATE, type SyncState } from '@sixfold/vault-core/sync/syncState'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useSession } from '../../stores/scopes'
import { useSyncEngine } from '../../stores/syncStore'

/** Switching back on needs no premium, because a lapse never withholds a download. */
export function useSetSyncProvider(): (
  provider: SyncState['provider']
) => void {
  const session = useSession()
  const engine = useSyncEngine()
  const [setProvider] = useAsyncAction(
    async (provider: SyncState['provider']) => {
      await session.updateDocument(SYNC_STATE, () => ({ provider }))
      engine.requestSync()
    }
  )
  return setProvider
}
