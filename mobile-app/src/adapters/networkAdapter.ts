import type NetInfo from '@react-native-community/netinfo'
import type { Network } from '@sixfold/vault-core/platform/network'
import { createStore } from 'zustand/vanilla'
import { webTransport } from './webTransport'

export function createNetworkAdapter(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>
): Network {
  const store = createStore(() => true)
  // By default NetInfo requests a Google URL every minute.
  netInfo.configure({ reachabilityShouldRun: () => false })
  // `isConnected` is null while the state is unknown.
  netInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false)
  )

  return {
    ...webTransport,
    isOnline: store.getState,
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline))
  }
}
