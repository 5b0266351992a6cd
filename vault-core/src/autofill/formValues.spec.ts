import { buildField } from '../../../dev/stand-ins/sampleSite'
import { classifyForm, type FormField } from './classifyFields'
import {
  createCodeReply,
  createLoginReply,
  isCodeForm,
  readCredentials
} from './formValues'
import type { SheetReply } from './sheetReply'

type Fields = Partial<FormField>[]

const CREDENTIALS = { username: 'ann', password: 'secret' }
const PASSWORD = { type: 'password' }

const buildForm = (fields: Fields) =>
  classifyForm(fields.map((field) => buildField(field)))

/** The value that each field receives, or null. */
function listValues(fields: Fields, reply: SheetReply) {
  const values = reply.kind === 'form' ? reply.values : []
  return fields.map(
    (_field, position) =>
      values.find(({ index }) => index === position)?.value ?? null
  )
}

const fillLogin = (fields: Fields, isNew = false) =>
  listValues(
    fields,
    createLoginReply(buildForm(fields), CREDENTIALS, { isNew })
  )

describe('a stored login', () => {
  it.each<[string, Fields, (string | null)[]]>([
    [
      'HTML hints',
      [{ hints: ['username webauthn'] }, { hints: ['current-password'] }],
      ['ann', 'secret']
    ],
    [
      'Android hints',
      [{ hints: ['emailAddress'] }, { hints: ['password'] }],
      ['ann', 'secret']
    ],
    ['a revealed password', [{}, { names: ['password'] }], ['ann', 'secret']],
    [
      'a password hint',
      [PASSWORD, { names: ['passwordHint'] }],
      ['secret', null]
    ],
    ['no labels', [{}, {}, PASSWORD], [null, 'ann', 'secret']],
    ['only a user name', [{ names: ['loginId'] }], ['ann']],
    [
      'a search field',
      [{ names: ['site_search'] }, PASSWORD],
      [null, 'secret']
    ],
    [
      'a newsletter field above it',
      [{ type: 'email' }, { names: ['user'] }, PASSWORD],
      [null, 'ann', 'secret']
    ],
    [
      'a password that is marked as new',
      [{ type: 'email' }, { ...PASSWORD, hints: ['new-password'] }],
      ['ann', 'secret']
    ],
    [
      "a card's masked security code",
      [{ ...PASSWORD, names: ['cvv'] }, PASSWORD],
      [null, 'secret']
    ],
    [
      'a hidden input',
      [{ type: 'hidden', names: ['user'] }, PASSWORD],
      [null, 'secret']
    ]
  ])('fills a form with %s', (_case, fields, expectedValues) => {
    expect(fillLogin(fields)).toEqual(expectedValues)
  })

  it('fills nothing in a frame from another site', () => {
    const fields = [
      { type: 'email', webDomain: 'example.com', isFocused: true },
      { ...PASSWORD, webDomain: 'evil.test' }
    ]

    expect(fillLogin(fields)).toEqual(['ann', null])
  })
})

describe('a new login', () => {
  it('also fills the confirmation', () => {
    expect(fillLogin([{ type: 'email' }, PASSWORD, PASSWORD], true)).toEqual([
      'ann',
      'secret',
      'secret'
    ])
  })

  it('leaves the current password of a change form alone', () => {
    expect(fillLogin([PASSWORD, PASSWORD, PASSWORD], true)).toEqual([
      null,
      'secret',
      'secret'
    ])
  })
})

describe('a code', () => {
  const CODE_FIELD = { hints: ['one-time-code'] }

  it.each([
    CODE_FIELD,
    { names: ['app_totp'] },
    { ...PASSWORD, names: ['2fa'] }
  ])('is requested by %j', (field) => {
    expect(isCodeForm(buildForm([field]))).toBe(true)
  })

  it('is split over one field for each digit', () => {
    const fields = Array.from({ length: 6 }, () => CODE_FIELD)

    const reply = createCodeReply(buildForm(fields), '123456')

    expect(listValues(fields, reply)).toEqual(['1', '2', '3', '4', '5', '6'])
  })
})

describe('readCredentials', () => {
  it('keeps the password exactly as typed', () => {
    const form = buildForm([
      { value: ' ann ' },
      { ...PASSWORD, value: ' a b ' }
    ])

    expect(readCredentials(form)).toEqual({
      username: 'ann',
      password: ' a b '
    })
  })

  it('reads the new password of a change form', () => {
    const form = buildForm([
      { ...PASSWORD, names: ['newPassword'], value: 'new' },
      { ...PASSWORD, names: ['currentPassword'], value: 'old' }
    ])

    expect(readCredentials(form)?.password).toBe('new')
  })

  it('returns null when no password was typed', () => {
    expect(readCredentials(buildForm([{ value: 'ann' }, PASSWORD]))).toBeNull()
  })
})
