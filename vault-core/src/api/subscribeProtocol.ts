import type { z } from 'zod'

import type { zSubscribeEvent, zSubscribeRequest } from './generated/zod.gen'

/** The client's first message on the `sync.subscribe` WebSocket, as JSON. */
export type SubscribeRequest = z.infer<typeof zSubscribeRequest>

/** Sent once after authentication, and then whenever the etag has changed. */
export type SubscribeEvent = z.infer<typeof zSubscribeEvent>

/** Reconnecting helps after any close code but these. */
export const SUBSCRIBE_CLOSE_CODES = {
  unauthorized: 4401,
  forbidden: 4403
} as const

export function buildSubscribeUrl(baseUrl: string): string {
  const socketBaseUrl = baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')
  return `${socketBaseUrl}/api/v1/sync/subscribe`
}
