import { createPortal } from 'react-dom'
import { useStore } from 'zustand'
import { App } from '../../mobile-app/src/App'
import { CredentialSheet } from '../../mobile-app/src/CredentialSheet'
import { createSheetStandIns } from '../stand-ins/sheetStandIns'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import type { PreviewSession } from './previewSession'
import { SystemUi } from './SystemUi'

export function Phone({ session }: { session: PreviewSession }) {
  const { device, isAppRunning } = useStore(session.store)
  if (!device || !isAppRunning) return null

  return (
    <>
      <Screens device={device} />
      {createPortal(<SystemUi device={device} />, document.body)}
    </>
  )
}

/** The app keeps running behind the AutoFill sheet. */
function Screens({ device }: { device: SimulatedDevice }) {
  const { request } = useStore(device.credentialProvider.store)
  return (
    <>
      <div style={{ display: request ? 'none' : 'contents' }}>
        <App services={device.services} />
      </div>
      {request && (
        <CredentialSheet
          key={request.requestId}
          services={createSheetStandIns(device)}
          {...request}
        />
      )}
    </>
  )
}
