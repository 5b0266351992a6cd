import { createBackupFile } from '@sixfold/vault-core/backup/backupFile'
import { BACKUP_STATUS } from '@sixfold/vault-core/backup/backupStatus'
import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import { trashItem } from '@sixfold/vault-core/vault/itemOperations'
import { createRecord } from '@sixfold/vault-core/vault/records'
import { SAMPLE_ITEMS } from '../sample-vault/sampleItems'
import type { VaultSeed } from '../sample-vault/seedVault'
import { SCENARIO_TIME, type Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const PASSPHRASE = 'walnut harbor violin moss'
const BACKUP_TIME = SCENARIO_TIME - 9 * 24 * 60 * 60 * 1000
const ITEMS = SAMPLE_ITEMS.map((item, index) => ({
  ...item,
  id: item.id ?? `item-${index}`
}))

const OUTDATED_VAULT: VaultSeed = {
  edit: (session) =>
    session.updateDocument(BACKUP_STATUS, () => ({
      lastBackupAt: BACKUP_TIME,
      reminderDismissedAt: null
    }))
}

async function openBackupScreen({ press }: ScenarioSteps) {
  await press('Settings')
  await press(/^Backup/)
}

async function fillPassphrase(steps: ScenarioSteps) {
  await openBackupScreen(steps)
  await steps.press('Create a backup')
  await steps.fill('Backup passphrase', PASSPHRASE)
  await steps.fill('Type it again', PASSPHRASE)
  await steps.findText(/ bits$/)
}

async function saveBackup(steps: ScenarioSteps) {
  await fillPassphrase(steps)
  await steps.press('Save backup')
  await steps.findText('Backup saved and tested')
}

async function openBackupFile(
  steps: ScenarioSteps,
  buttonName: string,
  passphrase: string
) {
  const { crypto } = steps.device.services
  const records = ITEMS.map((item) => createRecord(crypto, item, BACKUP_TIME))
  const { bytes } = await createBackupFile(
    crypto,
    { createdAt: BACKUP_TIME, records },
    PASSPHRASE
  )
  steps.device.files.picker.answer({
    name: 'sixfold-backup-2027-01-03-0941.sixfold',
    bytes
  })
  await steps.press(buttonName)
  await steps.fill('Backup passphrase', passphrase)
  await steps.press('Open backup')
}

async function openFirstRestore({ press }: ScenarioSteps) {
  await press('I already have a vault')
  await press(/Restore a backup/)
}

export const scenarios: Scenario[] = [
  { name: 'backup-reminder', vault: OUTDATED_VAULT },
  { name: 'backup-none', run: openBackupScreen },
  { name: 'backup-outdated', vault: OUTDATED_VAULT, run: openBackupScreen },
  { name: 'backup-passphrase', run: fillPassphrase },
  { name: 'backup-saved', run: saveBackup },
  {
    name: 'backup-current',
    async run(steps) {
      await saveBackup(steps)
      await steps.press('Done')
    }
  },
  {
    name: 'backup-restore-preview',
    vault: {
      items: ITEMS.slice(0, -2),
      edit: (session, ids) =>
        Promise.all(ids.slice(0, 2).map((id) => trashItem(session, id)))
    },
    async run(steps) {
      await openBackupScreen(steps)
      await openBackupFile(steps, 'Restore a backup', PASSPHRASE)
      await steps.findText('Review backup')
    }
  },
  {
    name: 'backup-wrong-passphrase',
    async run(steps) {
      await openBackupScreen(steps)
      await openBackupFile(steps, 'Restore a backup', 'not this one')
      await steps.findText('Cannot decrypt backup')
    }
  },
  {
    name: 'backup-foreign-file',
    async run(steps) {
      await openBackupScreen(steps)
      steps.device.files.picker.answer({
        name: 'passwords.csv',
        bytes: encodeUtf8('name,url')
      })
      await steps.press('Restore a backup')
      await steps.findText(/isn’t a Sixfold backup/)
    }
  },
  { name: 'backup-first-restore', vault: 'none', run: openFirstRestore },
  {
    name: 'backup-first-restore-opened',
    vault: 'none',
    async run(steps) {
      await openFirstRestore(steps)
      await openBackupFile(steps, 'Choose a file', PASSPHRASE)
      await steps.findText(/items found/)
    }
  }
]
