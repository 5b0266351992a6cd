import NativeCredentialProvider from '../../specs/NativeCredentialProvider'
import NativeIdentityStore from '../../specs/NativeIdentityStoreIOS'
import type {
  CredentialProvider,
  ProviderStatus
} from '../services/credentialProvider'

const identityStore = NativeIdentityStore

export const credentialProviderAdapter: CredentialProvider = {
  getStatus: async (role) =>
    (await NativeCredentialProvider.getStatus(role)) as ProviderStatus,
  openSettings: (role) => NativeCredentialProvider.openSettings(role),
  sendReply: (requestId, reply) =>
    NativeCredentialProvider.sendReply(requestId, JSON.stringify(reply)),
  identityStore: identityStore
    ? {
        replaceIdentities: (identities) =>
          identityStore.replaceIdentities(JSON.stringify(identities))
      }
    : null
}
