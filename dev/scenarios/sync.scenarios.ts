import { runSync } from '@sixfold/vault-core/sync/runSync'
import { signOut } from '@sixfold/vault-core/sync/syncAccount'
import {
  encodePairingCode,
  formatSyncKey
} from '@sixfold/vault-core/sync/syncKey'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { addItems, editItems } from '@sixfold/vault-core/vault/itemOperations'
import { createSyncServer } from '../../mobile-app/src/stores/syncServer'
import type { StoredVault } from '../in-memory-server/serverState'
import { buildOtpItem, SAMPLE_ITEMS } from '../sample-vault/sampleItems'
import { seedLapsedPremium, seedPremium } from '../sample-vault/seedPremium'
import {
  runInVault,
  SAMPLE_EMAIL,
  SAMPLE_SYNC_KEY,
  seedSync
} from '../sample-vault/seedSync'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

type Prepare = (device: SimulatedDevice) => unknown

const getStoredVault = (device: SimulatedDevice) =>
  device.server.getAccount(SAMPLE_EMAIL)!.vault!

function changeStoredVault(
  device: SimulatedDevice,
  patch: Partial<StoredVault>
) {
  const vault = { ...getStoredVault(device), etag: 'changed', ...patch }
  device.server.setVault(SAMPLE_EMAIL, vault)
}

const seedSyncThen = (prepare: Prepare) => async (device: SimulatedDevice) => {
  await seedSync(device)
  await prepare(device)
}

const addEntry = (device: SimulatedDevice) =>
  runInVault(device, (session) => addItems(session, [buildOtpItem()]))

/** Uploads one edit of two entries, then gives this device another edit of their earlier versions. */
const seedConflicts = seedSyncThen((device) =>
  runInVault(device, async (session) => {
    const ids = session.items
      .listItems('otp')
      .slice(0, 2)
      .map(({ id }) => id)
    const records = ids.map((id) => session.getRecord(id)!)
    await editItems(session, ids, { label: 'ann@work.example' })
    await runSync(session, createSyncServer(device.services))
    await session.commit(() => ({ records }))
    device.clock.advance(1000)
    await editItems(session, ids, { label: 'ann@home.example' })
  })
)

/** The account has a vault, and this phone has its own copies of two of its entries, and two more. */
const seedSecondPhone = seedSyncThen((device) =>
  runInVault(device, async (session) => {
    await signOut(session)
    const removedRecordIds = session.listRecords().map(({ id }) => id)
    await session.commit(() => ({ removedRecordIds }))
    await addItems(session, [
      ...SAMPLE_ITEMS.slice(0, 2).map(({ content }) => ({ content })),
      buildOtpItem({ issuer: 'Reddit', secret: 'MFRGGZDFMZTWQ2LK' }),
      buildOtpItem({ issuer: 'Twitch', secret: 'NNWG23TPOBYXE43U' })
    ])
  })
)

async function openSync({ press }: ScenarioSteps) {
  await press('Settings')
  await press(/^Sync/)
}

async function requestCode(steps: ScenarioSteps) {
  await openSync(steps)
  await steps.press('Turn on sync')
  await steps.fill('Email address', SAMPLE_EMAIL)
  await steps.press('Email me a code')
}

async function signIn(steps: ScenarioSteps) {
  await requestCode(steps)
  await steps.findText('Check your email')
  const code = steps.device.server.getLatestCode(SAMPLE_EMAIL)
  await steps.fill('Six-digit code', code)
}

async function openRestore({ press }: ScenarioSteps) {
  await press('I already have a vault')
  await press(/^Restore from sync/)
}

type Step = (steps: ScenarioSteps) => Promise<unknown>

const pressControl =
  (name: string | RegExp): Step =>
  (steps) =>
    steps.press(name)
const fillField =
  (label: string, text: string): Step =>
  (steps) =>
    steps.fill(label, text)

/** Runs the steps in order, then waits for `expectedText`. */
function defineScenario(
  name: string,
  setup: Omit<Scenario, 'name' | 'run'>,
  stepList: Step[],
  expectedText: string | RegExp
): Scenario {
  return {
    name: `sync-${name}`,
    ...setup,
    async run(steps) {
      for (const step of stepList) await step(steps)
      await steps.findText(expectedText)
    }
  }
}

const defineStatus = (name: string, prepare: Prepare, title: string) =>
  defineScenario(
    `status-${name}`,
    { prepare: seedSyncThen(prepare) },
    [openSync],
    title
  )

const premium = { prepare: seedPremium }
const synced = { prepare: seedSync }
const secondPhone = { prepare: seedSecondPhone }
const newPhone = { vault: 'none' } as const

