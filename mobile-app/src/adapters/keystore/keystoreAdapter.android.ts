import * as keychain from 'react-native-keychain'
import NativeProtectedKeysAndroid from '../../../specs/NativeProtectedKeysAndroid'
import { createAndroidKeystore } from './androidKeystore'

export const keystoreAdapter = createAndroidKeystore(
  keychain,
  NativeProtectedKeysAndroid
)
