import type { DeviceInfo } from '../../services/deviceInfo'

export function getPrivacyPolicyUrl({ apiBaseUrl }: DeviceInfo): string {
  return new URL('/privacy.html', apiBaseUrl).href
}
