import type { Haptics } from '../../mobile-app/src/services/haptics'

export function createHapticsStandIn() {
  const playedFeedback: Parameters<Haptics['play']>[0][] = []

  const service: Haptics = {
    play(feedback) {
      playedFeedback.push(feedback)
    }
  }

  return { service, getPlayedFeedback: () => [...playedFeedback] }
}
