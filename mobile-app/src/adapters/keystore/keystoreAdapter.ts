import * as keychain from 'react-native-keychain'
import { createIosKeystore } from './iosKeystore'

/** Metro resolves keystoreAdapter.android.ts on Android. */
export const keystoreAdapter = createIosKeystore(keychain)
