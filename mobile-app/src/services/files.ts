export type PickFileResult =
  | { status: 'success'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' }

export interface SaveFileRequest {
  name: string
  mimeType: string
  bytes: Uint8Array
  /** Receives the bytes read back from the written file, before the user is offered it. It throws to abort. */
  verify?: (writtenBytes: Uint8Array) => Promise<void>
}

/** Both methods delete their temporary copy, whatever the outcome. */
export interface Files {
  /** A file over `maxByteLength` is not read. */
  pickFile(maxByteLength: number): Promise<PickFileResult>
  saveFile(request: SaveFileRequest): Promise<'success' | 'cancelled'>
}
