import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** `policy` is a KeystorePolicy. Storing and reading always show the system prompt. */
export interface Spec extends TurboModule {
  storeKey(
    slotId: string,
    policy: string,
    keyBase64: string,
    title: string,
    cancelLabel: string
  ): Promise<'success' | 'cancelled' | 'unavailable'>
  readKey(
    slotId: string,
    policy: string,
    title: string,
    cancelLabel: string
  ): Promise<{
    status: 'success' | 'cancelled' | 'unavailable' | 'missing'
    /** Empty unless `status` is `success`. */
    keyBase64: string
  }>
  deleteKey(slotId: string): Promise<void>
  deleteAllKeys(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'SixfoldProtectedKeysAndroid'
)
