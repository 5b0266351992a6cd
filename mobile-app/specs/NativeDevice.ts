import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Milliseconds since boot, sleep included. */
  getUptime(): number
  getAppVersion(): string
  /** SIXFOLD_API_URL of the build. A debug build without it returns port 8080 of Metro's host. */
  getApiBaseUrl(): string
  /** Creates the directory that system backups exclude, if it is absent, and returns its absolute path. */
  createVaultDirectory(): Promise<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('SixfoldDevice')
