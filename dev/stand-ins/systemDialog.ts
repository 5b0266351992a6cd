import { createStore } from 'zustand/vanilla'

/** A dialog of the operating system, such as a picker. A test or the preview's panel answers it for the user. */
export function createSystemDialog<Request, Answer>() {
  const store = createStore<{ request: Request | null }>(() => ({
    request: null
  }))
  const queuedAnswers: Answer[] = []
  let resolvePending: ((answer: Answer) => void) | null = null

  function close() {
    resolvePending = null
    store.setState({ request: null })
  }

  return {
    store,
    async open(request: Request): Promise<Answer> {
      const queuedAnswer = queuedAnswers.shift()
      if (queuedAnswer !== undefined) return queuedAnswer
      return new Promise((resolve) => {
        resolvePending = resolve
        store.setState({ request })
      })
    },
    /** Answers the open dialog or, if none is open, the next one. */
    answer(answer: Answer) {
      const resolve = resolvePending
      if (!resolve) {
        queuedAnswers.push(answer)
        return
      }
      close()
      resolve(answer)
    },
    /** Closes the dialog without an answer, as the end of the app's process does. */
    close
  }
}
