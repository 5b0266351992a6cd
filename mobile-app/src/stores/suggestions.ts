import {
  AUTOFILL_SETTINGS,
  listCredentialIdentities
} from '@sixfold/vault-core/autofill/suggestions'
import { TaskQueue } from '@sixfold/vault-core/platform/TaskQueue'
import { shallow } from 'zustand/shallow'
import { reportError } from '../components/reportError'
import type { SessionScope } from './scopes'

/** The system must receive the updates in order, also across a change of vault. */
const publishQueue = new TaskQueue()

/** Replaces the system's suggestions with this vault's, which are none unless it has switched them on. */
export async function publishSuggestions({
  services,
  session
}: SessionScope): Promise<void> {
  const { identityStore } = services.credentialProvider
  if (!identityStore || session.isLocked) return
  const identities = listCredentialIdentities(session)
  await publishQueue.enqueue(() => identityStore.replaceIdentities(identities))
}

/** Publishes now, which clears what another vault published, and after each change until the vault locks. */
export function startSuggestions(scope: SessionScope): void {
  const { session } = scope
  // Each list keeps its identity until one of its items changes.
  const readSources = () =>
    session.getDocument(AUTOFILL_SETTINGS).hasSuggestions
      ? (['login', 'passkey', 'otp'] as const).map((type) =>
          session.items.listItems(type)
        )
      : []

  let publishedSources = readSources()
  publishSuggestions(scope).catch(reportError)
  session.subscribe(() => {
    const sources = readSources()
    if (shallow(sources, publishedSources)) return
    publishedSources = sources
    publishSuggestions(scope).catch(reportError)
  })
}

/** Resolves once the system's copy is cleared. */
export async function disableSuggestions(scope: SessionScope): Promise<void> {
  await scope.session.updateDocument(AUTOFILL_SETTINGS, () => ({
    hasSuggestions: false
  }))
  await publishSuggestions(scope)
}
