import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import { useState } from 'react'
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context'
import { AppProviders } from './AppProviders'
import { ReplyContext } from './screens/autofill/sheet/replyContext'
import { SheetRouter } from './screens/autofill/sheet/SheetRouter'
import { SplashScreen } from './screens/unlock/SplashScreen'
import {
  widenSheetServices,
  type SheetServices
} from './services/sheetServices'
import type { AppScope } from './stores/scopes'

interface CredentialSheetProps {
  services: SheetServices
  requestId: string
  requestJson: string
  /** The safe area for the first frame. */
  initialMetrics?: Metrics | null
}

/** The root that answers one AutoFill or passkey request. */
export function CredentialSheet({
  services,
  requestId,
  requestJson,
  initialMetrics
}: CredentialSheetProps) {
  // Its own scope starts locked even when the app is open, so each request verifies the user.
  const [app] = useState<AppScope>(() => ({
    services: widenSheetServices(services)
  }))
  const [isAnswered, setIsAnswered] = useState(false)

  function sendReply(reply: SheetReply) {
    setIsAnswered(true)
    services.credentialProvider.sendReply(requestId, reply)
  }

  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <AppProviders app={app}>
        <ReplyContext value={sendReply}>
          {isAnswered ? (
            <SplashScreen />
          ) : (
            <SheetRouter requestJson={requestJson} />
          )}
        </ReplyContext>
      </AppProviders>
    </SafeAreaProvider>
  )
}
