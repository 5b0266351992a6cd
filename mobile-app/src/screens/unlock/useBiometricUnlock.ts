import type { BiometricUnlockFailure } from '@sixfold/vault-core/unlock/unlockVault'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useLockActions } from '../../stores/lockStore'
import { useLifecycleState } from '../../stores/useLifecycleState'

interface BiometricUnlock {
  unlock: () => void
  isPending: boolean
  failure: BiometricUnlockFailure['status'] | null
}

/** With `isAutomatic`, it prompts once by itself, as soon as the app is in the foreground. */
export function useBiometricUnlock(isAutomatic: boolean): BiometricUnlock {
  const { unlockWithBiometrics } = useLockActions()
  const lifecycleState = useLifecycleState()
  const [failure, setFailure] = useState<BiometricUnlock['failure']>(null)
  const hasPrompted = useRef(false)

  const [unlock, isPending] = useAsyncAction(async () => {
    hasPrompted.current = true
    const { status } = await unlockWithBiometrics()
    if (status === 'locationRefused') setFailure(null)
    else if (status !== 'success') setFailure(status)
  })

  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) unlock()
  })
  useEffect(() => {
    if (isAutomatic && lifecycleState === 'active') promptOnce()
  }, [isAutomatic, lifecycleState])

  return { unlock, isPending, failure }
}
