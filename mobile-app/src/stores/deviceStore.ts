import {
  DEVICE_PREFERENCES,
  type DevicePreferences
} from '@sixfold/vault-core/vault/settings'
import {
  readDeviceDocument,
  writeDeviceDocument
} from '@sixfold/vault-core/vault/storage/deviceDocuments'
import {
  openVaultDevice,
  type VaultDevice
} from '@sixfold/vault-core/vault/vaultDevice'
import { activateLanguage } from '../locales/activateLanguage'
import type { BiometryType } from '../services/biometrics'
import { defineAppStore, useAppStore } from './defineStore'
import type { AppScope } from './scopes'

interface DeviceState {
  /** Null until `openDevice` has succeeded. */
  device: VaultDevice | null
  preferences: DevicePreferences
  biometryType: BiometryType | null
  openDevice(): Promise<VaultDevice>
  updatePreferences(patch: Partial<DevicePreferences>): Promise<void>
  /** The user can enrol or remove a biometric while the app is in the background. */
  refreshBiometryType(): Promise<void>
}

export const getDeviceStore = defineAppStore<DeviceState>(
  (app) => (set, get) => ({
    device: null,
    preferences: DEVICE_PREFERENCES.defaultValue,
    biometryType: null,

    async openDevice() {
      try {
        const [device] = await Promise.all([
          openVaultDevice(app.services),
          get().refreshBiometryType()
        ])
        set({
          device,
          preferences: await readDeviceDocument(
            device.connection,
            DEVICE_PREFERENCES
          )
        })
        return device
      } finally {
        // The screen that reports a failure needs a language too.
        await applyPreferences(app, get().preferences)
      }
    },

    async updatePreferences(patch) {
      const preferences = await getVaultDevice(
        app
      ).connection.runWriteTransaction(async (transaction) => {
        const updated = {
          ...(await readDeviceDocument(transaction, DEVICE_PREFERENCES)),
          ...patch
        }
        await writeDeviceDocument(transaction, DEVICE_PREFERENCES, updated)
        return updated
      })
      set({ preferences })
      await applyPreferences(app, preferences)
    },

    async refreshBiometryType() {
      set({ biometryType: await app.services.biometrics.getBiometryType() })
    }
  })
)

async function applyPreferences(
  { services }: AppScope,
  preferences: DevicePreferences
): Promise<void> {
  services.screenCapture.setBlocked(preferences.screenshotBlock)
  await activateLanguage(
    preferences.language,
    services.deviceInfo.getLanguageTags()
  )
}

export function getVaultDevice(app: AppScope): VaultDevice {
  const { device } = getDeviceStore(app).getState()
  if (!device)
    throw new Error('getVaultDevice requires a successful openDevice')
  return device
}

export function useBiometryType(): BiometryType | null {
  return useAppStore(getDeviceStore, (state) => state.biometryType)
}

export function usePreferences(): DevicePreferences {
  return useAppStore(getDeviceStore, (state) => state.preferences)
}
