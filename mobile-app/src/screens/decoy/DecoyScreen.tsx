import { useLingui } from '@lingui/react/macro'
import { eraseVaultsAbove } from '@sixfold/vault-core/unlock/eraseVaults'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { FeatureRow } from '../../components/FeatureRow'
import { IconTile } from '../../components/IconTile'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useUnlockMethods } from '../../stores/vaultHooks'
import { ProtectionLimits } from '../settings/ProtectionLimits'
import { useProtectionGate } from '../settings/useProtectionGate'

/** It reads nothing about other vaults, so it is the same with a decoy, without one and inside one. */
export function DecoyScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { hasPassword } = useUnlockMethods()
  const { confirmIdentity, confirmMasterPassword } = useIdentityChecks()
  const { passGate, gateSheet } = useProtectionGate(
    t`A decoy opens with a second password, so your own vault needs one too.`
  )
  const [openSheet, setOpenSheet] = useState<'set' | 'remove' | null>(null)
  const closeSheet = () => setOpenSheet(null)

  function startSetup() {
    closeSheet()
    navigation.navigate('DecoyPassword')
  }

  const [removeDecoy] = useAsyncAction(async () => {
    closeSheet()
    const isConfirmed = hasPassword
      ? await confirmMasterPassword(t`Enter your master password`)
      : await confirmIdentity(t`Confirm it’s you`)
    if (!isConfirmed) return
    await eraseVaultsAbove(session)
    showToast(t`Any decoy vault has been erased`)
  })

  return (
    <Screen
      title={t`Decoy vault`}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t`Set a decoy password`}
            onPress={() => passGate() && setOpenSheet('set')}
          />
          <Button
            variant="dangerText"
            label={t`Remove`}
            onPress={() => setOpenSheet('remove')}
          />
        </>
      }
    >
      <PageIntro
        picture={<IconTile icon="drama-masks" size={56} />}
        title={t`A second password, a separate vault`}
        message={t`Type the decoy password on the lock screen, and Sixfold opens a vault with only what you put in it.`}
      />
      <ProtectionLimits
        protection={t`Someone who makes you unlock Sixfold and looks through it.`}
        limit={t`An expert who copies this phone’s storage. They can count the vaults, but not read them.`}
      />
      <FeatureRow
        icon="eye-off-outline"
        tone="neutral"
        title={t`This screen never tells`}
        text={t`It looks the same whether or not you have a decoy.`}
      />
      {gateSheet}
      <ConfirmSheet
        isOpen={openSheet === 'set'}
        title={t`Before you set a decoy`}
        message={t`Biometric unlock, widgets, the watch and AutoFill suggestions will be turned off, because each one opens or shows this vault without a password. Leave them off afterwards.`}
        confirmLabel={t`Continue`}
        onConfirm={startSetup}
        onClose={closeSheet}
      >
        <Banner
          tone="warning"
          message={t`If you already have a decoy vault, the new one replaces it and everything in it.`}
        />
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'remove'}
        isDanger
        title={t`Remove the decoy vault?`}
        message={t`If there is one, it’s erased with everything in it. The vault you’re in doesn’t change.`}
        confirmLabel={t`Remove decoy vault`}
        onConfirm={removeDecoy}
        onClose={closeSheet}
      />
    </Screen>
  )
}
