import {
  GENERATOR_OPTIONS,
  type GeneratorOptions
} from '@sixfold/vault-core/passwords/generatorOptions'
import { buildLoginItem } from '../sample-vault/sampleLogins'
import { seedPremium } from '../sample-vault/seedPremium'
import type { Scenario } from './scenario'

function createScenario(
  name: string,
  options: Partial<GeneratorOptions>
): Scenario {
  return {
    name,
    vault: {
      items: [buildLoginItem()],
      edit: (session) =>
        session.updateDocument(GENERATOR_OPTIONS, () => options)
    },
    prepare: seedPremium,
    async run({ press, findText }) {
      await press(/Logins/, 'tab')
      await press('Password generator')
      await findText(/\d+ bits/)
    }
  }
}

export const scenarios: Scenario[] = [
  createScenario('generator-password', {}),
  createScenario('generator-passphrase', { mode: 'passphrase' }),
  createScenario('generator-digits', { length: 8, characterSets: ['digits'] }),
  { ...createScenario('generator-longest', { length: 128 }), width: 320 }
]
