import {
  buildSubscribeUrl,
  SUBSCRIBE_CLOSE_CODES,
  type SubscribeEvent,
  type SubscribeRequest
} from '../api/subscribeProtocol'
import type { Socket } from '../platform/network'
import { computeBackoffDelay } from './backoff'
import type { SyncServer } from './syncServer'

const REFUSAL_CODES: readonly number[] = Object.values(SUBSCRIBE_CLOSE_CODES)

interface LiveUpdateListener {
  onEtag(etag: string | null): void
  /** The server no longer accepts the credentials. The socket stays closed until the next `connect`. */
  onRefusal(): void
}

/** Keeps the `sync.subscribe` WebSocket open. Its messages are only hints that a sync is due. */
export class LiveUpdates {
  private readonly server: SyncServer
  private readonly listener: LiveUpdateListener
  private firstMessage: string | null = null
  private socket: Socket | null = null
  private failureCount = 0
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(server: SyncServer, listener: LiveUpdateListener) {
    this.server = server
    this.listener = listener
  }

  /** Does nothing while it is connected, or reconnecting, with the same credentials. */
  connect(credentials: SubscribeRequest): void {
    const firstMessage = JSON.stringify(credentials)
    if (firstMessage === this.firstMessage) return
    this.disconnect()
    this.firstMessage = firstMessage
    this.openSocket(firstMessage)
  }

  disconnect(): void {
    clearTimeout(this.timer)
    this.socket?.close()
    this.socket = null
    this.firstMessage = null
  }

  private openSocket(firstMessage: string): void {
    const { network, baseUrl } = this.server
    this.socket = network.openSocket(buildSubscribeUrl(baseUrl), {
      onOpen: () => this.socket?.send(firstMessage),
      onMessage: (text) => {
        const event = parseEvent(text)
        if (!event) return
        this.failureCount = 0
        this.listener.onEtag(event.etag)
      },
      onClose: (code) => {
        const isRefusal = REFUSAL_CODES.includes(code)
        this.socket = null
        if (isRefusal) this.firstMessage = null
        this.timer = setTimeout(
          () => {
            if (isRefusal) this.listener.onRefusal()
            else this.openSocket(firstMessage)
          },
          computeBackoffDelay(++this.failureCount)
        )
      }
    })
  }
}

function parseEvent(text: string): SubscribeEvent | null {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
