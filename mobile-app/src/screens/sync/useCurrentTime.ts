import { useEffect, useState } from 'react'
import { useServices } from '../../stores/scopes'

/** The clock's Unix time in milliseconds, read again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices()
  const [time, setTime] = useState(() => clock.getTime())
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs)
    return () => clearInterval(timer)
  }, [clock, intervalMs])
  return time
}
