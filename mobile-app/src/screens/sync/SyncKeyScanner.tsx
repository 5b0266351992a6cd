import { useLingui } from '@lingui/react/macro'
import {
  parsePairingCode,
  type PairingCode
} from '@sixfold/vault-core/sync/syncKey'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useAndroidBack } from '../../components/useAndroidBack'
import { useAsyncAction } from '../../components/useAsyncAction'
import { Viewfinder } from '../../components/Viewfinder'
import { useServices } from '../../stores/scopes'
import { useLifecycleState } from '../../stores/useLifecycleState'
import { spacing } from '../../theme'
import type { CameraProblem } from '../add/addFlow'
import { useCameraPermission } from '../add/useCameraPermission'

interface SyncKeyScannerProps {
  onScan: (pairingCode: PairingCode) => void
  onBack: () => void
}

export function SyncKeyScanner({ onScan, onBack }: SyncKeyScannerProps) {
  const { t } = useLingui()
  const { qrScanner, haptics } = useServices()
  const isInBackground = useLifecycleState() === 'background'
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>()
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false)
  const hasPermission = useCameraPermission(setCameraProblem)
  useAndroidBack(onBack)

  function handleText(text: string) {
    const pairingCode = parsePairingCode(text)
    if (!pairingCode) return setHasSeenOtherCode(true)
    haptics.play('tick')
    onScan(pairingCode)
  }

  return (
    <Screen
      title={t`Scan your sync key`}
      onBack={onBack}
      contentStyle={styles.content}
      footer={
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label={t`Type the key instead`}
          onPress={onBack}
        />
      }
    >
      {cameraProblem ? (
        <CameraProblemState problem={cameraProblem} />
      ) : (
        <>
          <Viewfinder hasError={hasSeenOtherCode}>
            {hasPermission && (
              <qrScanner.CameraView
                isActive={!isInBackground}
                isTorchOn={false}
                onCodeScanned={handleText}
                onError={() => setCameraProblem('unavailable')}
              />
            )}
          </Viewfinder>
          {hasSeenOtherCode && (
            <Banner tone="danger" message={t`This QR code isn’t a sync key.`} />
          )}
          <Text color="textMuted" isCentered style={styles.hint}>
            {t`On your other device, open Settings, then Sync, then “Add a device”.`}
          </Text>
        </>
      )}
    </Screen>
  )
}

function CameraProblemState({ problem }: { problem: CameraProblem }) {
  const { t } = useLingui()
  const { links } = useServices()
  const [openSettings] = useAsyncAction(() => links.openAppSettings())
  const isDenied = problem === 'denied'
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="warning"
      title={isDenied ? t`Camera access is off` : t`The camera didn’t start`}
      message={t`You can type the key that’s shown under the QR code.`}
    >
      {isDenied && (
        <Button
          variant="text"
          label={t`Open settings`}
          onPress={openSettings}
        />
      )}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  hint: { maxWidth: 310, alignSelf: 'center' }
})
