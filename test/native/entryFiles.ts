export interface EntryFile {
  /** Relative to mobile-app. */
  file: string
  platforms: ('ios' | 'android')[]
  /** Packages that must not be in this entry's bundle, besides the development code that no bundle may have. */
  forbiddenPackages?: string[]
}

/** Every JavaScript entry point that a native target bundles. */
export const ENTRY_FILES: EntryFile[] = [
  { file: 'index.js', platforms: ['ios', 'android'] },
  {
    file: 'credentialSheet.js',
    platforms: ['ios'],
    forbiddenPackages: [
      '@dr.pogodin/react-native-fs',
      '@react-native-documents/picker',
      '@react-navigation',
      'react-native-iap',
      'react-native-screens',
      'react-native-vision-camera'
    ]
  }
]
