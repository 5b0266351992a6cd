export type EntropyEstimator = (password: string) => number

let estimatorPromise: Promise<EntropyEstimator> | undefined

/** The first call loads and indexes the dictionaries. */
export async function loadEntropyEstimator(): Promise<EntropyEstimator> {
  const { createEntropyEstimator } = await import('./estimateEntropy')
  estimatorPromise ??= createEntropyEstimator()
  return estimatorPromise
}
