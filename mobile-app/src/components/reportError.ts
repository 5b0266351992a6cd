import { t } from '@lingui/core/macro'
import {
  isDiskFullError,
  isVaultError
} from '@sixfold/vault-core/vault/vaultError'
import { showToast } from './Toast'

export function describeError(error: unknown): string {
  if (isDiskFullError(error))
    return t`This phone’s storage is full. Free up some space, then try again.`
  if (isVaultError(error, 'item_not_found'))
    return t`This item is no longer in your vault.`
  if (isVaultError(error, 'travel_mode'))
    return t`Switch travel mode off first.`
  if (isVaultError(error, 'newer_format'))
    return t`This was saved by a newer version. Update Sixfold to open it.`
  return t`That didn’t work, and nothing was changed. Please try again.`
}

/** Tells the user that an action failed. Work that a lock has interrupted is discarded silently. */
export function reportError(error: unknown): void {
  if (!isVaultError(error, 'locked')) showToast(describeError(error), 'error')
}
