import { parseOtpAccount, type RawOtpAccount } from '../otp/otpAccount'
import { createLoginContent, createOtpItem } from '../vault/itemContent'
import type { Item, LoginContent, NewItem } from '../vault/items'
import { getDefaultSelection, getSelectedItems, planImport } from './planImport'

function buildCode(id: string, fields: RawOtpAccount = {}): NewItem {
  const account = parseOtpAccount({
    label: 'ann',
    secret: 'JBSWY3DPEHPK3PXP',
    ...fields
  })
  return { ...createOtpItem(account, { createdAt: 0 }), id }
}

function buildLogin(fields: Partial<LoginContent> = {}): NewItem {
  const defaults = {
    title: 'Acme',
    username: 'ann',
    password: 'hunter2',
    urls: ['https://acme.example']
  }
  return {
    content: createLoginContent({ ...defaults, createdAt: 0, ...fields })
  }
}

function toItem({ id = 'existing', content }: NewItem): Item {
  return { ...content, id, updatedAt: 0, counter: 0, usedCodeIds: [] }
}

async function listStatuses(
  newItems: NewItem[],
  existingItems: NewItem[] = []
) {
  return (await planImport(newItems, existingItems.map(toItem))).map(
    ({ status }) => status
  )
}

it('marks a code with the same secret and label as a duplicate', async () => {
  expect(
    await listStatuses(
      [buildCode('a'), buildCode('b', { label: 'bob' })],
      [buildCode('existing')]
    )
  ).toEqual(['duplicate', 'new'])
})

it('marks a repeat inside the list as a duplicate', async () => {
  expect(await listStatuses([buildCode('a'), buildCode('b')])).toEqual([
    'new',
    'duplicate'
  ])
})

it.each([
  [
    'another path on the same host',
    { title: 'Other', urls: ['ACME.example/login'] },
    'duplicate'
  ],
  ['another host', { urls: ['https://mail.acme.example'] }, 'new'],
  ['another username', { username: 'bob' }, 'new'],
  ['another password', { password: 'Hunter2' }, 'new']
])('classifies a login with %s', async (_name, fields, status) => {
  expect(await listStatuses([buildLogin(fields)], [buildLogin()])).toEqual([
    status
  ])
})

it('keeps logins of different services that have no address', async () => {
  expect(
    await listStatuses([
      buildLogin({ urls: [] }),
      buildLogin({ urls: [], title: 'Router' })
    ])
  ).toEqual(['new', 'new'])
})

it('ignores an item in "Recently deleted"', async () => {
  expect(
    await listStatuses([buildLogin()], [buildLogin({ trashedAt: 1 })])
  ).toEqual(['new'])
})

it('does not select a code with unusual settings', async () => {
  const plan = await planImport([buildCode('a', { period: 10 })], [])

  expect(plan).toMatchObject([
    { status: 'unusual', unusualSettings: ['unusual_period'] }
  ])
  expect(getDefaultSelection(plan).size).toBe(0)
})

it('names a code that has no name', async () => {
  const plan = await planImport([buildCode('a', { label: '' })], [], {
    fallbackTitle: 'Unnamed'
  })

  expect(plan[0]?.item.content).toMatchObject({ issuer: 'Unnamed' })
})

it("links a login to the vault's copy of its duplicate code", async () => {
  const plan = await planImport(
    [buildCode('a'), buildLogin({ otpEntryId: 'a' })],
    [toItem(buildCode('existing'))]
  )

  expect(getSelectedItems(plan, getDefaultSelection(plan))).toMatchObject([
    { content: { otpEntryId: 'existing' } }
  ])
})

it('unlinks a login from a code that is not selected', async () => {
  const plan = await planImport(
    [buildCode('a'), buildLogin({ otpEntryId: 'a' })],
    []
  )

  expect(getSelectedItems(plan, new Set([1]))).toMatchObject([
    { content: { otpEntryId: null } }
  ])
})

it("leaves out a free user's login and keeps its code", async () => {
  const plan = await planImport(
    [buildCode('a'), buildLogin({ otpEntryId: 'a' })],
    [],
    { excludesPremiumItems: true }
  )

  expect(getSelectedItems(plan, new Set([0, 1]))).toMatchObject([{ id: 'a' }])
})
