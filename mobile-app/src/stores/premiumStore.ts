import {
  ENTITLEMENT,
  getPremiumStatus,
  type Entitlement,
  type PremiumStatus
} from '@sixfold/vault-core/premium/entitlement'
import {
  readDeviceDocument,
  writeDeviceDocument
} from '@sixfold/vault-core/vault/storage/deviceDocuments'
import { defineAppStore, useAppStore } from './defineStore'
import { getVaultDevice } from './deviceStore'
import { useServices, type AppScope } from './scopes'

interface PremiumState {
  entitlement: Entitlement
  loadEntitlement(): Promise<void>
  updateEntitlement(
    update: (entitlement: Entitlement) => Entitlement
  ): Promise<void>
}

export const getPremiumStore = defineAppStore<PremiumState>((app) => (set) => ({
  entitlement: ENTITLEMENT.defaultValue,

  async loadEntitlement() {
    const { connection } = getVaultDevice(app)
    set({ entitlement: await readDeviceDocument(connection, ENTITLEMENT) })
  },

  async updateEntitlement(update) {
    const { connection } = getVaultDevice(app)
    const entitlement = await connection.runWriteTransaction(
      async (transaction) => {
        const updated = update(
          await readDeviceDocument(transaction, ENTITLEMENT)
        )
        await writeDeviceDocument(transaction, ENTITLEMENT, updated)
        return updated
      }
    )
    set({ entitlement })
  }
}))

export function getEntitlement(app: AppScope): Entitlement {
  return getPremiumStore(app).getState().entitlement
}

export function isPremium(app: AppScope): boolean {
  const now = app.services.clock.getTime()
  return getPremiumStatus(getEntitlement(app), now) === 'premium'
}

export function useEntitlement(): Entitlement {
  return useAppStore(getPremiumStore, (state) => state.entitlement)
}

export function usePremiumStatus(): PremiumStatus {
  const { clock } = useServices()
  return useAppStore(getPremiumStore, (state) =>
    getPremiumStatus(state.entitlement, clock.getTime())
  )
}

export function useIsPremium(): boolean {
  return usePremiumStatus() === 'premium'
}
