import { SAMPLE_PASSWORD } from '../sample-vault/seedVault'
import type { ScenarioSteps } from './scenarioSteps'

/** Opens the Security settings, then presses each of `controlNames`. */
export async function pressInSecuritySettings(
  { press }: ScenarioSteps,
  ...controlNames: (string | RegExp)[]
): Promise<void> {
  for (const name of ['Settings', /^Security\s*Unlock/, ...controlNames])
    await press(name)
}

export async function confirmMasterPassword({
  fill,
  press
}: ScenarioSteps): Promise<void> {
  await fill('Master password', SAMPLE_PASSWORD)
  await press('Confirm')
}
