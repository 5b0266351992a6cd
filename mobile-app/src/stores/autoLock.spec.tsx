import { act, screen } from '@testing-library/react-native'
import type { VaultSeed } from '../../../dev/sample-vault/seedVault'
import { launchUnlockedApp, suspendApp } from '../../../test/support/renderApp'
import { press } from '../../../test/support/userActions'

async function launchWithoutAutomaticUnlock(seed?: VaultSeed) {
  const device = await launchUnlockedApp(seed)
  device.biometrics.setOutcome('cancelled')
  return device
}

const isVaultShown = () => screen.queryAllByRole('tab').length > 0

describe('auto-lock', () => {
  it.each([
    [59_000, true],
    [60_000, false]
  ])(
    'after %i ms in the background, the vault is shown: %s',
    async (durationMs, isShown) => {
      const device = await launchWithoutAutomaticUnlock()

      await suspendApp(device, durationMs)

      expect(isVaultShown()).toBe(isShown)
    }
  )

  it('locks in the background when the timeout is 0', async () => {
    const device = await launchWithoutAutomaticUnlock({
      settings: { autoLockSec: 0 }
    })

    await act(async () => device.appLifecycle.moveToBackground())

    expect(await screen.findByText('Sixfold is locked')).toBeOnTheScreen()
  })

  it('does not count time under a system prompt', async () => {
    const device = await launchWithoutAutomaticUnlock({
      settings: { autoLockSec: 0 }
    })

    await act(async () => device.appLifecycle.setState('inactive'))
    device.clock.advance(600_000)
    await act(async () => device.appLifecycle.setState('active'))

    expect(isVaultShown()).toBe(true)
  })

  it.each([
    [29_000, true],
    [30_000, false]
  ])(
    'with a timeout of 0, after %i ms in a file picker, the vault is shown: %s',
    async (durationMs, isShown) => {
      const device = await launchWithoutAutomaticUnlock({
        settings: { autoLockSec: 0 }
      })
      await press('Import')
      await press('Choose a file')

      await suspendApp(device, durationMs)
      await act(async () => device.files.picker.answer('cancelled'))

      expect(screen.queryByText('Sixfold is locked') === null).toBe(isShown)
    }
  )

  it('is not postponed by setting the date back', async () => {
    const device = await launchWithoutAutomaticUnlock()
    await act(async () => device.appLifecycle.moveToBackground())
    device.clock.advance(60_000)

    device.clock.setTime(0)
    await act(async () => device.appLifecycle.moveToForeground())

    expect(isVaultShown()).toBe(false)
  })

  it('covers the vault while the app is in the background', async () => {
    const device = await launchWithoutAutomaticUnlock()

    await act(async () => device.appLifecycle.moveToBackground())

    expect(screen.getByTestId('splash')).toBeOnTheScreen()
  })
})
