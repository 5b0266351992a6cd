import type { Clock } from '@sixfold/vault-core/platform/clock'
import NativeDevice from '../../specs/NativeDevice'

export const clockAdapter: Clock = {
  getTime: () => Date.now(),
  getUptime: () => NativeDevice.getUptime()
}
