import { addItem } from '@sixfold/vault-core/vault/itemOperations'
import { screen } from '@testing-library/react-native'
import { seedPremium } from '../../dev/sample-vault/seedPremium'
import { SAMPLE_DECOY_PASSWORD } from '../../dev/sample-vault/seedProtections'
import { SAMPLE_PASSWORD } from '../../dev/sample-vault/seedVault'
import { openVault } from '../duress/decoyVault'
import { setDecoyPassword, unlockApp } from '../duress/screenSteps'
import { createDeviceWithVault, launchApp } from '../support/renderApp'
import { buildTestOtpItem } from '../support/testVault'
import { press } from '../support/userActions'

/** Sets a decoy through the screens, gives it one item, and leaves the app on the lock screen. */
async function launchWithDecoy() {
  const device = await createDeviceWithVault({
    password: SAMPLE_PASSWORD,
    items: [buildTestOtpItem({ issuer: 'Real Bank' })]
  })
  await seedPremium(device)
  await launchApp(device)
  await setDecoyPassword(SAMPLE_DECOY_PASSWORD)
  await press('Lock and open the decoy')
  await screen.findByText('Sixfold is locked')
  await addItem(
    await openVault(device, SAMPLE_DECOY_PASSWORD),
    buildTestOtpItem({ issuer: 'Book Club' })
  )
}

it('shows only the decoy’s items after an unlock with the decoy password', async () => {
  await launchWithDecoy()

  await unlockApp(SAMPLE_DECOY_PASSWORD)

  expect(await screen.findByText('Book Club')).toBeOnTheScreen()
  expect(screen.queryByText('Real Bank')).toBeNull()
})

it('shows only the real items after an unlock with the master password', async () => {
  await launchWithDecoy()

  await unlockApp(SAMPLE_PASSWORD)

  expect(await screen.findByText('Real Bank')).toBeOnTheScreen()
  expect(screen.queryByText('Book Club')).toBeNull()
})
