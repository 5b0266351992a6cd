import {
  purgeTrashedItems,
  trashItem
} from '@sixfold/vault-core/vault/itemOperations'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import { buildLoginItem } from '../../../../dev/sample-vault/sampleLogins'
import { buildNoteItem } from '../../../../dev/sample-vault/sampleNotes'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { reopenVault } from '../../../../test/support/testVault'
import { fill, press } from '../../../../test/support/userActions'

const ITEM_ID = 'edited-item'
const NOTE = buildNoteItem({ title: 'Acme', body: 'otter-42' })

async function openEditForm(item: NewItem, tabName: string, rowName: RegExp) {
  const device = await launchUnlockedApp({ items: [{ ...item, id: ITEM_ID }] })
  await press(tabName, 'tab')
  await press(rowName)
  await press('Edit')
  return device
}

it.each([
  {
    item: buildOtpItem({ issuer: 'Acme', secret: 'JBSWY3DPEHPK3PXP' }),
    tabName: 'Codes',
    rowName: /^Details of Acme/,
    fieldLabel: 'Notes',
    expectedFields: { secret: 'JBSWY3DPEHPK3PXP', notes: 'Typed' }
  },
  {
    item: buildLoginItem({ title: 'Acme', password: 'otter-42' }),
    tabName: 'Logins',
    rowName: /^Acme/,
    fieldLabel: 'Notes',
    expectedFields: { password: 'otter-42', notes: 'Typed' }
  },
  {
    item: NOTE,
    tabName: 'Notes',
    rowName: /^Acme/,
    fieldLabel: 'Title',
    expectedFields: { body: 'otter-42', title: 'Typed' }
  }
])(
  'saves a form of $tabName whose item was purged while it was open',
  async ({ item, tabName, rowName, fieldLabel, expectedFields }) => {
    const device = await openEditForm(item, tabName, rowName)
    await fill(fieldLabel, 'Typed')
    const otherSession = await reopenVault(device)
    await trashItem(otherSession, ITEM_ID)
    await purgeTrashedItems(otherSession, [ITEM_ID])
    await suspendApp(device, 0)

    await press('Save')

    await screen.findByRole('button', { name: 'Edit' })
    await otherSession.refresh()
    expect(otherSession.items.getItem(ITEM_ID)).toMatchObject({
      ...expectedFields,
      trashedAt: null
    })
  }
)

it('closes a form whose item has left the device', async () => {
  const device = await openEditForm(NOTE, 'Notes', /^Acme/)
  const otherSession = await reopenVault(device)
  await otherSession.commit(() => ({ removedRecordIds: [ITEM_ID] }))

  await suspendApp(device, 0)

  expect(screen.queryByLabelText('Title')).toBeNull()
})
