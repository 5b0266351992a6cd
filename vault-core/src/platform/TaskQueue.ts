/** Runs asynchronous tasks one at a time, in order. A failed task does not affect the next. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve()

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task)
    // The caller receives the rejection through `result`.
    this.lastTask = result.catch(() => {})
    return result
  }
}
