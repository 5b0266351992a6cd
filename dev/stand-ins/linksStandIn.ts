import { createStore } from 'zustand/vanilla'
import type { Links } from '../../mobile-app/src/services/links'

/** The URL under which `openAppSettings` is recorded. */
export const APP_SETTINGS_URL = 'app-settings:'

export function createLinksStandIn() {
  const store = createStore<{ openedUrls: string[] }>(() => ({
    openedUrls: []
  }))
  const listeners = new Set<(url: string) => void>()
  let initialUrl: string | null = null

  const service: Links = {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async openUrl(url) {
      store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
    },
    openAppSettings: () => service.openUrl(APP_SETTINGS_URL)
  }

  return {
    service,
    store,
    /** Sets the URL of the next launch. */
    setInitialUrl(url: string | null) {
      initialUrl = url
    },
    /** Delivers `url` to the running app. */
    sendUrl(url: string) {
      for (const listener of listeners) listener(url)
    },
    /** The URLs that the app has opened, oldest first. */
    getOpenedUrls: () => store.getState().openedUrls
  }
}
