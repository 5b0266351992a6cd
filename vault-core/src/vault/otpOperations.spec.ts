import {
  buildTestOtpItem,
  createTestVault
} from '../../../test/support/testVault'
import { parseOtpAccount } from '../otp/otpAccount'
import { createLoginContent } from './itemContent'
import { addItem, addItems, trashItem } from './itemOperations'
import {
  editOtpEntry,
  findDuplicateOtpEntry,
  incrementCounter,
  sortOtpEntries
} from './otpOperations'

async function createVaultWithHotpEntry() {
  const { session } = await createTestVault()
  return {
    session,
    id: await addItem(
      session,
      buildTestOtpItem({ otpType: 'hotp', counter: 5 })
    )
  }
}

describe('incrementCounter', () => {
  it('creates no version', async () => {
    const { session, id } = await createVaultWithHotpEntry()

    await incrementCounter(session, id)

    expect(session.getRecord(id)).toMatchObject({
      counter: 6,
      versions: [expect.anything()]
    })
  })
})

describe('editOtpEntry', () => {
  it.each([{ label: 'bob' }, { secret: 'MFRGGZDFMZTWQ2LK' }])(
    'saves %j outside Recently deleted when the entry was deleted meanwhile',
    async (patch) => {
      const { session, id } = await createVaultWithHotpEntry()
      await trashItem(session, id)

      await editOtpEntry(session, id, patch)

      expect(session.items.listItems('otp')).toMatchObject([patch])
    }
  )

  it('keeps the record when the counter is raised', async () => {
    const { session, id } = await createVaultWithHotpEntry()

    await editOtpEntry(session, id, { counter: 9 })

    expect(session.items.listItems('otp')).toMatchObject([{ id, counter: 9 }])
  })

  it.each([
    ['the counter is lowered', { counter: 2 }],
    ['the secret is replaced', { secret: 'GEZDGNBVGY3TQOJQ' }]
  ])('makes a new record when %s', async (_description, patch) => {
    const { session, id } = await createVaultWithHotpEntry()

    const newId = await editOtpEntry(session, id, patch)

    expect([
      session.items.listItems('otp'),
      session.items.listTrashedItems()
    ]).toMatchObject([[{ id: newId, ...patch }], [{ id }]])
  })

  it('links a login to the new record', async () => {
    const { session, id } = await createVaultWithHotpEntry()
    await addItem(session, {
      content: createLoginContent({
        title: 'Acme',
        otpEntryId: id,
        createdAt: 0
      })
    })

    const newId = await editOtpEntry(session, id, { counter: 0 })

    expect(session.items.listItems('login')).toMatchObject([
      { otpEntryId: newId }
    ])
  })
})

describe('findDuplicateOtpEntry', () => {
  it.each([
    [
      'the same secret and label',
      { issuer: 'Other', label: 'ann', secret: 'jbsw y3dp ehpk 3pxp' },
      true
    ],
    ['another label', { label: 'bob', secret: 'JBSWY3DPEHPK3PXP' }, false],
    ['another secret', { label: 'ann', secret: 'GEZDGNBVGY3TQOJQ' }, false]
  ])(
    'compares an account with %s',
    async (_description, account, isDuplicate) => {
      const { session } = await createVaultWithHotpEntry()

      expect(
        findDuplicateOtpEntry(session, parseOtpAccount(account)) !== undefined
      ).toBe(isDuplicate)
    }
  )
})

describe('sortOtpEntries', () => {
  it.each([
    ['name', ['Pinned', 'Alpha', 'Newest', 'Used']],
    ['mostUsed', ['Pinned', 'Used', 'Alpha', 'Newest']],
    ['newest', ['Pinned', 'Newest', 'Alpha', 'Used']]
  ] as const)(
    'orders by %s after the pinned entries',
    async (order, expectedIssuers) => {
      const { session } = await createTestVault()
      const [usedId] = await addItems(session, [
        buildTestOtpItem({ issuer: 'Used' }),
        buildTestOtpItem({ issuer: 'Pinned' }, { pinned: true }),
        buildTestOtpItem({ issuer: 'Newest' }, { createdAt: 1 }),
        buildTestOtpItem({ issuer: 'Alpha' })
      ])

      const entries = sortOtpEntries(session.items.listItems('otp'), order, {
        [usedId!]: 3
      })

      expect(entries.map((entry) => entry.issuer)).toEqual(expectedIssuers)
    }
  )
})
