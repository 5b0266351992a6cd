import { generateKeyPairSync } from 'node:crypto'
import { encode } from '@msgpack/msgpack'
import { importContent } from '../../../test/fixtures/import/fixtureEncoding'

const KEYS = [
  {
    algorithm: 'ES256',
    coseAlgorithm: 'ES256',
    key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey
  },
  {
    algorithm: 'Ed25519',
    coseAlgorithm: 'EdDSA',
    key: generateKeyPairSync('ed25519').privateKey
  }
]
const IDENTITY = {
  rpId: 'acme.example',
  credentialId: 'AQID',
  userHandle: 'BAUG'
}

function importExchangePasskey(pkcs8: Buffer) {
  const credential = {
    type: 'passkey',
    ...IDENTITY,
    username: 'ann',
    key: pkcs8.toString('base64url')
  }
  return importContent({
    collections: [],
    items: [{ credentials: [credential] }]
  })
}

describe.each(KEYS)('$algorithm', ({ algorithm, coseAlgorithm, key }) => {
  const privateKey = key.export({ format: 'jwk' }).d!
  const expectedContent = {
    type: 'passkey',
    ...IDENTITY,
    userName: 'ann',
    algorithm,
    privateKey
  }

  it('reads a PKCS#8 key', async () => {
    const { items } = await importExchangePasskey(
      key.export({ format: 'der', type: 'pkcs8' })
    )

    expect(items).toMatchObject([{ content: expectedContent }])
  })

  it("reads Proton Pass's COSE key", async () => {
    const parameter = [
      { c: -4 },
      { c: [...Buffer.from(privateKey, 'base64url')] }
    ]
    const credential = encode({
      key: { alg: { c: coseAlgorithm }, par: [parameter] }
    })
    const content = Buffer.from(encode({ c: [...credential], v: 1 })).toString(
      'base64'
    )
    const data = {
      type: 'login',
      metadata: {},
      content: { passkeys: [{ ...IDENTITY, userName: 'ann', content }] }
    }

    const { items } = await importContent({
      vaults: { first: { items: [{ data }] } }
    })

    expect(items[1]?.content).toMatchObject(expectedContent)
  })
})

it('reports a passkey on another curve', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-384' })

  const result = await importExchangePasskey(
    privateKey.export({ format: 'der', type: 'pkcs8' })
  )

  expect(result).toMatchObject({
    items: [],
    skippedRows: [{ title: 'acme.example', reason: 'unsupported_passkey' }]
  })
})
