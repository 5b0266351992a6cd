import { SyncEngine } from '@sixfold/vault-core/sync/SyncEngine'
import {
  hasUnsyncedChanges,
  isSyncEnabled,
  listConflictRecordIds,
  SYNC_STATE
} from '@sixfold/vault-core/sync/syncState'
import {
  getSyncStatus,
  type SyncActivity,
  type SyncStatus
} from '@sixfold/vault-core/sync/syncStatus'
import { defineSessionStore, useSessionStore } from './defineStore'
import { getPremiumStore, isPremium } from './premiumStore'
import { refreshEntitlement } from './purchases'
import type { SessionScope } from './scopes'
import { createSyncServer } from './syncServer'
import { useDocument, useSessionValue } from './vaultHooks'

interface SyncStoreState {
  engine: SyncEngine
  activity: SyncActivity
}

const getSyncStore = defineSessionStore<SyncStoreState>((scope) => (set) => ({
  activity: { isSyncing: false, problem: null },
  engine: new SyncEngine({
    session: scope.session,
    server: createSyncServer(scope.services),
    refreshEntitlement: () => refreshEntitlement(scope),
    onActivityChange: (activity) => set({ activity })
  })
}))

/** Syncs now, and until the vault locks. It makes no request while sync is off. */
export function startSync(scope: SessionScope): void {
  const { app, services, session } = scope
  const { engine } = getSyncStore(scope).getState()
  let wasPremium = isPremium(app)
  let wasInBackground = false

  session.onLock(
    services.appLifecycle.subscribe((state) => {
      // A biometric prompt also makes the app inactive.
      if (state === 'inactive') return
      if (state === 'background') engine.flushEdits()
      else if (wasInBackground) engine.reconnect()
      wasInBackground = state === 'background'
    })
  )
  session.onLock(
    getPremiumStore(app).subscribe(() => {
      if (isPremium(app) && !wasPremium) engine.requestSync()
      wasPremium = isPremium(app)
    })
  )
  engine.requestSync()
}

export function useSyncEngine(): SyncEngine {
  return useSessionStore(getSyncStore, (state) => state.engine)
}

export function useSyncActivity(): SyncActivity {
  return useSessionStore(getSyncStore, (state) => state.activity)
}

export function useSyncStatus(): SyncStatus {
  const isEnabled = isSyncEnabled(useDocument(SYNC_STATE))
  const conflictCount = useSessionValue(
    (session) => listConflictRecordIds(session).length
  )
  return useSessionStore(getSyncStore, ({ activity }) =>
    getSyncStatus(activity, { isEnabled, conflictCount })
  )
}

/** True while the server has every change, or is about to receive it. */
export function useIsSyncUpToDate(): boolean {
  const status = useSyncStatus()
  const { checkpoint } = useDocument(SYNC_STATE)
  return useSessionValue((session) => {
    if (session.isLocked || checkpoint === null) return false
    if (status === 'queued') return !hasUnsyncedChanges(session)
    return status !== 'off' && status !== 'error'
  })
}
