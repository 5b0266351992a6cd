import { i18n } from '@lingui/core'
import { type ReactNode, useSyncExternalStore } from 'react'
import { createPortal } from 'react-dom'
import { View } from 'react-native'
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
      <LanguageRoot>
        <Screens device={device} />
      </LanguageRoot>
      {createPortal(<SystemUi device={device} />, document.body)}
    </>
  )
}

const subscribeToLanguage = (listener: () => void) =>
  i18n.on('change', listener)

/** react-native-web mirrors start and end styles by its own `lang` prop, not by the `direction` style. */
function LanguageRoot({ children }: { children: ReactNode }) {
  const webProps = {
    lang: useSyncExternalStore(subscribeToLanguage, () => i18n.locale)
  }
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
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
