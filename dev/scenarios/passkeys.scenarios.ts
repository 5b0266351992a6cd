import { SAMPLE_PASSKEYS } from '../sample-vault/samplePasskeys'
import { seedPremium } from '../sample-vault/seedPremium'
import {
  buildAssertionRequest,
  buildRegistrationRequest,
  LINKED_APP,
  UNLINKED_APP
} from '../stand-ins/sampleSite'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'
import { createSheetScenario, PASSKEY_VAULT } from './sheetScenario'

async function openDetail({ press, findText }: ScenarioSteps) {
  await press('Passkeys', 'tab')
  await press(/^github.com/)
  await findText('Created')
}

export const scenarios: Scenario[] = [
  {
    name: 'passkeys-list',
    vault: PASSKEY_VAULT,
    prepare: seedPremium,
    async run({ press, findText }) {
      await press('Passkeys', 'tab')
      await findText('shopify.com')
    }
  },
  {
    name: 'passkeys-empty',
    prepare: seedPremium,
    async run({ press, findText }) {
      await press('Passkeys', 'tab')
      await findText('Set up AutoFill')
    }
  },
  {
    name: 'passkeys-old-android',
    vault: PASSKEY_VAULT,
    async prepare(device) {
      await seedPremium(device)
      device.credentialProvider.setStatus('passkeys', 'unsupported')
    },
    async run({ press, findText }) {
      await press('Passkeys', 'tab')
      await findText(/Passkeys need Android 14/)
    }
  },
  { name: 'passkeys-detail', vault: PASSKEY_VAULT, run: openDetail },
  {
    name: 'passkeys-delete',
    vault: PASSKEY_VAULT,
    async run(steps) {
      await openDetail(steps)
      await steps.press('Delete')
      await steps.findText('Delete github.com?')
    }
  },
  createSheetScenario(buildRegistrationRequest({ rpId: 'paypal.com' }), {
    name: 'passkeys-create',
    run: ({ findText }) => findText('Create a passkey?')
  }),
  createSheetScenario(
    buildRegistrationRequest({
      rpId: 'github.com',
      credentialIds: SAMPLE_PASSKEYS.map(({ content }) => content.credentialId)
    }),
    {
      name: 'passkeys-excluded',
      run: ({ findText }) => findText('You already have this passkey')
    }
  ),
  createSheetScenario(
    buildRegistrationRequest({ rpId: 'example.com', algorithms: [-257] }),
    {
      name: 'passkeys-unsupported',
      run: ({ findText }) => findText('Sixfold can’t create this passkey')
    }
  ),
  createSheetScenario(
    { ...buildAssertionRequest({ rpId: 'google.com' }), sites: ['google.com'] },
    {
      name: 'passkeys-sign-in',
      run: ({ findText }) => findText('Sign in with a passkey')
    }
  ),
  createSheetScenario(buildAssertionRequest({ rpId: 'example.com' }), {
    name: 'passkeys-not-found',
    run: ({ findText }) => findText('No passkey for this sign-in')
  }),
  createSheetScenario(
    buildAssertionRequest({ rpId: 'github.com', app: UNLINKED_APP }),
    {
      name: 'passkeys-untrusted-app',
      run: ({ findText }) => findText('This app can’t use that passkey')
    }
  ),
  createSheetScenario(
    buildAssertionRequest({ rpId: 'example.com', app: LINKED_APP }),
    {
      name: 'passkeys-offline',
      prepare: (device) => device.network.setAirplaneMode(true),
      run: ({ findText }) => findText('Can’t check this app')
    }
  )
]
