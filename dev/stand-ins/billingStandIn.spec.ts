import { createApiClient } from '@sixfold/vault-core/api/apiClient'
import { fetchPurchaseVerdict } from '@sixfold/vault-core/premium/fetchVerdicts'
import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import { startBackend, type Backend } from '../backend/startBackend'
import { createBillingStandIn } from './billingStandIn'
import { createClockStandIn } from './clockStandIn'

/** The first run compiles the server. */
const START_TIMEOUT_MS = 900_000

let backend: Backend

beforeAll(async () => {
  backend = await startBackend()
}, START_TIMEOUT_MS)

afterAll(() => backend.stop())

describe.each(['ios', 'android'] as const)(
  'the Rust server, given a receipt of the stand-in on %s',
  (platform) => {
    async function verifySubscription(dayCount: number) {
      const billing = createBillingStandIn({
        clock: createClockStandIn().service,
        platform,
        issueReceipt: backend.stores.issueReceipt
      })
      const purchase = await billing.startSubscription(
        PRODUCT_IDS.yearly,
        dayCount
      )
      return fetchPurchaseVerdict(
        createApiClient({ baseUrl: backend.url }),
        purchase
      )
    }

    it('accepts a current subscription', async () => {
      expect(await verifySubscription(365)).toMatchObject({ status: 'active' })
    })

    it('reports an expired subscription as ended', async () => {
      expect(await verifySubscription(-1)).toEqual({ status: 'ended' })
    })
  }
)
