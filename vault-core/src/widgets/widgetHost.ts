export type WatchState = 'notPaired' | 'appNotInstalled' | 'ready'

/** Holds no secret, so it cannot produce a third code. */
export interface LiveActivityContent {
  issuer: string
  code: string
  nextCode: string
  /** Unix milliseconds at which `nextCode` replaces `code`. */
  expiresAt: number
  /** Seconds. */
  period: number
}

/** The native side of the widgets, the watch and the live activity. */
export interface WidgetHost {
  /** Stores `payload` in the keychain or under a Keystore key, redraws the widgets and queues it for the watch. */
  publish(payload: string): Promise<void>
  /** Deletes the payload on this device, and queues its deletion on the watch. */
  withdraw(): Promise<void>
  getWatchState(): Promise<WatchState>
  /** Prompts where the platform has a prompt. Resolves to whether a live activity may start. */
  requestLiveActivityPermission(): Promise<boolean>
  /** Replaces a running activity. It ends by itself when `nextCode` expires, or earlier. */
  startLiveActivity(content: LiveActivityContent): Promise<void>
  endLiveActivity(): Promise<void>
}
