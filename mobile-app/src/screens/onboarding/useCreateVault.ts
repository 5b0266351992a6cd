import { useLingui } from '@lingui/react/macro'
import { showToast } from '../../components/Toast'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useLockActions, useLockPhase } from '../../stores/lockStore'
import { usePendingContent } from '../../stores/pendingContent'

/** Creates the vault with whatever has been restored. From the recovery screen, it replaces the locked vault. */
export function useCreateVault(): (methods: {
  password?: string
  usesBiometrics: boolean
}) => Promise<void> {
  const { t } = useLingui()
  const { createVault } = useLockActions()
  const pendingContent = usePendingContent()
  const replacesExisting = useLockPhase().name === 'locked'

  return async ({ password, usesBiometrics }) => {
    const { status } = await createVault({
      ...pendingContent.get(),
      password,
      biometricPrompt: usesBiometrics
        ? createAuthenticationPrompt(t`Protect your vault`)
        : undefined,
      replacesExisting
    })
    if (status === 'unavailable') {
      showToast(
        t`Biometrics aren’t available right now. Try again, or choose a master password only.`,
        'error'
      )
    }
  }
}
