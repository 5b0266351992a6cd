import type {
  Network,
  Socket,
  Transport
} from '@sixfold/vault-core/platform/network'
import { createStore } from 'zustand/vanilla'

/** The code of a WebSocket that ended without a close frame. */
const ABNORMAL_CLOSE_CODE = 1006

/** An HTTP request, the opening of a WebSocket, or one WebSocket message. */
export interface SentMessage {
  url: string
  headers: Record<string, string>
  body: string
}

export function createNetworkStandIn(transport: Transport) {
  const store = createStore(() => ({ isOnline: true }))
  const sentMessages: SentMessage[] = []
  const socketDisconnectors = new Set<() => void>()
  const isOnline = () => store.getState().isOnline

  function assertOnline() {
    if (!isOnline()) throw new TypeError('Network request failed')
  }

  const service: Network = {
    isOnline,
    subscribe: (listener) =>
      store.subscribe((state) => listener(state.isOnline)),

    async fetch(request) {
      assertOnline()
      sentMessages.push({
        url: request.url,
        headers: Object.fromEntries(request.headers),
        body: await request.clone().text()
      })
      const response = await transport.fetch(request)
      assertOnline()
      return response
    },

    openSocket(url, listener): Socket {
      if (!isOnline()) {
        const timer = setTimeout(() => listener.onClose(ABNORMAL_CLOSE_CODE))
        return { send: assertOnline, close: () => clearTimeout(timer) }
      }
      sentMessages.push({ url, headers: {}, body: '' })
      const socket = transport.openSocket(url, {
        ...listener,
        onClose(code) {
          socketDisconnectors.delete(disconnect)
          listener.onClose(code)
        }
      })
      function close() {
        socketDisconnectors.delete(disconnect)
        socket.close()
      }
      function disconnect() {
        close()
        listener.onClose(ABNORMAL_CLOSE_CODE)
      }
      socketDisconnectors.add(disconnect)
      return {
        close,
        send(body) {
          sentMessages.push({ url, headers: {}, body })
          socket.send(body)
        }
      }
    }
  }

  return {
    service,
    store,
    /** Drops open sockets, and the responses of requests in flight. */
    setAirplaneMode(isEnabled: boolean) {
      if (isEnabled !== isOnline()) return
      store.setState({ isOnline: !isEnabled })
      if (isEnabled) for (const disconnect of socketDisconnectors) disconnect()
    },
    /** Everything that has left the device, oldest first. */
    getSentMessages: (): readonly SentMessage[] => sentMessages
  }
}

export type NetworkStandIn = ReturnType<typeof createNetworkStandIn>
