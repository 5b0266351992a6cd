import type { Scenario } from './scenario'

function createSettingsScenario(
  name: string,
  controlNames: (string | RegExp)[]
): Scenario {
  return {
    name,
    async run({ press }) {
      for (const controlName of ['Settings', ...controlNames])
        await press(controlName)
    }
  }
}

export const scenarios: Scenario[] = [
  createSettingsScenario('settings', []),
  createSettingsScenario('settings-language', [/^Language/]),
  {
    name: 'settings-appearance',
    async run({ press, scrollToText }) {
      await press('Settings')
      await scrollToText('Theme')
    }
  },
  createSettingsScenario('settings-security', [/^Security\s*Unlock/]),
  createSettingsScenario('settings-clipboard', [
    /^Security\s*Unlock/,
    /Clear clipboard/
  ]),
  createSettingsScenario('settings-password-check', [
    /^Security\s*Unlock/,
    /Unlock with Face ID/
  ]),
  createSettingsScenario('settings-master-password', [
    /^Security\s*Unlock/,
    /Master password/
  ]),
  createSettingsScenario('settings-remove-password', [
    /^Security\s*Unlock/,
    /Master password/,
    'Remove master password'
  ]),
  createSettingsScenario('settings-about', [/About Sixfold/]),
  createSettingsScenario('settings-licences', [
    /About Sixfold/,
    /Open-source licences/
  ])
]
