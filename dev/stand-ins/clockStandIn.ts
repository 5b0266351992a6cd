import type { Clock } from '@sixfold/vault-core/platform/clock'

const INITIAL_UPTIME_MS = 3_600_000

export interface ClockSnapshot {
  elapsedOffsetMs: number
  timeOffsetMs: number
  bootElapsedMs: number
}

/** Runs on `Date.now()`, so it follows Jest's fake timers. */
export function createClockStandIn(snapshot?: ClockSnapshot) {
  const state: ClockSnapshot = {
    elapsedOffsetMs: 0,
    timeOffsetMs: 0,
    bootElapsedMs: Date.now() - INITIAL_UPTIME_MS,
    ...snapshot
  }
  let frozenHostTime: number | null = null

  /** Monotonic milliseconds, which neither `setTime` nor `reboot` changes. */
  const getElapsedTime = () =>
    (frozenHostTime ?? Date.now()) + state.elapsedOffsetMs

  const service: Clock = {
    getTime: () => getElapsedTime() + state.timeOffsetMs,
    getUptime: () => getElapsedTime() - state.bootElapsedMs
  }

  return {
    service,
    getElapsedTime,
    /** Changes the date as the user can in the system settings. The uptime is unaffected. */
    setTime(unixTimeMs: number) {
      state.timeOffsetMs = unixTimeMs - getElapsedTime()
    },
    /** Advances the time and the uptime without running any timer, as for a suspended app. */
    advance(durationMs: number) {
      state.elapsedOffsetMs += durationMs
    },
    /** Restarts the uptime from 0. */
    reboot() {
      state.bootElapsedMs = getElapsedTime()
    },
    /** Stops the clock. Only `advance` and `setTime` move it afterwards. */
    freeze() {
      frozenHostTime ??= Date.now()
    },
    getSnapshot: (): ClockSnapshot => ({ ...state })
  }
}

export type ClockStandIn = ReturnType<typeof createClockStandIn>
