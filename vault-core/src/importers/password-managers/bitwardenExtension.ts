import { z } from 'zod'

export const BITWARDEN_ITEM_TYPES = { login: 1, note: 2 }

const commonFields = {
  tags: z.array(z.string()),
  travelSafe: z.boolean()
}

/**
 * The `sixfold` property of an item in Sixfold's own Bitwarden export. It holds what Bitwarden has no field for,
 * so that the export imports back unchanged. Bitwarden ignores it.
 */
export const bitwardenExtensionSchema = z.object({
  ...commonFields,
  /** Bitwarden wraps a lone code or passkey in a login. */
  type: z.enum(['login', 'otp', 'passkey', 'note']),
  otpEntryId: z.string().nullish(),
  siteHasNoTwoFactor: z.boolean().optional(),
  backupCodes: z
    .object({
      body: z.string(),
      codes: z.array(z.object({ value: z.string(), used: z.boolean() }))
    })
    .optional(),
  /** Present on one item for each code, however many logins link to it. */
  otp: z
    .object({
      ...commonFields,
      id: z.string(),
      otpType: z.string(),
      issuer: z.string(),
      label: z.string(),
      secret: z.string(),
      algorithm: z.string(),
      digits: z.number(),
      period: z.number(),
      counter: z.number(),
      notes: z.string(),
      pinned: z.boolean(),
      createdAt: z.number()
    })
    .optional()
})

export type BitwardenExtension = z.output<typeof bitwardenExtensionSchema>
