import fc from 'fast-check'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { buildTestOtpItem } from '../../../test/support/testVault'
import { createLoginContent, createNoteContent } from './itemContent'
import { ItemIndex } from './ItemIndex'
import { getItemTitle, type NewItem } from './items'
import { createRecord, type VaultRecord } from './records'

function createIndex(newItems: NewItem[]): ItemIndex {
  const index = new ItemIndex()
  index.update(
    newItems.map((newItem) => createRecord(nodeCrypto, newItem, 0)),
    []
  )
  return index
}

describe('searchItems', () => {
  const index = createIndex([
    buildTestOtpItem(
      { issuer: 'Société Générale', label: 'ann' },
      { tags: ['Finance'] }
    ),
    buildTestOtpItem({ issuer: 'Straßenbahn Łódź', label: 'bob' }),
    {
      content: createLoginContent({
        title: 'Mail',
        username: 'ann',
        password: 'hunter2',
        urls: ['post.example'],
        createdAt: 0
      })
    },
    {
      content: createNoteContent({
        title: 'Safe',
        body: 'combination',
        createdAt: 0
      })
    }
  ])

  it.each([
    ['SOCIETE', ['Société Générale']],
    ['strassenbahn lodz', ['Straßenbahn Łódź']],
    ['máil', ['Mail']],
    ['ann', ['Société Générale', 'Mail']],
    ['  ann   gen ', ['Société Générale']],
    ['finance', ['Société Générale']],
    ['post.example', ['Mail']],
    ['.*', []]
  ])('finds "%s" in %j', (query, expectedTitles) => {
    expect(index.searchItems(query).map(getItemTitle)).toEqual(expectedTitles)
  })

  it.each(['hunter2', 'combination', 'JBSWY3DP'])(
    'does not match the secret %s',
    (query) => {
      expect(index.searchItems(query)).toEqual([])
    }
  )
})

describe('update', () => {
  const readLists = (index: ItemIndex) => [
    index.listItems('otp'),
    index.searchItems('l'),
    new Set(index.listActiveRecords()),
    new Set(index.listTrashedItems())
  ]

  it('leaves the same lists as building the index again', () => {
    const editArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      issuer: fc.constantFrom('alpha', 'Alpha', 'beta', 'Gamma', 'Éclair'),
      trashedAt: fc.option(fc.nat(), { freq: 2 })
    })
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        const index = new ItemIndex()
        const records = new Map<string, VaultRecord>()
        for (const { id, issuer, trashedAt } of edits) {
          readLists(index)
          records.set(
            id,
            createRecord(
              nodeCrypto,
              { ...buildTestOtpItem({ issuer }, { trashedAt }), id },
              0
            )
          )
          index.update([records.get(id)!], [])
        }
        const rebuilt = new ItemIndex()
        rebuilt.update([...records.values()], [])

        expect(readLists(index)).toEqual(readLists(rebuilt))
      }),
      { seed: 1 }
    )
  })
})
