import type { SheetRequestInput } from '@sixfold/vault-core/autofill/sheetRequest'
import { seedLapsedPremium, seedPremium } from '../sample-vault/seedPremium'
import {
  BROWSER,
  buildField,
  buildFormRequest,
  LINKED_APP,
  UNLINKED_APP
} from '../stand-ins/sampleSite'
import { STALLED_SITE_URL } from '../stand-ins/sheetStandIns'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'
import { createSheetScenario, PASSKEY_VAULT } from './sheetScenario'

const buildPasswordRequest = (...sites: string[]): SheetRequestInput => ({
  kind: 'password',
  sites
})
const buildSaveRequest = (url: string, password: string) =>
  buildFormRequest({
    url,
    submitted: { username: 'ann@example.com', password }
  })

const GITHUB = buildPasswordRequest('https://github.com/login')
const LOOK_ALIKE = buildPasswordRequest('https://paypal.com.account-check.test')
const NEW_SITE = buildPasswordRequest('https://www.notion.so/signup')
const EMPTY_VAULT = { items: [], password: null }

async function openSettings({ press, findText }: ScenarioSteps) {
  await press('Settings')
  await press('AutoFill and passkeys')
  await findText('In your phone’s settings')
}

async function prepareAndroid(device: SimulatedDevice) {
  await seedPremium(device)
  device.services.deviceInfo = {
    ...device.services.deviceInfo,
    platform: 'android'
  }
  device.credentialProvider.service.identityStore = null
  device.credentialProvider.setStatus('passwords', 'enabled')
}

export const scenarios: Scenario[] = [
  createSheetScenario(GITHUB, {
    name: 'autofill-locked',
    vault: {},
    isLocked: true,
    run: ({ findText }) => findText('github.com')
  }),
  createSheetScenario(GITHUB, {
    name: 'autofill-matches',
    run: ({ findText }) => findText('Matches')
  }),
  createSheetScenario(LOOK_ALIKE, {
    name: 'autofill-narrow',
    width: 320,
    height: 568,
    run: ({ findText }) => findText('Cloudflare')
  }),
  createSheetScenario(GITHUB, {
    name: 'autofill-search-empty',
    async run({ fill, findText }) {
      await fill('Search your logins', 'bank')
      await findText('Nothing found')
    }
  }),
  createSheetScenario(GITHUB, {
    name: 'autofill-linked-code',
    async run({ press, findText }) {
      await press(/^GitHub/)
      await findText('Take your code along')
    }
  }),
  createSheetScenario(LOOK_ALIKE, {
    name: 'autofill-mismatch',
    async run({ press, findText }) {
      await press(/^PayPal/)
      await findText('Fill anyway')
    }
  }),
  createSheetScenario(buildFormRequest({ app: UNLINKED_APP, url: null }), {
    name: 'autofill-mismatch-app',
    async run({ press, findText }) {
      await press(/^Netflix/)
      await findText('Always use it in this app')
    }
  }),
  createSheetScenario(buildFormRequest({ app: LINKED_APP, url: null }), {
    name: 'autofill-linked-app',
    run: ({ findText }) => findText('Choose a login')
  }),
  createSheetScenario(
    buildFormRequest({ app: UNLINKED_APP, url: 'https://paypal.com' }),
    {
      name: 'autofill-unverified-app',
      run: ({ findText }) => findText('Choose a login')
    }
  ),
  createSheetScenario(buildPasswordRequest('http://github.com'), {
    name: 'autofill-insecure-page',
    run: ({ findText }) => findText('Choose a login')
  }),
  createSheetScenario(buildPasswordRequest(), {
    name: 'autofill-empty',
    vault: EMPTY_VAULT,
    run: ({ findText }) => findText('Choose a login')
  }),
  createSheetScenario(
    { kind: 'code', sites: ['github.com'] },
    { name: 'autofill-codes', run: ({ findText }) => findText('Other codes') }
  ),
  createSheetScenario(NEW_SITE, {
    name: 'autofill-new-login-error',
    async run({ press, fill, findText }) {
      await press('New login')
      await fill('Username', 'ann@example.com')
      await press('Save and fill')
      await findText('Enter a password.')
    }
  }),
  createSheetScenario(NEW_SITE, {
    name: 'autofill-discard',
    async run({ press, fill, findText }) {
      await press('New login')
      await fill('Username', 'ann@example.com')
      await press('Back')
      await findText('Discard this login?')
    }
  }),
  createSheetScenario(NEW_SITE, {
    name: 'autofill-generator',
    async run({ press, findText }) {
      await press('New login')
      await press('Generate a password')
      await findText('Very strong')
    }
  }),
  createSheetScenario(buildSaveRequest('https://notion.so', 'tulip-river-9'), {
    name: 'autofill-save',
    run: ({ findText }) => findText('Save this login?')
  }),
  createSheetScenario(buildSaveRequest('https://dropbox.com', 'tulip-river'), {
    name: 'autofill-update',
    run: ({ findText }) => findText('Update this password?')
  }),
  createSheetScenario(buildSaveRequest('https://dropbox.com', 'password123'), {
    name: 'autofill-already-saved',
    run: ({ findText }) => findText('Already saved')
  }),
  createSheetScenario(buildSaveRequest('https://notion.so', 'tulip-river-9'), {
    name: 'autofill-lapsed',
    prepare: seedLapsedPremium,
    run: ({ findText }) => findText('Premium has ended')
  }),
  createSheetScenario(GITHUB, {
    name: 'autofill-free',
    vault: EMPTY_VAULT,
    prepare: undefined,
    run: ({ findText }) => findText('This needs Premium')
  }),
  createSheetScenario(GITHUB, {
    name: 'autofill-unreadable',
    isLocked: true,
    prepare: (device) => device.database.reopen(new Uint8Array(4096).fill(7)),
    run: ({ findText }) => findText(/Open the Sixfold app to see what to do/)
  }),
  createSheetScenario(
    buildFormRequest({ app: UNLINKED_APP, url: STALLED_SITE_URL }),
    {
      name: 'autofill-checking',
      run: ({ findControl }) =>
        findControl('Checking who’s asking…', 'progressbar')
    }
  ),
  createSheetScenario(GITHUB, {
    name: 'autofill-no-vault',
    vault: 'none',
    prepare: undefined,
    run: ({ findText }) => findText('Set up Sixfold first')
  }),
  createSheetScenario(
    { kind: 'fillForm', app: BROWSER, fields: [buildField()] },
    {
      name: 'autofill-no-form',
      run: ({ findText }) => findText('No sign-in form here')
    }
  ),
  { name: 'autofill-settings-off', vault: EMPTY_VAULT, run: openSettings },
  {
    name: 'autofill-settings-on',
    vault: PASSKEY_VAULT,
    prepare: seedPremium,
    async run(steps) {
      await openSettings(steps)
      await steps.press('Turn on AutoFill')
      await steps.press('Suggest above the keyboard')
      await steps.findText('AutoFill is on')
    }
  },
  {
    name: 'autofill-settings-android',
    vault: PASSKEY_VAULT,
    prepare: prepareAndroid,
    run: openSettings
  },
  {
    name: 'autofill-settings-old-android',
    vault: PASSKEY_VAULT,
    async prepare(device) {
      await prepareAndroid(device)
      device.credentialProvider.setStatus('passkeys', 'unsupported')
    },
    run: openSettings
  }
]
