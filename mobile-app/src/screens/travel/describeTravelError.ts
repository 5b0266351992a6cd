import { t } from '@lingui/core/macro'
import type { SyncError } from '@sixfold/vault-core/sync/syncError'
import { describeSyncError } from '../sync/describeSyncError'

/** The user settles these on the sync screen. */
export function needsSyncScreen({ code }: SyncError): boolean {
  return [
    'sign_in_required',
    'premium_required',
    'wrong_key',
    'wrong_key_or_account'
  ].includes(code)
}

export function describeTravelError(error: SyncError): string {
  switch (error.code) {
    case 'disk_full':
      return t`This phone’s storage is full. Free up some space, then try again.`
    case 'wrong_key':
    case 'wrong_key_or_account':
      return t`Your sync key no longer opens your synced vault. If you replaced it on another device, enter the new one.`
    case 'premium_required':
      return t`Your latest changes can’t be uploaded without Premium.`
    case 'too_large':
      return t`Your vault is too large to sync. Delete some items, then try again.`
    default:
      return describeSyncError(error)
  }
}
