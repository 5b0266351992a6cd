import { createStore } from 'zustand/vanilla'
import type {
  AppLifecycle,
  AppLifecycleState
} from '../../mobile-app/src/services/appLifecycle'

export function createAppLifecycleStandIn() {
  const store = createStore<{ state: AppLifecycleState }>(() => ({
    state: 'active'
  }))

  const service: AppLifecycle = {
    getState: () => store.getState().state,
    subscribe: (listener) => store.subscribe(({ state }) => listener(state))
  }

  function setState(state: AppLifecycleState) {
    if (state !== service.getState()) store.setState({ state })
  }

  return {
    service,
    store,
    setState,
    /** Passes through `inactive`, as iOS does. */
    moveToBackground() {
      setState('inactive')
      setState('background')
    },
    moveToForeground: () => setState('active')
  }
}

export type AppLifecycleStandIn = ReturnType<typeof createAppLifecycleStandIn>
