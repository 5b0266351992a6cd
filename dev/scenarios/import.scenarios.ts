import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import { exportMigrationUris } from '@sixfold/vault-core/exporters/googleMigration'
import { buildOtpItem, SAMPLE_ITEMS } from '../sample-vault/sampleItems'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
const ISSUERS = ['Dropbox', 'Figma', 'GitLab', 'Reddit', 'Shopify']

function buildAegisEntry(
  issuer: string,
  name: string,
  type = 'totp',
  info: object = {}
) {
  const secret = issuer
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .padEnd(32, 'A')
  return { type, issuer, name, info: { secret, ...info } }
}

const DUPLICATE_ENTRIES = SAMPLE_ITEMS.slice(0, 1).flatMap(({ content }) =>
  content.type === 'otp'
    ? buildAegisEntry(content.issuer, content.label, 'totp', {
        secret: content.secret
      })
    : []
)

const AEGIS_EXPORT = JSON.stringify({
  version: 1,
  header: {},
  db: {
    version: 3,
    entries: [
      buildAegisEntry('Dropbox', 'ann@example.com'),
      buildAegisEntry('Figma', 'ann@example.com'),
      buildAegisEntry('Twitch', 'ann_plays', 'totp', { period: 10 }),
      ...DUPLICATE_ENTRIES,
      buildAegisEntry('Mail', 'ann', 'mOTP')
    ]
  }
})

const LASTPASS_EXPORT = `url,username,password,totp,extra,name,grouping,fav
https://gitlab.com,ann-codes,vq8-Lm2-xTp,${SECRET},,GitLab,Work,0
https://spotify.com,ann@example.com,k4N-w9r-Bze,,,Spotify,,0
http://sn,,,,Behind the router,Wi-Fi,,0
http://sn,,,,NoteType:Credit Card,Visa,,0`

const ENCRYPTED_EXPORT = JSON.stringify({
  schemaVersion: 4,
  servicesEncrypted: `${'A'.repeat(32)}:AAAA:${'A'.repeat(16)}`
})

async function openImport({ press }: ScenarioSteps) {
  await press('Settings')
  await press('Import')
}

async function importFile(steps: ScenarioSteps, name: string, text: string) {
  await openImport(steps)
  steps.device.files.picker.answer({ name, bytes: encodeUtf8(text) })
  await steps.press('Choose a file')
}

async function openPreview(steps: ScenarioSteps) {
  await importFile(steps, 'aegis-export.json', AEGIS_EXPORT)
  await steps.findText('Review import')
}

async function openScanner(steps: ScenarioSteps) {
  await openImport(steps)
  await steps.press('Scan transfer codes')
}

function createTransferCodes({ device }: ScenarioSteps): string[] {
  const entries = Array.from({ length: 21 }, (_, index) => ({
    ...buildOtpItem({
      issuer: ISSUERS[index % ISSUERS.length],
      label: `ann.${index + 1}@example.com`
    }).content,
    id: '',
    updatedAt: 0,
    counter: 0,
    usedCodeIds: []
  }))
  return exportMigrationUris(device.services.crypto, entries)
}

async function scanFirstCode(steps: ScenarioSteps): Promise<string[]> {
  const uris = createTransferCodes(steps)
  await openScanner(steps)
  await steps.showQrCode(uris[0]!)
  await steps.findText('1 of 3 scanned')
  return uris
}

export const scenarios: Scenario[] = [
  { name: 'import-sources', run: openImport },
  {
    name: 'import-instructions',
    async run(steps) {
      await openImport(steps)
      await steps.press('Aegis')
    }
  },
  { name: 'import-preview', run: openPreview },
  { name: 'import-preview-narrow', width: 320, run: openPreview },
  {
    name: 'import-change-source',
    async run(steps) {
      await openPreview(steps)
      await steps.press(/Change/)
    }
  },
  {
    name: 'import-preview-free',
    async run(steps) {
      await importFile(steps, 'lastpass_export.csv', LASTPASS_EXPORT)
      await steps.findText('Review import')
    }
  },
  {
    name: 'import-done',
    async run(steps) {
      await openPreview(steps)
      await steps.press(/^Import \d/)
      await steps.findText(/imported$/)
    }
  },
  {
    name: 'import-wrong-password',
    async run(steps) {
      await importFile(steps, '2fas-backup.2fas', ENCRYPTED_EXPORT)
      await steps.fill('File password', 'not this one')
      await steps.press('Open file')
      await steps.findText(/doesn’t open/)
    }
  },
  {
    name: 'import-damaged-file',
    async run(steps) {
      await importFile(steps, 'aegis-export.json', AEGIS_EXPORT.slice(0, 99))
      await steps.findText(/damaged/)
    }
  },
  { name: 'import-scan', run: openScanner },
  {
    name: 'import-scan-progress',
    async run(steps) {
      const uris = await scanFirstCode(steps)
      await steps.showQrCode(uris[2]!)
      await steps.findText('2 of 3 scanned')
    }
  },
  {
    name: 'import-scan-other-export',
    async run(steps) {
      await scanFirstCode(steps)
      await steps.showQrCode(createTransferCodes(steps)[1]!)
      await steps.findText(/different export/)
    }
  },
  {
    name: 'import-scan-incomplete',
    async run(steps) {
      await scanFirstCode(steps)
      await steps.press('Continue without the rest')
      await steps.findText('Review import')
    }
  },
  {
    name: 'import-scan-camera-denied',
    prepare: (device) => device.qrScanner.setCamera('denied'),
    run: openScanner
  }
]
