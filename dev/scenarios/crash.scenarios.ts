import type { Scenario } from './scenario'

const ERROR_MESSAGE = 'computeHmac failed'

export const scenarios: Scenario[] = [
  {
    name: 'crash-recovery',
    // React logs each error that a boundary catches.
    expectedError: ERROR_MESSAGE,
    async run({ device, findControl, findText }) {
      await findControl(/^GitHub,/)
      device.services.crypto = {
        ...device.services.crypto,
        computeHmac() {
          throw new Error(ERROR_MESSAGE)
        }
      }
      // The rows compute their codes again in the next period.
      device.clock.advance(30_000)
      await findText('Something went wrong')
    }
  }
]
