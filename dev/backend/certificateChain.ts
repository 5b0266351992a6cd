// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata'

import {
  BasicConstraintsExtension,
  Extension,
  KeyUsageFlags,
  KeyUsagesExtension,
  X509CertificateGenerator,
  type X509Certificate
} from '@peculiar/x509'

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1'
const DER_NULL = new Uint8Array([0x05, 0x00])
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const DAY_MS = 86_400_000

interface Identity {
  certificate: X509Certificate
  privateKey: CryptoKey
}

/** Generates a chain with the structure of the App Store's, under a new root. */
export async function generateCertificateChain() {
  const authorityExtensions = [
    new BasicConstraintsExtension(true, undefined, true),
    new KeyUsagesExtension(KeyUsageFlags.keyCertSign, true)
  ]
  const root = await issueCertificate('CN=Local root', authorityExtensions)
  const intermediate = await issueCertificate(
    'CN=Local intermediate',
    [...authorityExtensions, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root
  )
  const leaf = await issueCertificate(
    'CN=Local receipt signer',
    [new Extension(RECEIPT_SIGNER_OID, false, DER_NULL)],
    intermediate
  )

  return {
    rootCertificate: new Uint8Array(root.certificate.rawData),
    signingKey: leaf.privateKey,
    x5c: [leaf, intermediate, root].map(({ certificate }) =>
      certificate.toString('base64')
    )
  }
}

/** Without an `issuer`, the certificate is self-signed. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Identity
): Promise<Identity> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify']
  )
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions
  })
  return { certificate, privateKey }
}
