import { useLingui } from '@lingui/react/macro'
import { requestSignInCode } from '@sixfold/vault-core/sync/syncAccount'
import { useState } from 'react'
import { showToast } from '../../components/Toast'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'
import { refreshEntitlement } from '../../stores/purchases'
import { useSessionScope } from '../../stores/scopes'
import { useSyncServer } from '../../stores/syncServer'
import { useSyncEngine } from '../../stores/syncStore'
import { describeSyncError } from './describeSyncError'
import { SignInCodeStep, type SentCode } from './SignInCodeStep'
import { SignInEmailStep } from './SignInEmailStep'
import { useContinueSetup } from './useContinueSetup'

const DRAFT_KEY = 'sign-in'

export function SignInScreen() {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const continuesToSetup = useRouteParams<'SignIn'>()?.continuesToSetup
  const scope = useSessionScope()
  const server = useSyncServer()
  const engine = useSyncEngine()
  const continueSetup = useContinueSetup('replace')
  // The vault may lock while the user reads the email.
  const [sentCode, setSentCode] = useState(
    useRestoredDraft<SentCode>(DRAFT_KEY) ?? null
  )
  const [isEditingEmail, setIsEditingEmail] = useState(false)
  useDraftSource(DRAFT_KEY, () => sentCode)

  async function sendCode(email: string) {
    await requestSignInCode(server, { email, language: i18n.locale })
    setSentCode({ email, sentAt: scope.services.clock.getTime() })
  }

  /** The same address leads back to its code, because the server would refuse to send another so soon. */
  async function submitEmail(email: string) {
    if (email !== sentCode?.email) await sendCode(email)
    setIsEditingEmail(false)
  }

  async function finishSignIn() {
    await refreshEntitlement(scope)
    engine.requestSync()
    if (!navigation.isFocused()) return
    if (!continuesToSetup) {
      showToast(t`Signed in`)
      return navigation.goBack()
    }
    // The code is spent, so a failure from here on is retried from the sync screen.
    await continueSetup().catch((error: unknown) => {
      showToast(describeSyncError(error), 'error')
      navigation.goBack()
    })
  }

  return sentCode && !isEditingEmail ? (
    <SignInCodeStep
      sentCode={sentCode}
      onResend={() => sendCode(sentCode.email)}
      onSignedIn={finishSignIn}
      onBack={() => setIsEditingEmail(true)}
    />
  ) : (
    <SignInEmailStep
      initialEmail={sentCode?.email}
      onSubmit={submitEmail}
      onBack={navigation.goBack}
    />
  )
}
