import { defineDocument } from '../vault/documents'
import { VaultError } from '../vault/vaultError'
import type { VaultSession } from '../vault/VaultSession'

export interface TravelState {
  isOn: boolean
  /** Records have been removed, and `eraseRemovalTraces` has not completed since. */
  hasRemovalTraces: boolean
}

/** Encrypted, one for each vault, and never synced. It does not list the hidden records. */
export const TRAVEL_STATE = defineDocument<TravelState>('travel', {
  isOn: false,
  hasRemovalTraces: false
})

export function isTravelModeOn(session: VaultSession): boolean {
  return session.getDocument(TRAVEL_STATE).isOn
}

/** Guards whatever could cost the way back to the hidden records. */
export function assertTravelModeOff(
  session: VaultSession,
  operation: string
): void {
  if (isTravelModeOn(session))
    throw new VaultError(
      'travel_mode',
      `${operation} is blocked in travel mode`
    )
}
