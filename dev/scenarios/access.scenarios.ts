import { runPasswordAttempt } from '@sixfold/vault-core/unlock/throttle'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import { SAMPLE_PASSWORD } from '../sample-vault/seedVault'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

async function openCreatePassword({ press }: ScenarioSteps): Promise<void> {
  await press('Create my vault')
  await press('Continue')
}

export const scenarios: Scenario[] = [
  { name: 'onboarding-welcome', vault: 'none' },
  {
    name: 'onboarding-protection',
    vault: 'none',
    run: ({ press }) => press('Create my vault')
  },
  {
    name: 'onboarding-no-biometrics',
    vault: 'none',
    prepare: (device) => device.biometrics.setBiometryType(null),
    run: ({ press }) => press('Create my vault')
  },
  {
    name: 'onboarding-password',
    vault: 'none',
    async run(steps) {
      await openCreatePassword(steps)
      await steps.fill('Master password', SAMPLE_PASSWORD)
      await steps.findText(/bits/)
    }
  },
  {
    name: 'onboarding-weak-password',
    vault: 'none',
    async run(steps) {
      await openCreatePassword(steps)
      await steps.fill('Master password', 'Password123!')
      await steps.press('Create vault')
      await steps.findText(/too easy to guess/)
      await steps.findText(/bits/)
    }
  },
  {
    name: 'onboarding-existing-vault',
    vault: 'none',
    run: ({ press }) => press('I already have a vault')
  },
  {
    name: 'unlock',
    isLocked: true,
    run: ({ fill }) => fill('Master password', 'maple orbit ')
  },
  { name: 'unlock-biometrics', vault: { password: null }, isLocked: true },
  {
    name: 'unlock-wrong-password',
    isLocked: true,
    async run({ fill, press, findText }) {
      await fill('Master password', 'wrong')
      await press('Unlock')
      await findText(/isn’t right/)
    }
  },
  {
    name: 'unlock-throttled',
    isLocked: true,
    async prepare({ services }) {
      const vaultDevice = await openVaultDevice(services)
      await Promise.all(
        [1, 2, 3, 4, 5].map(() =>
          runPasswordAttempt(vaultDevice, async () => null)
        )
      )
    },
    run: ({ findText }) => findText(/Try again in/)
  },
  {
    name: 'unlock-key-lost',
    vault: { password: null },
    isLocked: true,
    prepare: (device) => device.keystore.loseKeys(),
    run: ({ findText }) => findText(/no longer has/)
  },
  {
    name: 'unlock-repair-biometrics',
    isLocked: true,
    prepare: (device) => device.keystore.changeEnrolment(),
    async run({ fill, press, findText }) {
      await fill('Master password', SAMPLE_PASSWORD)
      await press('Unlock')
      await findText('Use biometrics again?')
    }
  },
  {
    name: 'unlock-recovery',
    isLocked: true,
    run: ({ press }) => press('Forgot password?')
  },
  {
    name: 'unlock-recovery-erase',
    isLocked: true,
    async run({ press }) {
      await press('Forgot password?')
      await press(/Start a new vault/)
    }
  },
  {
    name: 'unlock-newer-format',
    isLocked: true,
    async prepare({ services }) {
      await services.database.execute('PRAGMA user_version = 99')
    },
    run: ({ findText }) => findText('Update Sixfold')
  },
  {
    name: 'unlock-unreadable',
    isLocked: true,
    prepare: (device) => device.database.reopen(new Uint8Array(4096).fill(7)),
    run: ({ findText }) => findText('Your vault didn’t open')
  }
]
