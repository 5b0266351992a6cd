import { AUTOFILL_SETTINGS } from '@sixfold/vault-core/autofill/suggestions'
import { screen, waitFor } from '@testing-library/react-native'
import { buildLoginItem } from '../../../../dev/sample-vault/sampleLogins'
import { buildPasskeyItem } from '../../../../dev/sample-vault/samplePasskeys'
import {
  launchApp,
  launchUnlockedApp
} from '../../../../test/support/renderApp'
import { createPremiumDevice } from '../../../../test/support/renderSheet'
import { press } from '../../../../test/support/userActions'

const LOGIN = {
  ...buildLoginItem({ urls: ['https://example.com/login'] }),
  id: 'login'
}
const NO_IDENTITIES = { passwords: [], codes: [], passkeys: [] }

it('publishes names and no secret once the user switches suggestions on', async () => {
  const device = await createPremiumDevice({ items: [LOGIN] })
  await launchApp(device)

  await press('Settings')
  await press('AutoFill and passkeys')
  await press('Suggest above the keyboard', 'switch')

  await waitFor(() =>
    expect(device.credentialProvider.getIdentities()).toEqual({
      ...NO_IDENTITIES,
      passwords: [{ itemId: 'login', domain: 'example.com', userName: 'ann' }]
    })
  )
})

it('clears what another vault published', async () => {
  const device = await createPremiumDevice({ items: [LOGIN] })
  await device.services.credentialProvider.identityStore?.replaceIdentities({
    ...NO_IDENTITIES,
    passwords: [{ itemId: 'other', domain: 'bank.example', userName: 'ann' }]
  })

  await launchApp(device)

  await waitFor(() =>
    expect(device.credentialProvider.getIdentities()).toEqual(NO_IDENTITIES)
  )
})

it('withdraws the suggestion of a deleted passkey', async () => {
  const device = await launchUnlockedApp({
    items: [buildPasskeyItem('example.com', 'ann')],
    edit: (session) =>
      session.updateDocument(AUTOFILL_SETTINGS, () => ({
        hasSuggestions: true
      }))
  })
  await press('Passkeys', 'tab')
  await press(/^example.com/)
  expect(device.credentialProvider.getIdentities().passkeys).toHaveLength(1)

  await press('Delete')
  await press('Delete')

  await waitFor(() =>
    expect(device.credentialProvider.getIdentities()).toEqual(NO_IDENTITIES)
  )
})

it('shows that Sixfold is the provider after the system setting', async () => {
  await launchUnlockedApp()
  await press('Settings')
  await press('AutoFill and passkeys')

  await press('Turn on AutoFill')

  expect(await screen.findByText('AutoFill is on')).toBeOnTheScreen()
})
