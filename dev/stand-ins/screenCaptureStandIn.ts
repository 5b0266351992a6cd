import { createStore } from 'zustand/vanilla'
import type { ScreenCapture } from '../../mobile-app/src/services/screenCapture'

export function createScreenCaptureStandIn() {
  const store = createStore(() => ({ isBlocked: false }))

  const service: ScreenCapture = {
    setBlocked: (isBlocked) => store.setState({ isBlocked })
  }

  return { service, store, isBlocked: () => store.getState().isBlocked }
}
