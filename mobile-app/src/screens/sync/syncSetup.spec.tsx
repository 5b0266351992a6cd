import {
  encodePairingCode,
  formatSyncKey
} from '@sixfold/vault-core/sync/syncKey'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import { act, screen, waitFor } from '@testing-library/react-native'
import {
  buildOtpItem,
  SAMPLE_ITEMS
} from '../../../../dev/sample-vault/sampleItems'
import { seedPremium } from '../../../../dev/sample-vault/seedPremium'
import {
  SAMPLE_EMAIL,
  SAMPLE_SYNC_KEY
} from '../../../../dev/sample-vault/seedSync'
import { seedVault } from '../../../../dev/sample-vault/seedVault'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import {
  createDeviceWithVault,
  launchApp,
  restartApp,
  suspendApp
} from '../../../../test/support/renderApp'
import {
  createDeviceOnServer,
  createSyncedDevice,
  findSyncStatus,
  launchAndUnlock,
  openSyncScreen
} from '../../../../test/support/syncedApp'
import { fill, press } from '../../../../test/support/userActions'

async function requestCode(buttonName = 'Turn on sync') {
  await openSyncScreen()
  await press(buttonName)
  await fill('Email address', ' Ann@Example.com ')
  await press('Email me a code')
  await screen.findByText('Check your email')
}

async function launchToCodeStep(items: NewItem[] = [buildOtpItem()]) {
  const device = await createDeviceWithVault({ items })
  await seedPremium(device)
  device.server.grantPremium(SAMPLE_EMAIL)
  await launchAndUnlock(device)
  await requestCode()
  return device
}

const enterCode = ({ server }: SimulatedDevice) =>
  fill('Six-digit code', server.getLatestCode(SAMPLE_EMAIL))

async function readShownKey(): Promise<string> {
  const { props } = await screen.findByLabelText(/^Sync key: /)
  return props.children.replace(/\s/g, '')
}

async function confirmKey(lastGroup: string) {
  await press('I’ve saved it')
  await fill('Last four characters', lastGroup)
  await press('Start syncing')
}

describe('sign-in', () => {
  it('counts down the tries after a wrong code', async () => {
    await launchToCodeStep()

    await fill('Six-digit code', '000 000')

    expect(await screen.findByText(/You have 4 tries left/)).toBeOnTheScreen()
  })

  it('asks for a new code after five wrong ones', async () => {
    await launchToCodeStep()

    for (const digit of ['1', '2', '3', '4', '5']) {
      await fill('Six-digit code', digit.repeat(6))
      await screen.findByText(/isn’t right|wrong tries/)
    }

    expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen()
  })

  it('says that a code has expired after 10 minutes', async () => {
    const device = await launchToCodeStep()
    device.clock.advance(600_000)

    await enterCode(device)

    expect(await screen.findByText(/has expired/)).toBeOnTheScreen()
  })

  it('sends a new code after a minute', async () => {
    const device = await launchToCodeStep()
    const firstCode = device.server.getLatestCode(SAMPLE_EMAIL)
    device.clock.advance(60_000)

    await screen.findByText('Send a new code', {}, { timeout: 5000 })
    await press('Send a new code')
    await screen.findByText('New code sent')

    expect(device.server.getLatestCode(SAMPLE_EMAIL)).not.toBe(firstCode)
  })

  it('returns to the sent code when the address is submitted again', async () => {
    await launchToCodeStep()

    await press('Back')
    await press('Email me a code')

    expect(await screen.findByText('Check your email')).toBeOnTheScreen()
  })

  it('returns to the code after a lock while the user reads the email', async () => {
    const device = await launchToCodeStep()
    const promptCount = device.biometrics.getPromptCount()

    await suspendApp(device, 120_000)
    await waitFor(() =>
      expect(device.biometrics.getPromptCount()).toBe(promptCount + 1)
    )

    expect(await screen.findByText('Check your email')).toBeOnTheScreen()
  })
})

