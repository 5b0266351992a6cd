import type { Transport } from '@sixfold/vault-core/platform/network'

/** The standard `fetch` and `WebSocket`, which React Native implements natively. */
export const webTransport: Transport = {
  fetch: (request) => fetch(request),

  openSocket(url, listener) {
    const socket = new WebSocket(url)
    socket.onopen = () => listener.onOpen()
    socket.onmessage = (event) => listener.onMessage(String(event.data))
    socket.onclose = (event) => listener.onClose(event.code ?? 0)
    return {
      send: (text) => socket.send(text),
      close() {
        socket.onmessage = null
        socket.onclose = null
        // React Native on Android ignores `close` until the socket has opened.
        socket.onopen = () => socket.close()
        if (socket.readyState === WebSocket.OPEN) socket.close()
      }
    }
  }
}
