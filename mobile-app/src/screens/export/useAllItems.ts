import { useMemo } from 'react'
import { useItems } from '../../stores/vaultHooks'

/** Every item outside "Recently deleted". */
export function useAllItems() {
  const entries = useItems('otp')
  const logins = useItems('login')
  const passkeys = useItems('passkey')
  const notes = useItems('note')
  return useMemo(
    () => [...entries, ...logins, ...passkeys, ...notes],
    [entries, logins, passkeys, notes]
  )
}
