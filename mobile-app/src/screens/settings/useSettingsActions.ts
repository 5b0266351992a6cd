import type {
  DevicePreferences,
  VaultSettings
} from '@sixfold/vault-core/vault/settings'
import { reportError } from '../../components/reportError'
import { getDeviceStore } from '../../stores/deviceStore'
import { useAppScope } from '../../stores/scopes'
import { useUpdateVaultSettings } from '../../stores/vaultHooks'

interface SettingsActions {
  saveSettings(patch: Partial<VaultSettings>): void
  savePreferences(patch: Partial<DevicePreferences>): void
}

/** A control changes only once its value is stored. A failure is reported. */
export function useSettingsActions(): SettingsActions {
  const updateSettings = useUpdateVaultSettings()
  const { updatePreferences } = getDeviceStore(useAppScope()).getState()
  return {
    saveSettings: (patch) => void updateSettings(patch).catch(reportError),
    savePreferences: (patch) => void updatePreferences(patch).catch(reportError)
  }
}
