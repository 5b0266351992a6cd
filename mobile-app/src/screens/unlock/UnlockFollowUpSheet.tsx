import { useLingui } from '@lingui/react/macro'
import {
  disableBiometricUnlock,
  enableBiometricUnlock
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { getPasswordDependency } from '@sixfold/vault-core/unlock/passwordRequirement'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useAppStore } from '../../stores/defineStore'
import { getLockStore, useLockActions } from '../../stores/lockStore'
import { useSession } from '../../stores/scopes'
import { useSessionValue } from '../../stores/vaultHooks'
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
  const dependency = useSessionValue(getPasswordDependency)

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
      <Sheet
        isOpen={followUp === 'resetPassword' && dependency !== null}
        title={t`The password can’t be reset now`}
        message={
          dependency === 'travelMode'
            ? t`Travel mode is on, and only your current master password ends it. If you can’t recall it, restore your vault from sync with your sync key.`
            : t`Location lock is on, and only your current master password lifts it. If you can’t recall it, make a backup and restore it into a new vault.`
        }
        onClose={() => setFollowUp(null)}
      >
        <Button label={t`Got it`} onPress={() => setFollowUp(null)} />
      </Sheet>
      <ConfirmSheet
        isOpen={followUp === 'resetPassword' && dependency === null}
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