describe('the first sync key', () => {
  it('does not start sync until the saved copy matches', async () => {
    const device = await launchToCodeStep()
    await enterCode(device)

    await confirmKey('UUUU')

    expect(await screen.findByText(/doesn’t match/)).toBeOnTheScreen()
    expect(device.server.getAccount(SAMPLE_EMAIL)!.vault).toBeNull()
  })

  it('sends no item text and no sync key, in any byte', async () => {
    const device = await launchToCodeStep(
      SAMPLE_ITEMS.filter(({ content }) => content.type === 'otp')
    )
    await enterCode(device)
    const syncKey = await readShownKey()
    await confirmKey(syncKey.slice(-4))
    await findSyncStatus('Up to date')

    const blob = atob(device.server.getAccount(SAMPLE_EMAIL)!.vault!.blob)
    const traffic = JSON.stringify(device.network.getSentMessages()) + blob
    const itemTexts = SAMPLE_ITEMS.flatMap(({ content }) =>
      content.type === 'otp' ? [content.issuer, content.secret] : []
    )
    // A shorter text can occur in random bytes by chance.
    const secrets = [syncKey, ...itemTexts].filter((text) => text.length > 5)
    expect(traffic).toContain('/sync/put')
    expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([])
  })
})

describe('a second phone', () => {
  it('gets premium from the account, and pairs by QR code without duplicates', async () => {
    const { server } = await createSyncedDevice({ items: [buildOtpItem()] })
    const device = await createDeviceOnServer(server)
    await seedVault(device, { items: [buildOtpItem()], password: null })
    await launchAndUnlock(device)
    await requestCode('I already sync on another device')
    await enterCode(device)

    await press('Scan the QR code')
    await act(async () =>
      device.qrScanner.showCode(
        encodePairingCode({ email: SAMPLE_EMAIL, syncKey: SAMPLE_SYNC_KEY })
      )
    )
    await screen.findByText('Duplicate')
    await press('Combine and sync')
    await findSyncStatus('Up to date')
    await restartApp(device)

    expect(await screen.findAllByText('Demo')).toHaveLength(1)
  })
})

it('replaces a vault whose key is lost with the synced one', async () => {
  const device = await createSyncedDevice({ items: [buildOtpItem()] })
  device.keystore.loseKeys()
  await launchApp(device)

  await press('See what you can do')
  await press(/^Restore from sync/)
  await fill('Email address', SAMPLE_EMAIL)
  await fill('Sync key', SAMPLE_SYNC_KEY)
  await press('Continue')
  await press(/Nothing to remember/, 'radio')
  await press('Continue')

  expect(await screen.findByText('Demo')).toBeOnTheScreen()
})

describe('a new phone', () => {
  async function submitRestoreForm(email: string, keyText: string) {
    const { server } = await createSyncedDevice({ items: [buildOtpItem()] })
    const device = await createDeviceOnServer(server)
    await launchApp(device)
    await press('I already have a vault')
    await press(/^Restore from sync/)
    await fill('Email address', email)
    await fill('Sync key', keyText)
    await press('Continue')
    return device
  }

  it('restores the vault from the email address and the sync key alone', async () => {
    await submitRestoreForm(
      SAMPLE_EMAIL,
      formatSyncKey(SAMPLE_SYNC_KEY).toLowerCase()
    )
    await press(/Nothing to remember/, 'radio')
    await press('Continue')

    expect(await screen.findByText('Demo')).toBeOnTheScreen()
  })

  it('says when no vault matches', async () => {
    await submitRestoreForm('bob@example.com', SAMPLE_SYNC_KEY)

    expect(await screen.findByText(/No vault matches/)).toBeOnTheScreen()
  })

  it('finds a typo in the key without a request', async () => {
    const device = await submitRestoreForm(
      SAMPLE_EMAIL,
      `A${SAMPLE_SYNC_KEY.slice(1)}`
    )

    expect(await screen.findByText(/typo in this key/)).toBeOnTheScreen()
    expect(device.network.getSentMessages()).toEqual([])
  })
})

it('does not set up sync when the reveal guard is cancelled', async () => {
  const device = await createDeviceWithVault({
    items: [buildOtpItem()],
    settings: { revealNeedsBiometric: true }
  })
  await seedPremium(device)
  await launchAndUnlock(device)
  await requestCode()
  device.biometrics.setOutcome('cancelled')

  await enterCode(device)

  await waitFor(() => expect(screen.queryByText('Check your email')).toBeNull())
  expect(screen.queryByLabelText(/^Sync key: /)).toBeNull()
})
