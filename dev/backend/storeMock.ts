import type { IncomingMessage } from 'node:http'

import type { JsonResponse } from './listen'

export const APPLICATION_ID = 'app.sixfold.vault'

export interface Purchase {
  productId: string
  expiresAt: Date
}

/** The part of one store's API that the server calls. */
export interface StoreMock {
  issueReceipt(purchase: Purchase): Promise<string>
  /** Returns null for a path of another store. */
  handleRequest(request: IncomingMessage): Promise<JsonResponse | null>
}

export function getBearerToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? ''
}

/** Returns the decoded rest of the path if it starts with `prefix`. */
export function getPathParameter(request: IncomingMessage, prefix: string) {
  return request.url?.startsWith(prefix)
    ? decodeURIComponent(request.url.slice(prefix.length))
    : null
}
