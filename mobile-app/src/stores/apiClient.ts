import type { ApiClient } from '@sixfold/vault-core/api/apiClient'
import { measureClockOffset } from '@sixfold/vault-core/sync/clockOffset'
import { createStore, type StoreApi } from 'zustand'
import type { Services } from '../services/services'

const clockOffsetStores = new WeakMap<Services, StoreApi<number>>()

/** How many milliseconds the phone's clock was ahead of the server's at the last response. 0 before any. */
export function getClockOffsetStore(services: Services): StoreApi<number> {
  const store = clockOffsetStores.get(services) ?? createStore(() => 0)
  clockOffsetStores.set(services, store)
  return store
}

/** Imports the client on first use, which keeps oRPC and the API's schemas out of the unlock path. */
export async function loadApiClient(services: Services): Promise<ApiClient> {
  const { createApiClient } = await import('@sixfold/vault-core/api/apiClient')
  return createApiClient({
    baseUrl: services.deviceInfo.apiBaseUrl,
    fetch: (request) => fetchAndMeasureClock(services, request)
  })
}

async function fetchAndMeasureClock(
  services: Services,
  request: Request
): Promise<Response> {
  const sentAt = services.clock.getTime()
  const response = await services.network.fetch(request)
  const offsetMs = measureClockOffset({
    dateHeader: response.headers.get('date'),
    sentAt,
    receivedAt: services.clock.getTime()
  })
  // A captive portal's page carries the portal's clock.
  const isHtml = response.headers.get('content-type')?.includes('html')
  if (offsetMs !== null && !isHtml)
    getClockOffsetStore(services).setState(offsetMs)
  return response
}
