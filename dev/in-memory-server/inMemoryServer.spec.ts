import { createApiClient } from '@sixfold/vault-core/api/apiClient'
import { zSubscribeEvent } from '@sixfold/vault-core/api/generated/zod.gen'
import { buildSubscribeUrl } from '@sixfold/vault-core/api/subscribeProtocol'
import { describeApiContract } from '../../test/contract/apiContract'
import { createInMemoryServer } from './inMemoryServer'

const BASE_URL = 'https://api.sixfold.invalid'

describeApiContract('the in-memory server', async () => {
  const server = createInMemoryServer()
  return {
    client: createApiClient({ baseUrl: BASE_URL, fetch: server.fetch }),
    getLatestCode: server.getLatestCode,
    issueReceipt: async (request) => server.issueReceipt(request),
    subscribe(request, { onEvent, onClose }) {
      const socket = server.openSocket(buildSubscribeUrl(BASE_URL), {
        onOpen: () => socket.send(JSON.stringify(request)),
        onMessage: (text) => onEvent(zSubscribeEvent.parse(JSON.parse(text))),
        onClose
      })
    },
    stop: async () => {}
  }
})
