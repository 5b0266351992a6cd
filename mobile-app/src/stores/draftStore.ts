import type { InitialState } from '@react-navigation/native'
import { defineDocument } from '@sixfold/vault-core/vault/documents'
import { useEffect, useRef, useState } from 'react'
import { defineSessionStore } from './defineStore'
import { useSessionScope } from './scopes'

interface SavedDrafts {
  /** The screens to reopen. Null when there is no draft. */
  navigationState: InitialState | null
  valuesByKey: Record<string, unknown>
}

const SAVED_DRAFTS = defineDocument<SavedDrafts>('drafts', {
  navigationState: null,
  valuesByKey: {}
})

interface DraftState {
  /** What the previous session left. Each form takes its values once. */
  restored: SavedDrafts
  sources: Map<string, () => unknown>
  /** Called on entering the background, where a lock or a kill may follow. */
  saveDrafts(navigationState: InitialState | undefined): Promise<void>
  clearSavedDrafts(): Promise<void>
}

export const getDraftStore = defineSessionStore<DraftState>(
  ({ session }) =>
    (_set, get) => {
      const saved = session.getDocument(SAVED_DRAFTS)
      return {
        restored: { ...saved, valuesByKey: { ...saved.valuesByKey } },
        sources: new Map(),

        async saveDrafts(navigationState) {
          const entries = [...get().sources]
            .map(([key, getValues]) => [key, getValues()] as const)
            .filter(([, values]) => values !== null)
          if (entries.length === 0 || !navigationState) return
          await session.updateDocument(SAVED_DRAFTS, () => ({
            navigationState,
            valuesByKey: Object.fromEntries(entries)
          }))
        },

        async clearSavedDrafts() {
          if (!session.getDocument(SAVED_DRAFTS).navigationState) return
          await session.updateDocument(
            SAVED_DRAFTS,
            () => SAVED_DRAFTS.defaultValue
          )
        }
      }
    }
)

/** The values that the form with this `key` held when the vault last locked. */
export function useRestoredDraft<Values>(key: string): Values | undefined {
  const { valuesByKey } = getDraftStore(useSessionScope()).getState().restored
  const [values] = useState(() => valuesByKey[key] as Values | undefined)
  useEffect(() => {
    Reflect.deleteProperty(valuesByKey, key)
  }, [key, valuesByKey])
  return values
}

/** Keeps a form across a lock. `getValues` returns JSON, or null while there is nothing to keep. */
export function useDraftSource(key: string, getValues: () => unknown): void {
  const { sources } = getDraftStore(useSessionScope()).getState()
  const latestGetValues = useRef(getValues)
  useEffect(() => {
    latestGetValues.current = getValues
  })
  useEffect(() => {
    sources.set(key, () => latestGetValues.current())
    return () => {
      sources.delete(key)
    }
  }, [key, sources])
}
