import type { VaultContent } from '@sixfold/vault-core/vault/storage/envelopeTables'
import { createContext, useContext } from 'react'

/** What onboarding and recovery carry between their screens. It is discarded when a vault opens. */
export interface PendingContent {
  get(): VaultContent
  /** The restored records and documents that the new vault starts with. */
  set(content: VaultContent): void
}

export function createPendingContent(): PendingContent {
  let pendingContent: VaultContent = {}
  return {
    get: () => pendingContent,
    set(content) {
      pendingContent = content
    }
  }
}

export const PendingContentContext = createContext<PendingContent | null>(null)

export function usePendingContent(): PendingContent {
  const pendingContent = useContext(PendingContentContext)
  if (!pendingContent)
    throw new Error('usePendingContent requires the AccessNavigator')
  return pendingContent
}
