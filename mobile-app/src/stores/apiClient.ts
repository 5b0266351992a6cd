import type { ApiClient } from '@sixfold/vault-core/api/apiClient'
import { measureClockOffset } from '@sixfold/vault-core/sync/clockOffset'
import { createStore, type StoreApi } from 'zustand'
import type { Services } from '../services/services'

/** The Unix time of the phone's boot by the server's clock, which stays valid when the user corrects the phone's. */
type ServerBootTimeStore = StoreApi<number | null>

const serverBootTimeStores = new WeakMap<Services, ServerBootTimeStore>()

/** Its state is null until the server has responded. */
export function getServerBootTimeStore(
  services: Services
): ServerBootTimeStore {
  const store =
    serverBootTimeStores.get(services) ?? createStore<number | null>(() => null)
  serverBootTimeStores.set(services, store)
  return store
}

export function getBootTime({ clock }: Services): number {
  return clock.getTime() - clock.getUptime()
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
    getServerBootTimeStore(services).setState(getBootTime(services) - offsetMs)
  return response
}
