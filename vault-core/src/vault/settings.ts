import { defineDocument } from './documents'

export type CodeSortOrder = 'name' | 'mostUsed' | 'newest'

export interface VaultSettings {
  revealNeedsBiometric: boolean
  /** 0 never clears. */
  clipboardClearSec: number
  /** Time in the background. 0 locks at once. */
  autoLockSec: number
  hideCodes: boolean
  codeSortOrder: CodeSortOrder
  locationLock: boolean
}

export const CLIPBOARD_CLEAR_OPTIONS = [0, 30, 60, 120]
export const AUTO_LOCK_OPTIONS = [0, 30, 60, 300, 900]

/** Encrypted, one for each vault. */
export const VAULT_SETTINGS = defineDocument<VaultSettings>('settings', {
  revealNeedsBiometric: false,
  clipboardClearSec: 30,
  autoLockSec: 60,
  hideCodes: false,
  codeSortOrder: 'name',
  locationLock: false
})

export interface DevicePreferences {
  theme: 'system' | 'light' | 'dark'
  /** Null follows the device. */
  language: string | null
  screenshotBlock: boolean
}

/** Not encrypted: the lock screen needs these. */
export const DEVICE_PREFERENCES = defineDocument<DevicePreferences>(
  'preferences',
  {
    theme: 'system',
    language: null,
    screenshotBlock: true
  }
)
