import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Announces `message` when it appears or changes. The alert role alone is not announced on a phone. */
export function useAnnouncement(message: string | null) {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}

/** Announces `message` only when it changes. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(message: string) {
  const previousMessage = useRef(message)
  useEffect(() => {
    if (message === previousMessage.current) return
    previousMessage.current = message
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
