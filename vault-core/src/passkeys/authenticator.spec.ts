import { createPublicKey, generateKeyPairSync, verify } from 'node:crypto'
import { encode as encodeCbor } from 'cborg'
import { createInMemoryServer } from '../../../dev/in-memory-server/inMemoryServer'
import { buildPasskeyItem } from '../../../dev/sample-vault/samplePasskeys'
import { buildClientData } from '../../../dev/stand-ins/sampleSite'
import { importContent } from '../../../test/fixtures/import/fixtureEncoding'
import {
  RP_ID,
  verifyAssertion,
  verifyRegistration
} from '../../../test/support/relyingParty'
import { createSyncedPeer } from '../../../test/support/testSync'
import { createTestVault, reopenVault } from '../../../test/support/testVault'
import type { SheetReply } from '../autofill/sheetReply'
import { addItem, addItems, trashItem } from '../vault/itemOperations'
import type { VaultSession } from '../vault/VaultSession'
import {
  findAllowedPasskeys,
  registerPasskey,
  signAssertion,
  type AssertionRequest,
  type RegistrationRequest
} from './authenticator'

const ORIGIN = `https://${RP_ID}`
const REGISTRATION: RegistrationRequest = {
  rpId: RP_ID,
  userHandle: 'AQID',
  userName: 'ann',
  excludedIds: [],
  clientData: { hash: buildClientData('create', ORIGIN).clientDataHash }
}
const ASSERTION_HASH = buildClientData('get', ORIGIN).clientDataHash
const ASSERTION: AssertionRequest = {
  rpId: RP_ID,
  allowedIds: [],
  clientData: { hash: ASSERTION_HASH }
}

const decode = (text: string) => Buffer.from(text, 'base64url')

async function registerAtRelyingParty(session: VaultSession) {
  const credential = (await registerPasskey(session, REGISTRATION))!
  return verifyRegistration({ kind: 'registration', credential })
}

function signIn(session: VaultSession, request = ASSERTION) {
  const passkey = session.items.listItems('passkey')[0]!
  const credential = signAssertion(session.device.crypto, passkey, request)
  return { kind: 'assertion', credential } satisfies SheetReply
}

it('signs in with a passkey that was read back from the disk', async () => {
  const { device, session } = await createTestVault()
  const stored = await registerAtRelyingParty(session)

  const reply = signIn(await reopenVault(device))

  expect(await verifyAssertion(reply, stored)).toBe(true)
})

it('signs in on a second device after a sync', async () => {
  const server = createInMemoryServer(Date.now)
  const first = await createSyncedPeer(server)
  const second = await createSyncedPeer(server)
  const stored = await registerAtRelyingParty(first.session)

  await first.runSync()
  await second.runSync()

  expect(await verifyAssertion(signIn(second.session), stored)).toBe(true)
})

it('returns the public key in SPKI form', async () => {
  const { session } = await createTestVault()
  const { publicKey } = (await registerPasskey(session, REGISTRATION))!.response
  const { authenticatorData, signature } = signIn(session).credential.response

  const isValid = verify(
    'sha256',
    Buffer.concat([decode(authenticatorData), decode(ASSERTION_HASH)]),
    createPublicKey({ key: decode(publicKey), format: 'der', type: 'spki' }),
    decode(signature)
  )

  expect(isValid).toBe(true)
})

it.each([
  {
    name: 'ES256',
    key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    coseHeader: [
      [1, 2],
      [3, -7],
      [-1, 1]
    ] as const
  },
  {
    name: 'Ed25519',
    key: generateKeyPairSync('ed25519').privateKey,
    coseHeader: [
      [1, 1],
      [3, -8],
      [-1, 6]
    ] as const
  }
])('signs in with an imported $name key', async ({ key, coseHeader }) => {
  const { session } = await createTestVault()
  const credential = {
    type: 'passkey',
    rpId: RP_ID,
    credentialId: 'AQID',
    userHandle: 'BAUG',
    username: 'ann',
    key: key.export({ format: 'der', type: 'pkcs8' }).toString('base64url')
  }
  const { items } = await importContent({
    collections: [],
    items: [{ credentials: [credential] }]
  })
  await addItems(session, items)
  const { x, y } = key.export({ format: 'jwk' })
  const coseKey = new Map<number, number | Uint8Array>(coseHeader)
  coseKey.set(-2, decode(x!))
  if (y) coseKey.set(-3, decode(y))
  const publicKey = new Uint8Array(encodeCbor(coseKey))

  expect(
    await verifyAssertion(signIn(session), {
      id: 'AQID',
      publicKey,
      counter: 0
    })
  ).toBe(true)
})

it('returns no credential when the key cannot be stored', async () => {
  const { device, session } = await createTestVault()
  device.database.fillDisk()

  await expect(registerPasskey(session, REGISTRATION)).rejects.toThrow(/full/)
})

it('stores nothing when another process has saved an excluded credential', async () => {
  const { device, session } = await createTestVault()
  const { id } = await registerAtRelyingParty(await reopenVault(device))

  const credential = await registerPasskey(session, {
    ...REGISTRATION,
    excludedIds: [id]
  })

  expect(credential).toBeNull()
  expect(session.items.listItems('passkey')).toHaveLength(1)
})

it('keeps a write that the app made while the sheet was open', async () => {
  const { device, session: appSession } = await createTestVault()
  const sheetSession = await reopenVault(device)

  await Promise.all([
    addItem(appSession, buildPasskeyItem('other.example', 'ann')),
    registerPasskey(sheetSession, REGISTRATION)
  ])

  const { items } = await reopenVault(device)
  expect(items.listItems('passkey')).toHaveLength(2)
})

describe('findAllowedPasskeys', () => {
  const ann = buildPasskeyItem(RP_ID, 'ann')
  const bob = buildPasskeyItem(RP_ID, 'bob')

  const listAllowedNames = (session: VaultSession, request: AssertionRequest) =>
    findAllowedPasskeys(session.items.listItems('passkey'), request).map(
      ({ userName }) => userName
    )

  it('keeps only the ids in allowCredentials', async () => {
    const { session } = await createTestVault()
    await addItems(session, [ann, bob])
    const allowedIds = [bob.content.credentialId]

    expect(listAllowedNames(session, { ...ASSERTION, allowedIds })).toEqual([
      'bob'
    ])
  })

  it.each(['login.example.com', 'com', 'example.com.evil.test'])(
    'offers nothing to the rpId %s, even by credential id',
    async (rpId) => {
      const { session } = await createTestVault()
      await addItem(session, ann)
      const allowedIds = [ann.content.credentialId]

      expect(
        listAllowedNames(session, { ...ASSERTION, rpId, allowedIds })
      ).toEqual([])
    }
  )

  it('leaves out a deleted passkey', async () => {
    const { session } = await createTestVault()
    await trashItem(session, await addItem(session, ann))

    expect(listAllowedNames(session, ASSERTION)).toEqual([])
  })
})

it('refuses to sign for another relying party', async () => {
  const { session } = await createTestVault()
  await registerPasskey(session, REGISTRATION)

  expect(() => signIn(session, { ...ASSERTION, rpId: 'evil.test' })).toThrow(
    'is not allowed for rpId evil.test'
  )
})
