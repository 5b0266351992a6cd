import { defineConfig } from '@playwright/test'
import { findChromium } from './dev/findChromium'

const PORT = 5183
const baseURL = `http://127.0.0.1:${PORT}`

export default defineConfig({
  testDir: 'test/e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 900 },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure'
  },
  // A production build takes its text from the compiled catalogs alone, as a release does.
  webServer: {
    command: `lingui compile && vite build --logLevel warn && vite preview --port ${PORT}`,
    url: baseURL,
    timeout: 240_000
  }
})
