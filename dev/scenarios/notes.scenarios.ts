import { buildOtpItem, SAMPLE_ITEMS } from '../sample-vault/sampleItems'
import { buildBackupCodesItem, SAMPLE_NOTES } from '../sample-vault/sampleNotes'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const vault = { items: [...SAMPLE_ITEMS, ...SAMPLE_NOTES] }

const linkedVault = {
  items: [
    { ...buildOtpItem({ issuer: 'GitHub', label: 'ann-codes' }), id: 'github' },
    buildBackupCodesItem({
      title: 'GitHub recovery',
      usedCount: 2,
      otpEntryId: 'github'
    })
  ]
}

const PASTED_CODES = `Save your backup codes
1. 4821 9034  4. 7750 1268
2. 3319 6402  5. 9084 5573
3. 6147 2285  6. 2906 8841`

function openNote(title: RegExp) {
  return async ({ press, findControl }: ScenarioSteps) => {
    await press('Notes', 'tab')
    await press(title, 'button')
    await findControl('Edit')
  }
}

async function openEditor({ press }: ScenarioSteps, kind: string) {
  await press('Notes', 'tab')
  await press('Add a note')
  await press(kind, 'radio')
}

export const scenarios: Scenario[] = [
  {
    name: 'notes-empty',
    vault: { items: [] },
    run: ({ press }) => press('Notes', 'tab')
  },
  { name: 'notes-list', vault, run: ({ press }) => press('Notes', 'tab') },
  {
    name: 'notes-backup-codes',
    vault: linkedVault,
    run: openNote(/^GitHub recovery/)
  },
  {
    name: 'notes-backup-codes-low',
    vault,
    width: 320,
    run: openNote(/^Google backup/)
  },
  { name: 'notes-detail', vault, run: openNote(/^Home Wi-Fi/) },
  {
    name: 'notes-hidden',
    vault: { ...vault, settings: { revealNeedsBiometric: true } },
    run: openNote(/^GitHub recovery/)
  },
  {
    name: 'notes-edit',
    vault,
    async run(steps) {
      await openNote(/^Home Wi-Fi/)(steps)
      await steps.press('Edit')
      await steps.findText('Edit note')
    }
  },
  {
    name: 'notes-add-codes',
    vault,
    async run(steps) {
      await openEditor(steps, 'Backup codes')
      await steps.fill('Title', 'Google backup codes')
      await steps.fill('Codes', PASTED_CODES)
      await steps.findText('6 codes found')
    }
  },
  {
    name: 'notes-add-errors',
    async run(steps) {
      await openEditor(steps, 'Backup codes')
      await steps.press('Save')
      await steps.findText('Enter a title.')
    }
  },
  {
    name: 'notes-linked-on-entry',
    vault: linkedVault,
    async run(steps) {
      await openNote(/^GitHub recovery/)(steps)
      await steps.press(/^Two-factor code/, 'button')
      await steps.findText('Setup key')
    }
  },
  {
    name: 'notes-link-picker',
    async run(steps) {
      await openEditor(steps, 'Note')
      await steps.fill('Title', 'GitHub recovery')
      await steps.press('Link a 2FA account')
      await steps.findText('Suggested')
    }
  }
]
