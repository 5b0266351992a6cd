import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../dev/sample-vault/sampleItems'
import { findCodeRow } from '../support/codeRows'
import { launchFreshApp, launchUnlockedApp } from '../support/renderApp'
import { fill, press } from '../support/userActions'

const PASSPHRASE = 'walnut harbor violin moss'
const ISSUERS = ['Acme', 'Bank', 'Cloud']

async function backUpAndReinstall(): Promise<void> {
  const device = await launchUnlockedApp({
    items: ISSUERS.map((issuer) => buildOtpItem({ issuer }))
  })
  await press('Settings')
  await press('Backup')
  await press('Create a backup')
  await fill('Backup passphrase', PASSPHRASE)
  await fill('Type it again', PASSPHRASE)
  await press('Save backup')
  await screen.findByText('Backup saved and tested')
  screen.unmount()

  const reinstalledDevice = await launchFreshApp()
  reinstalledDevice.files.picker.answer(device.files.getSavedFiles()[0]!)
  await press('I already have a vault')
  await press(/^Restore a backup/)
  await press('Choose a file')
}

it('returns 3 items after a reinstall and a restore', async () => {
  await backUpAndReinstall()

  await fill('Backup passphrase', PASSPHRASE)
  await press('Open backup')
  await screen.findByText('3 items found')
  await press('Continue')
  await press(/^Face ID/, 'radio')
  await press('Continue')

  for (const issuer of ISSUERS)
    expect(await findCodeRow(issuer)).toBeOnTheScreen()
})

it('shows "Cannot decrypt backup" for a wrong passphrase', async () => {
  await backUpAndReinstall()

  await fill('Backup passphrase', 'another passphrase')
  await press('Open backup')

  expect(await screen.findByText('Cannot decrypt backup')).toBeOnTheScreen()
})