export const scenarios: Scenario[] = [
  defineScenario('introduction', {}, [openSync], 'We can’t read it'),
  defineScenario(
    'sign-in-email',
    premium,
    [openSync, pressControl('Turn on sync')],
    'Sign in with your email'
  ),
  defineScenario(
    'sign-in-offline',
    {
      prepare: (device) =>
        seedPremium(device).then(() => device.network.setAirplaneMode(true))
    },
    [requestCode],
    /You’re offline/
  ),
  defineScenario('sign-in-code', premium, [requestCode], 'Check your email'),
  defineScenario(
    'sign-in-wrong-code',
    premium,
    [requestCode, fillField('Six-digit code', '123456')],
    /4 tries left/
  ),
  defineScenario(
    'signed-in',
    premium,
    [
      signIn,
      (steps) => steps.findText('Save your sync key'),
      pressControl('Back')
    ],
    'Delete account'
  ),
  defineScenario('key-new', premium, [signIn], 'Save your sync key'),
  defineScenario(
    'key-confirm',
    premium,
    [
      signIn,
      pressControl('I’ve saved it'),
      fillField('Last four characters', 'UUUU'),
      pressControl('Start syncing')
    ],
    /That doesn’t match/
  ),
  defineScenario('key-enter', secondPhone, [signIn], 'Enter your sync key'),
  defineScenario(
    'key-scan',
    secondPhone,
    [signIn, pressControl('Scan the QR code')],
    'Scan your sync key'
  ),
  defineScenario(
    'key-scan-denied',
    {
      vault: 'none',
      prepare: ({ qrScanner }) => qrScanner.setCamera('denied')
    },
    [openRestore, pressControl('Scan the QR code')],
    'Camera access is off'
  ),
  defineScenario(
    'key-lost',
    secondPhone,
    [signIn, pressControl('I don’t have my sync key')],
    'Find your sync key'
  ),
  defineScenario(
    'pairing-review',
    secondPhone,
    [
      signIn,
      pressControl('Scan the QR code'),
      (steps) =>
        steps.showQrCode(
          encodePairingCode({ email: SAMPLE_EMAIL, syncKey: SAMPLE_SYNC_KEY })
        )
    ],
    'Reddit'
  ),
  defineScenario(
    'add-device',
    synced,
    [openSync, pressControl(/^Add a device/)],
    'On a new phone'
  ),
  defineScenario(
    'key-show',
    synced,
    [openSync, pressControl(/^Sync key/)],
    'Replace sync key'
  ),
  defineScenario(
    'key-replace',
    synced,
    [openSync, pressControl(/^Sync key/), pressControl(/^Replace sync key/)],
    'Replace your sync key?'
  ),
  defineScenario(
    'sign-out',
    synced,
    [openSync, pressControl('Sign out')],
    'Sign out?'
  ),
  defineScenario(
    'delete-account',
    synced,
    [openSync, pressControl('Delete account')],
    'Delete your account?'
  ),

  defineScenario('status-idle', synced, [openSync], 'Up to date'),
  defineScenario(
    'status-conflict',
    { prepare: seedConflicts },
    [openSync],
    'To review'
  ),
  defineStatus(
    'syncing',
    ({ server }) => server.addFault({ type: 'delay', durationMs: 9000 }),
    'Syncing…'
  ),
  defineStatus(
    'offline',
    ({ clock, network }) => {
      clock.advance(12 * 60_000)
      network.setAirplaneMode(true)
    },
    'Waiting for a connection'
  ),
  defineStatus(
    'captive-portal',
    ({ server }) => server.addFault({ type: 'captivePortal' }),
    'Waiting for the server'
  ),
  defineStatus(
    'signed-out',
    ({ server }) => server.revokeTokens(),
    'Sign in to keep syncing'
  ),
  defineStatus(
    'lapsed',
    async (device) => {
      await addEntry(device)
      await seedLapsedPremium(device)
      device.server.endPremium(SAMPLE_EMAIL)
    },
    'Uploads need Premium'
  ),
  defineStatus(
    'key-replaced',
    (device) => changeStoredVault(device, { syncToken: 'replaced' }),
    'Enter your new sync key'
  ),
  defineStatus(
    'damaged',
    (device) => changeStoredVault(device, { blob: btoa('damaged') }),
    'The synced copy is damaged'
  ),
  defineStatus(
    'newer-format',
    (device) => changeStoredVault(device, { blob: btoa('SFSY\x02') }),
    'Update Sixfold to keep syncing'
  ),
  defineStatus(
    'rolled-back',
    ({ server }) => server.setVault(SAMPLE_EMAIL, null),
    'The server had an older copy'
  ),
  defineStatus(
    'off',
    (device) =>
      runInVault(device, (session) =>
        session.updateDocument(SYNC_STATE, () => ({
          provider: 'none' as const
        }))
      ),
    'Sync is off'
  ),

  defineScenario(
    'home-notice',
    { prepare: seedConflicts },
    [],
    'Review edits from two devices'
  ),
  defineScenario(
    'home-clock-warning',
    { prepare: seedSyncThen(({ server }) => server.setClockOffset(-90_000)) },
    [],
    'This phone’s clock is ahead'
  ),

  defineScenario('restore', newPhone, [openRestore], 'Scan the QR code'),
  defineScenario(
    'restore-no-match',
    newPhone,
    [
      openRestore,
      fillField('Email address', SAMPLE_EMAIL),
      fillField('Sync key', formatSyncKey(SAMPLE_SYNC_KEY)),
      pressControl('Continue')
    ],
    /No vault matches/
  ),
  defineScenario(
    'restore-key-lost',
    newPhone,
    [openRestore, pressControl('I don’t have my sync key')],
    'If it’s gone for good'
  )
]
