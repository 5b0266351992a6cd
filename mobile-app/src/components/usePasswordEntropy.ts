import { loadEntropyEstimator } from '@sixfold/vault-core/passwords/loadEntropyEstimator'
import { useEffect, useState } from 'react'
import { reportError } from './reportError'

/** The estimate takes tens of milliseconds on a phone, so it waits for a pause in typing. */
const ESTIMATE_DELAY_MS = 120

export async function loadAndEstimateEntropy(
  password: string
): Promise<number> {
  const estimateEntropy = await loadEntropyEstimator()
  return estimateEntropy(password)
}

/** Bits of entropy, shortly behind the typing. Null for an empty password and before the first estimate. */
export function usePasswordEntropy(password: string): number | null {
  const [entropyBits, setEntropyBits] = useState<number | null>(null)

  useEffect(() => {
    const timer = setTimeout(() => {
      if (password === '') setEntropyBits(null)
      else loadAndEstimateEntropy(password).then(setEntropyBits, reportError)
    }, ESTIMATE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [password])

  return password === '' ? null : entropyBits
}
