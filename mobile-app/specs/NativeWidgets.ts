import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  publish(payload: string): Promise<void>
  withdraw(): Promise<void>
  /** `notPaired`, `appNotInstalled` or `ready`. */
  getWatchState(): Promise<string>
  isLiveActivityAllowed(): Promise<boolean>
  /** `expiresAt` is in Unix milliseconds, and `period` in seconds. */
  startLiveActivity(
    issuer: string,
    code: string,
    nextCode: string,
    expiresAt: number,
    period: number
  ): Promise<void>
  endLiveActivity(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('SixfoldWidgets')
