import {
  enableBiometricUnlock,
  removeMasterPassword
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { saveWidgetsEnabled } from '@sixfold/vault-core/widgets/widgetSettings'
import { AUTOFILL_SETTINGS } from '@sixfold/vault-core/autofill/suggestions'
import { screen, waitFor } from '@testing-library/react-native'
import { buildLoginItem } from '../../dev/sample-vault/sampleLogins'
import { seedPremium } from '../../dev/sample-vault/seedPremium'
import { SAMPLE_DECOY_PASSWORD } from '../../dev/sample-vault/seedProtections'
import { pairSession } from '../../dev/sample-vault/seedSync'
import {
  SAMPLE_PASSWORD,
  type VaultSeed
} from '../../dev/sample-vault/seedVault'
import { createDeviceWithVault, launchApp } from '../support/renderApp'
import { buildTestOtpItem, TEST_PROMPT } from '../support/testVault'
import { press } from '../support/userActions'
import { addDecoy, openVault } from './decoyVault'
import {
  confirmPassword,
  setDecoyPassword,
  submitUnlockPassword,
  unlockApp
} from './screenSteps'

const COMPARISON_TIMEOUT_MS = 180_000
const SETTINGS_ROWS = [
  /^Premium/,
  /^Security centre/,
  /^Sync/,
  /^Backup/,
  /^Import/,
  /^Export/,
  /^Recently deleted/,
  /^AutoFill/,
  /^Widgets/,
  /^About Sixfold/
]

async function createPremiumDevice(seed: VaultSeed = {}) {
  const device = await createDeviceWithVault({
    password: SAMPLE_PASSWORD,
    hasBiometrics: false,
    ...seed
  })
  await seedPremium(device)
  return device
}

/** Every text, and the name and state of every control, that is on the screen now. */
function readScreen() {
  return {
    texts: screen
      .queryAllByText(/./)
      .map((text) =>
        text.children.filter((child) => typeof child === 'string').join('')
      ),
    controls: screen
      .queryAllByRole(/button|switch|tab|radio|checkbox/)
      .map(({ props }) => ({
        label: props['aria-label'] ?? props.accessibilityLabel,
        state: props.accessibilityState
      }))
  }
}

/** Visits the lock screen, the recovery screen and every row of the settings and the Security settings. */
async function readAllScreens(password: string) {
  const screens = [readScreen()]
  async function visit(...names: (string | RegExp)[]) {
    for (const name of names) await press(name)
    screens.push(readScreen())
  }

  await visit('Forgot password?')
  await press('Back')
  await unlockApp(password)
  await visit('Settings')
  for (const name of SETTINGS_ROWS) {
    await visit(name)
    await press('Back')
  }
  await visit('Security')
  for (const name of [/^Master password/, /^Travel mode/, /^Location lock/]) {
    await visit(name)
    await press('Back')
  }
  await visit(/^Decoy vault/)
  await visit('Set a decoy password')
  await visit('Cancel', 'Remove')
  await press('Remove decoy vault')
  await confirmPassword(password)
  await screen.findByText('Any decoy vault has been erased')
  await visit()
  screen.unmount()
  return screens
}

describe('the lock screen and the settings', () => {
  let expectedScreens: Awaited<ReturnType<typeof readAllScreens>>

  beforeAll(async () => {
    await launchApp(await createPremiumDevice())
    expectedScreens = await readAllScreens(SAMPLE_PASSWORD)
  }, COMPARISON_TIMEOUT_MS)

  it(
    'are the same with a decoy as without one',
    async () => {
      await launchApp(
        await createPremiumDevice({ edit: (session) => addDecoy(session) })
      )

      expect(await readAllScreens(SAMPLE_PASSWORD)).toEqual(expectedScreens)
    },
    COMPARISON_TIMEOUT_MS
  )

  it(
    'are the same inside the decoy of a filled and synced vault',
    async () => {
      const device = await createPremiumDevice({
        items: [buildTestOtpItem()],
        settings: { autoLockSec: 900 }
      })
      const real = await openVault(device, SAMPLE_PASSWORD)
      await pairSession(device, real)
      await addDecoy(real)
      await launchApp(device)

      expect(await readAllScreens(SAMPLE_DECOY_PASSWORD)).toEqual(
        expectedScreens
      )
    },
    COMPARISON_TIMEOUT_MS
  )
})

it('does not offer to repair the real vault’s biometrics inside the decoy', async () => {
  const device = await createPremiumDevice({
    edit: (session) =>
      addDecoy(session).then(() => enableBiometricUnlock(session, TEST_PROMPT))
  })
  device.keystore.changeEnrolment()
  await launchApp(device)
  await screen.findByText(/biometrics on this phone have changed/)

  await unlockApp(SAMPLE_DECOY_PASSWORD)

  expect(screen.queryByText('Use biometrics again?')).toBeNull()
})

it('opens the real vault from the recovery screen after the decoy’s password was removed', async () => {
  const device = await createPremiumDevice({
    items: [buildTestOtpItem({ issuer: 'Real Bank' })],
    edit: (session) => addDecoy(session)
  })
  const decoy = await openVault(device, SAMPLE_DECOY_PASSWORD)
  await enableBiometricUnlock(decoy, TEST_PROMPT)
  await removeMasterPassword(decoy, TEST_PROMPT)
  device.biometrics.setOutcome('cancelled')
  await launchApp(device)
  await press('Can’t unlock?')
  await press(/^Try a master password/)

  await submitUnlockPassword(SAMPLE_PASSWORD)

  expect(await screen.findByText('Real Bank')).toBeOnTheScreen()
})

it('withdraws the widgets’ secrets when a decoy is set', async () => {
  const device = await createPremiumDevice({
    items: [buildTestOtpItem({}, { pinned: true })],
    hasBiometrics: true,
    edit: (session) => saveWidgetsEnabled(session, true)
  })
  await launchApp(device)
  await waitFor(() => expect(device.widgets.getPayload()).not.toBeNull())

  await setDecoyPassword(SAMPLE_DECOY_PASSWORD)

  expect(device.widgets.getPayload()).toBeNull()
})

it('withdraws the AutoFill suggestions when a decoy is set', async () => {
  const device = await createPremiumDevice({
    items: [buildLoginItem({ title: 'Bank', urls: ['https://bank.example'] })],
    hasBiometrics: true,
    edit: (session) =>
      session.updateDocument(AUTOFILL_SETTINGS, () => ({
        hasSuggestions: true
      }))
  })
  const readSuggestions = () =>
    JSON.stringify(device.credentialProvider.getIdentities())
  await launchApp(device)
  await waitFor(() => expect(readSuggestions()).toContain('bank.example'))

  await setDecoyPassword(SAMPLE_DECOY_PASSWORD)

  expect(readSuggestions()).not.toContain('bank.example')
})
