import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo, Server } from 'node:net'

export const LOOPBACK_HOST = '127.0.0.1'

export interface JsonResponse {
  status: number
  body: unknown
}

export interface RunningService {
  url: string
  stop(): Promise<void>
}

/** Returns the bound port. A `port` of 0 selects a free one. */
export async function listenOnLoopback(server: Server, port: number) {
  await once(server.listen(port, LOOPBACK_HOST), 'listening')
  return (server.address() as AddressInfo).port
}

/** Starts an HTTP server that the browser preview may call from its own origin. */
export async function startJsonService(
  port: number,
  handleRequest: (request: IncomingMessage) => Promise<JsonResponse>
): Promise<RunningService> {
  async function buildResponse(request: IncomingMessage) {
    if (request.method === 'OPTIONS') return { status: 200, body: {} }
    try {
      return await handleRequest(request)
    } catch (error) {
      return { status: 400, body: { message: String(error) } }
    }
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await buildResponse(request)
    response.writeHead(status, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'content-type'
    })
    response.end(JSON.stringify(body))
  })

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, port)}`,
    async stop() {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
