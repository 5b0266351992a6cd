const encoder = new TextEncoder()
const decoder = new TextDecoder()

export function encodeUtf8(text: string): Uint8Array {
  return encoder.encode(text)
}

export function decodeUtf8(bytes: Uint8Array): string {
  return decoder.decode(bytes)
}

/** NFKD gives a password the same bytes on every keyboard. */
export function encodePassword(password: string): Uint8Array {
  return encodeUtf8(password.normalize('NFKD'))
}
