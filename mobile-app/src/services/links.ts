export interface Links {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>
  /** URLs that arrive while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void
  openUrl(url: string): Promise<void>
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>
}
