import type { ApiClient, ApiContext } from '@sixfold/vault-core/api/apiClient'
import type {
  SubscribeEvent,
  SubscribeRequest
} from '@sixfold/vault-core/api/subscribeProtocol'
import { randomUUID } from 'node:crypto'

import type { ReceiptRequest } from '../../dev/backend/storeMocks'

export interface SubscribeListener {
  onEvent(event: SubscribeEvent): void
  onClose(code: number): void
}

/** An implementation of the API, with access to its mail and its stores. */
export interface ServerUnderTest {
  client: ApiClient
  getLatestCode(email: string): string
  issueReceipt(request: ReceiptRequest): Promise<string>
  /** Opens `sync.subscribe`. `stop` closes it. */
  subscribe(request: SubscribeRequest, listener: SubscribeListener): void
  stop(): Promise<void>
}

export interface TestAccount {
  email: string
  context: Required<ApiContext>
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`
}

export async function createFreeAccount(
  server: ServerUnderTest
): Promise<TestAccount> {
  const email = generateEmail()
  await server.client.auth.requestCode({ body: { email } })
  const { token } = await server.client.auth.verifyCode({
    body: { email, code: server.getLatestCode(email) }
  })
  return { email, context: { token, syncToken: randomUUID() } }
}

export async function createPremiumAccount(
  server: ServerUnderTest
): Promise<TestAccount> {
  const account = await createFreeAccount(server)
  const store = 'appStore'
  const receipt = await server.issueReceipt({ store })
  await server.client.entitlement.verify(
    { body: { store, receipt } },
    { context: account.context }
  )
  return account
}

/** Returns a premium account that has uploaded `blob`. */
export async function createSyncedAccount(
  server: ServerUnderTest,
  blob: string
) {
  const account = await createPremiumAccount(server)
  const { etag } = await server.client.sync.put(
    { body: { ifMatch: null, blob } },
    { context: account.context }
  )
  return { ...account, etag }
}
