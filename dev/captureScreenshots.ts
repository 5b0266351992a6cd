// Usage: npm run screenshots -- [NAME_PREFIX…] [--url URL] [--output DIRECTORY] [--theme dark|light]
//          [--width PIXELS] [--language TAG] [--scale FACTOR]
import path from 'node:path'
import { parseArgs } from 'node:util'
import { type Browser, chromium, type Page } from '@playwright/test'
import { findChromium } from './findChromium'
import type { ScenarioSummary } from './scenarios/scenario'

const PHONE_SIZE = { width: 390, height: 844 }
const THEMES = ['dark', 'light'] as const
/** The first load waits for Vite to bundle the libraries. */
const LOAD_TIMEOUT_MS = 300_000
/** Lets transitions and lazily loaded icons finish. */
const SETTLE_DELAY_MS = 500

type Theme = (typeof THEMES)[number]

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    output: { type: 'string', default: 'docs/screenshots' },
    theme: { type: 'string' },
    width: { type: 'string' },
    language: { type: 'string' },
    scale: { type: 'string', default: '1.5' }
  }
})

async function startPreview() {
  if (options.url) return { url: options.url, stop: async () => {} }
  const { createServer } = await import('vite')
  const server = await createServer({
    // A free port and a separate cache leave a running preview undisturbed.
    cacheDir: path.resolve('node_modules/.vite-screenshots'),
    server: { port: 0 }
  })
  await server.listen()
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() }
}

async function openPage(browser: Browser, theme: Theme): Promise<Page> {
  const page = await browser.newPage({
    colorScheme: theme,
    deviceScaleFactor: Number(options.scale),
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce'
  })
  page.setDefaultTimeout(LOAD_TIMEOUT_MS)
  // Intercepts Vite's hot-reload socket, so that an edit cannot reload the page during a capture.
  await page.routeWebSocket(/\/\?token=/, () => {})
  return page
}

/** Loads `url` and waits until `isReady` holds in the page. Rejects as soon as a script fails to load or throws. */
async function loadPage(page: Page, url: URL, isReady: () => unknown) {
  const failure = new Promise<never>((_resolve, reject) => {
    page.on('pageerror', reject)
    page.on('response', (response) => {
      const isAppScript =
        response.request().resourceType() === 'script' &&
        !response.url().includes('.scenarios.ts')
      if (isAppScript && response.status() >= 400) {
        reject(new Error(`${response.url()} returned ${response.status()}`))
      }
    })
  })
  try {
    await Promise.race([
      failure,
      page.goto(url.href).then(() => page.waitForFunction(isReady))
    ])
  } finally {
    await page.removeAllListeners('pageerror', { behavior: 'default' })
    await page.removeAllListeners('response', { behavior: 'default' })
  }
}

async function listScenarios(browser: Browser, phoneUrl: URL) {
  const page = await openPage(browser, 'dark')
  await loadPage(page, phoneUrl, () => window.listScenarios !== undefined)
  const list = await page.evaluate(() => window.listScenarios!())
  await page.close()
  return list
}

/** Returns the errors. The picture is saved even then, to show where the scenario stopped. */
async function captureScenario(
  page: Page,
  phoneUrl: URL,
  scenario: ScenarioSummary,
  filePath: string
): Promise<string[]> {
  const url = new URL(phoneUrl)
  url.searchParams.set('scenario', scenario.name)
  if (options.language) url.searchParams.set('language', options.language)
  await page.goto('about:blank')
  await page.setViewportSize({
    width: Number(options.width ?? scenario.width ?? PHONE_SIZE.width),
    height: scenario.height ?? PHONE_SIZE.height
  })

  const errors: string[] = []
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text())
  })
  try {
    await loadPage(page, url, () => window.scenarioResult)
    page.on('pageerror', (error) => errors.push(String(error)))
    const scenarioError = await page.evaluate(
      () => window.scenarioResult?.error
    )
    if (scenarioError) errors.push(scenarioError)
    await page.waitForTimeout(SETTLE_DELAY_MS)
  } catch (error) {
    errors.push(String(error))
  }
  await page.screenshot({ path: filePath })
  await page.removeAllListeners(undefined, { behavior: 'default' })
  return errors
}

async function captureTheme(
  browser: Browser,
  phoneUrl: URL,
  scenarios: ScenarioSummary[],
  theme: Theme
) {
  const page = await openPage(browser, theme)
  for (const scenario of scenarios) {
    const filePath = path.join(options.output, `${scenario.name}-${theme}.png`)
    const errors = await captureScenario(page, phoneUrl, scenario, filePath)
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${filePath}`)
    for (const error of new Set(errors)) reportError(`  ${error}`)
  }
}

function reportError(message: string) {
  console.error(message)
  process.exitCode = 1
}

async function captureScreenshots() {
  const preview = await startPreview()
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Phones draw text without hinting or coloured subpixels.
    args: ['--disable-lcd-text', '--font-render-hinting=none']
  })
  try {
    const phoneUrl = new URL('phone.html', preview.url)
    const { scenarios, loadErrors } = await listScenarios(browser, phoneUrl)
    loadErrors.forEach((error) => reportError(error))
    const selectedScenarios = scenarios.filter(
      ({ name }) =>
        namePrefixes.length === 0 ||
        namePrefixes.some((prefix) => name.startsWith(prefix))
    )
    if (selectedScenarios.length === 0) {
      throw new Error(
        `No scenario name starts with ${namePrefixes.join(' or ')}`
      )
    }
    const themes = THEMES.filter((theme) => theme === (options.theme ?? theme))
    await Promise.all(
      themes.map((theme) =>
        captureTheme(browser, phoneUrl, selectedScenarios, theme)
      )
    )
  } finally {
    await browser.close()
    await preview.stop()
  }
}

captureScreenshots().catch((error: unknown) => reportError(String(error)))
