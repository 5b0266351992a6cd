import { Platform } from 'react-native'
import { getLocales } from 'react-native-localize'
import NativeDevice from '../../specs/NativeDevice'
import type { DeviceInfo } from '../services/deviceInfo'

export const deviceInfoAdapter: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: NativeDevice.getAppVersion(),
  apiBaseUrl: NativeDevice.getApiBaseUrl().replace(/\/+$/, ''),
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag)
}
