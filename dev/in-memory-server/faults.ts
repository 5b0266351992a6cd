import type { ApiErrorCode } from '@sixfold/vault-core/api/apiContract'
import { buildRefusalResponse, type ApiPath } from './routes'
import { Refusal } from './serverState'

export type Fault =
  /** The request is handled after `durationMs`, unless the client aborts it first. */
  | { type: 'delay'; durationMs: number }
  /** The request is handled once `task` has finished, for a change in the middle of a sync. */
  | { type: 'interleave'; task(): Promise<unknown> }
  | { type: 'refuse'; code: ApiErrorCode; data?: object }
  | { type: 'unreachable' }
  /** The request takes effect, and the client sees a network failure. */
  | { type: 'lostResponse' }
  /** 200 with an HTML page. */
  | { type: 'captivePortal' }

export interface FaultScope {
  /** The default is every path. */
  path?: ApiPath
  /** The default is every request until `clearFaults`. */
  requestCount?: number
}

function waitUnlessAborted(durationMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      reject(signal.reason)
    })
  })
}

export async function applyFault(
  fault: Fault,
  signal: AbortSignal,
  handleRequest: () => Promise<Response>
): Promise<Response> {
  switch (fault.type) {
    case 'delay':
      await waitUnlessAborted(fault.durationMs, signal)
      return handleRequest()
    case 'interleave':
      await fault.task()
      return handleRequest()
    case 'refuse':
      return buildRefusalResponse(new Refusal(fault.code, fault.data))
    case 'unreachable':
      throw new TypeError('Network request failed')
    case 'lostResponse':
      await handleRequest()
      throw new TypeError('Network request failed')
    case 'captivePortal':
      return new Response('<html><h1>Sign in to this Wi-Fi</h1></html>', {
        headers: { 'content-type': 'text/html' }
      })
  }
}
