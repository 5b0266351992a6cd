import { useLingui } from '@lingui/react/macro'
import { CLIPBOARD_CLEAR_OPTIONS } from '@sixfold/vault-core/vault/settings'
import { SwitchRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { usePreferences } from '../../stores/deviceStore'
import { useIdentityChecks } from '../../stores/identityStore'
import { useServices } from '../../stores/scopes'
import { useVaultSettings } from '../../stores/vaultHooks'
import { useBiometryLabels } from '../unlock/useBiometryLabels'
import { formatSeconds } from './formatSeconds'
import { useSettingsActions } from './useSettingsActions'

export function PrivacySection() {
  const { t } = useLingui()
  const settings = useVaultSettings()
  const { saveSettings, savePreferences } = useSettingsActions()
  const { authorizeSecretAccess } = useIdentityChecks()
  const isAndroid = useServices().deviceInfo.platform === 'android'

  const [setRevealGuard] = useAsyncAction(
    async (revealNeedsBiometric: boolean) => {
      if (await authorizeSecretAccess(t`Confirm it’s you`))
        saveSettings({ revealNeedsBiometric })
    }
  )

  return (
    <Section label={t`Privacy`}>
      <SwitchRow
        icon="eye-lock-outline"
        title={useBiometryLabels().revealLabel}
        isOn={settings.revealNeedsBiometric}
        onChange={setRevealGuard}
      />
      <PickerRow
        icon="clipboard-clock-outline"
        title={t`Clear clipboard`}
        message={
          isAndroid
            ? t`Removes what you copied from Sixfold. While you’re in another app, Android can’t tell what the clipboard holds, so anything you copied since is cleared too.`
            : t`Removes what you copied from Sixfold, unless you’ve copied something else since.`
        }
        options={CLIPBOARD_CLEAR_OPTIONS.map((value) => ({
          value,
          label: value === 0 ? t`Off` : formatSeconds(value)
        }))}
        value={settings.clipboardClearSec}
        onChange={(clipboardClearSec) => saveSettings({ clipboardClearSec })}
      />
      <SwitchRow
        icon="cellphone-screenshot"
        title={t`Block screenshots`}
        isOn={usePreferences().screenshotBlock}
        onChange={(screenshotBlock) => savePreferences({ screenshotBlock })}
      />
    </Section>
  )
}
