import { createBackupFile } from '@sixfold/vault-core/backup/backupFile'
import { BACKUP_STATUS } from '@sixfold/vault-core/backup/backupStatus'
import { trashItem } from '@sixfold/vault-core/vault/itemOperations'
import { createRecord } from '@sixfold/vault-core/vault/records'
import { act, screen, waitFor } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import { findCodeRow } from '../../../../test/support/codeRows'
import { nodeCrypto } from '../../../../test/support/nodeCrypto'
import {
  launchUnlockedApp,
  restartApp,
  suspendApp,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const PASSPHRASE = 'walnut harbor violin moss'
const ITEM = { ...buildOtpItem({ issuer: 'Acme' }), id: 'acme' }
const AUTO_LOCK_MS = 60_000
const WEEK_MS = 7 * 24 * 60 * 60 * 1000

function launchWithoutBackup(): Promise<SimulatedDevice> {
  return launchUnlockedApp({
    items: [ITEM],
    edit: (session) =>
      session.updateDocument(BACKUP_STATUS, () => BACKUP_STATUS.defaultValue)
  })
}

async function submitBackupForm(): Promise<void> {
  await press(/No backup yet/)
  await press('Create a backup')
  await fill('Backup passphrase', PASSPHRASE)
  await fill('Type it again', PASSPHRASE)
  await press('Save backup')
}

async function isReminderShownAfterRestart(
  device: SimulatedDevice
): Promise<boolean> {
  await restartApp(device)
  await waitUntilUnlocked()
  return screen.queryByText('Back up') !== null
}

async function openBackup(
  device: SimulatedDevice,
  rowName: string,
  buttonName: string
): Promise<void> {
  const backup = { createdAt: 0, records: [createRecord(nodeCrypto, ITEM, 1)] }
  const { bytes } = await createBackupFile(nodeCrypto, backup, PASSPHRASE)
  device.files.picker.answer({ name: 'vault.sixfold', bytes })
  await press('Settings')
  await press(rowName)
  await press(buttonName)
  await fill('Backup passphrase', PASSPHRASE)
  await press('Open backup')
}

describe('creating a backup', () => {
  it('shows its date afterwards', async () => {
    await launchWithoutBackup()

    await submitBackupForm()
    await press('Done')

    expect(await screen.findByText(/January 1\d, 2027/)).toBeOnTheScreen()
  })

  it('ends the reminder', async () => {
    const device = await launchWithoutBackup()

    await submitBackupForm()
    await screen.findByText('Backup saved and tested')

    expect(await isReminderShownAfterRestart(device)).toBe(false)
  })

  it('ends the reminder when the vault locks during the save dialog', async () => {
    const device = await launchWithoutBackup()
    let closeDialog: ((outcome: 'success') => void) | undefined
    jest.spyOn(device.files.service, 'saveFile').mockImplementation(
      () =>
        new Promise((resolve) => {
          closeDialog = resolve
        })
    )
    await submitBackupForm()
    await waitFor(() => expect(closeDialog).toBeDefined())

    await suspendApp(device, AUTO_LOCK_MS)
    await act(async () => closeDialog!('success'))
    await waitUntilUnlocked()

    expect(await isReminderShownAfterRestart(device)).toBe(false)
  })

  it('saves nothing when the identity check is cancelled', async () => {
    const device = await launchWithoutBackup()
    device.biometrics.setOutcome('cancelled')

    await submitBackupForm()
    await screen.findByRole('button', { name: 'Save backup', busy: false })

    expect(device.files.getSavedFiles()).toEqual([])
  })

  it('reports a full disk', async () => {
    const device = await launchWithoutBackup()
    device.files.setSaveOutcome('diskFull')

    await submitBackupForm()

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
  })

  it('keeps the reminder when the save dialog is cancelled', async () => {
    const device = await launchWithoutBackup()
    device.files.setSaveOutcome('cancelled')

    await submitBackupForm()
    await screen.findByRole('button', { name: 'Save backup', busy: false })

    expect(await isReminderShownAfterRestart(device)).toBe(true)
  })
})

it.each([
  [WEEK_MS - 1, false],
  [WEEK_MS, true]
])(
  '%d ms after it is dismissed, the reminder is shown: %s',
  async (durationMs, isShown) => {
    const device = await launchWithoutBackup()

    await press('Remind me in a week')
    device.clock.advance(durationMs)

    expect(await isReminderShownAfterRestart(device)).toBe(isShown)
  }
)

describe('restoring', () => {
  it('brings back a deleted item that the user selects', async () => {
    const device = await launchUnlockedApp({
      items: [ITEM],
      edit: (session) => trashItem(session, ITEM.id)
    })
    await openBackup(device, 'Backup', 'Restore a backup')

    await press(/Acme/, 'checkbox')
    await press('Restore 1 item')

    expect(await findCodeRow('Acme')).toBeOnTheScreen()
  })

  it('recognises a backup that is picked for import', async () => {
    await openBackup(await launchUnlockedApp(), 'Import', 'Choose a file')

    expect(await screen.findByText('Restore 1 item')).toBeOnTheScreen()
  })
})
