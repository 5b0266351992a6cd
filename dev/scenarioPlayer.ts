import type { BrowserContextOptions, Page } from '@playwright/test'
import type { ScenarioSummary } from './scenarios/scenario'

export const THEMES = ['dark', 'light'] as const
export type Theme = (typeof THEMES)[number]

const PHONE_SIZE = { width: 390, height: 844 }

export const SCENARIO_CONTEXT_OPTIONS = {
  locale: 'en-US',
  timezoneId: 'UTC',
  reducedMotion: 'reduce'
} satisfies BrowserContextOptions

interface PlayerOptions {
  /** Replaces the size of every scenario. */
  width?: number
  height?: number
  fontScale?: number
  /** A BCP 47 tag. The app switches to it after the steps. */
  language?: string
}

/** Loads the preview once in `page`, and plays any number of scenarios in it. */
export async function openScenarioPlayer(
  page: Page,
  previewUrl: string,
  { width, height, fontScale = 1, language }: PlayerOptions = {}
) {
  const errors = new Set<string>()
  page.on('pageerror', (error) => errors.add(String(error)))
  page.on('console', (message) => {
    if (message.type() === 'error') errors.add(message.text())
  })
  await page.goto(
    new URL(`phone.html?scenario=&fontScale=${fontScale}`, previewUrl).href
  )
  await page.waitForFunction(() => window.scenarioApi !== undefined)

  const waitUntilIdle = () =>
    page.evaluate(() => window.scenarioApi!.waitUntilIdle())

  return {
    scenarios: await page.evaluate(() => window.scenarioApi!.listScenarios()),

    /** Plays `scenario` once, and inspects its final state in each theme. Returns the failed step and the console errors. */
    async playScenario(
      scenario: ScenarioSummary,
      themes: readonly Theme[],
      inspect: (theme: Theme) => Promise<void>
    ): Promise<string[]> {
      await page.setViewportSize({
        width: width ?? scenario.width ?? PHONE_SIZE.width,
        height: height ?? scenario.height ?? PHONE_SIZE.height
      })
      await page.emulateMedia({ colorScheme: themes[0] })
      await page
        .evaluate(
          (name) => window.scenarioApi!.playScenario(name),
          scenario.name
        )
        .catch((error: unknown) => errors.add(String(error)))
      if (language) {
        await waitUntilIdle()
        await page.evaluate(
          (tag) => window.scenarioApi!.setLanguage(tag),
          language
        )
      }
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme })
        await waitUntilIdle()
        await inspect(theme)
      }
      const { expectedError } = scenario
      const scenarioErrors = [...errors].filter(
        (error) => !expectedError || !error.includes(expectedError)
      )
      errors.clear()
      return scenarioErrors
    }
  }
}
