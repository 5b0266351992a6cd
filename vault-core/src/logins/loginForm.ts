import { z } from 'zod'
import { parseTags } from '../otp/otpForm'
import { createLoginContent } from '../vault/itemContent'
import { addItem, editItem } from '../vault/itemOperations'
import type { LoginContent } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import { getSiteDomain } from './loginUrls'

export const MAX_LOGIN_NOTES_LENGTH = 100_000

/** The messages are error codes. The password has no rule: it is stored exactly as typed. */
export const loginFormSchema = z
  .object({
    title: z.string(),
    username: z.string(),
    password: z.string(),
    // Objects, because a form's field array needs them.
    urls: z.array(z.object({ value: z.string() })),
    notes: z.string().max(MAX_LOGIN_NOTES_LENGTH, 'notes_too_long'),
    otpEntryId: z.string().nullable(),
    tags: z.string()
  })
  .refine((values) => getLoginFields(values).title !== '', {
    path: ['title'],
    message: 'title_required'
  })

type LoginFields = Pick<
  LoginContent,
  'title' | 'username' | 'password' | 'urls' | 'notes' | 'otpEntryId' | 'tags'
>

export type LoginFormValues = Omit<LoginFields, 'urls' | 'tags'> & {
  /** Separated by commas. */
  tags: string
  urls: { value: string }[]
}

/** Without `login`, the values of an empty form. */
export function getLoginFormValues(login?: LoginFields): LoginFormValues {
  const urls = login?.urls.length ? login.urls : ['']
  return {
    title: login?.title ?? '',
    username: login?.username ?? '',
    password: login?.password ?? '',
    urls: urls.map((value) => ({ value })),
    notes: login?.notes ?? '',
    otpEntryId: login?.otpEntryId ?? null,
    tags: login?.tags.join(', ') ?? ''
  }
}

/** An empty title becomes the first site's domain. */
export function getLoginFields(values: LoginFormValues): LoginFields {
  const urls = values.urls
    .map(({ value }) => value.trim())
    .filter((url) => url !== '')
  return {
    ...values,
    title: values.title.trim() || (getSiteDomain(urls[0] ?? '') ?? ''),
    username: values.username.trim(),
    urls: [...new Set(urls)],
    tags: parseTags(values.tags)
  }
}

/** Returns the new login's id. */
export function addLogin(
  session: VaultSession,
  values: LoginFormValues
): Promise<string> {
  const createdAt = session.device.clock.getTime()
  return addItem(session, {
    content: createLoginContent({ ...getLoginFields(values), createdAt })
  })
}

/**
 * Writes only the fields that differ from `initialValues`, so a change that sync delivered meanwhile is kept. A
 * deletion is the exception: the saved login leaves "Recently deleted", where it would be purged.
 */
export function editLogin(
  session: VaultSession,
  id: string,
  initialValues: LoginFormValues,
  values: LoginFormValues
): Promise<void> {
  const initialFields: Record<string, unknown> = getLoginFields(initialValues)
  const changedEntries = Object.entries(getLoginFields(values)).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialFields[name])
  )
  return editItem(
    session,
    { id, type: 'login' },
    { ...Object.fromEntries(changedEntries), trashedAt: null }
  )
}
