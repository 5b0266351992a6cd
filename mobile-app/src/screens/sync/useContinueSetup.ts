import { useLingui } from '@lingui/react/macro'
import { hasRemoteVault } from '@sixfold/vault-core/sync/syncAccount'
import { isSyncError } from '@sixfold/vault-core/sync/syncError'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { isPremium } from '../../stores/premiumStore'
import { useSessionScope } from '../../stores/scopes'
import { useSyncServer } from '../../stores/syncServer'

/** Opens the step that follows sign-in: the existing vault's key, or a new key, which needs premium. */
export function useContinueSetup(
  method: 'navigate' | 'replace'
): () => Promise<void> {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { app, session } = useSessionScope()
  const server = useSyncServer()
  const { authorizeSecretAccess } = useIdentityChecks()
  const openRoute = method === 'replace' ? navigation.replace : navigation.push

  return async () => {
    // Whoever chooses the account and its key can read the whole vault on another device.
    if (!(await authorizeSecretAccess(t`Confirm it’s you`))) {
      if (method === 'replace') navigation.goBack()
      return
    }
    try {
      const hasVault = await hasRemoteVault(session, server)
      // The user may have gone back during the request.
      if (!navigation.isFocused()) return
      if (hasVault) openRoute('EnterSyncKey')
      else if (isPremium(app)) openRoute('NewSyncKey', { isReplacement: false })
      else openRoute('Paywall')
    } catch (error) {
      if (!isSyncError(error, 'sign_in_required')) throw error
      openRoute('SignIn', { continuesToSetup: true })
    }
  }
}
