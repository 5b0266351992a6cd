import { trigger } from 'react-native-haptic-feedback'
import type { Haptics } from '../services/haptics'

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError'
} as const

export const hapticsAdapter: Haptics = {
  play: (feedback) => trigger(FEEDBACK_TYPES[feedback])
}
