import { z } from 'zod'
import {
  issueSimulatedReceipt,
  type IssueReceipt
} from '../stand-ins/billingStandIn'

const responseSchema = z.object({ receipt: z.string() })

/** Asks the store mocks for a receipt that the real server verifies. `npm run preview` runs without either. */
export const requestStoreReceipt: IssueReceipt = async (request) => {
  const response = await fetch('/receipts', {
    method: 'POST',
    body: JSON.stringify(request)
  })
  if (!response.ok) return issueSimulatedReceipt(request)
  return responseSchema.parse(await response.json()).receipt
}
