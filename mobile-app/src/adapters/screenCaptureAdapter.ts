import NativeScreenCapture from '../../specs/NativeScreenCapture'
import type { ScreenCapture } from '../services/screenCapture'

export const screenCaptureAdapter: ScreenCapture = {
  setBlocked: (isBlocked) => NativeScreenCapture.setBlocked(isBlocked)
}
