import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import type { CredentialIdentities } from '@sixfold/vault-core/autofill/suggestions'
import { createStore } from 'zustand/vanilla'
import type {
  CredentialProvider,
  ProviderRole,
  ProviderStatus
} from '../../mobile-app/src/services/credentialProvider'

interface CredentialProviderState {
  statuses: Record<ProviderRole, ProviderStatus>
  /** The request whose sheet is open. */
  request: { requestId: string; requestJson: string } | null
  /** The reply to the latest request. */
  reply: SheetReply | null
  identities: CredentialIdentities
}

export function createCredentialProviderStandIn(platform: 'ios' | 'android') {
  const store = createStore<CredentialProviderState>(() => ({
    statuses: { passwords: 'disabled', passkeys: 'disabled' },
    request: null,
    reply: null,
    identities: { passwords: [], codes: [], passkeys: [] }
  }))
  let requestCount = 0

  function setStatus(role: ProviderRole, status: ProviderStatus) {
    store.setState(({ statuses }) => ({
      statuses: { ...statuses, [role]: status }
    }))
  }

  const service: CredentialProvider = {
    getStatus: async (role) => store.getState().statuses[role],
    // Plays a user who switches Sixfold on.
    openSettings: async (role) => setStatus(role, 'enabled'),
    sendReply(requestId, reply) {
      if (store.getState().request?.requestId === requestId)
        store.setState({ request: null, reply })
    },
    identityStore:
      platform === 'ios'
        ? {
            replaceIdentities: async (identities) =>
              store.setState({ identities })
          }
        : null
  }

  return {
    service,
    store,
    setStatus,
    /** Opens the sheet. `request` is what the native code would serialize. */
    sendRequest(request: unknown) {
      requestCount += 1
      store.setState({
        request: {
          requestId: String(requestCount),
          requestJson: JSON.stringify(request)
        },
        reply: null
      })
    },
    getReply: () => store.getState().reply,
    getIdentities: () => store.getState().identities
  }
}
