import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose'
import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { text } from 'node:stream/consumers'

import {
  APPLICATION_ID,
  getBearerToken,
  getPathParameter,
  type Purchase,
  type StoreMock
} from './storeMock'

const TOKEN_PATH = '/token'
const PURCHASE_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/`

export interface GooglePlayMock extends StoreMock {
  /** Returns the key file of a service account whose token endpoint is under `url`. */
  buildServiceAccountFile(url: string): string
}

export async function createGooglePlayMock(): Promise<GooglePlayMock> {
  const keys = await generateKeyPair('RS256', { extractable: true })
  const privateKey = await exportPKCS8(keys.privateKey)
  const accessToken = randomUUID()
  const purchases = new Map<string, Purchase>()

  async function exchangeAssertion(request: IncomingMessage) {
    const form = new URLSearchParams(await text(request))
    await jwtVerify(form.get('assertion') ?? '', keys.publicKey)
    return {
      status: 200,
      body: { access_token: accessToken, expires_in: 3600 }
    }
  }

  return {
    buildServiceAccountFile: (url) =>
      JSON.stringify({
        client_email: 'server@sixfold.example',
        private_key: privateKey,
        token_uri: url + TOKEN_PATH
      }),

    async issueReceipt(purchase) {
      const purchaseToken = randomUUID()
      purchases.set(purchaseToken, purchase)
      return purchaseToken
    },

    async handleRequest(request) {
      if (request.url === TOKEN_PATH) return exchangeAssertion(request)
      const purchaseToken = getPathParameter(request, PURCHASE_PATH)
      if (purchaseToken === null) return null
      if (getBearerToken(request) !== accessToken)
        return { status: 401, body: {} }
      const purchase = purchases.get(purchaseToken)
      if (!purchase) return { status: 404, body: {} }

      const { productId, expiresAt } = purchase
      const state = expiresAt > new Date() ? 'ACTIVE' : 'EXPIRED'
      return {
        status: 200,
        body: {
          subscriptionState: `SUBSCRIPTION_STATE_${state}`,
          lineItems: [{ productId, expiryTime: expiresAt.toISOString() }]
        }
      }
    }
  }
}
