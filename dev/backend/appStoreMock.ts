import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose'
import { randomInt } from 'node:crypto'

import { generateCertificateChain } from './certificateChain'
import {
  APPLICATION_ID,
  getBearerToken,
  getPathParameter,
  type Purchase,
  type StoreMock
} from './storeMock'

const STATUS = { active: 1, expired: 2 }

export interface AppStoreMock extends StoreMock {
  rootCertificate: Uint8Array
  apiPrivateKey: string
}

export async function createAppStoreMock(): Promise<AppStoreMock> {
  const { rootCertificate, signingKey, x5c } = await generateCertificateChain()
  const apiKeys = await generateKeyPair('ES256', { extractable: true })
  const purchases = new Map<string, Purchase>()

  function signTransaction(transactionId: string, purchase: Purchase) {
    return new SignJWT({
      bundleId: APPLICATION_ID,
      environment: 'Sandbox',
      type: 'Auto-Renewable Subscription',
      transactionId,
      originalTransactionId: transactionId,
      productId: purchase.productId,
      expiresDate: purchase.expiresAt.getTime(),
      signedDate: Date.now()
    })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signingKey)
  }

  return {
    rootCertificate,
    apiPrivateKey: await exportPKCS8(apiKeys.privateKey),

    issueReceipt(purchase) {
      const transactionId = String(randomInt(2 ** 47))
      purchases.set(transactionId, purchase)
      return signTransaction(transactionId, purchase)
    },

    async handleRequest(request) {
      const id = getPathParameter(request, '/inApps/v1/subscriptions/')
      if (id === null) return null
      await jwtVerify(getBearerToken(request), apiKeys.publicKey, {
        audience: 'appstoreconnect-v1'
      })
      const purchase = purchases.get(id)
      if (!purchase) return { status: 404, body: {} }

      const isActive = purchase.expiresAt > new Date()
      const lastTransaction = {
        originalTransactionId: id,
        status: isActive ? STATUS.active : STATUS.expired,
        signedTransactionInfo: await signTransaction(id, purchase)
      }
      return {
        status: 200,
        body: { data: [{ lastTransactions: [lastTransaction] }] }
      }
    }
  }
}
