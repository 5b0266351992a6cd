import { useCallback, useEffect, useState } from 'react'
import type { Offer } from '../../services/billing'
import { useServices } from '../../stores/scopes'

/** `offers` is null while loading, and empty when the store gave none. */
export function useOffers(): {
  offers: Offer[] | null
  reloadOffers: () => void
} {
  const { billing } = useServices()
  const [offers, setOffers] = useState<Offer[] | null>(null)

  const loadOffers = useCallback(() => {
    billing.getOffers().then(setOffers, () => setOffers([]))
  }, [billing])
  useEffect(loadOffers, [loadOffers])

  return {
    offers,
    reloadOffers() {
      setOffers(null)
      loadOffers()
    }
  }
}
