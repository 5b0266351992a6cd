import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useDocument } from '../../stores/vaultHooks'
import { SyncIntroduction } from './SyncIntroduction'
import { SyncSettings } from './SyncSettings'

export function SyncScreen() {
  const { syncKey } = useDocument(SYNC_STATE)
  return syncKey === null ? <SyncIntroduction /> : <SyncSettings />
}
