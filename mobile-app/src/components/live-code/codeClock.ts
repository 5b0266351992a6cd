import { Easing, makeMutable, withTiming } from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'
import { useState, useSyncExternalStore } from 'react'
import type { Services } from '../../services/services'
import { useServices } from '../../stores/scopes'

interface CodeClock {
  /** Unix seconds with a fraction. It advances on the UI thread, and every ring reads it. */
  animatedSeconds: SharedValue<number>
  /** Unix milliseconds at the latest tick. Null while nothing is subscribed, when there are no ticks. */
  getTickTime(): number | null
  subscribe(listener: () => void): () => void
}

/** Stops short of the next second, at which a ring may be full again. */
const SECOND_END = 0.999

/** One timer for all codes. It reads the device clock on each tick, so it follows a change of time. */
function createCodeClock({ clock, appLifecycle }: Services): CodeClock {
  const listeners = new Set<() => void>()
  let tickTime = clock.getTime()
  const animatedSeconds = makeMutable(tickTime / 1000)
  let timer: ReturnType<typeof setTimeout> | undefined
  let unsubscribeFromLifecycle: (() => void) | undefined

  function runTick(): void {
    clearTimeout(timer)
    if (appLifecycle.getState() === 'background') return
    tickTime = clock.getTime()
    const delayMs = 1000 - (tickTime % 1000)
    timer = setTimeout(runTick, delayMs)

    animatedSeconds.set(tickTime / 1000)
    animatedSeconds.set(
      withTiming(Math.floor(tickTime / 1000) + SECOND_END, {
        duration: delayMs,
        easing: Easing.linear
      })
    )
    for (const listener of listeners) listener()
  }

  return {
    animatedSeconds,
    getTickTime: () => (listeners.size > 0 ? tickTime : null),
    subscribe(listener) {
      listeners.add(listener)
      if (listeners.size === 1) {
        unsubscribeFromLifecycle = appLifecycle.subscribe(runTick)
        runTick()
      }
      return () => {
        listeners.delete(listener)
        if (listeners.size > 0) return
        clearTimeout(timer)
        unsubscribeFromLifecycle?.()
      }
    }
  }
}

const clocksByServices = new WeakMap<Services, CodeClock>()

function getCodeClock(services: Services): CodeClock {
  const codeClock = clocksByServices.get(services) ?? createCodeClock(services)
  clocksByServices.set(services, codeClock)
  return codeClock
}

export function useAnimatedSeconds(): SharedValue<number> {
  return getCodeClock(useServices()).animatedSeconds
}

/** Re-renders only when the value that `selector` derives from the time changes. */
export function useClockValue<Value extends number | boolean>(
  selector: (time: number) => Value
): Value {
  const services = useServices()
  const { subscribe, getTickTime } = getCodeClock(services)
  // React reads the snapshot more than once in a render, and a running clock could give two results.
  const [mountTime] = useState(() => services.clock.getTime())
  return useSyncExternalStore(subscribe, () =>
    selector(getTickTime() ?? mountTime)
  )
}
