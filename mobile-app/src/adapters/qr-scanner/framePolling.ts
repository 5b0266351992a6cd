const FRAME_INTERVAL_MS = 150
/** A snapshot can fail while the preview starts or stops, so one failure is not an error. */
const MAX_CONSECUTIVE_FAILURES = 10

interface FramePollingOptions {
  decodeFrame: () => Promise<string | null>
  onCodeScanned: (text: string) => void
  onError: (error: Error) => void
}

/** Decodes one frame at a time. Returns the function that stops it. */
export function startFramePolling({
  decodeFrame,
  onCodeScanned,
  onError
}: FramePollingOptions): () => void {
  let isStopped = false
  let failureCount = 0
  let timer = setTimeout(pollFrame, FRAME_INTERVAL_MS)

  async function pollFrame() {
    let text: string | null = null
    try {
      text = await decodeFrame()
      failureCount = 0
    } catch (cause) {
      failureCount += 1
      if (failureCount === MAX_CONSECUTIVE_FAILURES && !isStopped) {
        onError(new Error(`${failureCount} camera frames failed`, { cause }))
        return
      }
    }
    if (isStopped) return
    timer = setTimeout(pollFrame, FRAME_INTERVAL_MS)
    if (text) onCodeScanned(text)
  }

  return () => {
    isStopped = true
    clearTimeout(timer)
  }
}
