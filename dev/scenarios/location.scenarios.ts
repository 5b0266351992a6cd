import { seedPremium } from '../sample-vault/seedPremium'
import {
  addSampleZones,
  enableSampleLocationLock
} from '../sample-vault/seedProtections'
import {
  SAMPLE_COORDINATES,
  type LocationState
} from '../stand-ins/locationStandIn'
import {
  confirmMasterPassword,
  pressInSecuritySettings
} from './protectionSteps'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const openLocationLock = (
  steps: ScenarioSteps,
  ...controlNames: (string | RegExp)[]
) => pressInSecuritySettings(steps, /^Location lock/, ...controlNames)

function createUnlockScenario(
  name: string,
  location: Partial<LocationState>,
  expectedText: string
): Scenario {
  return {
    name,
    vault: { edit: enableSampleLocationLock },
    isLocked: true,
    prepare(device) {
      device.location.update(location)
      device.biometrics.setOutcome('success')
    },
    run: ({ findText }) => findText(expectedText)
  }
}

export const scenarios: Scenario[] = [
  { name: 'location-setup', run: openLocationLock },
  {
    name: 'location-zone',
    prepare: seedPremium,
    async run(steps) {
      await openLocationLock(steps, 'Add a safe zone')
      await steps.fill('Name', 'Home')
      await steps.press('Use my current location')
    }
  },
  {
    name: 'location-zone-errors',
    prepare: seedPremium,
    async run(steps) {
      steps.device.location.update({ isPermitted: false })
      await openLocationLock(
        steps,
        'Add a safe zone',
        'Save zone',
        'Use my current location'
      )
      await steps.findText('Open settings')
    }
  },
  {
    name: 'location-zone-delete',
    vault: { edit: enableSampleLocationLock },
    run: (steps) => openLocationLock(steps, /^Office/, 'Delete zone')
  },
  {
    name: 'location-warning',
    vault: { edit: addSampleZones },
    prepare: seedPremium,
    run: (steps) => openLocationLock(steps, 'Turn on location lock')
  },
  {
    name: 'location-setup-outside',
    vault: { edit: addSampleZones },
    prepare: seedPremium,
    async run(steps) {
      steps.device.location.update(SAMPLE_COORDINATES.abroad)
      await openLocationLock(steps, 'Turn on location lock', 'Turn on')
      await confirmMasterPassword(steps)
      await steps.findText(/^You’re outside/)
    }
  },
  {
    name: 'location-on',
    vault: { edit: enableSampleLocationLock },
    run: openLocationLock
  },
  {
    name: 'location-settings',
    vault: { edit: enableSampleLocationLock },
    run: pressInSecuritySettings
  },
  createUnlockScenario(
    'location-unlock-locating',
    { delayMs: Infinity },
    'It opens only in your safe zones.'
  ),
  createUnlockScenario(
    'location-unlock-outside',
    SAMPLE_COORDINATES.abroad,
    'You’re outside your safe zones'
  ),
  createUnlockScenario(
    'location-unlock-password-only',
    { isPermitted: false },
    'Use your master password'
  ),
  {
    name: 'location-reset-refused',
    vault: { edit: enableSampleLocationLock },
    isLocked: true,
    async run({ device, press, findText }) {
      await press('Forgot password?')
      device.biometrics.setOutcome('success')
      await press(/^Unlock with Face ID/)
      await findText('The password can’t be reset now')
    }
  }
]
