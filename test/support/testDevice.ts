import initSqlJs from 'sql.js'
import {
  createSimulatedDevice,
  type SimulatedDevice,
  type SimulatedDeviceOptions
} from '../../dev/stand-ins/simulatedDevice'
import { nodeCrypto } from './nodeCrypto'

const sqlJsPromise = initSqlJs()

/** A new phone, with the real crypto adapter and real SQLite. */
export async function createTestDevice(
  options: Partial<SimulatedDeviceOptions> = {}
): Promise<SimulatedDevice> {
  return createSimulatedDevice({
    crypto: nodeCrypto,
    sqlJs: await sqlJsPromise,
    ...options
  })
}
