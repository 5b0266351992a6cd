import { base64urlnopad } from '@scure/base'
import { z } from 'zod'

/** The COSE identifier of ECDSA with P-256 and SHA-256. */
export const ES256_ALGORITHM = -7

/** Base64 of either alphabet, padded or not, as sites send it. The output is unpadded Base64url. */
export function createBytesSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .transform((text) =>
      text.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
    )
    .refine((text) => {
      try {
        const { length } = base64urlnopad.decode(text)
        return length >= minLength && length <= maxLength
      } catch {
        return false
      }
    })
}

/** Absent on iOS, which supplies the hash of the client data instead. */
const challengeSchema = createBytesSchema(1, 64 * 1024).optional()

const rpIdSchema = z
  .string()
  .max(253)
  .regex(/^[a-z\d-]+(\.[a-z\d-]+)*$/i)
  .toLowerCase()
  .optional()

const credentialIdsSchema = z
  .array(z.object({ id: createBytesSchema(1, 1023) }))
  .nullish()
  .transform((descriptors) => descriptors?.map(({ id }) => id) ?? [])

/** The members of PublicKeyCredentialCreationOptionsJSON that the authenticator reads. */
export const creationOptionsSchema = z
  .object({
    challenge: challengeSchema,
    rp: z.object({ id: rpIdSchema }),
    user: z.object({ id: createBytesSchema(1, 64), name: z.string() }),
    pubKeyCredParams: z.array(z.object({ alg: z.number() })),
    excludeCredentials: credentialIdsSchema
  })
  .transform((options) => ({
    ceremony: 'webauthn.create' as const,
    challenge: options.challenge,
    rpId: options.rp.id,
    userHandle: options.user.id,
    userName: options.user.name,
    algorithms: options.pubKeyCredParams.map(({ alg }) => alg),
    excludedIds: options.excludeCredentials
  }))

/** The members of PublicKeyCredentialRequestOptionsJSON that the authenticator reads. */
export const requestOptionsSchema = z
  .object({
    challenge: challengeSchema,
    rpId: rpIdSchema,
    allowCredentials: credentialIdsSchema
  })
  .transform(({ challenge, rpId, allowCredentials }) => ({
    ceremony: 'webauthn.get' as const,
    challenge,
    rpId,
    allowedIds: allowCredentials
  }))

/** WebAuthn defines an empty list as ES256 and RS256. */
export function supportsEs256(options: { algorithms: number[] }): boolean {
  return (
    options.algorithms.length === 0 ||
    options.algorithms.includes(ES256_ALGORITHM)
  )
}
