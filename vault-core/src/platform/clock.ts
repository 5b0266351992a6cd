export interface Clock {
  /** Unix time in milliseconds. The user can change it. */
  getTime(): number
  /** Milliseconds since boot, sleep included. The user cannot change it. */
  getUptime(): number
}
