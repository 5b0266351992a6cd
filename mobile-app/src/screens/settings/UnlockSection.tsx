import { useLingui } from '@lingui/react/macro'
import {
  disableBiometricUnlock,
  enableBiometricUnlock
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { AUTO_LOCK_OPTIONS } from '@sixfold/vault-core/vault/settings'
import { ListRow, SwitchRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { Section } from '../../components/Section'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { createAuthenticationPrompt } from '../../stores/authenticationPrompt'
import { useBiometryType } from '../../stores/deviceStore'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useUnlockMethods, useVaultSettings } from '../../stores/vaultHooks'
import { useBiometryLabels } from '../unlock/useBiometryLabels'
import { formatSeconds } from './formatSeconds'
import { useSettingsActions } from './useSettingsActions'

export function UnlockSection() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { saveSettings } = useSettingsActions()
  return (
    <Section label={t`Unlock`}>
      <ListRow
        icon="key-outline"
        title={t`Master password`}
        value={useUnlockMethods().hasPassword ? t`Change` : t`Set up`}
        onPress={() => navigation.navigate('MasterPassword')}
      />
      <BiometricUnlockRow />
      <PickerRow
        icon="timer-outline"
        title={t`Auto-lock`}
        message={t`How long Sixfold stays unlocked after you leave it.`}
        options={AUTO_LOCK_OPTIONS.map((value) => ({
          value,
          label: value === 0 ? t`Immediately` : formatSeconds(value)
        }))}
        value={useVaultSettings().autoLockSec}
        onChange={(autoLockSec) => saveSettings({ autoLockSec })}
      />
    </Section>
  )
}

function BiometricUnlockRow() {
  const { t } = useLingui()
  const session = useSession()
  const { hasPassword, hasBiometrics } = useUnlockMethods()
  const { confirmMasterPassword } = useIdentityChecks()
  const biometry = useBiometryLabels()
  const needsEnrolment = useBiometryType() === null && !hasBiometrics

  // Both directions ask for the password: switching off must not leave a forgotten one as the only way in.
  const [setBiometricUnlock] = useAsyncAction(async (isOn: boolean) => {
    if (!hasPassword)
      return showToast(
        t`This is your only way to unlock. Set up a master password first.`,
        'info'
      )
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    if (!isOn) return disableBiometricUnlock(session)
    const result = await enableBiometricUnlock(
      session,
      createAuthenticationPrompt(biometry.unlockLabel)
    )
    if (result === 'unavailable')
      showToast(t`Biometrics aren’t available right now.`, 'error')
  })

  return (
    <SwitchRow
      icon={biometry.icon}
      title={biometry.unlockLabel}
      subtitle={
        needsEnrolment
          ? t`Add a face or fingerprint in your phone’s settings first`
          : undefined
      }
      isDisabled={needsEnrolment}
      isOn={hasBiometrics}
      onChange={setBiometricUnlock}
    />
  )
}
