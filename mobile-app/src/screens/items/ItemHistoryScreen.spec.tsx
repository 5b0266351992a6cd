import { editOtpEntry } from '@sixfold/vault-core/vault/otpOperations'
import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import { launchUnlockedApp } from '../../../../test/support/renderApp'
import { press } from '../../../../test/support/userActions'

async function openHistoryAfterSecretChange() {
  await launchUnlockedApp({
    items: [buildOtpItem({ secret: 'JBSWY3DPEHPK3PXP' })],
    edit: (session, [id]) =>
      editOtpEntry(session, id!, { secret: 'KRUGS4ZANFZSAYJA' })
  })
  await press('Details of Demo')
  await press('History')
}

it('names the fields that each version changed', async () => {
  await openHistoryAfterSecretChange()

  expect(screen.getByText('Changed: Setup key')).toBeOnTheScreen()
})

it('masks the secret of an earlier version', async () => {
  await openHistoryAfterSecretChange()

  await press(/Earliest version/)

  expect(screen.getByLabelText('Show Setup key')).toBeOnTheScreen()
  expect(screen.queryByText(/JBSW/)).toBeNull()
})

it('restores an overwritten secret', async () => {
  await openHistoryAfterSecretChange()

  await press(/Earliest version/)
  await press('Restore this version')
  await press('Show Setup key')

  expect(screen.getByText('JBSW Y3DP EHPK 3PXP')).toBeOnTheScreen()
})
