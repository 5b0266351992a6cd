import { SyncError } from '@sixfold/vault-core/sync/syncError'
import { useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import { describeSyncError } from './describeSyncError'

/** Like `useAsyncAction`, but a SyncError becomes `errorMessage`, which stays on screen beside its cause. */
export function useSyncRequest<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>
) {
  const [errorMessage, setErrorMessage] = useState<string>()
  const [run, isPending] = useAsyncAction(
    async (...actionArguments: Arguments) => {
      setErrorMessage(undefined)
      try {
        await action(...actionArguments)
      } catch (error) {
        if (!(error instanceof SyncError)) throw error
        setErrorMessage(describeSyncError(error))
      }
    }
  )
  return {
    run,
    isPending,
    errorMessage,
    clearError: () => setErrorMessage(undefined)
  }
}
