import { ImportError } from './importError'

export const MAX_FILE_BYTES = 64 * 1024 * 1024
export const MAX_ITEM_COUNT = 50_000

export function assertFileSize(byteLength: number): void {
  if (byteLength <= MAX_FILE_BYTES) return
  throw new ImportError(
    'file_too_large',
    `byteLength must be at most ${MAX_FILE_BYTES}, received ${byteLength}`
  )
}

export function assertItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return
  throw new ImportError(
    'too_many_items',
    `itemCount must be at most ${MAX_ITEM_COUNT}, received ${itemCount}`
  )
}
