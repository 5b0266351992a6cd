import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { Viewfinder } from '../../components/Viewfinder'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSessionScope } from '../../stores/scopes'
import { useLifecycleState } from '../../stores/useLifecycleState'
import { spacing } from '../../theme'
import { getPrefillStore, type CameraProblem } from './addFlow'
import { useAccountSources } from './useAccountSources'
import { useCameraPermission } from './useCameraPermission'
import { useSaveAccount } from './useSaveAccount'

/** A code is read again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000

export function ScanCodeScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const params = useRouteParams<'ScanCode'>() ?? {}
  const scope = useSessionScope()
  const { qrScanner, clock } = scope.services
  const isFocused = useIsFocused()
  const isInBackground = useLifecycleState() === 'background'
  const [isTorchOn, setIsTorchOn] = useState(false)
  const lastScan = useRef({ text: '', uptime: 0 })
  const { requestSave, isSaving, isPrompting, promptSheet } =
    useSaveAccount(params)
  const sources = useAccountSources(handleAccount)
  const hasPermission = useCameraPermission(openFormWithoutCamera)

  function openFormWithoutCamera(cameraProblem: CameraProblem) {
    navigation.replace('AddCode', { ...params, cameraProblem })
  }

  function handleAccount(account: OtpAccount) {
    if (account.issuer || account.label) return requestSave(account)
    getPrefillStore(scope).setState({ account })
    navigation.replace('AddCode', { ...params, isPrefilled: true })
  }

  function handleScan(text: string) {
    const uptime = clock.getUptime()
    const previousScan = lastScan.current
    lastScan.current = { text, uptime }
    const isRepeat =
      text === previousScan.text &&
      uptime - previousScan.uptime < RESCAN_DELAY_MS
    if (!isRepeat && !isSaving && !isPrompting) sources.readText(text, 'qrCode')
  }

  return (
    <Screen
      title={t`Scan a QR code`}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'primary' : 'textMuted'}
          label={isTorchOn ? t`Turn the torch off` : t`Turn the torch on`}
          isDisabled={!hasPermission}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <View style={styles.links}>
            <Button
              variant="text"
              icon="link-variant"
              label={t`Paste a link`}
              onPress={sources.pasteLink}
            />
            {!params.callerRouteKey && (
              <Button
                variant="text"
                icon="tray-arrow-down"
                label={t`Import`}
                onPress={() => navigation.replace('Import')}
              />
            )}
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="image-outline"
              label={t`From a photo`}
              isLoading={sources.isScanningPhoto}
              onPress={sources.scanPhoto}
            />
            <Button
              variant="secondary"
              icon="keyboard-outline"
              label={t`Enter a key`}
              onPress={() => navigation.replace('AddCode', params)}
            />
          </ButtonRow>
        </>
      }
    >
      <Viewfinder hasError={sources.errorMessage !== null}>
        {hasPermission && (
          <qrScanner.CameraView
            isActive={isFocused && !isInBackground}
            isTorchOn={isTorchOn}
            onCodeScanned={handleScan}
            onError={() => openFormWithoutCamera('unavailable')}
          />
        )}
      </Viewfinder>
      <View style={styles.message}>
        {sources.errorMessage ? (
          <Banner
            tone="danger"
            title={t`Nothing was added`}
            message={sources.errorMessage}
          />
        ) : (
          <>
            <Text variant="header" isCentered>{t`Point at the code`}</Text>
            <Text color="textMuted" isCentered>
              {t`Setup codes and Google Authenticator transfer codes both work.`}
            </Text>
          </>
        )}
      </View>
      {promptSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly'
  },
  content: { justifyContent: 'center', gap: spacing.xl },
  message: {
    minHeight: 88,
    width: '100%',
    maxWidth: 310,
    alignSelf: 'center',
    gap: spacing.sm
  }
})
