import { useEffect, useState } from 'react'
import { useServices } from '../stores/scopes'

/**
 * A flag that turns off after `durationMs` and when the app enters the background. It belongs to `key`, so a
 * recycled list row does not inherit it from another item.
 */
export function useTemporaryFlag(
  key: string,
  durationMs: number
): [isOn: boolean, setIsOn: (isOn: boolean) => void] {
  const { appLifecycle } = useServices()
  const [activation, setActivation] = useState<{ key: string } | null>(null)

  useEffect(() => {
    if (!activation) return
    const timer = setTimeout(() => setActivation(null), durationMs)
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'background') setActivation(null)
    })
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [activation, appLifecycle, durationMs])

  return [
    activation?.key === key,
    (isOn) => setActivation(isOn ? { key } : null)
  ]
}
