export interface DeviceInfo {
  platform: 'ios' | 'android'
  /** The version that the stores show, such as 1.0.0. */
  appVersion: string
  /** The sync server, from the build configuration, without a trailing slash. */
  apiBaseUrl: string
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[]
}
