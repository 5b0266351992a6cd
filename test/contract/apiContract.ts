import type { ApiErrorCode } from '@sixfold/vault-core/api/apiContract'
import {
  SUBSCRIBE_CLOSE_CODES,
  type SubscribeRequest
} from '@sixfold/vault-core/api/subscribeProtocol'
import { createHash, randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'

import {
  createFreeAccount,
  createPremiumAccount,
  createSyncedAccount,
  generateEmail,
  type ServerUnderTest
} from './serverUnderTest'

/** Includes a first compilation of the server. */
const START_TIMEOUT_MS = 15 * 60_000
const FIRST_BLOB = btoa('first')
const SECOND_BLOB = btoa('second')

function expectApiError(
  call: Promise<unknown>,
  code: ApiErrorCode,
  data?: object
) {
  return expect(call).rejects.toMatchObject({ defined: true, code, data })
}

/** Declares the behaviour that the app relies on, for any implementation of the API. */
export function describeApiContract(
  name: string,
  startServer: () => Promise<ServerUnderTest>
): void {
  describe(`API contract of ${name}`, () => {
    let server: ServerUnderTest

    beforeAll(async () => {
      server = await startServer()
    }, START_TIMEOUT_MS)

    afterAll(() => server.stop())

    function subscribe(request: SubscribeRequest) {
      const socket = new EventEmitter()
      server.subscribe(request, {
        onEvent: (event) => queueMicrotask(() => socket.emit('event', event)),
        onClose: (code) => queueMicrotask(() => socket.emit('close', code))
      })
      return socket
    }

    describe('auth', () => {
      it('exchanges the emailed code for a token', async () => {
        const { context } = await createFreeAccount(server)

        const entitlement = await server.client.entitlement.get(
          { body: {} },
          { context }
        )

        expect(entitlement).toEqual({ isPremium: false, expiresAt: null })
      })

      it('reports the remaining attempts after a wrong code', async () => {
        const email = generateEmail()
        await server.client.auth.requestCode({ body: { email } })
        const code =
          server.getLatestCode(email) === '000000' ? '000001' : '000000'

        await expectApiError(
          server.client.auth.verifyCode({ body: { email, code } }),
          'INVALID_CODE',
          {
            remainingAttemptCount: 4
          }
        )
      })

      it('accepts a code once', async () => {
        const { email } = await createFreeAccount(server)
        const code = server.getLatestCode(email)

        await expectApiError(
          server.client.auth.verifyCode({ body: { email, code } }),
          'CODE_EXPIRED'
        )
      })

      it('refuses a second code within a minute', async () => {
        const { email } = await createFreeAccount(server)

        await expectApiError(
          server.client.auth.requestCode({ body: { email } }),
          'TOO_MANY_REQUESTS',
          {
            retryAfterSeconds: expect.any(Number)
          }
        )
      })

      it('refuses an address without a dotted domain', async () => {
        await expectApiError(
          server.client.auth.requestCode({ body: { email: 'ann@localhost' } }),
          'INVALID_EMAIL'
        )
      })
    })

    describe('sync.get', () => {
      it('returns nulls before the first upload', async () => {
        const { context } = await createFreeAccount(server)

        const vault = await server.client.sync.get({ body: {} }, { context })

        expect(vault).toEqual({ etag: null, blob: null })
      })

      it('returns the uploaded blob', async () => {
        const { context, etag } = await createSyncedAccount(server, FIRST_BLOB)

        const vault = await server.client.sync.get({ body: {} }, { context })

        expect(vault).toEqual({ etag, blob: FIRST_BLOB })
      })

      it('omits the blob when ifNoneMatch is current', async () => {
        const { context, etag } = await createSyncedAccount(server, FIRST_BLOB)

        const vault = await server.client.sync.get(
          { body: { ifNoneMatch: etag } },
          { context }
        )

        expect(vault).toEqual({ etag, blob: null })
      })

      it('accepts the email address instead of a JWT', async () => {
        const { email, context } = await createSyncedAccount(server, FIRST_BLOB)

        const vault = await server.client.sync.get(
          { body: { email } },
          { context: { syncToken: context.syncToken } }
        )

        expect(vault.blob).toBe(FIRST_BLOB)
      })

      it('refuses an unknown email address', async () => {
        await expectApiError(
          server.client.sync.get(
            { body: { email: generateEmail() } },
            { context: { syncToken: randomUUID() } }
          ),
          'FORBIDDEN'
        )
      })

      it('refuses an invalid JWT', async () => {
        const context = { token: 'invalid', syncToken: randomUUID() }

        await expectApiError(
          server.client.sync.get({ body: {} }, { context }),
          'UNAUTHORIZED'
        )
      })
    })

    describe('sync.put', () => {
      it('requires premium', async () => {
        const { context } = await createFreeAccount(server)

        await expectApiError(
          server.client.sync.put(
            { body: { ifMatch: null, blob: FIRST_BLOB } },
            { context }
          ),
          'PAYMENT_REQUIRED'
        )
      })

      it('reports the current etag for a stale ifMatch', async () => {
        const { context, etag } = await createSyncedAccount(server, FIRST_BLOB)
        const body = { ifMatch: etag, blob: SECOND_BLOB }
        const current = await server.client.sync.put({ body }, { context })

        await expectApiError(
          server.client.sync.put({ body }, { context }),
          'PRECONDITION_FAILED',
          {
            currentEtag: current.etag
          }
        )
      })

      it('replaces the sync token with newSyncToken', async () => {
        const { context, etag } = await createSyncedAccount(server, FIRST_BLOB)
        const newSyncToken = randomUUID()

        await server.client.sync.put(
          { body: { ifMatch: etag, blob: SECOND_BLOB, newSyncToken } },
          { context }
        )

        await expectApiError(
          server.client.sync.get({ body: {} }, { context }),
          'FORBIDDEN'
        )
        await expect(
          server.client.sync.get(
            { body: {} },
            { context: { ...context, syncToken: newSyncToken } }
          )
        ).resolves.toMatchObject({ blob: SECOND_BLOB })
      })

      it('refuses a blob over 16 MiB', async () => {
        const { context } = await createPremiumAccount(server)
        const blob = Buffer.alloc(17 * 1024 * 1024).toString('base64')

        await expectApiError(
          server.client.sync.put(
            { body: { ifMatch: null, blob } },
            { context }
          ),
          'PAYLOAD_TOO_LARGE'
        )
      })
    })

    describe('sync.subscribe', () => {
      it('sends the current etag, then the etag of a put', async () => {
        const { context, etag } = await createSyncedAccount(server, FIRST_BLOB)
        const socket = subscribe(context)
        expect(await once(socket, 'event')).toEqual([{ etag }])

        const nextEvent = once(socket, 'event')
        const result = await server.client.sync.put(
          { body: { ifMatch: etag, blob: SECOND_BLOB } },
          { context }
        )

        expect(await nextEvent).toEqual([{ etag: result.etag }])
      })

      it('closes for a wrong sync token', async () => {
        const { context } = await createSyncedAccount(server, FIRST_BLOB)

        const socket = subscribe({ ...context, syncToken: randomUUID() })

        expect(await once(socket, 'close')).toEqual([
          SUBSCRIBE_CLOSE_CODES.forbidden
        ])
      })
    })

    describe.each(['appStore', 'googlePlay'] as const)(
      'entitlement.verify for %s',
      (store) => {
        it('grants premium without an account', async () => {
          const expiresAt = '2099-01-01T00:00:00Z'
          const receipt = await server.issueReceipt({ store, expiresAt })

          const entitlement = await server.client.entitlement.verify({
            body: { store, receipt }
          })

          expect(entitlement).toEqual({ isPremium: true, expiresAt })
        })

        it('does not grant premium for an expired purchase', async () => {
          const receipt = await server.issueReceipt({
            store,
            expiresAt: '2020-01-01T00:00:00Z'
          })

          const entitlement = await server.client.entitlement.verify({
            body: { store, receipt }
          })

          expect(entitlement).toEqual({ isPremium: false, expiresAt: null })
        })

        it('refuses a receipt that the store did not issue', async () => {
          await expectApiError(
            server.client.entitlement.verify({
              body: { store, receipt: 'forged' }
            }),
            'INVALID_RECEIPT'
          )
        })
      }
    )

    describe('breach.range', () => {
      it('lists the suffix of a common password', async () => {
        const hash = createHash('sha1')
          .update('password123')
          .digest('hex')
          .toUpperCase()

        const range = await server.client.breach.range({
          body: { prefix: hash.slice(0, 5) }
        })

        expect(range).toMatch(new RegExp(`^${hash.slice(5)}:[1-9]`, 'm'))
      })
    })

    describe('account.delete', () => {
      it('deletes immediately with the sync token', async () => {
        const { context } = await createSyncedAccount(server, FIRST_BLOB)

        const result = await server.client.account.delete(
          { body: {} },
          { context }
        )

        expect(result).toEqual({ deletionScheduledAt: null })
        await expectApiError(
          server.client.sync.get({ body: {} }, { context }),
          'UNAUTHORIZED'
        )
      })

      it('schedules the deletion without the sync token', async () => {
        const { context } = await createSyncedAccount(server, FIRST_BLOB)

        const result = await server.client.account.delete(
          { body: {} },
          { context: { token: context.token } }
        )

        expect(result).toEqual({ deletionScheduledAt: expect.any(String) })
      })
    })
  })
}
