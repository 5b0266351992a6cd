import { buildTestOtpItem } from '../../../test/support/testVault'
import type { OtpEntry } from '../vault/items'
import { suggestOtpEntries } from './suggestOtpEntries'

function buildEntry(issuer: string, label = 'ann'): OtpEntry {
  const { content } = buildTestOtpItem({ issuer, label })
  return {
    ...content,
    id: `${issuer}:${label}`,
    updatedAt: 0,
    counter: 0,
    usedCodeIds: []
  }
}

describe('suggestOtpEntries', () => {
  it.each([
    ['GitHub', 'github recovery'],
    ['GitHub', 'https://github.com/login'],
    ['Société Générale', 'societegenerale.fr']
  ])('suggests %s for the hint %s', (issuer, hint) => {
    const entry = buildEntry(issuer)

    expect(suggestOtpEntries([buildEntry('Acme'), entry], [hint])).toEqual([
      entry
    ])
  })

  it('ignores a name that is only part of a word', () => {
    expect(suggestOtpEntries([buildEntry('Box')], ['Dropbox'])).toEqual([])
  })

  it('lists the entry of the same username first', () => {
    const entries = [buildEntry('Acme', 'ann'), buildEntry('Acme', 'bob')]

    expect(suggestOtpEntries(entries, ['Acme'], 'Bob')[0]?.label).toBe('bob')
  })
})
