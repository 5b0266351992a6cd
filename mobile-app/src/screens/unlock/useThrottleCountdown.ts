import { getRemainingDelay } from '@sixfold/vault-core/unlock/throttle'
import { useCallback, useEffect, useState } from 'react'
import { reportError } from '../../components/reportError'
import { getVaultDevice } from '../../stores/deviceStore'
import { useAppScope } from '../../stores/scopes'

/** Seconds until the throttle accepts a password again, and the function that starts a new delay. */
export function useThrottleCountdown(): [
  remainingSeconds: number,
  startDelay: (delayMs: number) => void
] {
  const app = useAppScope()
  const { clock } = app.services
  const [countdown, setCountdown] = useState({ endUptime: 0, uptime: 0 })
  const remainingSeconds = Math.max(
    0,
    Math.ceil((countdown.endUptime - countdown.uptime) / 1000)
  )
  const isCounting = remainingSeconds > 0

  const startDelay = useCallback(
    (delayMs: number) => {
      const uptime = clock.getUptime()
      if (delayMs > 0) setCountdown({ endUptime: uptime + delayMs, uptime })
    },
    [clock]
  )

  useEffect(() => {
    getRemainingDelay(getVaultDevice(app)).then(startDelay, reportError)
  }, [app, startDelay])

  useEffect(() => {
    if (!isCounting) return
    const interval = setInterval(
      () =>
        setCountdown(({ endUptime }) => ({
          endUptime,
          uptime: clock.getUptime()
        })),
      500
    )
    return () => clearInterval(interval)
  }, [clock, isCounting])

  return [remainingSeconds, startDelay]
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0')
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60)
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`
}
