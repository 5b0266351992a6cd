import { AppState } from 'react-native'
import type { AppLifecycle, AppLifecycleState } from '../services/appLifecycle'

function mapAppState(state: string | null | undefined): AppLifecycleState {
  // The other values are `unknown` during launch and `extension` in an app extension. Both are in the foreground.
  return state === 'background' || state === 'inactive' ? state : 'active'
}

export const appLifecycleAdapter: AppLifecycle = {
  getState: () => mapAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(mapAppState(state))
    )
    return () => subscription.remove()
  }
}
