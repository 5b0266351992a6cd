import { useSyncExternalStore } from 'react'
import type { AppLifecycleState } from '../services/appLifecycle'
import { useServices } from './scopes'

export function useLifecycleState(): AppLifecycleState {
  const { appLifecycle } = useServices()
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState)
}
