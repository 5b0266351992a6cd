import { useLingui } from '@lingui/react/macro'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FeatureRow } from '../../components/FeatureRow'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useDocument } from '../../stores/vaultHooks'
import { useRequirePremium } from '../premium/useRequirePremium'
import { AccountActions } from './AccountActions'
import { useContinueSetup } from './useContinueSetup'
import { useSyncRequest } from './useSyncRequest'

/** The sync screen until this vault has a sync key. */
export function SyncIntroduction() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { email } = useDocument(SYNC_STATE)
  const requirePremium = useRequirePremium()
  const setup = useSyncRequest(useContinueSetup('navigate'))

  return (
    <Screen
      title={t`Sync`}
      onBack={navigation.goBack}
      footer={
        <>
          {setup.errorMessage && (
            <Banner tone="danger" message={setup.errorMessage} />
          )}
          <Button
            label={t`Turn on sync`}
            isLoading={setup.isPending}
            onPress={() => {
              if (email !== null || requirePremium()) setup.run()
            }}
          />
          {email === null && (
            // Premium follows the account, so this path has no gate.
            <Button
              variant="text"
              label={t`I already sync on another device`}
              onPress={setup.run}
            />
          )}
        </>
      }
    >
      <PageIntro
        picture={<IconTile icon="cloud-sync-outline" size={56} />}
        title={t`One vault on all your devices`}
        message={t`Your codes, logins and notes stay the same everywhere, and a lost phone loses nothing.`}
      />
      {email === null ? (
        <>
          <FeatureRow
            icon="shield-lock-outline"
            title={t`We can’t read it`}
            text={t`It’s encrypted with a sync key that only you hold.`}
          />
          <FeatureRow
            icon="wifi-off"
            title={t`Still works offline`}
            text={t`Changes wait on this phone, then catch up.`}
          />
          <FeatureRow
            icon="history"
            title={t`No edit is lost`}
            text={t`If two devices change one item, both are kept.`}
          />
        </>
      ) : (
        <>
          <Section label={t`Account`}>
            <ListRow icon="email-outline" title={t`Email`} value={email} />
          </Section>
          <AccountActions />
        </>
      )}
    </Screen>
  )
}
