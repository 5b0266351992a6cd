import { version } from '../../mobile-app/package.json'
import type { DeviceInfo } from '../../mobile-app/src/services/deviceInfo'

export interface DeviceInfoOptions {
  platform?: DeviceInfo['platform']
  languageTags?: string[]
  apiBaseUrl?: string
}

export function createDeviceInfoStandIn({
  platform = 'ios',
  languageTags = ['en-US'],
  // The .invalid top-level domain never resolves.
  apiBaseUrl = 'https://api.sixfold.invalid'
}: DeviceInfoOptions = {}) {
  let currentLanguageTags = languageTags

  const service = {
    platform,
    appVersion: version,
    apiBaseUrl,
    getLanguageTags: () => currentLanguageTags
  }

  return {
    service,
    setLanguageTags(tags: string[]) {
      currentLanguageTags = tags
    }
  }
}
