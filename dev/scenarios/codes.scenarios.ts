import {
  createLoginContent,
  createNoteContent
} from '@sixfold/vault-core/vault/itemContent'
import { buildOtpItem, SAMPLE_ITEMS } from '../sample-vault/sampleItems'
import { type Scenario, SCENARIO_TIME } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const createdAt = SCENARIO_TIME

const MIXED_ITEMS = [
  ...SAMPLE_ITEMS,
  {
    content: createLoginContent({
      createdAt,
      title: 'GitHub',
      username: 'ann-codes'
    })
  },
  {
    content: createLoginContent({
      createdAt,
      title: 'GitLab',
      username: 'ann@example.com'
    })
  },
  { content: createNoteContent({ createdAt, title: 'GitHub recovery' }) }
]

const LONG_ITEMS = [
  buildOtpItem({
    issuer: 'The International Association of Very Long Service Names',
    label: 'firstname.lastname@subsidiary.example.com',
    pinned: true,
    tags: ['A tag with a long name']
  }),
  buildOtpItem({ issuer: 'Bank', digits: 10, period: 300 }),
  buildOtpItem({ issuer: 'Hardware token', otpType: 'hotp', digits: 8 }),
  buildOtpItem({ issuer: '', label: 'ann@example.com', digits: 7 }),
  ...SAMPLE_ITEMS
]

async function openEditForm({ press }: ScenarioSteps) {
  await press('Details of Cloudflare')
  await press('Edit')
}

export const scenarios: Scenario[] = [
  { name: 'codes-list' },
  { name: 'codes-empty', vault: { items: [] } },
  {
    name: 'codes-copied',
    async run({ press, findText }) {
      await press(/^Google,/)
      await findText('Copied')
    }
  },
  { name: 'codes-expiring', prepare: ({ clock }) => clock.advance(18_000) },
  { name: 'codes-hidden', vault: { settings: { hideCodes: true } } },
  { name: 'codes-tag', run: ({ press }) => press('Finance') },
  { name: 'codes-sort', run: ({ press }) => press('Sort') },
  {
    name: 'codes-narrow',
    width: 320,
    height: 640,
    vault: { items: LONG_ITEMS }
  },
  {
    name: 'codes-search',
    vault: { items: MIXED_ITEMS },
    run: ({ fill }) => fill('Search your vault', 'git')
  },
  {
    name: 'codes-search-empty',
    run: ({ fill }) => fill('Search your vault', 'zebra')
  },
  {
    name: 'codes-damaged',
    prepare: async ({ services }) => {
      await services.database.execute(
        'UPDATE records SET envelope = zeroblob(64) WHERE id = (SELECT max(id) FROM records)'
      )
    },
    vault: {
      items: SAMPLE_ITEMS.map((item, index) => ({
        ...item,
        id: `item-${index}`
      }))
    }
  },
  { name: 'codes-detail', run: ({ press }) => press('Details of Cloudflare') },
  {
    name: 'codes-detail-revealed',
    async run({ press }) {
      await press('Details of Office VPN')
      await press('Show Setup key')
    }
  },
  {
    name: 'codes-export',
    async run({ press, findControl }) {
      await press('Details of GitHub')
      await press('Export as QR code')
      await findControl('Done')
    }
  },
  { name: 'codes-edit', run: openEditForm },
  {
    name: 'codes-edit-discard',
    async run(steps) {
      await openEditForm(steps)
      await steps.fill('Account', 'admin@example.com')
      await steps.press('Back')
    }
  }
]
