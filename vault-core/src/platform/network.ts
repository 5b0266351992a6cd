export interface SocketListener {
  onOpen(): void
  onMessage(text: string): void
  /** Also reports a connection that failed to open. */
  onClose(code: number): void
}

export interface Socket {
  send(text: string): void
  /** The listener is not called afterwards. */
  close(): void
}

export interface Transport {
  /** Rejects when there is no response, or when `request.signal` aborts. */
  fetch(request: Request): Promise<Response>
  openSocket(url: string, listener: SocketListener): Socket
}

/** The app's only path to the network. */
export interface Network extends Transport {
  /** False only when the device is known to have no connection. A request can fail either way. */
  isOnline(): boolean
  /** Reports each change of `isOnline`. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}
