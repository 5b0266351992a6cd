import { useLingui } from '@lingui/react/macro'
import type { UnlockMethods } from '@sixfold/vault-core/unlock/unlockVault'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { LoadingState } from '../../components/LoadingState'
import { Logo } from '../../components/Logo'
import { Text } from '../../components/Text'
import { useLocationStatus, useLockActions } from '../../stores/lockStore'
import { spacing } from '../../theme'
import { LocationBanner } from './LocationBanner'
import { PasswordForm } from './PasswordForm'
import { useBiometricUnlock } from './useBiometricUnlock'
import { useBiometryLabels } from './useBiometryLabels'

interface UnlockPanelProps {
  methods: UnlockMethods
  isLockedByUser: boolean
  /** Offered when the keystore has lost the vault's only key. */
  onRecover?: () => void
}

/** The lock screen's content. It uses no navigation. */
export function UnlockPanel({
  methods,
  isLockedByUser,
  onRecover
}: UnlockPanelProps) {
  const { t } = useLingui()
  const { unlockWithPassword } = useLockActions()
  const biometry = useBiometryLabels()
  const biometricUnlock = useBiometricUnlock(
    methods.hasBiometrics && !isLockedByUser
  )
  const locationStatus = useLocationStatus()
  const isKeyLost = biometricUnlock.failure === 'keyLost'

  async function submitPassword(password: string) {
    const result = await unlockWithPassword(password)
    return 'delayMs' in result ? result : null
  }

  if (locationStatus === 'locating') {
    return (
      <>
        <UnlockHeading message={t`It opens only in your safe zones.`} />
        <View style={styles.locating}>
          <LoadingState message={t`Checking your location…`} />
        </View>
      </>
    )
  }

  return (
    <>
      <UnlockHeading
        message={
          methods.hasPassword
            ? t`Enter your master password to open it.`
            : t`Confirm it’s you to open it.`
        }
      />
      {locationStatus && <LocationBanner reason={locationStatus} />}
      {isKeyLost && methods.hasPassword && (
        <Banner
          tone="warning"
          message={t`The biometrics on this phone have changed. Unlock with your master password to set them up again.`}
        />
      )}
      {isKeyLost && !methods.hasPassword && (
        <Banner
          tone="danger"
          title={t`This phone no longer has your vault’s key`}
          message={t`That can happen when the screen lock is removed or reset.`}
          action={
            onRecover && { label: t`See what you can do`, onPress: onRecover }
          }
        />
      )}
      {biometricUnlock.failure === 'unavailable' && (
        <Banner
          tone="warning"
          message={t`Biometrics aren’t available right now. Lock and unlock your phone, then try again.`}
        />
      )}
      {methods.hasPassword && (
        <PasswordForm
          submitLabel={t`Unlock`}
          autoFocus={!methods.hasBiometrics && locationStatus === null}
          onSubmit={submitPassword}
        />
      )}
      {methods.hasBiometrics && !isKeyLost && (
        <Button
          variant={methods.hasPassword ? 'text' : 'primary'}
          icon={biometry.icon}
          label={methods.hasPassword ? biometry.useLabel : biometry.unlockLabel}
          isDisabled={biometricUnlock.isPending}
          style={methods.hasPassword && styles.secondMethod}
          onPress={biometricUnlock.unlock}
        />
      )}
    </>
  )
}

function UnlockHeading({ message }: { message: string }) {
  const { t } = useLingui()
  return (
    <View style={styles.heading}>
      <Logo size={88} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {t`Sixfold is locked`}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  // About the height of the form that it replaces, so that the heading does not jump.
  locating: { minHeight: 190 },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  title: { marginTop: spacing.lg },
  secondMethod: { marginTop: -spacing.sm }
})
