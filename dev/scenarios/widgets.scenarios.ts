import { saveWidgetsEnabled } from '@sixfold/vault-core/widgets/widgetSettings'
import { buildOtpItem } from '../sample-vault/sampleItems'
import { enableSampleLocationLock } from '../sample-vault/seedProtections'
import type { VaultSeed } from '../sample-vault/seedVault'
import type { Scenario } from './scenario'

const SCREEN_PATH = ['Settings', /Widgets and watch/]
const ENTRY_PATH = ['Details of GitHub']

const ENABLED_VAULT: VaultSeed = {
  edit: (session) => saveWidgetsEnabled(session, true)
}

function pressInOrder(...controlNames: (string | RegExp)[]): Scenario['run'] {
  return async ({ press }) => {
    for (const controlName of controlNames) await press(controlName)
  }
}

export const scenarios: Scenario[] = [
  { name: 'widgets-off', height: 1000, run: pressInOrder(...SCREEN_PATH) },
  {
    name: 'widgets-on',
    vault: ENABLED_VAULT,
    run: pressInOrder(...SCREEN_PATH, /^GitHub\s*Hidden/)
  },
  {
    name: 'widgets-empty',
    vault: { ...ENABLED_VAULT, items: [] },
    prepare: (device) => device.widgets.setWatchState('notPaired'),
    run: pressInOrder(...SCREEN_PATH)
  },
  {
    name: 'widgets-choose-accounts',
    run: pressInOrder(...SCREEN_PATH, /Choose accounts/)
  },
  {
    name: 'widgets-biometrics-required',
    vault: { settings: { revealNeedsBiometric: true } },
    run: pressInOrder(...SCREEN_PATH)
  },
  {
    name: 'widgets-location-lock',
    vault: { edit: enableSampleLocationLock },
    run: pressInOrder(...SCREEN_PATH)
  },
  {
    name: 'widgets-failed',
    vault: ENABLED_VAULT,
    prepare: (device) => device.widgets.setPublishFailing(true),
    run: pressInOrder(...SCREEN_PATH)
  },
  {
    name: 'widgets-narrow',
    width: 320,
    height: 1100,
    vault: {
      ...ENABLED_VAULT,
      items: [
        { issuer: 'Amazon Web Services (production)', digits: 8 },
        { issuer: 'GitHub' },
        { issuer: 'Steam', otpType: 'steam' }
      ].map((fields) => buildOtpItem({ ...fields, pinned: true }))
    },
    prepare: (device) => device.widgets.setWatchState('appNotInstalled'),
    run: pressInOrder(...SCREEN_PATH)
  },
  {
    name: 'widgets-live-activity',
    vault: ENABLED_VAULT,
    run: pressInOrder(...ENTRY_PATH, /Start Live Activity/)
  },
  {
    name: 'widgets-live-activity-denied',
    vault: ENABLED_VAULT,
    prepare: (device) => device.widgets.setLiveActivityAllowed(false),
    run: pressInOrder(...ENTRY_PATH, /Start Live Activity/)
  }
]
