import { t } from '@lingui/core/macro'
import type { SyncErrorCode } from '@sixfold/vault-core/sync/syncError'
import type { SyncStatus } from '@sixfold/vault-core/sync/syncStatus'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme'

export interface StatusDescription {
  icon: IconName
  tone: Tone
  title: string
  message: string
}

export function describeSyncStatus(
  status: SyncStatus,
  problem: SyncErrorCode | null
): StatusDescription {
  switch (status) {
    case 'off':
      return {
        icon: 'cloud-off-outline',
        tone: 'neutral',
        title: t`Sync is off`,
        message: t`Changes stay on this phone until you turn it back on.`
      }
    case 'idle':
      return {
        icon: 'cloud-check-outline',
        tone: 'primary',
        title: t`Up to date`,
        message: t`Your vault is encrypted on this phone before it syncs. We can’t read it.`
      }
    case 'syncing':
      return {
        icon: 'cloud-sync-outline',
        tone: 'primary',
        title: t`Syncing…`,
        message: t`You can keep using Sixfold. Your changes are already saved on this phone.`
      }
    case 'conflict':
      return {
        icon: 'call-split',
        tone: 'warning',
        title: t`Edited on two devices`,
        message: t`Everything is synced. The latest edit was kept, and the other is in the item’s history.`
      }
    case 'queued':
      return {
        icon: 'cloud-clock-outline',
        tone: 'warning',
        ...describeWait(problem)
      }
    case 'error':
      return describeProblem(problem)
  }
}

function describeWait(problem: SyncErrorCode | null) {
  if (problem === 'offline') {
    return {
      title: t`Waiting for a connection`,
      message: t`Your changes are saved on this phone and will sync when you’re back online.`
    }
  }
  return {
    title: t`Waiting for the server`,
    message: t`Your changes are saved on this phone, and Sixfold keeps trying. If this Wi-Fi has a sign-in page, open it first.`
  }
}

function describeProblem(problem: SyncErrorCode | null): StatusDescription {
  switch (problem) {
    case 'sign_in_required':
      return {
        icon: 'account-lock-outline',
        tone: 'warning',
        title: t`Sign in to keep syncing`,
        message: t`Your vault works as usual. Changes on this phone will sync once you sign in.`
      }
    case 'premium_required':
      return {
        icon: 'cloud-lock-outline',
        tone: 'warning',
        title: t`Uploads need Premium`,
        message: t`You still receive your synced vault. Changes on this phone will upload once you renew.`
      }
    case 'wrong_key':
      return {
        icon: 'key-alert-outline',
        tone: 'warning',
        title: t`Enter your new sync key`,
        message: t`The key was replaced on another device. Nothing on this phone is lost.`
      }
    case 'wrong_key_or_account':
      return {
        icon: 'key-alert-outline',
        tone: 'warning',
        title: t`Your sync key no longer works`,
        message: t`It was replaced, or the account was deleted. Nothing on this phone is lost.`
      }
    case 'damaged_blob':
      return {
        icon: 'cloud-alert-outline',
        tone: 'danger',
        title: t`The synced copy is damaged`,
        message: t`The vault on this phone is untouched. Upload it again to repair the copy.`
      }
    case 'newer_format':
      return {
        icon: 'cellphone-arrow-down',
        tone: 'warning',
        title: t`Update Sixfold to keep syncing`,
        message: t`Another device synced with a newer version. Nothing on this phone has changed.`
      }
    case 'too_large':
      return {
        icon: 'cloud-alert-outline',
        tone: 'danger',
        title: t`Your vault is too large to sync`,
        message: t`The limit is 16 MB. Delete long notes you don’t need, then empty Recently deleted.`
      }
    case 'disk_full':
      return {
        icon: 'cloud-alert-outline',
        tone: 'danger',
        title: t`This phone’s storage is full`,
        message: t`Free up some space, then try again.`
      }
    default:
      return {
        icon: 'cloud-alert-outline',
        tone: 'danger',
        title: t`Sync didn’t finish`,
        message: t`Your vault is safe on this phone. Try again, and update Sixfold if it keeps happening.`
      }
  }
}
