import { z } from 'zod'
import { parseSyncKey } from './syncKey'

export const SIGN_IN_CODE_LENGTH = 6

/** Each message is an error code. The server makes the final check of an address. */
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^@\s]+@[^@\s]+\.[^@\s]+$/, 'invalid_email')

const syncKeySchema = z.string().transform((text, context) => {
  const result = parseSyncKey(text)
  if (result.status === 'success') return result.syncKey
  context.addIssue({ code: 'custom', message: result.status })
  return z.NEVER
})

export const emailFormSchema = z.object({ email: emailSchema })

export const syncKeyFormSchema = z.object({
  email: emailSchema,
  syncKey: syncKeySchema
})
