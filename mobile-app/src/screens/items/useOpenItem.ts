import type { Item } from '@sixfold/vault-core/vault/items'
import { useCallback } from 'react'
import { useVaultNavigation } from '../../navigation/vaultNavigation'

/** The screen that shows an item of each type. Each takes `{ id }`. */
const DETAIL_ROUTES = {
  otp: 'CodeDetail',
  login: 'LoginDetail',
  passkey: 'PasskeyDetail',
  note: 'NoteDetail'
} as const

export function useOpenItem(): (item: Pick<Item, 'id' | 'type'>) => void {
  const navigation = useVaultNavigation()
  return useCallback(
    ({ id, type }) => navigation.navigate(DETAIL_ROUTES[type], { id }),
    [navigation]
  )
}
