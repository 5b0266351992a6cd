import { useLingui } from '@lingui/react/macro'
import { verifyMasterPassword } from '@sixfold/vault-core/unlock/unlockVault'
import { Sheet } from '../../components/Sheet'
import { useSessionStore } from '../../stores/defineStore'
import { getIdentityStore } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { PasswordForm } from './PasswordForm'

/** Answers the identity store's requests for the master password. */
export function PasswordSheet() {
  const { t } = useLingui()
  const session = useSession()
  const request = useSessionStore(
    getIdentityStore,
    (state) => state.passwordRequest
  )
  if (!request) return null

  async function verifyPassword(password: string) {
    const result = await verifyMasterPassword(session, password)
    if (result.status !== 'success') return result
    request?.settle(true)
    return null
  }

  return (
    <Sheet isOpen title={request.reason} onClose={() => request.settle(false)}>
      <PasswordForm
        submitLabel={t`Confirm`}
        autoFocus
        onSubmit={verifyPassword}
      />
    </Sheet>
  )
}
