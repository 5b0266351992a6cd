/** Padded standard Base64 in native code. In JavaScript it would take longer than the rest of a sync. */
export interface Base64Codec {
  encode(bytes: Uint8Array): string
  /** Throws for text that is not Base64. */
  decode(text: string): Uint8Array
}
