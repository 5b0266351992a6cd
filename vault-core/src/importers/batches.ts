/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void

const BATCH_SIZE = 250

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

/** Visits every element, and lets the interface render and handle touches between batches. */
export async function forEachInBatches<Element>(
  elements: readonly Element[],
  visit: (element: Element, index: number) => void,
  onProgress?: ProgressListener
): Promise<void> {
  for (const [index, element] of elements.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / elements.length)
      await yieldToEventLoop()
    }
    visit(element, index)
  }
  onProgress?.(1)
}
