import { useLingui } from '@lingui/react/macro'
import {
  disableBiometricUnlock,
  enableBiometricUnlock
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useAppStore } from '../../stores/defineStore'
import { getLockStore, useLockActions } from '../../stores/lockStore'
import { useSession } from '../../stores/scopes'
import { useBiometryLabels } from './useBiometryLabels'

/** Finishes a recovery: a new password after a biometric unlock, or a new keystore key after a password unlock. */
export function UnlockFollowUpSheet({
  onResetPassword
}: {
  onResetPassword: () => void
}) {
  const { t } = useLingui()
  const session = useSession()
  const followUp = useAppStore(getLockStore, (state) => state.followUp)
  const { setFollowUp } = useLockActions()
  const biometry = useBiometryLabels()

  const [finishRepair, isPending] = useAsyncAction(
    async (shouldEnable: boolean) => {
      const prompt = createAuthenticationPrompt(biometry.unlockLabel)
      const isEnabled =
        shouldEnable &&
        (await enableBiometricUnlock(session, prompt)) === 'success'
      setFollowUp(null)
      if (isEnabled) return
      await disableBiometricUnlock(session)
      showToast(
        t`Biometric unlock is off. You can switch it on in Settings.`,
        'info'
      )
    }
  )

  function resetPassword() {
    setFollowUp(null)
    onResetPassword()
  }

  return (
    <>
      <ConfirmSheet
        isOpen={followUp === 'resetPassword'}
        title={t`You’re back in`}
        message={t`Choose a new master password now. You’ll need it if biometrics ever stop working.`}
        confirmLabel={t`Choose a new password`}
        cancelLabel={t`Not now`}
        onConfirm={resetPassword}
        onClose={() => setFollowUp(null)}
      />
      <ConfirmSheet
        isOpen={followUp === 'repairBiometrics'}
        title={t`Use biometrics again?`}
        message={t`A face or fingerprint was added or removed on this phone. Continue only if every one on it is yours.`}
        confirmLabel={biometry.useLabel}
        cancelLabel={t`Not now`}
        isLoading={isPending}
        onConfirm={() => finishRepair(true)}
        onClose={() => finishRepair(false)}
      />
    </>
  )
}
