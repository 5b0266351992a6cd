import { isMigrationUri } from '@sixfold/vault-core/importers/authenticators/googleMigrationSchema'
import { useEffect } from 'react'
import { showToast } from '../../components/Toast'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useAppStore } from '../../stores/defineStore'
import { getLinkStore } from '../../stores/linkStore'
import { useSessionScope } from '../../stores/scopes'
import { useOpenTransferCode } from '../import/useOpenTransferCode'
import { getPrefillStore } from './addFlow'
import { readAccountUri } from './readAccountUri'

/** Any web page can open a link, so its account goes into the form and is saved only by the user. */
export function useIncomingLink(): void {
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const pendingUrl = useAppStore(getLinkStore, (state) => state.pendingUrl)
  const openTransferCode = useOpenTransferCode()

  useEffect(() => {
    // A link that arrives with an overdue auto-lock waits for the next session.
    if (pendingUrl === null || scope.session.isLocked) return
    getLinkStore(scope.app).getState().clearPendingUrl()
    if (isMigrationUri(pendingUrl)) return openTransferCode(pendingUrl)
    const result = readAccountUri(pendingUrl, 'link')
    if (result.status === 'invalid') return showToast(result.message, 'error')
    getPrefillStore(scope).setState({ account: result.account })
    navigation.push('AddCode', { isPrefilled: true })
  }, [navigation, openTransferCode, pendingUrl, scope])
}
