import { createTestDevice } from '../../../test/support/testDevice'
import { openVaultDevice, type VaultDevice } from '../vault/vaultDevice'
import { getRemainingDelay, runPasswordAttempt } from './throttle'

const failAttempt = (vaultDevice: VaultDevice) =>
  runPasswordAttempt(vaultDevice, async () => null)
const passAttempt = (vaultDevice: VaultDevice) =>
  runPasswordAttempt(vaultDevice, async () => 'key')

async function createDeviceAfterFailures(failureCount: number) {
  const device = await createTestDevice()
  device.clock.freeze()
  const vaultDevice = await openVaultDevice(device.services)
  for (let attemptIndex = 0; attemptIndex < failureCount; attemptIndex += 1) {
    device.clock.advance(await getRemainingDelay(vaultDevice))
    await failAttempt(vaultDevice)
  }
  return { device, vaultDevice }
}

describe('the throttle', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [7, 120_000]
  ])('after %i failures waits %i ms', async (failureCount, delayMs) => {
    const { vaultDevice } = await createDeviceAfterFailures(failureCount)

    expect(await getRemainingDelay(vaultDevice)).toBe(delayMs)
  })

  it('refuses the right password during the delay', async () => {
    const { device, vaultDevice } = await createDeviceAfterFailures(5)
    device.clock.advance(29_000)

    expect(await passAttempt(vaultDevice)).toEqual({
      status: 'throttled',
      delayMs: 1000
    })
  })

  it('ignores a change of the date', async () => {
    const { device, vaultDevice } = await createDeviceAfterFailures(5)

    device.clock.setTime(Date.UTC(2040, 0))

    expect(await getRemainingDelay(vaultDevice)).toBe(30_000)
  })

  it('starts the delay again after a reboot', async () => {
    const { device, vaultDevice } = await createDeviceAfterFailures(5)
    device.clock.advance(20_000)

    device.clock.reboot()

    expect(await getRemainingDelay(vaultDevice)).toBe(30_000)
  })

  it('counts an attempt that never finishes', async () => {
    const { vaultDevice } = await createDeviceAfterFailures(4)

    void runPasswordAttempt(vaultDevice, () => new Promise(() => {}))

    expect(await getRemainingDelay(vaultDevice)).toBe(30_000)
  })

  it('gives parallel attempts no extra guesses', async () => {
    const { vaultDevice } = await createDeviceAfterFailures(0)

    const results = await Promise.all(
      Array.from({ length: 9 }, () => failAttempt(vaultDevice))
    )

    expect(
      results.filter(({ status }) => status === 'wrongPassword')
    ).toHaveLength(5)
  })

  it('starts counting from zero after a success', async () => {
    const { vaultDevice } = await createDeviceAfterFailures(4)
    await passAttempt(vaultDevice)

    expect(await failAttempt(vaultDevice)).toEqual({
      status: 'wrongPassword',
      delayMs: 0
    })
  })
})
