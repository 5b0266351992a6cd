import { z } from 'zod'
import {
  createBytesSchema,
  creationOptionsSchema,
  requestOptionsSchema
} from '../passkeys/passkeyOptions'

const MAX_JSON_LENGTH = 512 * 1024

/** JSON text whose value satisfies `schema`. */
function createJsonSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .max(MAX_JSON_LENGTH)
    .transform((text): unknown => {
      try {
        return JSON.parse(text)
      } catch {
        return undefined
      }
    })
    .pipe(schema)
}

const appSchema = z.object({
  packageName: z.string().regex(/^\w+(\.\w+)*$/),
  fingerprints: z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/))
})

const fieldSchema = z.object({
  type: z.string(),
  hints: z.array(z.string()),
  names: z.array(z.string()),
  isFocused: z.boolean(),
  webDomain: z.string().optional(),
  webScheme: z.string().optional(),
  value: z.string().optional()
})

/** From iOS. `itemId` is the suggestion that the user tapped. */
const selectionShape = {
  sites: z.array(z.string()).default([]),
  itemId: z.string().optional()
}

const passkeyCallerShape = {
  app: appSchema.optional(),
  origin: z.string().optional(),
  clientDataHash: createBytesSchema(32, 32).optional()
}

const requestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['password', 'code']), ...selectionShape }),
  z.object({
    kind: z.enum(['fillForm', 'saveForm']),
    app: appSchema,
    fields: z.array(fieldSchema)
  }),
  z.object({
    kind: z.literal('createPasskey'),
    ...passkeyCallerShape,
    optionsJson: createJsonSchema(creationOptionsSchema)
  }),
  z.object({
    kind: z.literal('getPasskey'),
    ...passkeyCallerShape,
    ...selectionShape,
    optionsJson: createJsonSchema(requestOptionsSchema)
  })
])

/** What native code sends. */
export type SheetRequestInput = z.input<typeof requestSchema>
export type SheetRequest = z.output<typeof requestSchema>

/** Null for a malformed request. */
export function parseSheetRequest(requestJson: string): SheetRequest | null {
  return createJsonSchema(requestSchema).safeParse(requestJson).data ?? null
}
