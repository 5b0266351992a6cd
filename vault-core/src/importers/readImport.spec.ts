import { ENCRYPTED_EXPORTS } from '../../../test/fixtures/import/encryptedExports'
import {
  importContent,
  OTP_URI,
  PASSWORD,
  SECRET,
  SECRET_BYTES
} from '../../../test/fixtures/import/fixtureEncoding'
import {
  AEGIS_DATABASE,
  AUTHENTICATOR_EXPORTS,
  BITWARDEN_DOCUMENT,
  BROWSER_EXPORTS,
  PASSWORD_MANAGER_EXPORTS
} from '../../../test/fixtures/import/plainExports'

const CODE = {
  type: 'otp',
  otpType: 'totp',
  issuer: 'Acme',
  label: 'ann',
  secret: SECRET,
  algorithm: 'SHA1',
  digits: 6,
  period: 30
}
const LOGIN = {
  type: 'login',
  username: 'ann',
  password: 'hunter2',
  urls: ['https://acme.example']
}

const importBitwardenItems = (...items: unknown[]) =>
  importContent({ ...BITWARDEN_DOCUMENT, items })

describe('formats', () => {
  it.each(AUTHENTICATOR_EXPORTS)(
    'reads the code of $name',
    async ({ source, bytes }) => {
      expect(await importContent(bytes)).toMatchObject({
        source,
        items: [{ content: CODE }],
        skippedRows: [],
        isEncrypted: false
      })
    }
  )

  it.each(PASSWORD_MANAGER_EXPORTS)(
    'reads the login of $name and links its code',
    async ({ source, bytes }) => {
      const result = await importContent(bytes)

      expect(result).toMatchObject({
        source,
        items: [
          { content: CODE },
          {
            content: {
              ...LOGIN,
              title: 'Acme',
              notes: '',
              otpEntryId: result.items[0]?.id
            }
          }
        ]
      })
    }
  )

  it.each(BROWSER_EXPORTS)(
    'reads the login of $name',
    async ({ source, bytes }) => {
      expect(await importContent(bytes)).toMatchObject({
        source,
        items: [{ content: LOGIN }]
      })
    }
  )
})

describe.each(ENCRYPTED_EXPORTS)('encrypted $name', ({ source, build }) => {
  let bytes: Uint8Array
  beforeAll(async () => {
    bytes = await build()
  })

  it('opens with its password', async () => {
    const result = await importContent(bytes, { password: PASSWORD })

    expect(result).toMatchObject({ source, isEncrypted: true })
    expect(result.items[0]?.content).toMatchObject(CODE)
  })

  it('asks for a password', async () => {
    await expect(importContent(bytes)).rejects.toMatchObject({
      code: 'password_required'
    })
  })

  it('rejects a wrong password', async () => {
    await expect(
      importContent(bytes, { password: 'wrong' })
    ).rejects.toMatchObject({ code: 'wrong_password' })
  })
})

describe('fields', () => {
  it('keeps the group, note and favourite of an Aegis entry', async () => {
    const { items } = await importContent({
      version: 1,
      header: {},
      db: AEGIS_DATABASE
    })

    expect(items[0]?.content).toMatchObject({
      tags: ['Work'],
      notes: 'Desk phone',
      pinned: true
    })
  })

  it('keeps an HOTP counter', async () => {
    const { items } = await importContent(
      `otpauth://hotp/ann?secret=${SECRET}&counter=10299`
    )

    expect(items[0]?.counter).toBe(10_299)
  })

  it("keeps a maFile's revocation code and none of its other secrets", async () => {
    const { items } = await importContent({
      shared_secret: SECRET_BYTES.toString('base64'),
      account_name: 'ann',
      revocation_code: 'R12345',
      identity_secret: 'trade-secret',
      tokens: null
    })

    expect(items).toMatchObject([
      {
        content: {
          otpType: 'steam',
          secret: SECRET,
          notes: 'revocation_code: R12345'
        }
      }
    ])
  })

  it('prefers the shared secret of a WinAuth Steam entry', async () => {
    const data = encodeURIComponent(
      JSON.stringify({ shared_secret: SECRET_BYTES.toString('base64') })
    )

    const { items } = await importContent(
      `otpauth://totp/Game:ann?secret=AAAA&data=${data}`
    )

    expect(items[0]?.content).toMatchObject({
      otpType: 'steam',
      secret: SECRET
    })
  })

  it('appends custom fields to the notes', async () => {
    const { items } = await importBitwardenItems({
      type: 2,
      name: 'Safe',
      notes: 'Hall',
      fields: [{ name: 'PIN', value: '1234' }]
    })

    expect(items[0]?.content).toMatchObject({
      type: 'note',
      body: 'Hall\n\nPIN: 1234'
    })
  })

  it('keeps a login whose TOTP field is invalid, with that field in its notes', async () => {
    const result = await importBitwardenItems({
      type: 1,
      name: 'Acme',
      login: { totp: 'not base32!' }
    })

    expect(result).toMatchObject({
      items: [{ content: { type: 'login', notes: 'TOTP: not base32!' } }],
      skippedRows: [{ title: 'Acme', reason: 'invalid_secret' }]
    })
  })

  it('keeps the passwords of a Bitwarden export that has no folders', async () => {
    const result = await importContent({
      ...BITWARDEN_DOCUMENT,
      folders: undefined
    })

    expect(result.items[1]?.content).toMatchObject(LOGIN)
  })
})

describe('skipped rows', () => {
  it.each([
    { reason: 'malformed_row', item: 'text' },
    { reason: 'trashed', item: { type: 1, deletedDate: '2026-01-01' } },
    { reason: 'unsupported_item_type', item: { type: 3 } },
    { reason: 'note_too_long', item: { type: 2, notes: 'a'.repeat(100_001) } }
  ])('reports $reason and imports the other rows', async ({ reason, item }) => {
    const result = await importBitwardenItems({ type: 2, name: 'Kept' }, item)

    expect(result).toMatchObject({
      items: [{ content: { title: 'Kept' } }],
      skippedRows: [{ rowNumber: 2, reason }]
    })
  })

  it('names the account and the algorithm that it cannot use', async () => {
    const { skippedRows } = await importContent(`${OTP_URI}&algorithm=MD5`)

    expect(skippedRows).toMatchObject([
      { title: 'Acme:ann', reason: 'unsupported_algorithm', detail: 'MD5' }
    ])
  })

  it('does not repeat a line that may be a secret', async () => {
    const { skippedRows } = await importContent(`${OTP_URI}\n${SECRET}`)

    expect(skippedRows).toEqual([
      { rowNumber: 2, title: '', reason: 'not_otp_uri', detail: '' }
    ])
  })
})

it('lets timers run while it reads a large file', async () => {
  const events: string[] = []
  setTimeout(() => events.push('timer'), 0)

  await importContent(`${OTP_URI}\n`.repeat(500), {
    onProgress: (fraction) => events.push(String(fraction))
  })

  expect(events).toEqual(['0.5', 'timer', '1'])
})
