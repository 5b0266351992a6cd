import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** With a `clearAfterSeconds` of 0 the text does not expire. */
  writeText(text: string, clearAfterSeconds: number): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'SixfoldSensitiveClipboard'
)
