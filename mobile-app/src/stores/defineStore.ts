import {
  createStore,
  useStore,
  type StateCreator,
  type StoreApi
} from 'zustand'
import {
  useAppScope,
  useSessionScope,
  type AppScope,
  type SessionScope
} from './scopes'

/** Returns the scope's store, and creates it on the first call. */
export type StoreGetter<Scope, State> = (scope: Scope) => StoreApi<State>

/** A store that outlives a lock. It must hold nothing from the vault. */
export function defineAppStore<State>(
  createState: (app: AppScope) => StateCreator<State>
): StoreGetter<AppScope, State> {
  const stores = new WeakMap<AppScope, StoreApi<State>>()
  return (app) => {
    if (!stores.has(app)) stores.set(app, createStore(createState(app)))
    return stores.get(app)!
  }
}

/** A store that is discarded when the vault locks. Use `session.onLock` to stop its timers and subscriptions. */
export function defineSessionStore<State>(
  createState: (scope: SessionScope) => StateCreator<State>
): StoreGetter<SessionScope, State> {
  const stores = new WeakMap<SessionScope, StoreApi<State>>()
  return (scope) => {
    const store = stores.get(scope) ?? createStore(createState(scope))
    if (!stores.has(scope)) {
      stores.set(scope, store)
      scope.session.onLock(() => stores.delete(scope))
    }
    return store
  }
}

export function useAppStore<State, Slice>(
  getStore: StoreGetter<AppScope, State>,
  selector: (state: State) => Slice
): Slice {
  return useStore(getStore(useAppScope()), selector)
}

export function useSessionStore<State, Slice>(
  getStore: StoreGetter<SessionScope, State>,
  selector: (state: State) => Slice
): Slice {
  return useStore(getStore(useSessionScope()), selector)
}
