import { createLoginVault, getLogin } from '../../../test/support/loginVault'
import { reopenVault } from '../../../test/support/testVault'
import { editItems, trashItem } from '../vault/itemOperations'
import {
  addLogin,
  editLogin,
  getLoginFields,
  getLoginFormValues,
  loginFormSchema
} from './loginForm'

const EMPTY_FORM = getLoginFormValues()

it.each([
  ['spaces', '  two words  '],
  ['emoji', '🔑👩‍👩‍👧'],
  ['a combining accent', 'cafe\u0301'],
  ['1,000 characters', 'x7#K'.repeat(250)]
])('stores a password with %s exactly', async (_, password) => {
  const { device, session } = await createLoginVault()

  const id = await addLogin(
    session,
    loginFormSchema.parse({ ...EMPTY_FORM, title: 'Demo', password })
  )

  expect(getLogin(await reopenVault(device), id).password).toBe(password)
})

it('needs a title or a website', () => {
  const { error } = loginFormSchema.safeParse({ ...EMPTY_FORM, title: ' ' })

  expect(error?.issues).toMatchObject([
    { path: ['title'], message: 'title_required' }
  ])
})

it('names a login without a title after its site', () => {
  const urls = [{ value: 'www.example.com/login' }]

  expect(getLoginFields({ ...EMPTY_FORM, urls }).title).toBe('example.com')
})

it('drops blank and repeated websites', () => {
  const urls = ['a.example', ' ', 'b.example', ' a.example'].map((value) => ({
    value
  }))

  expect(getLoginFields({ ...EMPTY_FORM, urls }).urls).toEqual([
    'a.example',
    'b.example'
  ])
})

it('keeps a field that changed elsewhere while the form was open', async () => {
  const { session } = await createLoginVault({})
  const initialValues = getLoginFormValues(getLogin(session))
  await editItems(session, ['login-0'], { password: 'from another device' })

  await editLogin(session, 'login-0', initialValues, {
    ...initialValues,
    title: 'Renamed'
  })

  expect(getLogin(session)).toMatchObject({
    title: 'Renamed',
    password: 'from another device'
  })
})

it('creates no version when nothing changed', async () => {
  const { session } = await createLoginVault({ username: ' ann ' })
  const values = getLoginFormValues(getLogin(session))

  await editLogin(session, 'login-0', values, values)

  expect(session.getRecord('login-0')?.versions).toHaveLength(1)
})

it('brings back a login that was deleted while its form was open', async () => {
  const { session } = await createLoginVault({})
  const initialValues = getLoginFormValues(getLogin(session))
  await trashItem(session, 'login-0')

  await editLogin(session, 'login-0', initialValues, {
    ...initialValues,
    password: 'typed just now'
  })

  expect(session.items.listItems('login')).toMatchObject([
    { password: 'typed just now' }
  ])
})
