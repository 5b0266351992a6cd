import { addItem } from '@sixfold/vault-core/vault/itemOperations'
import { screen } from '@testing-library/react-native'
import { buildLoginItem } from '../../../../../dev/sample-vault/sampleLogins'
import {
  enableSampleLocationLock,
  SAMPLE_DECOY_PASSWORD
} from '../../../../../dev/sample-vault/seedProtections'
import { SAMPLE_PASSWORD } from '../../../../../dev/sample-vault/seedVault'
import { SAMPLE_COORDINATES } from '../../../../../dev/stand-ins/locationStandIn'
import { addDecoy, openVault } from '../../../../../test/duress/decoyVault'
import {
  createPremiumDevice,
  openSheet
} from '../../../../../test/support/renderSheet'
import { fill, press } from '../../../../../test/support/userActions'

const LOGIN = {
  ...buildLoginItem({ title: 'Real Bank', urls: ['example.com'] }),
  id: 'login'
}
const REQUEST = { kind: 'password', sites: ['example.com'], itemId: 'login' }

it("offers only the decoy's logins after the decoy password", async () => {
  const device = await createPremiumDevice({
    items: [LOGIN],
    password: SAMPLE_PASSWORD,
    edit: (session) => addDecoy(session)
  })
  await addItem(
    await openVault(device, SAMPLE_DECOY_PASSWORD),
    buildLoginItem({ title: 'Book Club' })
  )
  openSheet(device, REQUEST)

  await fill('Master password', SAMPLE_DECOY_PASSWORD)
  await press('Unlock')

  expect(await screen.findByText('Book Club')).toBeOnTheScreen()
  expect(screen.queryByText('Real Bank')).toBeNull()
})

it('fills nothing outside a safe zone', async () => {
  const device = await createPremiumDevice({
    items: [LOGIN],
    password: SAMPLE_PASSWORD,
    edit: enableSampleLocationLock
  })
  device.location.store.setState(SAMPLE_COORDINATES.abroad)

  openSheet(device, REQUEST)

  expect(
    await screen.findByText('You’re outside your safe zones')
  ).toBeOnTheScreen()
  expect(device.credentialProvider.getReply()).toBeNull()
})
