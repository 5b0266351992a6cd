import { decode } from '@msgpack/msgpack'
import { z } from 'zod'
import type { PasskeyKey } from '../importer'
import { decodeBase64, signedBytesField } from '../parsing/fields'

const COSE_PRIVATE_KEY_LABEL = -4

const bytesField = z.union([z.instanceof(Uint8Array), signedBytesField])
const taggedValueSchema = z.object({ c: z.unknown() })

const credentialSchema = z.object({
  key: z.object({
    alg: z.object({ c: z.enum(['ES256', 'EdDSA']) }),
    par: z.array(z.tuple([taggedValueSchema, taggedValueSchema]))
  })
})

/** `content` is MessagePack that wraps MessagePack, which holds a COSE key. */
export function parseProtonPasskeyKey(content: string): PasskeyKey {
  const wrapper = z
    .object({ c: bytesField })
    .parse(decode(decodeBase64(content)))
  const { key } = credentialSchema.parse(decode(wrapper.c))
  const parameter = key.par.find(
    ([label]) => label.c === COSE_PRIVATE_KEY_LABEL
  )
  return {
    algorithm: key.alg.c === 'ES256' ? 'ES256' : 'Ed25519',
    privateKey: bytesField.parse(parameter?.[1].c)
  }
}
