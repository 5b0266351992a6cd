export interface Clipboard {
  /**
   * Marks `text` as sensitive and keeps it on this device. The platform removes it after `clearAfterSeconds`,
   * even if the app has stopped, unless something else has been copied since. 0 never removes it.
   */
  writeSensitiveText(text: string, clearAfterSeconds: number): Promise<void>
  /** Call only when the user asks to paste: iOS shows a prompt. */
  readText(): Promise<string>
}
