import { z } from 'zod'
import type { DecryptionContext, Importer } from '../importer'
import { decryptGcmJson, derivePbkdf2Key } from '../parsing/decryption'
import {
  assertVersion,
  base64Field,
  createListField,
  createRowReaders,
  groupNamesField,
  hasKeys,
  rowsField,
  textField
} from '../parsing/fields'

const documentSchema = z.object({
  schemaVersion: z.number(),
  services: createListField(z.unknown()),
  servicesEncrypted: textField,
  groups: groupNamesField
})

const serviceSchema = z.object({
  name: textField,
  secret: textField,
  groupId: textField,
  otp: z
    .object({
      issuer: textField,
      account: textField,
      tokenType: textField,
      algorithm: textField,
      digits: textField,
      period: textField,
      counter: textField
    })
    .nullish()
})

export const twoFasImporter: Importer = {
  source: 'twoFas',
  matchesFile: ({ json }) =>
    hasKeys(json, 'schemaVersion', 'services') ||
    hasKeys(json, 'servicesEncrypted'),
  async readRows({ json }, context) {
    const document = documentSchema.parse(json)
    assertVersion(document.schemaVersion, 4)
    const services = document.servicesEncrypted
      ? await decryptServices(document.servicesEncrypted, context)
      : document.services

    return createRowReaders(services, serviceSchema, (service) => ({
      otpAccounts: [
        {
          ...service.otp,
          otpType: service.otp?.tokenType,
          issuer: service.name.trim() || service.otp?.issuer,
          label: service.otp?.account,
          secret: service.secret
        }
      ],
      tags: [document.groups.get(service.groupId)]
    }))
  }
}

async function decryptServices(text: string, context: DecryptionContext) {
  const [ciphertext, salt, nonce] = z
    .tuple([base64Field, base64Field, base64Field])
    .parse(text.split(':'))
  const key = await derivePbkdf2Key(context, {
    algorithm: 'SHA256',
    salt,
    rounds: 10_000
  })
  return rowsField.parse(
    decryptGcmJson(context.crypto, { key, nonce, ciphertext })
  )
}
