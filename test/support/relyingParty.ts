// An independent WebAuthn relying party for example.com.
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential
} from '@simplewebauthn/server'
import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import {
  buildClientData,
  SAMPLE_CHALLENGE
} from '../../dev/stand-ins/sampleSite'

export const RP_ID = 'example.com'
const WEB_ORIGIN = `https://${RP_ID}`

const getExpectations = (origin: string) => ({
  expectedChallenge: SAMPLE_CHALLENGE,
  expectedOrigin: origin,
  expectedRPID: RP_ID,
  requireUserVerification: true
})

/** A browser puts its own client data in the response. An app passes Sixfold's on. */
function getClientData(ceremony: 'create' | 'get', origin: string) {
  return origin === WEB_ORIGIN
    ? { clientDataJSON: buildClientData(ceremony, origin).clientDataJSON }
    : {}
}

/** Returns the credential that the relying party stores. Throws when it rejects the reply. */
export async function verifyRegistration(
  reply: SheetReply | null,
  origin = WEB_ORIGIN
): Promise<WebAuthnCredential> {
  if (reply?.kind !== 'registration')
    throw new Error(`expected a registration, received ${reply?.kind}`)
  const { credential } = reply
  const result = await verifyRegistrationResponse({
    ...getExpectations(origin),
    response: {
      ...credential,
      response: { ...credential.response, ...getClientData('create', origin) }
    }
  })
  if (!result.verified) throw new Error('the registration was rejected')
  return result.registrationInfo.credential
}

export async function verifyAssertion(
  reply: SheetReply | null,
  storedCredential: WebAuthnCredential,
  origin = WEB_ORIGIN
): Promise<boolean> {
  if (reply?.kind !== 'assertion')
    throw new Error(`expected an assertion, received ${reply?.kind}`)
  const { credential } = reply
  const { verified } = await verifyAuthenticationResponse({
    ...getExpectations(origin),
    credential: storedCredential,
    response: {
      ...credential,
      response: { ...credential.response, ...getClientData('get', origin) }
    }
  })
  return verified
}
