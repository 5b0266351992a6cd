import type { Clipboard } from '../../mobile-app/src/services/clipboard'
import type { ClockStandIn } from './clockStandIn'

export function createClipboardStandIn(clock: ClockStandIn) {
  let content = { text: '', expiryElapsedMs: Infinity }

  /** Infinity for content that does not expire. */
  const getRemainingMs = () =>
    Math.max(0, content.expiryElapsedMs - clock.getElapsedTime())
  const getText = () => (getRemainingMs() > 0 ? content.text : '')

  const service: Clipboard = {
    async writeSensitiveText(text, clearAfterSeconds) {
      const lifetimeMs =
        clearAfterSeconds === 0 ? Infinity : clearAfterSeconds * 1000
      content = { text, expiryElapsedMs: clock.getElapsedTime() + lifetimeMs }
    },
    readText: async () => getText()
  }

  return {
    service,
    getText,
    getRemainingMs,
    /** Copies `text` in another app. */
    setText(text: string) {
      content = { text, expiryElapsedMs: Infinity }
    }
  }
}
