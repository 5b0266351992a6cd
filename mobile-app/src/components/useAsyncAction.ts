import { useRef, useState } from 'react'
import { reportError } from './reportError'

/** Returns a press handler for `action`, and whether it is running. It ignores a second press and reports a failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>
): [run: (...actionArguments: Arguments) => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false)
  // State alone would let two presses through before the next render.
  const isRunning = useRef(false)

  function run(...actionArguments: Arguments): void {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    void action(...actionArguments)
      .catch(reportError)
      .finally(() => {
        isRunning.current = false
        setIsPending(false)
      })
  }

  return [run, isPending]
}
