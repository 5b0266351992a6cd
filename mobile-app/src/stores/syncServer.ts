import type { SyncServer } from '@sixfold/vault-core/sync/syncServer'
import type { Services } from '../services/services'
import { loadApiClient } from './apiClient'
import { useServices } from './scopes'

export function createSyncServer(services: Services): SyncServer {
  return {
    baseUrl: services.deviceInfo.apiBaseUrl,
    base64: services.base64,
    crypto: services.crypto,
    network: services.network,
    loadClient: () => loadApiClient(services)
  }
}

export function useSyncServer(): SyncServer {
  return createSyncServer(useServices())
}
