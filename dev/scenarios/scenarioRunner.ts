import { previewOptions } from '../preview/previewOptions'
import type { PreviewSession } from '../preview/previewSession'
import { seedVault } from '../sample-vault/seedVault'
import { type Scenario, SCENARIO_TIME } from './scenario'
import { createScenarioSteps } from './scenarioSteps'

const scenarioFiles = import.meta.glob<Scenario[]>('./*.scenarios.ts', {
  import: 'scenarios'
})

/** A file that fails to load does not affect the scenarios of the others. */
export async function loadScenarios() {
  const loadErrors: string[] = []
  const scenariosByFile = await Promise.all(
    Object.entries(scenarioFiles).map(([filePath, loadFile]) =>
      loadFile().catch((error: unknown) => {
        loadErrors.push(`${filePath}: ${String(error)}`)
        return []
      })
    )
  )
  return { scenarios: scenariosByFile.flat(), loadErrors }
}

export function publishScenarioList() {
  window.listScenarios = async () => {
    const { scenarios, loadErrors } = await loadScenarios()
    return {
      scenarios: scenarios.map(({ name, width, height }) => ({
        name,
        width,
        height
      })),
      loadErrors
    }
  }
}

async function runScenario(session: PreviewSession, scenario: Scenario) {
  const device = session.createDevice()
  device.clock.freeze()
  device.clock.setTime(SCENARIO_TIME)
  if (scenario.language && !previewOptions.language) {
    device.deviceInfo.setLanguageTags([scenario.language])
  }
  if (scenario.vault !== 'none') await seedVault(device, scenario.vault)
  if (scenario.isLocked) device.biometrics.setOutcome('cancelled')
  await scenario.prepare?.(device)

  session.launchApp(device)
  const steps = createScenarioSteps(session, device)
  const isUnlocking = scenario.vault !== 'none' && !scenario.isLocked
  await steps.findControl(/./, isUnlocking ? 'tab' : 'button')
  await scenario.run?.(steps)
}

export async function playScenario(session: PreviewSession, name: string) {
  try {
    const { scenarios } = await loadScenarios()
    const scenario = scenarios.find((candidate) => candidate.name === name)
    if (!scenario) throw new Error(`No scenario is named ${name}`)
    await runScenario(session, scenario)
    window.scenarioResult = { error: null }
  } catch (error) {
    window.scenarioResult = { error: String(error) }
    throw error
  }
}
