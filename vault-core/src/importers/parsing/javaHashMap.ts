import { ImportError } from '../importError'
import { hasSignature } from './importFile'

const SIGNATURE = '\xac\xed\x00\x05\x73\x72\x00\x11java.util.HashMap'
/** TC_BLOCKDATA with 8 bytes: the capacity and the pair count. */
const BLOCK_DATA_HEADER = [0x77, 0x08]
const STRING_TAG = 0x74

export function isJavaHashMap(bytes: Uint8Array): boolean {
  return hasSignature(bytes, SIGNATURE)
}

/** Reads a serialized `HashMap<String, String>`. A read past the end throws RangeError. */
export function parseJavaHashMap(bytes: Uint8Array): Map<string, string> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  // The class description before the block varies between Android versions.
  const blockOffset = bytes.findIndex(
    (byte, index) =>
      byte === BLOCK_DATA_HEADER[0] && bytes[index + 1] === BLOCK_DATA_HEADER[1]
  )
  const pairCount = view.getUint32(blockOffset + 6)
  let offset = blockOffset + 10

  function readString(): string {
    const tag = view.getUint8(offset)
    const start = offset + 3
    offset = start + view.getUint16(offset + 1)
    if (tag !== STRING_TAG || offset > bytes.length) {
      throw new ImportError(
        'damaged_file',
        `no complete string at offset ${start}`
      )
    }
    return decodeModifiedUtf8(bytes.subarray(start, offset))
  }

  const values = new Map<string, string>()
  for (let index = 0; index < pairCount; index += 1) {
    values.set(readString(), readString())
  }
  return values
}

/** Java encodes each UTF-16 code unit on its own, so TextDecoder would reject an emoji. */
function decodeModifiedUtf8(bytes: Uint8Array): string {
  let text = ''
  let index = 0
  const readContinuation = () => (bytes[index++] ?? 0) & 0x3f
  while (index < bytes.length) {
    let codeUnit = bytes[index++]!
    if (codeUnit >= 0xe0) {
      codeUnit =
        ((codeUnit & 0x0f) << 12) |
        (readContinuation() << 6) |
        readContinuation()
    } else if (codeUnit >= 0xc0) {
      codeUnit = ((codeUnit & 0x1f) << 6) | readContinuation()
    }
    text += String.fromCharCode(codeUnit)
  }
  return text
}
