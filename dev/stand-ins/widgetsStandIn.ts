import type {
  LiveActivityContent,
  WatchState,
  WidgetHost
} from '@sixfold/vault-core/widgets/widgetHost'
import { createStore } from 'zustand/vanilla'

interface WidgetsState {
  payload: string | null
  liveActivity: LiveActivityContent | null
  watchState: WatchState
  isLiveActivityAllowed: boolean
  isPublishFailing: boolean
}

export function createWidgetsStandIn() {
  const store = createStore<WidgetsState>(() => ({
    payload: null,
    liveActivity: null,
    watchState: 'ready',
    isLiveActivityAllowed: true,
    isPublishFailing: false
  }))

  const service: WidgetHost = {
    async publish(payload) {
      if (store.getState().isPublishFailing)
        throw new Error('the keychain refused the payload')
      store.setState({ payload })
    },
    withdraw: async () => store.setState({ payload: null }),
    getWatchState: async () => store.getState().watchState,
    requestLiveActivityPermission: async () =>
      store.getState().isLiveActivityAllowed,
    startLiveActivity: async (liveActivity) => store.setState({ liveActivity }),
    endLiveActivity: async () => store.setState({ liveActivity: null })
  }

  return {
    service,
    store,
    getPayload: () => store.getState().payload,
    getLiveActivity: () => store.getState().liveActivity,
    setWatchState: (watchState: WatchState) => store.setState({ watchState }),
    setLiveActivityAllowed: (isLiveActivityAllowed: boolean) =>
      store.setState({ isLiveActivityAllowed }),
    setPublishFailing: (isPublishFailing: boolean) =>
      store.setState({ isPublishFailing })
  }
}
