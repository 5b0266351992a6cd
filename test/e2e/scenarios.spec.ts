import { readdirSync } from 'node:fs'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'
import {
  openScenarioPlayer,
  SCENARIO_CONTEXT_OPTIONS,
  type Theme,
  THEMES
} from '../../dev/scenarioPlayer'

const scenarioFileNames = readdirSync('dev/scenarios').filter((fileName) =>
  fileName.endsWith('.scenarios.ts')
)

async function findSeriousViolations(page: Page, theme: Theme) {
  // Legacy mode runs in the page itself, without a second page for merging the results of frames.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    // The simulated status bar belongs to the operating system.
    .exclude('.status-bar')
    .options({ resultTypes: ['violations'] })
  // The themes differ only in their colours.
  if (theme !== THEMES[0]) axe.withRules('color-contrast')
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${theme}: ${id}: ${node.html}\n${node.failureSummary}`
      )
    )
}

test.use({ contextOptions: SCENARIO_CONTEXT_OPTIONS })
test.describe.configure({ mode: 'parallel', timeout: 300_000 })

for (const fileName of scenarioFileNames) {
  test(`plays ${fileName} without errors or serious accessibility violations`, async ({
    page,
    baseURL
  }) => {
    const player = await openScenarioPlayer(page, baseURL!)
    const scenarios = player.scenarios.filter(
      (scenario) => scenario.fileName === fileName
    )
    expect(scenarios).not.toEqual([])

    for (const scenario of scenarios) {
      const violations: string[] = []
      const errors = await player.playScenario(
        scenario,
        THEMES,
        async (theme) => {
          violations.push(...(await findSeriousViolations(page, theme)))
        }
      )
      expect.soft([...errors, ...violations], scenario.name).toEqual([])
    }
  })
}
