export const REQUEST_TIMEOUT_MS = 10_000

/** Aborts `signal` after `timeoutMs`. Pass it to the API call: `client.x.y(input, { signal })`. */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS
): Promise<Result> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  try {
    return await request(controller.signal)
  } finally {
    clearTimeout(timer)
  }
}
