import { createApiClient } from '@sixfold/vault-core/api/apiClient'
import { zSubscribeEvent } from '@sixfold/vault-core/api/generated/zod.gen'
import { buildSubscribeUrl } from '@sixfold/vault-core/api/subscribeProtocol'
import { WebSocket } from 'ws'

import type { Backend } from '../../dev/backend/startBackend'
import type { ServerUnderTest } from './serverUnderTest'

export function connectToBackend(backend: Backend): ServerUnderTest {
  return {
    client: createApiClient({ baseUrl: backend.url }),
    getLatestCode: backend.mailbox.getLatestCode,
    issueReceipt: backend.stores.issueReceipt,
    subscribe(request, { onEvent, onClose }) {
      const socket = new WebSocket(buildSubscribeUrl(backend.url))
      socket.on('open', () => socket.send(JSON.stringify(request)))
      socket.on('message', (message: Buffer) =>
        onEvent(zSubscribeEvent.parse(JSON.parse(message.toString())))
      )
      socket.on('close', onClose)
    },
    stop: backend.stop
  }
}
