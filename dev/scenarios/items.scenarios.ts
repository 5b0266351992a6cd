import {
  createLoginContent,
  createNoteContent
} from '@sixfold/vault-core/vault/itemContent'
import { editOtpEntry } from '@sixfold/vault-core/vault/otpOperations'
import { buildOtpItem } from '../sample-vault/sampleItems'
import type { VaultSeed } from '../sample-vault/seedVault'
import { type Scenario, SCENARIO_TIME } from './scenario'
import type { ScenarioSteps } from './scenarioSteps'

const DAY_MS = 86_400_000

const EDITED_VAULT: VaultSeed = {
  items: [buildOtpItem({ issuer: 'GitHub', label: 'ann' })],
  async edit(session, [id]) {
    await editOtpEntry(session, id!, { label: 'ann-codes', tags: ['Work'] })
    await editOtpEntry(session, id!, { pinned: true })
    await editOtpEntry(session, id!, { secret: 'KRUGS4ZANFZSAYJA' })
  }
}

function getTrashFields(dayCount: number) {
  const trashedAt = SCENARIO_TIME - dayCount * DAY_MS
  return { createdAt: trashedAt, trashedAt }
}

const TRASHED_VAULT: VaultSeed = {
  items: [
    buildOtpItem({
      issuer: 'Reddit',
      label: 'ann_reads',
      ...getTrashFields(0)
    }),
    {
      content: createLoginContent({
        title: 'Netflix',
        username: 'family@example.com',
        ...getTrashFields(9)
      })
    },
    {
      content: createNoteContent({ title: 'Old router', ...getTrashFields(27) })
    }
  ]
}

async function openHistory({ press }: ScenarioSteps) {
  await press('Details of GitHub')
  await press('History')
}

async function openRecentlyDeleted({ press }: ScenarioSteps) {
  await press('Settings')
  await press(/^Recently deleted/)
}

export const scenarios: Scenario[] = [
  { name: 'items-history', vault: EDITED_VAULT, run: openHistory },
  {
    name: 'items-history-version',
    vault: EDITED_VAULT,
    async run(steps) {
      await openHistory(steps)
      await steps.press(/Changed: Account/)
    }
  },
  {
    name: 'items-delete',
    async run({ press }) {
      await press('Details of GitHub')
      await press('Delete')
    }
  },
  { name: 'items-deleted', vault: TRASHED_VAULT, run: openRecentlyDeleted },
  { name: 'items-deleted-empty', run: openRecentlyDeleted },
  {
    name: 'items-deleted-actions',
    vault: TRASHED_VAULT,
    async run(steps) {
      await openRecentlyDeleted(steps)
      await steps.press(/^Reddit/)
    }
  },
  {
    name: 'items-deleted-erase',
    vault: TRASHED_VAULT,
    async run(steps) {
      await openRecentlyDeleted(steps)
      await steps.press('Erase all')
    }
  }
]
