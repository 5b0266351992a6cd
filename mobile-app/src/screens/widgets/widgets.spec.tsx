import { saveWidgetsEnabled } from '@sixfold/vault-core/widgets/widgetSettings'
import { screen, waitFor } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import { enableSampleLocationLock } from '../../../../dev/sample-vault/seedProtections'
import {
  SAMPLE_PASSWORD,
  type VaultSeed
} from '../../../../dev/sample-vault/seedVault'
import { readCode } from '../../../../test/support/codeRows'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { press } from '../../../../test/support/userActions'

const PINNED_VAULT: VaultSeed = { items: [buildOtpItem({ pinned: true })] }
const ENABLED_VAULT: VaultSeed = {
  ...PINNED_VAULT,
  edit: (session) => saveWidgetsEnabled(session, true)
}

async function openWidgetsScreen() {
  await press('Settings')
  await press(/Widgets and watch/)
}

async function launchWidgetsScreen(seed: VaultSeed) {
  const device = await launchUnlockedApp(seed)
  await openWidgetsScreen()
  return device
}

const pressSwitch = () => press(/Show pinned codes/, 'switch')

describe('the Widgets and watch screen', () => {
  it('publishes once the user switches it on', async () => {
    const device = await launchWidgetsScreen(PINNED_VAULT)

    await pressSwitch()

    await waitFor(() => expect(device.widgets.getPayload()).toContain('Demo'))
  })

  it('stays off when the identity check is cancelled', async () => {
    const device = await launchWidgetsScreen(PINNED_VAULT)
    device.biometrics.setOutcome('cancelled')

    await pressSwitch()

    expect(
      screen.getByRole('switch', { name: /Show pinned/ })
    ).not.toBeChecked()
  })

  it('withdraws once the user switches it off', async () => {
    const device = await launchWidgetsScreen(ENABLED_VAULT)

    await pressSwitch()

    await waitFor(() => expect(device.widgets.getPayload()).toBeNull())
  })

  it('publishes an account that is pinned in the sheet', async () => {
    const device = await launchWidgetsScreen({
      ...ENABLED_VAULT,
      items: [buildOtpItem()]
    })

    await press(/Choose accounts/)
    await press(/Demo/, 'checkbox')

    await waitFor(() => expect(device.widgets.getPayload()).toContain('Demo'))
  })

  it('previews the empty state without pinned accounts', async () => {
    await launchWidgetsScreen({})

    expect(await screen.findByText('Pin an account in Sixfold')).toBeVisible()
  })

  it('gives the reason when biometrics are required', async () => {
    await launchWidgetsScreen({ settings: { revealNeedsBiometric: true } })

    expect(
      await screen.findByText(/“Face ID to reveal or copy” is on/)
    ).toBeVisible()
  })

  it('gives the reason when the location lock is on', async () => {
    await launchWidgetsScreen({
      password: SAMPLE_PASSWORD,
      edit: enableSampleLocationLock
    })

    expect(await screen.findByText(/The location lock is on/)).toBeVisible()
  })

  it('keeps the preview masked when the reveal guard is cancelled', async () => {
    const device = await launchWidgetsScreen({
      ...PINNED_VAULT,
      settings: { revealNeedsBiometric: true }
    })
    device.biometrics.setOutcome('cancelled')

    await press(/Hidden/)

    expect(screen.getByText('Preview · Tap to reveal')).toBeVisible()
  })

  it('reads the state of the watch again on return to the app', async () => {
    const device = await launchWidgetsScreen(PINNED_VAULT)
    device.widgets.setWatchState('appNotInstalled')

    await suspendApp(device, 1000)

    expect(await screen.findByText('Not installed')).toBeVisible()
  })

  it('retries a failed publication', async () => {
    const device = await launchWidgetsScreen(PINNED_VAULT)
    device.widgets.setPublishFailing(true)
    await pressSwitch()
    await screen.findByText('Your widgets and watch weren’t updated')
    device.widgets.setPublishFailing(false)

    await press('Try again')

    await waitFor(() => expect(device.widgets.getPayload()).toContain('Demo'))
  })
})

describe('the live activity action', () => {
  const openEntry = () => press('Details of Demo')

  it('starts it with the code that the list shows', async () => {
    const device = await launchUnlockedApp(ENABLED_VAULT)
    const code = await readCode('Demo')
    await openEntry()

    await press(/Start Live Activity/)

    expect(device.widgets.getLiveActivity()).toMatchObject({ code })
  })

  it('explains a denied permission', async () => {
    const device = await launchUnlockedApp(ENABLED_VAULT)
    device.widgets.setLiveActivityAllowed(false)
    await openEntry()

    await press(/Start Live Activity/)

    expect(await screen.findByText('Live Activities are off')).toBeVisible()
  })

  it('leads to the switch while widgets are off', async () => {
    await launchUnlockedApp(PINNED_VAULT)
    await openEntry()

    await press(/Start Live Activity/)

    expect(await screen.findByText('Show pinned codes')).toBeVisible()
  })
})
