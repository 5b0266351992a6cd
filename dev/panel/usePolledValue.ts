import { useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 200

function subscribeToInterval(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** For a value that changes with time, and so announces no change. */
export function usePolledValue<Value extends string | number | boolean>(
  getValue: () => Value
): Value {
  return useSyncExternalStore(subscribeToInterval, getValue)
}
