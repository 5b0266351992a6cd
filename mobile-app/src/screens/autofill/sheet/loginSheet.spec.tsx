import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../../dev/sample-vault/sampleItems'
import {
  buildLoginItem,
  STRONG_PASSWORD
} from '../../../../../dev/sample-vault/sampleLogins'
import { seedLapsedPremium } from '../../../../../dev/sample-vault/seedPremium'
import { SAMPLE_PASSWORD } from '../../../../../dev/sample-vault/seedVault'
import {
  buildFormRequest,
  UNLINKED_APP
} from '../../../../../dev/stand-ins/sampleSite'
import type { SimulatedDevice } from '../../../../../dev/stand-ins/simulatedDevice'
import { createDeviceWithVault } from '../../../../../test/support/renderApp'
import {
  createPremiumDevice,
  openSheet,
  waitForReply
} from '../../../../../test/support/renderSheet'
import {
  buildTestOtpItem,
  reopenVault
} from '../../../../../test/support/testVault'
import { fill, press } from '../../../../../test/support/userActions'

const URL = 'https://example.com'
const LOGIN = { ...buildLoginItem({ urls: [URL] }), id: 'login' }
const LINKED_LOGIN = buildLoginItem({ urls: [URL], otpEntryId: 'code' })
const REQUEST = { kind: 'password', sites: [URL] }
const FILLED = { kind: 'password', username: 'ann', password: STRONG_PASSWORD }

const listStoredLogins = async (device: SimulatedDevice) =>
  (await reopenVault(device)).items.listItems('login')

describe('filling', () => {
  it('fills a match after the master password', async () => {
    const device = await createPremiumDevice({
      items: [LOGIN],
      password: SAMPLE_PASSWORD,
      hasBiometrics: false
    })
    openSheet(device, REQUEST)

    await fill('Master password', SAMPLE_PASSWORD)
    await press('Unlock')
    await press(/^Demo/)

    expect(await waitForReply(device)).toEqual(FILLED)
  })

  it('fills a tapped suggestion straight after the unlock', async () => {
    const device = await createPremiumDevice({ items: [LOGIN] })

    openSheet(device, { ...REQUEST, itemId: 'login' })

    expect(await waitForReply(device)).toEqual(FILLED)
  })

  it('does not fill a suggestion for a site that the login no longer has', async () => {
    const device = await createPremiumDevice({ items: [LOGIN] })

    openSheet(device, { ...REQUEST, sites: ['evil.test'], itemId: 'login' })

    await screen.findByText('Choose a login')
    expect(device.credentialProvider.getReply()).toBeNull()
  })

  it('warns before it fills on a look-alike site', async () => {
    const device = await createPremiumDevice({ items: [LOGIN] })
    openSheet(device, { ...REQUEST, sites: ['https://example.com.evil.test'] })

    await press(/^Demo/)

    expect(screen.getByText('Demo doesn’t match')).toBeOnTheScreen()
    expect(device.credentialProvider.getReply()).toBeNull()
  })

  it('matches an app that the user has linked to the login', async () => {
    const device = await createPremiumDevice({ items: [LOGIN] })
    const request = buildFormRequest({ app: UNLINKED_APP, url: null })
    openSheet(device, request)
    await press(/^Demo/)
    await press('Always use it in this app', 'switch')
    await press('Fill anyway')
    await waitForReply(device)

    openSheet(device, request)
    await press(/^Demo/)

    expect(await waitForReply(device)).toEqual({
      kind: 'form',
      values: [
        { index: 0, value: 'ann' },
        { index: 1, value: STRONG_PASSWORD }
      ]
    })
  })

  it('fills nothing when the reveal guard is cancelled', async () => {
    const device = await createPremiumDevice({
      items: [LOGIN],
      settings: { revealNeedsBiometric: true }
    })
    openSheet(device, REQUEST)
    await screen.findByText('Matches')
    device.biometrics.setOutcome('cancelled')

    await press(/^Demo/)

    expect(device.credentialProvider.getReply()).toBeNull()
  })

  it('copies the linked code with the fill', async () => {
    const device = await createPremiumDevice({
      items: [LINKED_LOGIN, { ...buildOtpItem(), id: 'code' }]
    })
    openSheet(device, REQUEST)

    await press(/^Demo/)
    await press('Fill and copy the code')

    expect(await waitForReply(device)).toEqual(FILLED)
    expect(device.clipboard.getText()).toMatch(/^\d{6}$/)
  })

  it('copies the next code of a linked HOTP entry', async () => {
    // The key and the code for counter 1 are those of RFC 4226.
    const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
    const entry = buildTestOtpItem({ secret, otpType: 'hotp' })
    const device = await createPremiumDevice({
      items: [LINKED_LOGIN, { ...entry, id: 'code' }]
    })
    openSheet(device, REQUEST)

    await press(/^Demo/)
    await press('Fill and copy the code')
    await waitForReply(device)

    expect(device.clipboard.getText()).toBe('287082')
  })

  it('saves the next HOTP counter before it fills the code', async () => {
    // The key and the code for counter 1 are those of RFC 4226.
    const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
    const entry = buildTestOtpItem({ secret }, { otpType: 'hotp' })
    const device = await createPremiumDevice({
      items: [LINKED_LOGIN, { ...entry, id: 'code', counter: 0 }]
    })
    openSheet(device, { kind: 'code', sites: [URL] })

    await press(/^Acme/)

    expect(await waitForReply(device)).toEqual({ kind: 'code', code: '287082' })
    expect((await reopenVault(device)).getRecord('code')?.counter).toBe(1)
  })
})

