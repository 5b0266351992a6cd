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
      const [device] = await Promise.all([
        openVaultDevice(app.services),
        get().refreshBiometryType()
      ])
      const preferences = await readDeviceDocument(
        device.connection,
        DEVICE_PREFERENCES
      )
      app.services.screenCapture.setBlocked(preferences.screenshotBlock)
      set({ device, preferences })
      return device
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
      app.services.screenCapture.setBlocked(preferences.screenshotBlock)
      set({ preferences })
    },

    async refreshBiometryType() {
      set({ biometryType: await app.services.biometrics.getBiometryType() })
    }
  })
)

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
