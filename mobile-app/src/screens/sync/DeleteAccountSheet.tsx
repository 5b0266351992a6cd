import { useLingui } from '@lingui/react/macro'
import { deleteAccount } from '@sixfold/vault-core/sync/syncAccount'
import { isSyncError } from '@sixfold/vault-core/sync/syncError'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { Banner } from '../../components/Banner'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { showToast } from '../../components/Toast'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useSyncServer } from '../../stores/syncServer'
import { useSyncActivity } from '../../stores/syncStore'
import { useDocument } from '../../stores/vaultHooks'
import { useSyncRequest } from './useSyncRequest'

interface DeleteAccountSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function DeleteAccountSheet({
  isOpen,
  onClose
}: DeleteAccountSheetProps) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const server = useSyncServer()
  const { confirmIdentity } = useIdentityChecks()
  const { problem } = useSyncActivity()
  const state = useDocument(SYNC_STATE)
  const email = state.email ?? ''
  const isImmediate = state.syncKey !== null && problem !== 'wrong_key'

  const request = useSyncRequest(async () => {
    if (!(await confirmIdentity(t`Confirm it’s you to delete your account`)))
      return
    try {
      const scheduledAt = await deleteAccount(session, server, i18n.locale)
      onClose()
      navigation.popTo('Sync')
      if (scheduledAt === null) return showToast(t`Account deleted`)
      const date = i18n.date(new Date(scheduledAt), { dateStyle: 'long' })
      showToast(t`The account will be deleted on ${date}`, 'info')
    } catch (error) {
      if (!isSyncError(error, 'sign_in_required')) throw error
      onClose()
      showToast(t`Sign in first, then delete your account.`, 'info')
      navigation.navigate('SignIn')
    }
  })

  return (
    <ConfirmSheet
      isDanger
      isOpen={isOpen}
      title={t`Delete your account?`}
      message={
        isImmediate
          ? t`${email} and its synced copy are erased for good. The vault on this phone stays. This doesn’t cancel your subscription.`
          : t`Without the sync key, ${email} and its synced copy are erased after 30 days, unless a device that has the key syncs first. The vault on this phone stays. This doesn’t cancel your subscription.`
      }
      confirmLabel={isImmediate ? t`Delete account` : t`Schedule deletion`}
      isLoading={request.isPending}
      onConfirm={request.run}
      onClose={onClose}
    >
      {request.errorMessage && (
        <Banner tone="danger" message={request.errorMessage} />
      )}
    </ConfirmSheet>
  )
}
