import { z } from 'zod'
import { foldText } from '../vault/foldText'
import { isBase32, stripBase32Formatting } from './base32'
import {
  DEFAULT_DIGITS,
  DEFAULT_PERIOD,
  isInRange,
  OTP_ALGORITHMS,
  OTP_TYPES,
  parseOtpAccount,
  USUAL_LIMITS,
  type OtpAccount
} from './otpAccount'

export const OTP_FORM_LIMITS = {
  maxNameLength: 200,
  maxSecretLength: 1024,
  maxNotesLength: 10_000
}

/** The message of each issue that the schema reports. */
export type OtpFormErrorCode =
  | 'name_required'
  | 'name_too_long'
  | 'secret_required'
  | 'secret_not_base32'
  | 'secret_too_short'
  | 'secret_too_long'
  | 'digits_out_of_range'
  | 'period_out_of_range'
  | 'counter_invalid'
  | 'notes_too_long'

const fieldsSchema = z.object({
  issuer: z.string(),
  label: z.string(),
  secret: z.string(),
  otpType: z.enum(OTP_TYPES),
  algorithm: z.enum(OTP_ALGORITHMS),
  digits: z.number(),
  period: z.string(),
  counter: z.string(),
  /** Separated by commas. */
  tags: z.string(),
  notes: z.string()
})

export type OtpFormValues = z.infer<typeof fieldsSchema>

export interface OtpFormResult {
  account: OtpAccount
  tags: string[]
  notes: string
}

export const EMPTY_OTP_FORM: OtpFormValues = {
  issuer: '',
  label: '',
  secret: '',
  otpType: 'totp',
  algorithm: 'SHA1',
  digits: DEFAULT_DIGITS,
  period: String(DEFAULT_PERIOD),
  counter: '0',
  tags: '',
  notes: ''
}

export function toOtpFormValues(
  account: OtpAccount & { tags?: string[]; notes?: string }
): OtpFormValues {
  return {
    issuer: account.issuer,
    label: account.label,
    secret: account.secret,
    otpType: account.otpType,
    algorithm: account.algorithm,
    // Steam's five characters are not a valid choice after a change of type.
    digits: account.otpType === 'steam' ? DEFAULT_DIGITS : account.digits,
    period: String(account.period),
    counter: String(account.counter),
    tags: account.tags?.join(', ') ?? '',
    notes: account.notes ?? ''
  }
}

/** A value that equals the one in `existing` is exempt from the limits, so that an unusual entry can be renamed. */
export function createOtpFormSchema(existing?: OtpAccount) {
  return fieldsSchema
    .superRefine((values, context) => {
      for (const [field, code] of Object.entries(findErrors(values, existing)))
        if (code)
          context.addIssue({ code: 'custom', path: [field], message: code })
    })
    .transform((values): OtpFormResult => ({
      account: parseOtpAccount(values),
      tags: parseTags(values.tags),
      notes: values.notes.trim()
    }))
}

type EditableOtpFields = OtpAccount & Pick<OtpFormResult, 'tags' | 'notes'>

/** Only what the user changed, so that saving does not undo an edit or a counter that was synced meanwhile. */
export function getChangedOtpFields(
  original: EditableOtpFields,
  { account, tags, notes }: OtpFormResult
): Partial<EditableOtpFields> {
  const edited: EditableOtpFields = { ...account, tags, notes }
  const changedKeys = (
    Object.keys(edited) as (keyof EditableOtpFields)[]
  ).filter(
    (key) => JSON.stringify(edited[key]) !== JSON.stringify(original[key])
  )
  return Object.fromEntries(changedKeys.map((key) => [key, edited[key]]))
}

/** Splits at commas, and drops empty tags and repeats that differ only in case or accents. */
export function parseTags(text: string): string[] {
  const tagsByKey = new Map<string, string>()
  for (const tag of text.split(/[,，、،]/).map((part) => part.trim()))
    if (tag && !tagsByKey.has(foldText(tag))) tagsByKey.set(foldText(tag), tag)
  return [...tagsByKey.values()]
}

function findErrors(
  values: OtpFormValues,
  existing: OtpAccount | undefined
): Partial<Record<keyof OtpFormValues, OtpFormErrorCode | false>> {
  const { issuer, label, otpType, digits } = values
  const { maxNameLength, maxNotesLength } = OTP_FORM_LIMITS
  const period = parseWholeNumber(values.period)
  const hasName = issuer.trim() !== '' || label.trim() !== ''
  const existingDigits = existing?.otpType === 'steam' ? null : existing?.digits
  return {
    issuer: hasName
      ? issuer.length > maxNameLength && 'name_too_long'
      : 'name_required',
    label: label.length > maxNameLength && 'name_too_long',
    secret: findSecretError(values.secret, existing),
    digits:
      otpType !== 'steam' &&
      digits !== existingDigits &&
      !isInRange(digits, USUAL_LIMITS.digits) &&
      'digits_out_of_range',
    period:
      otpType === 'totp' &&
      period !== existing?.period &&
      !isInRange(period, USUAL_LIMITS.period) &&
      'period_out_of_range',
    counter:
      otpType === 'hotp' &&
      !Number.isSafeInteger(parseWholeNumber(values.counter)) &&
      'counter_invalid',
    notes: values.notes.length > maxNotesLength && 'notes_too_long'
  }
}

function findSecretError(
  text: string,
  existing: OtpAccount | undefined
): OtpFormErrorCode | false {
  const secret = stripBase32Formatting(text)
  if (secret === existing?.secret) return false
  if (secret === '') return 'secret_required'
  if (!isBase32(secret)) return 'secret_not_base32'
  if (secret.length < USUAL_LIMITS.minSecretLength) return 'secret_too_short'
  return secret.length > OTP_FORM_LIMITS.maxSecretLength && 'secret_too_long'
}

function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN
}
