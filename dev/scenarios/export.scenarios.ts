import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

async function openExport({ press }: ScenarioSteps) {
  await press('Settings')
  await press('Export')
}

async function openWarning(steps: ScenarioSteps, formatName: RegExp) {
  await openExport(steps)
  await steps.press(formatName)
  await steps.press(/^Export \d/)
}

export const scenarios: Scenario[] = [
  {
    name: 'export-formats',
    async run(steps) {
      await openExport(steps)
      await steps.press(/Transfer QR codes/)
    }
  },
  { name: 'export-empty', vault: { items: [] }, run: openExport },
  {
    name: 'export-warning',
    run: (steps) => openWarning(steps, /Transfer QR codes/)
  },
  {
    name: 'export-qr-codes',
    async run(steps) {
      await openWarning(steps, /Transfer QR codes/)
      await steps.press('Export anyway')
      await steps.findText(/^Code 1 of/)
    }
  },
  {
    name: 'export-saved',
    async run(steps) {
      await openWarning(steps, /Bitwarden JSON/)
      await steps.press('Export anyway')
      await steps.findText(/items exported/)
    }
  }
]
