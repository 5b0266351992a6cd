import { useLingui } from '@lingui/react/macro'
import { SwitchRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { Section } from '../../components/Section'
import { LANGUAGE_NAMES, LANGUAGES } from '../../locales/languages'
import { usePreferences } from '../../stores/deviceStore'
import { useVaultSettings } from '../../stores/vaultHooks'
import { useSettingsActions } from './useSettingsActions'

export function AppearanceSection() {
  const { t } = useLingui()
  const { saveSettings, savePreferences } = useSettingsActions()
  const preferences = usePreferences()
  return (
    <Section label={t`Appearance`}>
      <PickerRow
        icon="theme-light-dark"
        title={t`Theme`}
        options={[
          { value: 'system', label: t`Same as phone` },
          { value: 'light', label: t`Light` },
          { value: 'dark', label: t`Dark` }
        ]}
        value={preferences.theme}
        onChange={(theme) => savePreferences({ theme })}
      />
      <PickerRow
        icon="translate"
        title={t`Language`}
        options={[
          { value: null, label: t`Same as phone` },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))
        ]}
        value={preferences.language}
        onChange={(language) => savePreferences({ language })}
      />
      <SwitchRow
        icon="eye-off-outline"
        title={t`Hide codes until tapped`}
        isOn={useVaultSettings().hideCodes}
        onChange={(hideCodes) => saveSettings({ hideCodes })}
      />
    </Section>
  )
}
