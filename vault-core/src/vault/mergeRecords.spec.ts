import fc from 'fast-check'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { createNoteContent } from './itemContent'
import { mergeRecords } from './mergeRecords'
import {
  addVersion,
  createRecord,
  getRecordItem,
  listLiveVersions,
  MAX_VERSION_COUNT,
  purgeRecord,
  type VaultRecord
} from './records'

const buildNote = (title: string) => createNoteContent({ title, createdAt: 0 })
const original = createRecord(
  nodeCrypto,
  { content: buildNote('original') },
  1000
)
const editTitle = (record: VaultRecord, title: string, now: number) =>
  addVersion(nodeCrypto, record, buildNote(title), now)
const listTitles = (record: VaultRecord) =>
  listLiveVersions(record).map(
    (version) => version.type === 'note' && version.title
  )

const deviceIndexArbitrary = fc.integer({ min: 0, max: 2 })
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'purge',
      'count',
      'useCode',
      'merge'
    ),
    deviceIndex: deviceIndexArbitrary,
    otherDeviceIndex: deviceIndexArbitrary,
    // A narrow range, so that clocks tie and go backwards.
    now: fc.integer({ min: 990, max: 1020 })
  }),
  { maxLength: 80, size: 'max' }
)

/** The copies of one record on three devices, after a random history. */
const copiesArbitrary = stepsArbitrary.map((steps) => {
  const copies: [VaultRecord, VaultRecord, VaultRecord] = [
    original,
    original,
    original
  ]
  for (const { action, deviceIndex, otherDeviceIndex, now } of steps) {
    const record = copies[deviceIndex]!
    const actions = {
      edit: () => editTitle(record, `edit at ${now}`, now),
      purge: () => purgeRecord(nodeCrypto, record),
      count: () => ({ ...record, counter: record.counter + 1 }),
      useCode: () => ({
        ...record,
        usedCodeIds: [...new Set([...record.usedCodeIds, String(now)])].sort()
      }),
      merge: () => mergeRecords(record, copies[otherDeviceIndex]!)
    }
    copies[deviceIndex] = actions[action]()
  }
  return copies
})

function expectForAllCopies(
  assertion: (copies: [VaultRecord, VaultRecord, VaultRecord]) => void
): void {
  fc.assert(fc.property(copiesArbitrary, assertion), { seed: 1, numRuns: 300 })
}

describe('mergeRecords', () => {
  it('is commutative', () => {
    expectForAllCopies(([first, second]) =>
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first))
    )
  })

  it('is associative', () => {
    expectForAllCopies(([first, second, third]) =>
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third))
      )
    )
  })

  it('is idempotent', () => {
    expectForAllCopies(([first, second]) => {
      const merged = mergeRecords(first, second)
      expect(mergeRecords(merged, second)).toBe(merged)
    })
  })

  it('brings three devices with skewed clocks to the same record', () => {
    expectForAllCopies((copies) => {
      const [first, second, third] = copies.map((copy) =>
        copies.reduce(mergeRecords, copy)
      )
      expect([second, third]).toEqual([first, first])
    })
  })

  it('shows the latest edit and keeps the losing edit in the history', () => {
    const merged = mergeRecords(
      editTitle(original, 'earlier', 2000),
      editTitle(original, 'later', 3000)
    )

    expect(listTitles(merged)).toEqual(['later', 'earlier', 'original'])
  })

  it('keeps the higher HOTP counter', () => {
    expect(
      mergeRecords({ ...original, counter: 3 }, { ...original, counter: 7 })
        .counter
    ).toBe(7)
  })

  it('keeps the used codes of both sides', () => {
    const merged = mergeRecords(
      { ...original, usedCodeIds: ['b'] },
      { ...original, usedCodeIds: ['a'] }
    )

    expect(merged.usedCodeIds).toEqual(['a', 'b'])
  })

  it('drops the content that a tombstone erases', () => {
    expect(
      listTitles(mergeRecords(original, purgeRecord(nodeCrypto, original)))
    ).toEqual([])
  })

  it('keeps an edit that was made while another device purged the item', () => {
    const merged = mergeRecords(
      purgeRecord(nodeCrypto, original),
      editTitle(original, 'edited', 0)
    )

    expect(getRecordItem(merged)).toMatchObject({ title: 'edited' })
  })
})

describe('addVersion', () => {
  it('orders an edit after the previous one when the clock has gone back', () => {
    expect(
      listTitles(mergeRecords(original, editTitle(original, 'edited', 5)))[0]
    ).toBe('edited')
  })

  it('keeps only the newest versions', () => {
    const titles = Array.from({ length: 15 }, (_, index) => String(index))
    const record = titles.reduce(
      (previous, title) => editTitle(previous, title, 0),
      original
    )

    expect(listTitles(record)).toEqual(
      titles.reverse().slice(0, MAX_VERSION_COUNT)
    )
  })
})
