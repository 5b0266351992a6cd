export interface Haptics {
  play(feedback: 'tick' | 'success' | 'error'): void
}
