import { API_ERRORS } from '@sixfold/vault-core/api/apiContract'
import { zSubscribeRequest } from '@sixfold/vault-core/api/generated/zod.gen'
import type {
  Socket,
  SocketListener
} from '@sixfold/vault-core/platform/network'
import { authenticateAccount } from './accounts'
import { Refusal, type Credentials, type ServerState } from './serverState'
import { authorizeVaultAccess } from './vaults'

/** A refusal closes the socket with this plus its HTTP status. */
const REFUSAL_CLOSE_CODE_BASE = 4000

/** The server's end of `sync.subscribe`. */
export function openSubscription(
  state: ServerState,
  listener: SocketListener
): Socket {
  let credentials: Credentials
  let sentEtag: string | null | undefined
  let isClosedByClient = false

  /** A real socket never calls back synchronously. */
  function deliver(callback: () => void) {
    void Promise.resolve().then(() => {
      if (!isClosedByClient) callback()
    })
  }

  function sendEtag() {
    try {
      const account = authenticateAccount(state, credentials)
      authorizeVaultAccess(account, credentials)
      const etag = account.vault?.etag ?? null
      if (etag === sentEtag) return
      sentEtag = etag
      deliver(() => listener.onMessage(JSON.stringify({ etag })))
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      state.changeListeners.delete(sendEtag)
      const { status } = API_ERRORS[error.code]
      deliver(() => listener.onClose(REFUSAL_CLOSE_CODE_BASE + status))
    }
  }

  deliver(listener.onOpen)
  return {
    send(text) {
      credentials = zSubscribeRequest.parse(JSON.parse(text))
      state.changeListeners.add(sendEtag)
      sendEtag()
    },
    close() {
      isClosedByClient = true
      state.changeListeners.delete(sendEtag)
    }
  }
}
