import { buildOtpItem } from '../sample-vault/sampleItems'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const SECRET = 'JBSWY3DPEHPK3PXP'
const DROPBOX_URI = `otpauth://totp/Dropbox:ann@example.com?secret=${SECRET}`

function createScanSteps(text: string, expectedText: string | RegExp) {
  return async ({ press, showQrCode, findText }: ScenarioSteps) => {
    await press('Add an account')
    await showQrCode(text)
    await findText(expectedText)
  }
}

async function openManualForm({ press }: ScenarioSteps) {
  await press('Add an account')
  await press('Enter a key')
}

export const scenarios: Scenario[] = [
  { name: 'add-scanner', run: ({ press }) => press('Add an account') },
  {
    name: 'add-scanner-narrow',
    width: 320,
    height: 640,
    run: ({ press }) => press('Add an account')
  },
  {
    name: 'add-scanner-invalid',
    run: createScanSteps('https://example.com', 'Nothing was added')
  },
  { name: 'add-done', run: createScanSteps(DROPBOX_URI, 'Account added') },
  {
    name: 'add-duplicate',
    vault: {
      items: [
        buildOtpItem({
          issuer: 'Dropbox',
          label: 'ann@example.com',
          secret: SECRET
        })
      ]
    },
    run: createScanSteps(DROPBOX_URI, 'Already in your vault')
  },
  {
    name: 'add-unusual',
    run: createScanSteps(
      `${DROPBOX_URI}&digits=10&period=300`,
      'Unusual settings'
    )
  },
  {
    name: 'add-unnamed',
    run: createScanSteps(`otpauth://totp/?secret=${SECRET}`, /has no name/)
  },
  {
    name: 'add-link',
    async run({ device, findText }) {
      device.links.sendUrl(DROPBOX_URI)
      await findText(/Check that this is/)
    }
  },
  {
    name: 'add-camera-denied',
    prepare: ({ qrScanner }) => qrScanner.setCamera('denied'),
    async run({ press, findText }) {
      await press('Add an account')
      await findText('Camera access is off')
    }
  },
  { name: 'add-manual', run: openManualForm },
  {
    name: 'add-manual-error',
    async run(steps) {
      await openManualForm(steps)
      await steps.fill('Service', 'GitHub')
      await steps.fill('Account', 'ann-codes')
      await steps.fill('Setup key', 'ABC!')
      await steps.press('Advanced')
      await steps.press('Save')
      await steps.findText(/Base32/)
    }
  },
  {
    name: 'add-disk-full',
    async run(steps) {
      steps.device.database.fillDisk()
      await createScanSteps(DROPBOX_URI, /storage is full/)(steps)
    }
  }
]
