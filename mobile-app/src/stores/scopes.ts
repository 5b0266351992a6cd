import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { createContext, useContext } from 'react'
import type { Services } from '../services/services'

/** One run of the app. */
export interface AppScope {
  services: Services
}

/** One unlock. Locking unmounts it. */
export interface SessionScope {
  app: AppScope
  services: Services
  session: VaultSession
}

export const AppScopeContext = createContext<AppScope | null>(null)
export const SessionScopeContext = createContext<SessionScope | null>(null)

export function useAppScope(): AppScope {
  const scope = useContext(AppScopeContext)
  if (!scope)
    throw new Error('useAppScope requires an AppScopeContext provider')
  return scope
}

export function useSessionScope(): SessionScope {
  const scope = useContext(SessionScopeContext)
  if (!scope) throw new Error('useSessionScope requires an unlocked vault')
  return scope
}

export function useServices(): Services {
  return useAppScope().services
}

export function useSession(): VaultSession {
  return useSessionScope().session
}
