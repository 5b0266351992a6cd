import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { useLockActions, useLockPhase } from '../../stores/lockStore'
import { usePendingContent } from '../../stores/pendingContent'
import { RestoreSourceRows } from '../onboarding/RestoreSourceRows'
import { PasswordForm } from './PasswordForm'
import { useBiometryLabels } from './useBiometryLabels'

export function RecoveryScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const phase = useLockPhase()
  const pendingContent = usePendingContent()
  const { unlockWithBiometrics, setFollowUp } = useLockActions()
  const biometry = useBiometryLabels()
  const [isConfirmingNewVault, setIsConfirmingNewVault] = useState(false)
  const methods = phase.name === 'locked' ? phase.methods : null

  const [unlockToResetPassword] = useAsyncAction(async () => {
    const { status } = await unlockWithBiometrics()
    if (status === 'success') setFollowUp('resetPassword')
    // The lock screen shows the reason.
    else if (status === 'locationRefused') navigation.goBack()
    else if (status !== 'cancelled')
      showToast(t`Biometrics can’t open this vault right now.`, 'error')
  })

  function startNewVault() {
    setIsConfirmingNewVault(false)
    pendingContent.set({})
    navigation.navigate('ChooseProtection')
  }

  return (
    <Screen onBack={navigation.goBack}>
      <PageIntro
        title={t`Get back in`}
        message={t`Only you hold the key to your vault, so we can’t reset it for you. Here is what you can do.`}
      />
      {methods?.hasPassword === false && <EarlierPasswordSection />}
      {methods?.hasPassword && methods.hasBiometrics && (
        <Section label={t`Keep this vault`}>
          <ListRow
            leading={<IconTile icon={biometry.icon} />}
            title={biometry.unlockLabel}
            subtitle={t`Then choose a new master password`}
            onPress={unlockToResetPassword}
          />
        </Section>
      )}
      <RestoreSourceRows
        label={t`Replace it with a copy`}
        footnote={t`The vault on this phone is erased only once its replacement is ready.`}
      />
      <Section label={t`Start over`}>
        <ListRow
          leading={<IconTile icon="delete-outline" tone="danger" />}
          title={t`Start a new vault`}
          subtitle={t`Erases everything in this one`}
          onPress={() => setIsConfirmingNewVault(true)}
        />
      </Section>
      <ConfirmSheet
        isOpen={isConfirmingNewVault}
        isDanger
        title={t`Erase this vault?`}
        message={t`Every code, password and note on this phone will be gone for good once you create the new vault. Without a backup, you could be locked out of your accounts.`}
        confirmLabel={t`Erase and start over`}
        onConfirm={startNewVault}
        onClose={() => setIsConfirmingNewVault(false)}
      />
    </Screen>
  )
}

/** Shown on every device whose lock screen has no password field. It reaches a vault whose decoy has lost its password. */
function EarlierPasswordSection() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const { unlockWithPassword } = useLockActions()
  const [isOpen, setIsOpen] = useState(false)

  async function submitPassword(password: string) {
    const result = await unlockWithPassword(password)
    if ('delayMs' in result) return result
    setIsOpen(false)
    if (result.status === 'locationRefused') navigation.goBack()
    return null
  }

  return (
    <>
      <Section label={t`Keep this vault`}>
        <ListRow
          leading={<IconTile icon="key-outline" />}
          title={t`Try a master password`}
          subtitle={t`If you think you set one`}
          onPress={() => setIsOpen(true)}
        />
      </Section>
      <Sheet
        isOpen={isOpen}
        title={t`Try a master password`}
        onClose={() => setIsOpen(false)}
      >
        <PasswordForm
          submitLabel={t`Unlock`}
          autoFocus
          onSubmit={submitPassword}
        />
      </Sheet>
    </>
  )
}
