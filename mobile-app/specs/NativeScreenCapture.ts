import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Applies at once, and is persisted for the next launch. */
  setBlocked(isBlocked: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('SixfoldScreenCapture')
