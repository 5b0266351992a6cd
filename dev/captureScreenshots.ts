// Usage: npm run screenshots -- [NAME_PREFIX…] [--url URL] [--output DIRECTORY] [--theme dark|light]
//          [--width PIXELS] [--height PIXELS] [--language TAG] [--font-scale FACTOR] [--scale FACTOR]
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { chromium, type Page } from '@playwright/test'
import sharp from 'sharp'
import { findChromium } from './findChromium'
import {
  openScenarioPlayer,
  SCENARIO_CONTEXT_OPTIONS,
  THEMES
} from './scenarioPlayer'

/** A development server bundles the libraries during the first load. */
const LOAD_TIMEOUT_MS = 300_000
const BUILD_DIRECTORY = path.resolve('build/screenshot-preview')

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    output: { type: 'string', default: 'docs/screenshots' },
    theme: { type: 'string' },
    width: { type: 'string' },
    height: { type: 'string' },
    language: { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    scale: { type: 'string', default: '1.5' }
  }
})

async function startPreview() {
  if (options.url) return { url: options.url, stop: async () => {} }
  const vite = await import('vite')
  const build = { outDir: BUILD_DIRECTORY }
  await vite.build({ build, logLevel: 'warn' })
  const server = await vite.preview({ build, preview: { port: 0 } })
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() }
}

/** The screens have few colours, so a palette keeps the file small. */
async function saveScreenshot(page: Page, fileName: string) {
  await sharp(await page.screenshot())
    .png({ palette: true, dither: 0, effort: 4 })
    .toFile(path.join(options.output, fileName))
}

async function captureScenarios(page: Page, previewUrl: string) {
  const player = await openScenarioPlayer(page, previewUrl, {
    width: options.width ? Number(options.width) : undefined,
    height: options.height ? Number(options.height) : undefined,
    fontScale: Number(options['font-scale']),
    language: options.language
  })
  const scenarios = player.scenarios.filter(
    ({ name }) =>
      namePrefixes.length === 0 ||
      namePrefixes.some((prefix) => name.startsWith(prefix))
  )
  if (scenarios.length === 0)
    throw new Error(`No scenario name starts with ${namePrefixes.join(' or ')}`)
  const themes = THEMES.filter((theme) => theme === (options.theme ?? theme))

  await mkdir(options.output, { recursive: true })
  for (const scenario of scenarios) {
    // The picture is saved after a failed step too, to show where the scenario stopped.
    const errors = await player.playScenario(scenario, themes, (theme) =>
      saveScreenshot(page, `${scenario.name}-${theme}.png`)
    )
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scenario.name}`)
    for (const error of errors) reportError(`  ${error}`)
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
    const page = await browser.newPage({
      ...SCENARIO_CONTEXT_OPTIONS,
      deviceScaleFactor: Number(options.scale)
    })
    page.setDefaultTimeout(LOAD_TIMEOUT_MS)
    // Intercepts Vite's hot-reload socket, so that an edit cannot reload the page during a capture.
    await page.routeWebSocket(/\/\?token=/, () => {})
    await captureScenarios(page, preview.url)
  } finally {
    await browser.close()
    await preview.stop()
  }
}

captureScreenshots().catch((error: unknown) => reportError(String(error)))
