import { screen } from '@testing-library/react-native'
import { buildLoginItem } from '../../../../../dev/sample-vault/sampleLogins'
import { buildPasskeyItem } from '../../../../../dev/sample-vault/samplePasskeys'
import {
  BROWSER,
  buildAssertionRequest,
  buildRegistrationRequest,
  LINKED_APP
} from '../../../../../dev/stand-ins/sampleSite'
import {
  RP_ID,
  verifyAssertion,
  verifyRegistration
} from '../../../../../test/support/relyingParty'
import { launchUnlockedApp } from '../../../../../test/support/renderApp'
import {
  createPremiumDevice,
  openSheet,
  waitForReply
} from '../../../../../test/support/renderSheet'
import { press } from '../../../../../test/support/userActions'

const PASSKEY = buildPasskeyItem(RP_ID, 'ann')
const APP_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xa1).toString('base64url')}`

it.each([
  { caller: 'iOS', app: undefined, origin: undefined },
  { caller: 'an Android browser', app: BROWSER, origin: undefined },
  { caller: 'an Android app', app: LINKED_APP, origin: APP_ORIGIN }
])('registers and signs in from $caller', async ({ app, origin }) => {
  const device = await createPremiumDevice()

  openSheet(device, buildRegistrationRequest({ rpId: RP_ID, app }))
  await press('Create passkey')
  const stored = await verifyRegistration(await waitForReply(device), origin)
  openSheet(device, buildAssertionRequest({ rpId: RP_ID, app }))
  await press('Sign in')

  expect(
    await verifyAssertion(await waitForReply(device), stored, origin)
  ).toBe(true)
})

it('asks for its own unlock while the app is unlocked', async () => {
  const device = await launchUnlockedApp({ items: [PASSKEY] })
  device.biometrics.setOutcome('cancelled')

  openSheet(device, buildAssertionRequest({ rpId: RP_ID }))

  expect(await screen.findByText('Sixfold is locked')).toBeOnTheScreen()
})

it('signs with the account that the user chose', async () => {
  const newer = buildPasskeyItem(RP_ID, 'bob', Date.UTC(2027, 0, 1))
  const device = await createPremiumDevice({ items: [PASSKEY, newer] })
  openSheet(device, buildAssertionRequest({ rpId: RP_ID }))

  await press(/^ann/, 'radio')
  await press('Sign in')

  expect(await waitForReply(device)).toMatchObject({
    credential: { response: { userHandle: PASSKEY.content.userHandle } }
  })
})

it('reports an excluded credential', async () => {
  const device = await createPremiumDevice({ items: [PASSKEY] })
  const credentialIds = [PASSKEY.content.credentialId]
  openSheet(device, buildRegistrationRequest({ rpId: RP_ID, credentialIds }))

  await press('Go back')

  expect(await waitForReply(device)).toEqual({
    kind: 'cancel',
    reason: 'excluded'
  })
})

it('offers the login to a user who has no passkey for the page', async () => {
  const device = await createPremiumDevice({
    items: [buildLoginItem({ urls: [RP_ID] })]
  })
  openSheet(device, {
    ...buildAssertionRequest({ rpId: RP_ID }),
    sites: [RP_ID]
  })

  await press(/^Demo/)

  expect(await waitForReply(device)).toMatchObject({ kind: 'password' })
})

it('signs in for an app once its site can be reached', async () => {
  const device = await createPremiumDevice({ items: [PASSKEY] })
  device.network.setAirplaneMode(true)
  openSheet(device, buildAssertionRequest({ rpId: RP_ID, app: LINKED_APP }))
  await screen.findByText('Can’t check this app')

  device.network.setAirplaneMode(false)
  await press('Try again')
  await press('Sign in')

  expect(await waitForReply(device)).toMatchObject({ kind: 'assertion' })
})
