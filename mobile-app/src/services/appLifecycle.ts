/** `inactive` is a system prompt or the app switcher over the app. */
export type AppLifecycleState = 'active' | 'inactive' | 'background'

export interface AppLifecycle {
  getState(): AppLifecycleState
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void
}
