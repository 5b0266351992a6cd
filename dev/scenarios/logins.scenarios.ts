import {
  buildLoginItem,
  SAMPLE_ITEMS_WITH_LOGINS
} from '../sample-vault/sampleLogins'
import { seedLapsedPremium, seedPremium } from '../sample-vault/seedPremium'
import { CHECKED_VAULT } from './loginVaults'
import type { Scenario } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const premiumVault = { vault: CHECKED_VAULT, prepare: seedPremium }

async function openLogin({ press }: ScenarioSteps, title: string) {
  await press(/Logins/, 'tab')
  await press(new RegExp(`^${title}`), 'button')
}

async function openNewLoginForm({ press }: ScenarioSteps) {
  await press(/Logins/, 'tab')
  await press('Add login')
}

export const scenarios: Scenario[] = [
  {
    name: 'logins-list',
    ...premiumVault,
    run: ({ press }) => press(/Logins/, 'tab')
  },
  {
    name: 'logins-list-narrow',
    vault: CHECKED_VAULT,
    prepare: seedLapsedPremium,
    width: 320,
    height: 640,
    run: ({ press }) => press(/Logins/, 'tab')
  },
  {
    name: 'logins-at-risk',
    ...premiumVault,
    async run({ press }) {
      await press(/Logins/, 'tab')
      await press(/^At risk/)
    }
  },
  {
    name: 'logins-no-match',
    vault: { items: [buildLoginItem()] },
    prepare: seedPremium,
    async run({ press }) {
      await press(/Logins/, 'tab')
      await press('With 2FA')
    }
  },
  {
    name: 'logins-empty',
    prepare: seedPremium,
    run: ({ press }) => press(/Logins/, 'tab')
  },
  {
    name: 'logins-detail',
    ...premiumVault,
    async run(steps) {
      await openLogin(steps, 'GitHub')
      await steps.press('Show Password')
    }
  },
  {
    name: 'logins-detail-breached',
    ...premiumVault,
    run: (steps) => openLogin(steps, 'Dropbox')
  },
  {
    name: 'logins-detail-reused',
    ...premiumVault,
    run: (steps) => openLogin(steps, 'Netflix')
  },
  {
    name: 'logins-detail-long',
    vault: {
      items: [
        buildLoginItem({
          title: 'Municipal water and electricity customer portal',
          username: 'a.very.long.address.for.household.bills@mail.example.com',
          password:
            'vK7#qm2Rz!eW9tb$Lx4nTq8=xw4Hn@zR7kdVb2mgZ5pj9WcuF3nyKs6dRm3vx7Bq',
          urls: [
            'http://portal.utilities.example.com/customers/sign-in?next=%2Fbills',
            'androidapp://com.example.utilities'
          ]
        })
      ]
    },
    prepare: seedPremium,
    width: 320,
    async run(steps) {
      await openLogin(steps, 'Municipal')
      await steps.press('Show Password')
    }
  },
  {
    name: 'logins-earlier-passwords',
    ...premiumVault,
    async run(steps) {
      await openLogin(steps, 'Dropbox')
      await steps.press(/^Earlier passwords/)
      await steps.press(/^Show Used until/)
    }
  },
  { name: 'logins-new', ...premiumVault, run: openNewLoginForm },
  {
    name: 'logins-new-suggestion',
    ...premiumVault,
    async run(steps) {
      await openNewLoginForm(steps)
      await steps.fill('Name', 'Discord')
      await steps.fill('Username', 'ann')
      await steps.fill('Website', 'discord.com')
      await steps.press('Generate a password')
      await steps.findText('Very strong')
      await steps.press('Use')
      await steps.findText('New login')
      await steps.findText(/\d+ bits/)
    }
  },
  {
    name: 'logins-new-error',
    ...premiumVault,
    async run(steps) {
      await openNewLoginForm(steps)
      await steps.press('Save')
      await steps.findText('Enter a name or a website.')
    }
  },
  {
    name: 'logins-edit',
    vault: { items: SAMPLE_ITEMS_WITH_LOGINS },
    prepare: seedPremium,
    async run(steps) {
      await openLogin(steps, 'GitHub')
      await steps.press('Edit')
      await steps.findText(/\d+ bits/)
    }
  },
  {
    name: 'logins-discard',
    ...premiumVault,
    async run(steps) {
      await openNewLoginForm(steps)
      await steps.fill('Name', 'Discord')
      await steps.press('Back')
      await steps.findText('Discard your changes?')
    }
  }
]
