import { z } from 'zod'
import type { IssueReceipt } from '../stand-ins/billingStandIn'

const responseSchema = z.object({ receipt: z.string() })

/** Asks the store mocks for a receipt that the real server verifies. */
export const requestStoreReceipt: IssueReceipt = async (request) => {
  const response = await fetch('/receipts', {
    method: 'POST',
    body: JSON.stringify(request)
  })
  // `npm run preview` starts neither the mocks nor the server, so the purchase stays unverified.
  if (!response.ok) return `unverifiable-${request.expiresAt}`
  return responseSchema.parse(await response.json()).receipt
}
