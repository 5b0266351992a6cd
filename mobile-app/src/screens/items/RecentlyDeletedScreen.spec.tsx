import { createNoteContent } from '@sixfold/vault-core/vault/itemContent'
import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import {
  launchUnlockedApp,
  TEST_TIME
} from '../../../../test/support/renderApp'
import { press } from '../../../../test/support/userActions'

const DAY_MS = 86_400_000
const TRASHED_ITEMS = [
  buildOtpItem({ trashedAt: TEST_TIME }),
  {
    content: createNoteContent({
      title: 'Router',
      createdAt: 0,
      trashedAt: TEST_TIME - 29 * DAY_MS
    })
  }
]

async function openRecentlyDeleted() {
  await press('Settings')
  await press(/Recently deleted/)
}

it('keeps an entry whose deletion is cancelled', async () => {
  await launchUnlockedApp({ items: [buildOtpItem()] })
  await press('Details of Demo')

  await press('Delete')
  await press('Cancel')
  await press('Back')

  expect(screen.getByText('All 1')).toBeOnTheScreen()
})

it('receives a deleted entry for 30 days', async () => {
  await launchUnlockedApp({ items: [buildOtpItem()] })
  await press('Details of Demo')

  await press('Delete')
  await press('Delete')
  await openRecentlyDeleted()

  expect(await screen.findByText('30 days left')).toBeOnTheScreen()
})

it('restores an entry to the list', async () => {
  await launchUnlockedApp({ items: TRASHED_ITEMS })
  await openRecentlyDeleted()

  await press(/Demo/)
  await press('Restore')
  await press('Back')
  await press('Back')

  expect(await screen.findByLabelText('Details of Demo')).toBeOnTheScreen()
})

it('erases only the chosen item', async () => {
  await launchUnlockedApp({ items: TRASHED_ITEMS })
  await openRecentlyDeleted()

  await press(/Router/)
  await press('Erase now')
  await press('Erase for good')

  expect(screen.queryByText('Router')).toBeNull()
  expect(screen.getByText('Demo')).toBeOnTheScreen()
})

it('erases all items after confirmation', async () => {
  await launchUnlockedApp({ items: TRASHED_ITEMS })
  await openRecentlyDeleted()

  await press('Erase all')
  await press('Erase for good')

  expect(screen.getByText('Nothing here')).toBeOnTheScreen()
})
