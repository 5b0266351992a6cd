/** A text field of an Android form. */
export interface FormField {
  /** As in an HTML input. */
  type: string
  /** Android AutoFill hints and the HTML `autocomplete` attribute. */
  hints: string[]
  /** Ids, labels and placeholders. */
  names: string[]
  isFocused: boolean
  webDomain?: string
  webScheme?: string
  /** Only in a request to save. */
  value?: string
}

/** `password` does not say whether it is the current or a new one. */
export type FieldRole =
  | 'username'
  | 'password'
  | 'currentPassword'
  | 'newPassword'
  | 'code'

export interface ClassifiedField extends FormField {
  /** The position in the request's `fields`. */
  index: number
  role: FieldRole
}

export interface ClassifiedForm {
  /** The page that the fields claim to be on. Null for a native form. */
  claimedUrl: string | null
  fields: ClassifiedField[]
}

/** Keys are in lower case without hyphens, which unifies the HTML and Android spellings. */
const ROLE_BY_HINT = new Map<string, FieldRole>([
  ['username', 'username'],
  ['newusername', 'username'],
  ['email', 'username'],
  ['emailaddress', 'username'],
  ['password', 'password'],
  ['currentpassword', 'currentPassword'],
  ['newpassword', 'newPassword'],
  ['onetimecode', 'code'],
  ['2faappotpcode', 'code']
])

const TEXT_TYPES = ['text', 'email', 'tel', 'number', 'password']
const CODE_NAME =
  /\b(t?otp|2 ?fa|mfa|one ?time|two ?factor|(verification|authenticat\w+) code)\b/
const UNRELATED_NAME = /\b(search|captcha|cvv|cvc|card|coupon|promo)\b/
const USERNAME_NAME = /\b(user|login|e ?mail|account|identifier)/
const PASSWORD_NAME = /\bpassword\b/
const PASSWORD_RECOVERY_NAME = /\b(hint|question|answer|forgot|reset)/
const CURRENT_PASSWORD_NAME = /\b(old|current|existing)/
const NEW_PASSWORD_NAME = /\b(new|confirm|repeat|retype|again)/

/** Keeps only the fields of the page that has the focus, so that a frame from another site receives nothing. */
export function classifyForm(fields: FormField[]): ClassifiedForm {
  const anchorField =
    fields.find((field) => field.isFocused) ??
    fields.find((field) => isPasswordRole(classifyField(field))) ??
    fields[0]
  const claimedUrl = anchorField ? getClaimedUrl(anchorField) : null
  const pageFields = fields
    .map((field, index) => ({ ...field, index, role: classifyField(field) }))
    .filter(
      (field) =>
        getClaimedUrl(field) === claimedUrl && TEXT_TYPES.includes(field.type)
    )

  // With no better sign, the field before the first password is the user name.
  const passwordPosition = pageFields.findIndex(({ role }) =>
    isPasswordRole(role)
  )
  const precedingField = pageFields[passwordPosition - 1]
  const hasUsername = pageFields.some(({ role }) => role === 'username')
  if (!hasUsername && precedingField?.role === null)
    precedingField.role = 'username'

  return {
    claimedUrl,
    fields: pageFields.flatMap(({ role, ...field }) =>
      role === null || role === 'unrelated' ? [] : { ...field, role }
    )
  }
}

export function isPasswordRole(role: string | null): boolean {
  return (
    role === 'password' || role === 'currentPassword' || role === 'newPassword'
  )
}

/** A page with no scheme is not known to be secure. */
function getClaimedUrl({ webDomain, webScheme }: FormField): string | null {
  return webDomain ? `${webScheme ?? 'http'}://${webDomain}` : null
}

function classifyField(field: FormField): FieldRole | 'unrelated' | null {
  const hintedRole = field.hints
    .flatMap((hint) => hint.toLowerCase().replaceAll('-', '').split(/\s+/))
    .map((token) => ROLE_BY_HINT.get(token))
    .find((role) => role !== undefined)
  if (hintedRole && hintedRole !== 'password') return hintedRole

  const words = field.names
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_\W]+/g, ' ')
    .toLowerCase()
  if (CODE_NAME.test(words)) return 'code'
  if (UNRELATED_NAME.test(words)) return 'unrelated'
  const isUsername = field.type === 'email' || USERNAME_NAME.test(words)
  // A "show password" button turns the field into a text field.
  const isRevealedPassword =
    !isUsername &&
    PASSWORD_NAME.test(words) &&
    !PASSWORD_RECOVERY_NAME.test(words)
  if (
    field.type === 'password' ||
    hintedRole === 'password' ||
    isRevealedPassword
  ) {
    if (CURRENT_PASSWORD_NAME.test(words)) return 'currentPassword'
    return NEW_PASSWORD_NAME.test(words) ? 'newPassword' : 'password'
  }
  return isUsername ? 'username' : null
}
