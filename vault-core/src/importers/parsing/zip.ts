import { concatBytes } from '@noble/hashes/utils.js'
import { Unzip, UnzipInflate, unzipSync } from 'fflate'
import { yieldToEventLoop } from '../batches'
import { ImportError } from '../importError'
import { assertFileSize } from '../limits'

export interface ZipEntry {
  name: string
  originalSize: number
}

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const FLAGS_OFFSET = 6
const ENCRYPTED_FLAG = 1
const CHUNK_BYTES = 32 * 1024

/** Reads the central directory and inflates nothing. A file that is not a zip has no entries. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  if (LOCAL_HEADER_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    return []
  }
  if ((bytes[FLAGS_OFFSET] ?? 0) & ENCRYPTED_FLAG) {
    throw new ImportError('encrypted_zip', 'the zip archive is encrypted')
  }
  const entries: ZipEntry[] = []
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (name === '') {
        throw new ImportError('damaged_file', 'a zip entry has no name')
      }
      if (!name.startsWith('__MACOSX/')) entries.push({ name, originalSize })
      return false
    }
  })
  return entries
}

/** Inflates in chunks, and stops as soon as the output exceeds the size that the archive declares. */
export async function inflateZipEntry(
  bytes: Uint8Array,
  entry: ZipEntry
): Promise<Uint8Array> {
  assertFileSize(entry.originalSize)
  const chunks: Uint8Array[] = []
  let byteLength = 0
  let isFinished = false
  const unzip = new Unzip((file) => {
    if (file.name !== entry.name || isFinished) return
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error
      chunks.push(chunk)
      byteLength += chunk.length
      isFinished = isFinal || byteLength > entry.originalSize
    }
    file.start()
  })
  unzip.register(UnzipInflate)

  for (let start = 0; start < bytes.length && !isFinished;) {
    if (start > 0) await yieldToEventLoop()
    const end = start + CHUNK_BYTES
    unzip.push(bytes.subarray(start, end), end >= bytes.length)
    start = end
  }
  if (byteLength !== entry.originalSize) {
    throw new ImportError(
      'damaged_file',
      `originalSize is ${entry.originalSize}, but the entry inflates to ${byteLength} bytes`
    )
  }
  return concatBytes(...chunks)
}
