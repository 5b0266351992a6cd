import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import type { ImportErrorCode } from '@sixfold/vault-core/importers/importError'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { Viewfinder } from '../../components/Viewfinder'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSessionStore } from '../../stores/defineStore'
import { getLinkStore } from '../../stores/linkStore'
import { useSessionScope } from '../../stores/scopes'
import { getTransferScanStore } from '../../stores/transferScanStore'
import { useLifecycleState } from '../../stores/useLifecycleState'
import { spacing } from '../../theme'
import type { CameraProblem } from '../add/addFlow'
import { useCameraPermission } from '../add/useCameraPermission'
import { describeImportError } from './importMessages'
import { ScanProgress } from './ScanProgress'
import { runSystemPicker } from '../../stores/systemPicker'

export function ScanTransferScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { app, services, session } = useSessionScope()
  const { qrScanner, haptics } = services
  const { scan, errorCode, addCode, openPreview, reset } = useSessionStore(
    getTransferScanStore,
    (state) => state
  )
  const [cameraProblem, setCameraProblem] = useState<CameraProblem | null>(null)
  const hasPermission = useCameraPermission(setCameraProblem)
  const isFocused = useIsFocused()
  const isInBackground = useLifecycleState() === 'background'
  const lastText = useRef('')

  useEffect(
    () => navigation.addListener('beforeRemove', reset),
    [navigation, reset]
  )

  function startAgain() {
    lastText.current = ''
    reset()
  }

  async function readCode(text: string) {
    const outcome = await addCode(text)
    if (outcome !== 'repeated')
      haptics.play(outcome === 'rejected' ? 'error' : 'success')
    if (outcome === 'complete') openPreview()
  }

  function handleScan(text: string) {
    // The camera reports a code for as long as it is in view.
    if (text === lastText.current) return
    lastText.current = text
    readCode(text).catch(reportError)
  }

  const [scanPhoto, isScanningPhoto] = useAsyncAction(async () => {
    const result = await runSystemPicker(() => qrScanner.scanPhoto())
    if (result.status === 'noCode') {
      showToast(
        t`There’s no readable QR code in that photo. Try a sharper one, or a screenshot.`,
        'error'
      )
    }
    if (result.status !== 'success') return
    // The picker can outlast the auto-lock.
    if (session.isLocked)
      getLinkStore(app).setState({ pendingUrl: result.text })
    else await readCode(result.text)
  })

  return (
    <Screen
      title={t`Scan transfer codes`}
      onBack={navigation.goBack}
      contentStyle={styles.content}
      footer={
        <>
          {scan && (
            <Button
              variant="text"
              label={t`Continue without the rest`}
              onPress={openPreview}
            />
          )}
          <Button
            variant="secondary"
            icon="image-outline"
            label={t`From a photo`}
            isLoading={isScanningPhoto}
            onPress={scanPhoto}
          />
        </>
      }
    >
      {cameraProblem ? (
        <CameraProblemState problem={cameraProblem} />
      ) : (
        <Viewfinder hasError={errorCode !== null}>
          {hasPermission && (
            <qrScanner.CameraView
              isActive={isFocused && !isInBackground}
              isTorchOn={false}
              onCodeScanned={handleScan}
              onError={() => setCameraProblem('unavailable')}
            />
          )}
        </Viewfinder>
      )}
      <View style={styles.status}>
        {(scan || !cameraProblem) && <ScanProgress scan={scan} />}
        {errorCode && (
          <ScanErrorBanner errorCode={errorCode} onStartAgain={startAgain} />
        )}
      </View>
    </Screen>
  )
}

function ScanErrorBanner({
  errorCode,
  onStartAgain
}: {
  errorCode: ImportErrorCode
  onStartAgain: () => void
}) {
  const { t } = useLingui()
  return (
    <Banner
      tone="danger"
      message={
        errorCode === 'damaged_file'
          ? t`This transfer code is damaged. Export your accounts again.`
          : describeImportError(errorCode)
      }
      action={
        errorCode === 'batch_id_mismatch'
          ? { label: t`Start again`, onPress: onStartAgain }
          : undefined
      }
    />
  )
}

function CameraProblemState({ problem }: { problem: CameraProblem }) {
  const { t } = useLingui()
  const { links } = useSessionScope().services
  const [openSettings] = useAsyncAction(() => links.openAppSettings())
  const isDenied = problem === 'denied'
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="warning"
      title={isDenied ? t`Camera access is off` : t`The camera didn’t start`}
      message={t`You can still choose a photo of each transfer code.`}
    >
      {isDenied && <Button label={t`Open settings`} onPress={openSettings} />}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  status: { gap: spacing.lg }
})
