import { useLingui } from '@lingui/react/macro'
import { setMasterPassword } from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { getPasswordDependency } from '@sixfold/vault-core/unlock/passwordRequirement'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useIdentityChecks } from '../../stores/identityStore'
import { useLockPhase } from '../../stores/lockStore'
import { useSession } from '../../stores/scopes'
import { useUnlockMethods } from '../../stores/vaultHooks'
import {
  NewPasswordFields,
  useNewPasswordForm
} from '../unlock/NewPasswordFields'
import { RemovePasswordButton } from './RemovePasswordButton'

export function MasterPasswordScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const phase = useLockPhase()
  const { hasPassword } = useUnlockMethods()
  const { confirmIdentity, confirmMasterPassword } = useIdentityChecks()
  const form = useNewPasswordForm()
  // A biometric unlock stands in for a forgotten password, unless a protection depends on that password.
  const canReset =
    phase.name === 'unlocked' &&
    phase.method === 'biometrics' &&
    getPasswordDependency(session) === null
  const needsCurrentPassword = hasPassword && !canReset

  async function savePassword(password: string) {
    const isConfirmed = needsCurrentPassword
      ? await confirmMasterPassword(t`Enter your current password`)
      : await confirmIdentity(t`Confirm it’s you`)
    if (!isConfirmed) return
    if (
      (await setMasterPassword(
        session,
        password,
        createAuthenticationPrompt(t`Protect your vault`)
      )) !== 'success'
    )
      return
    showToast(t`Master password saved`)
    navigation.goBack()
  }
  const [submit, isPending] = useAsyncAction(
    form.handleSubmit(({ password }) => savePassword(password))
  )

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`Save password`}
          isLoading={isPending}
          onPress={submit}
        />
      }
    >
      <PageIntro
        title={
          hasPassword ? t`Change master password` : t`Choose a master password`
        }
        message={t`A few unrelated words work best. Nobody can reset it for you, so keep it somewhere safe.`}
      />
      <NewPasswordFields
        form={form}
        label={t`New master password`}
        onSubmit={submit}
      />
      {hasPassword && <RemovePasswordButton onRemoved={navigation.goBack} />}
    </Screen>
  )
}
