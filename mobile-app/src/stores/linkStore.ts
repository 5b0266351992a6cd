import { defineAppStore } from './defineStore'
import type { AppScope } from './scopes'

interface LinkState {
  /** A link that opened the app. It waits here through onboarding or unlock. */
  pendingUrl: string | null
  clearPendingUrl(): void
}

export const getLinkStore = defineAppStore<LinkState>(() => (set) => ({
  pendingUrl: null,
  clearPendingUrl: () => set({ pendingUrl: null })
}))

/** Returns the function that stops watching. */
export function watchIncomingLinks(app: AppScope): () => void {
  function storeUrl(pendingUrl: string | null): void {
    if (pendingUrl) getLinkStore(app).setState({ pendingUrl })
  }
  void app.services.links.getInitialUrl().then(storeUrl)
  return app.services.links.subscribe(storeUrl)
}
