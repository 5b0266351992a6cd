import { useLingui } from '@lingui/react/macro'
import { removeMasterPassword } from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { getPasswordDependency } from '@sixfold/vault-core/unlock/passwordRequirement'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useUnlockMethods } from '../../stores/vaultHooks'

export function RemovePasswordButton({ onRemoved }: { onRemoved: () => void }) {
  const { t } = useLingui()
  const session = useSession()
  const { hasBiometrics } = useUnlockMethods()
  const { confirmMasterPassword } = useIdentityChecks()
  const [isConfirming, setIsConfirming] = useState(false)

  function requestRemoval() {
    const dependency = getPasswordDependency(session)
    if (dependency === 'travelMode')
      showToast(t`Travel mode needs it. Turn travel mode off first.`, 'info')
    else if (dependency === 'locationLock')
      showToast(
        t`Location lock needs it. Turn location lock off first.`,
        'info'
      )
    else if (hasBiometrics) setIsConfirming(true)
    else
      showToast(
        t`This is your only way to unlock. Switch on biometric unlock first.`,
        'info'
      )
  }

  const [removePassword, isPending] = useAsyncAction(async () => {
    setIsConfirming(false)
    if (!(await confirmMasterPassword(t`Enter your current password`))) return
    const result = await removeMasterPassword(
      session,
      createAuthenticationPrompt(t`Protect your vault`)
    )
    if (result === 'unavailable')
      showToast(t`Biometrics aren’t available right now.`, 'error')
    if (result !== 'success') return
    showToast(t`Master password removed`)
    onRemoved()
  })

  return (
    <>
      <Button
        variant="dangerText"
        label={t`Remove master password`}
        isLoading={isPending}
        onPress={requestRemoval}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDanger
        title={t`Remove your master password?`}
        message={t`Biometrics or your phone’s passcode will open the vault. If the screen lock is ever removed or reset, you may need a backup to get back in.`}
        confirmLabel={t`Remove password`}
        onConfirm={removePassword}
        onClose={() => setIsConfirming(false)}
      >
        <Banner
          tone="warning"
          message={t`If you set up a decoy vault, it’s erased too.`}
        />
      </ConfirmSheet>
    </>
  )
}
