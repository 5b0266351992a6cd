import { createPortal } from 'react-dom'
import { useStore } from 'zustand'
import { App } from '../../mobile-app/src/App'
import type { PreviewSession } from './previewSession'
import { SystemUi } from './SystemUi'

export function Phone({ session }: { session: PreviewSession }) {
  const { device, isAppRunning } = useStore(session.store)
  if (!device || !isAppRunning) return null

  return (
    <>
      <App services={device.services} />
      {createPortal(<SystemUi device={device} />, document.body)}
    </>
  )
}
