export interface DeviceInfo {
  platform: 'ios' | 'android'
  /** The version that the stores show, such as 1.0.0. */
  appVersion: string
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[]
}
