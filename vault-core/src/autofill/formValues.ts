import {
  isPasswordRole,
  type ClassifiedField,
  type ClassifiedForm
} from './classifyFields'
import type { SheetReply } from './sheetReply'

export interface Credentials {
  username: string
  password: string
}

/** The form of a request. Null on iOS, where the system finds the fields. */
export type FillTarget = ClassifiedForm | null

export function isCodeForm({ fields }: ClassifiedForm): boolean {
  const focusedField = fields.find((field) => field.isFocused)
  return focusedField
    ? focusedField.role === 'code'
    : fields.every((field) => field.role === 'code')
}

/** A stored password goes into one field. With `isNew` it also goes into the confirmation. */
export function createLoginReply(
  form: FillTarget,
  { username, password }: Credentials,
  { isNew }: { isNew: boolean }
): SheetReply {
  if (!form) return { kind: 'password', username, password }
  const passwordFields = isNew
    ? listNewPasswordFields(form)
    : listCurrentPasswordFields(form).slice(0, 1)
  return createFormReply([
    ...listUsernameFields(form)
      .slice(0, 1)
      .map(({ index }) => ({ index, value: username })),
    ...passwordFields.map(({ index }) => ({ index, value: password }))
  ])
}

export function createCodeReply(form: FillTarget, code: string): SheetReply {
  if (!form) return { kind: 'code', code }
  const codeFields = form.fields.filter(({ role }) => role === 'code')
  const hasFieldPerCharacter = codeFields.length === code.length
  return createFormReply(
    codeFields.map(({ index }, position) => ({
      index,
      value: hasFieldPerCharacter ? code.charAt(position) : code
    }))
  )
}

/** What the user submitted. After a password change, that is the new password. Null without a password. */
export function readCredentials(form: ClassifiedForm): Credentials | null {
  const filledForm = {
    ...form,
    fields: form.fields.filter(({ value }) => value)
  }
  const password = listNewPasswordFields(filledForm).at(-1)?.value
  const username = listUsernameFields(filledForm)[0]?.value?.trim() ?? ''
  return password ? { username, password } : null
}

/** An empty value would erase what the user has typed. */
function createFormReply(
  values: { index: number; value: string }[]
): SheetReply {
  const filledValues = values.filter(({ value }) => value !== '')
  return filledValues.length > 0
    ? { kind: 'form', values: filledValues }
    : { kind: 'cancel', reason: 'notFound' }
}

/** The focused one first, and then the nearest before the password. */
function listUsernameFields(form: ClassifiedForm): ClassifiedField[] {
  const passwordIndex = listCurrentPasswordFields(form)[0]?.index ?? -1
  const fields = form.fields.filter(({ role }) => role === 'username')
  return [
    ...fields.filter(({ isFocused }) => isFocused),
    ...fields.filter(({ index }) => index < passwordIndex).reverse(),
    ...fields
  ]
}

/** Best first. Some sign-in forms mark their only password as new, to discourage the browser's own AutoFill. */
function listCurrentPasswordFields({
  fields
}: ClassifiedForm): ClassifiedField[] {
  return ['currentPassword', 'password', 'newPassword'].flatMap((role) =>
    fields.filter((field) => field.role === role)
  )
}

function listNewPasswordFields({ fields }: ClassifiedForm): ClassifiedField[] {
  const passwordFields = fields.filter(({ role }) => isPasswordRole(role))
  // Three unlabelled fields are the current password, the new one and its confirmation.
  const newFields = passwordFields
    .filter(({ role }) => role !== 'currentPassword')
    .slice(-2)
  return newFields.length > 0 ? newFields : passwordFields
}
