import { zStoreName } from '@sixfold/vault-core/api/generated/zod.gen'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { json } from 'node:stream/consumers'
import { z } from 'zod'

import { createAppStoreMock } from './appStoreMock'
import { createGooglePlayMock } from './googlePlayMock'
import { startJsonService, type RunningService } from './listen'

const DEFAULT_DURATION_MS = 30 * 86_400_000

const receiptRequestSchema = z.object({
  store: zStoreName,
  productId: z.string().default('app.sixfold.vault.premium.monthly'),
  expiresAt: z.iso.datetime().optional()
})

export type ReceiptRequest = z.input<typeof receiptRequestSchema>

/** `POST {url}/receipts` with a `ReceiptRequest` responds with `{ receipt }`. */
export interface StoreMocks extends RunningService {
  /** The variables that point the server at these mocks. */
  environment: Record<string, string>
  issueReceipt(request: ReceiptRequest): Promise<string>
}

export async function startStoreMocks(port: number): Promise<StoreMocks> {
  const appStore = await createAppStoreMock()
  const googlePlay = await createGooglePlayMock()

  function issueReceipt(request: unknown) {
    const { store, productId, expiresAt } = receiptRequestSchema.parse(request)
    return { appStore, googlePlay }[store].issueReceipt({
      productId,
      expiresAt: new Date(expiresAt ?? Date.now() + DEFAULT_DURATION_MS)
    })
  }

  const service = await startJsonService(port, async (request) => {
    if (request.url === '/receipts') {
      const receipt = await issueReceipt(await json(request))
      return { status: 200, body: { receipt } }
    }
    const response =
      (await appStore.handleRequest(request)) ??
      (await googlePlay.handleRequest(request))
    return response ?? { status: 404, body: {} }
  })

  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'sixfold-stores-'))
  async function writeKeyFile(name: string, content: string | Uint8Array) {
    const filePath = path.join(keyDirectory, name)
    await writeFile(filePath, content)
    return filePath
  }

  return {
    url: service.url,
    issueReceipt,
    environment: {
      APP_STORE_API_URL: service.url,
      APP_STORE_APP_ID: '1',
      APP_STORE_ISSUER_ID: 'local',
      APP_STORE_KEY_ID: 'local',
      APP_STORE_PRIVATE_KEY_PATH: await writeKeyFile(
        'api-key.p8',
        appStore.apiPrivateKey
      ),
      APP_STORE_ROOT_CERTIFICATE_PATH: await writeKeyFile(
        'root.cer',
        appStore.rootCertificate
      ),
      GOOGLE_PLAY_API_URL: service.url,
      GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: await writeKeyFile(
        'service-account.json',
        googlePlay.buildServiceAccountFile(service.url)
      )
    },
    async stop() {
      await service.stop()
      await rm(keyDirectory, { recursive: true })
    }
  }
}
