// Every response reports user verification, so the caller must have unlocked the vault for this request.
import { ed25519 } from '@noble/curves/ed25519.js'
import { p256 } from '@noble/curves/nist.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { base64urlnopad } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { encodeUtf8 } from '../crypto/utf8'
import { createPasskeyContent } from '../vault/itemContent'
import { buildNewRecord } from '../vault/itemOperations'
import type { Passkey } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import {
  encodeAttestationObject,
  encodeAuthenticatorData,
  encodeSpki
} from './authenticatorData'
import { ES256_ALGORITHM } from './passkeyOptions'

/** The system or the browser supplies `hash` and keeps the JSON. For an Android app, Sixfold builds `json`. */
export type ClientData = { hash: string } | { json: string }

/** Binary values here and below are unpadded Base64url. */
export interface RegistrationRequest {
  rpId: string
  userHandle: string
  userName: string
  excludedIds: string[]
  clientData: ClientData
}

export interface AssertionRequest {
  rpId: string
  /** Empty allows every passkey of the relying party. */
  allowedIds: string[]
  clientData: ClientData
}

interface Credential<Response> {
  id: string
  rawId: string
  type: 'public-key'
  authenticatorAttachment: 'platform'
  clientExtensionResults: { credProps?: { rk: true } }
  response: Response & { clientDataJSON: string; authenticatorData: string }
}

export type RegistrationCredential = Credential<{
  attestationObject: string
  transports: ('internal' | 'hybrid')[]
  publicKeyAlgorithm: number
  publicKey: string
}>

export type AssertionCredential = Credential<{
  signature: string
  userHandle: string
}>

const CREDENTIAL_ID_LENGTH = 16
/** 16 bytes more than the scalar, so that reducing it leaves no bias. */
const KEY_SEED_LENGTH = 48
const { encode, decode } = base64urlnopad

export function findExcludedPasskey(
  passkeys: readonly Passkey[],
  { rpId, excludedIds }: RegistrationRequest
): Passkey | undefined {
  return passkeys.find(
    (passkey) =>
      passkey.rpId === rpId && excludedIds.includes(passkey.credentialId)
  )
}

/** Newest first. */
export function findAllowedPasskeys(
  passkeys: readonly Passkey[],
  { rpId, allowedIds }: AssertionRequest
): Passkey[] {
  return passkeys
    .filter(
      (passkey) =>
        passkey.rpId === rpId &&
        (allowedIds.length === 0 || allowedIds.includes(passkey.credentialId))
    )
    .sort((first, second) => second.createdAt - first.createdAt)
}

/**
 * Resolves once the key is on disk, or to null when the vault holds an excluded credential. An earlier passkey of
 * the same user is kept, because the relying party may yet reject the new one.
 */
export async function registerPasskey(
  session: VaultSession,
  request: RegistrationRequest
): Promise<RegistrationCredential | null> {
  const { crypto, clock } = session.device
  const { rpId, userName, userHandle, clientData } = request
  const credentialId = crypto.generateRandomBytes(CREDENTIAL_ID_LENGTH)
  const privateKey = p256.utils.randomSecretKey(
    crypto.generateRandomBytes(KEY_SEED_LENGTH)
  )
  const publicKey = p256.getPublicKey(privateKey, false)
  const content = createPasskeyContent({
    rpId,
    userName,
    userHandle,
    credentialId: encode(credentialId),
    algorithm: 'ES256',
    privateKey: encode(privateKey),
    createdAt: clock.getTime()
  })

  let isExcluded = false
  await session.commit(() => {
    const passkeys = session.items.listItems('passkey')
    isExcluded = findExcludedPasskey(passkeys, request) !== undefined
    return isExcluded ? {} : { records: [buildNewRecord(session, { content })] }
  })
  if (isExcluded) return null

  const authenticatorData = encodeAuthenticatorData(crypto, rpId, {
    credentialId,
    publicKey
  })
  return {
    ...describeCredential(content.credentialId),
    clientExtensionResults: { credProps: { rk: true } },
    response: {
      clientDataJSON: encodeClientData(clientData),
      authenticatorData: encode(authenticatorData),
      attestationObject: encode(encodeAttestationObject(authenticatorData)),
      transports: ['internal', 'hybrid'],
      publicKeyAlgorithm: ES256_ALGORITHM,
      publicKey: encode(encodeSpki(publicKey))
    }
  }
}

export function signAssertion(
  crypto: CryptoProvider,
  passkey: Passkey,
  request: AssertionRequest
): AssertionCredential {
  const { rpId, clientData } = request
  if (findAllowedPasskeys([passkey], request).length === 0)
    throw new Error(`passkey ${passkey.id} is not allowed for rpId ${rpId}`)

  const authenticatorData = encodeAuthenticatorData(crypto, rpId)
  const clientDataHash =
    'hash' in clientData
      ? decode(clientData.hash)
      : crypto.computeHash('SHA256', encodeUtf8(clientData.json))
  const message = concatBytes(authenticatorData, clientDataHash)
  const privateKey = decode(passkey.privateKey)
  const signature =
    passkey.algorithm === 'Ed25519'
      ? ed25519.sign(message, privateKey)
      : p256.sign(message, privateKey, { format: 'der' })
  return {
    ...describeCredential(passkey.credentialId),
    clientExtensionResults: {},
    response: {
      clientDataJSON: encodeClientData(clientData),
      authenticatorData: encode(authenticatorData),
      signature: encode(signature),
      userHandle: passkey.userHandle
    }
  }
}

function describeCredential(credentialId: string) {
  return {
    id: credentialId,
    rawId: credentialId,
    type: 'public-key',
    authenticatorAttachment: 'platform'
  } as const
}

/** A caller that supplied the hash replaces the placeholder with its own JSON. */
function encodeClientData(clientData: ClientData): string {
  return encode(encodeUtf8('json' in clientData ? clientData.json : '{}'))
}