describe('saving', () => {
  const buildSaveRequest = (username: string) =>
    buildFormRequest({ url: URL, submitted: { username, password: 'changed' } })

  it('stores the generated password that it fills', async () => {
    const device = await createPremiumDevice()
    openSheet(device, REQUEST)

    await press('New login')
    await fill('Username', 'bob')
    await press('Generate a password')
    await screen.findByText('Very strong')
    await press('Use this password')
    await press('Save and fill')

    const reply = await waitForReply(device)
    const [login] = await listStoredLogins(device)
    expect(login?.password).toHaveLength(20)
    expect(reply).toEqual({
      ...FILLED,
      username: 'bob',
      password: login?.password
    })
  })

  it('saves a submitted login for its site', async () => {
    const device = await createPremiumDevice()
    openSheet(device, buildSaveRequest('bob'))

    await press('Save')

    await waitForReply(device)
    expect(await listStoredLogins(device)).toMatchObject([
      {
        title: 'example.com',
        username: 'bob',
        password: 'changed',
        urls: [URL]
      }
    ])
  })

  it('keeps the earlier password of an updated login', async () => {
    const device = await createPremiumDevice({ items: [LOGIN] })
    openSheet(device, buildSaveRequest('ann'))

    await press('Update password')

    await waitForReply(device)
    expect(await listStoredLogins(device)).toMatchObject([
      { password: 'changed', passwordHistory: [{ password: STRONG_PASSWORD }] }
    ])
  })

  it('stays open and says why when the disk is full', async () => {
    const device = await createPremiumDevice()
    openSheet(device, buildSaveRequest('bob'))
    await screen.findByText('Save this login?')
    device.database.fillDisk()

    await press('Save')

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
    expect(device.credentialProvider.getReply()).toBeNull()
  })

  it('refuses a new login after premium has lapsed', async () => {
    const device = await createDeviceWithVault({ items: [LOGIN] })
    await seedLapsedPremium(device)

    openSheet(device, buildSaveRequest('bob'))

    expect(await screen.findByText('Premium has ended')).toBeOnTheScreen()
  })
})

it('still fills after premium has lapsed', async () => {
  const device = await createDeviceWithVault({ items: [LOGIN] })
  await seedLapsedPremium(device)
  openSheet(device, REQUEST)

  await press(/^Demo/)

  expect(await waitForReply(device)).toEqual(FILLED)
})

it('cancels a malformed request without a prompt', async () => {
  const device = await createPremiumDevice()
  const promptCount = device.biometrics.getPromptCount()

  openSheet(device, { kind: 'password', sites: 7 })

  expect(await waitForReply(device)).toEqual({
    kind: 'cancel',
    reason: 'malformed'
  })
  expect(device.biometrics.getPromptCount()).toBe(promptCount)
})
