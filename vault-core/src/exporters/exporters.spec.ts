import { createPrivateKey } from 'node:crypto'
import { importContent } from '../../../test/fixtures/import/fixtureEncoding'
import { TRANSFER_ITEMS } from '../../../test/fixtures/transferItems'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { formatOtpUri } from '../otp/otpUri'
import {
  getItemTitle,
  type Item,
  type NewItem,
  type OtpEntry
} from '../vault/items'
import { exportBitwardenJson } from './bitwardenJson'
import { exportMigrationUris } from './googleMigration'
import { planExport, type ExportFormat } from './planExport'
import { exportUriList } from './uriList'

function toItem({
  content,
  id = '',
  counter = 0,
  usedCodeIds = []
}: NewItem): Item {
  return { ...content, id, counter, usedCodeIds, updatedAt: 1 }
}

const ITEMS = TRANSFER_ITEMS.map(toItem)

const listEntries = (items: Item[]) =>
  items.filter((item): item is OtpEntry => item.type === 'otp')

async function importItems(text: string): Promise<Item[]> {
  return (await importContent(text)).items.map(toItem)
}

/** Replaces ids, which an import makes anew, with what they refer to. */
function describeItems(items: Item[]) {
  return items
    .map(({ id, usedCodeIds, ...item }) => ({
      ...item,
      name: getItemTitle(item),
      otpEntryId:
        'otpEntryId' in item &&
        listEntries(items).find((entry) => entry.id === item.otpEntryId)
          ?.issuer,
      codes:
        'codes' in item &&
        item.codes.map((code) => [code.value, usedCodeIds.includes(code.id)])
    }))
    .sort((first, second) => first.name.localeCompare(second.name))
}

async function exportBitwardenItem(id: string) {
  const json = await exportBitwardenJson(
    nodeCrypto,
    ITEMS.filter((item) => item.id === id)
  )
  return JSON.parse(json).items[0]
}

describe('round trips', () => {
  it('imports a URI list back unchanged', async () => {
    const entries = listEntries(ITEMS)

    const imported = listEntries(await importItems(exportUriList(entries)))

    expect(imported.map(formatOtpUri)).toEqual(entries.map(formatOtpUri))
  })

  it('imports transfer codes back unchanged', async () => {
    const entries = listEntries(planExport('googleAuthenticator', ITEMS).items)

    const imported = listEntries(
      await importItems(exportMigrationUris(nodeCrypto, entries).join('\n'))
    )

    expect(imported.map(formatOtpUri)).toEqual(entries.map(formatOtpUri))
  })

  it('imports Bitwarden JSON back with its links, tags, passkeys, backup codes and counters', async () => {
    const { items } = planExport('bitwardenJson', ITEMS)

    const imported = await importItems(
      await exportBitwardenJson(nodeCrypto, items)
    )

    expect(describeItems(imported)).toEqual(describeItems(items))
  })
})

it('puts at most ten accounts in a transfer code', () => {
  const entries = Array.from({ length: 21 }, () => listEntries(ITEMS)[1]!)

  expect(exportMigrationUris(nodeCrypto, entries)).toHaveLength(3)
})

it('writes a passkey as PKCS#8 that OpenSSL reads', async () => {
  const { keyValue } = (await exportBitwardenItem('es256')).login
    .fido2Credentials[0]

  const key = createPrivateKey({
    key: Buffer.from(keyValue, 'base64url'),
    format: 'der',
    type: 'pkcs8'
  })

  expect(ITEMS).toContainEqual(
    expect.objectContaining({ privateKey: key.export({ format: 'jwk' }).d })
  )
})

it("keeps an HOTP code out of Bitwarden's TOTP field", async () => {
  expect(await exportBitwardenItem('hotp')).toMatchObject({
    login: { totp: null },
    fields: [
      { name: 'HOTP', value: expect.stringContaining(`counter=${2 ** 40}`) }
    ]
  })
})

describe('planExport', () => {
  const NON_CODES = ['Acme', 'Acme Mail', 'es256', 'ed25519', 'note', 'codes']

  it.each<[ExportFormat, string[]]>([
    ['uriList', NON_CODES],
    ['googleAuthenticator', ['steam', 'slow', ...NON_CODES]],
    ['bitwardenJson', ['ed25519']]
  ])('names each item that %s cannot hold', (format, expectedIds) => {
    expect(
      planExport(format, ITEMS).omittedItems.map(({ item }) => item.id)
    ).toEqual(expectedIds)
  })

  it('names the notes and tags that a URI list drops', () => {
    expect(planExport('uriList', ITEMS).limitedItems).toMatchObject([
      { item: { id: 'totp' }, limitations: ['notes', 'tags'] }
    ])
  })

  it('leaves out a TOTP code that would be read back as Steam Guard', () => {
    const entry = { ...listEntries(ITEMS)[0]!, issuer: 'Steam' }

    expect(planExport('uriList', [entry]).omittedItems).toMatchObject([
      { reason: 'read_as_steam' }
    ])
  })
})
