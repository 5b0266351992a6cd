import { useLingui } from '@lingui/react/macro'
import { Badge } from '../../components/Badge'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import type { IconName } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { LoadingState } from '../../components/LoadingState'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import type {
  ProviderRole,
  ProviderStatus
} from '../../services/credentialProvider'
import { usePremiumStatus } from '../../stores/premiumStore'
import { useServices } from '../../stores/scopes'
import { SuggestionsSection } from './SuggestionsSection'
import { useProviderStatuses } from './useProviderStatuses'

export function AutofillSettingsScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { credentialProvider, deviceInfo } = useServices()
  const isFree = usePremiumStatus() === 'free'
  const provider = useProviderStatuses()
  const { statuses } = provider
  const [openSettings] = useAsyncAction(provider.openSettings)
  if (!statuses)
    return (
      <Screen title={t`AutoFill`} onBack={navigation.goBack}>
        <LoadingState message={t`Checking your phone’s settings…`} />
      </Screen>
    )

  const isIos = deviceInfo.platform === 'ios'
  const roles: ProviderRole[] = isIos
    ? ['passwords']
    : ['passwords', 'passkeys']
  const disabledRole = roles.find((role) => statuses[role] === 'disabled')
  const isEnabled = roles.some((role) => statuses[role] === 'enabled')

  return (
    <Screen
      title={t`AutoFill`}
      onBack={navigation.goBack}
      footer={
        disabledRole && (
          <Button
            label={
              disabledRole === 'passkeys'
                ? t`Turn on passkeys`
                : t`Turn on AutoFill`
            }
            onPress={() => openSettings(disabledRole)}
          />
        )
      }
    >
      <PageIntro
        picture={
          <IconTile
            icon={isEnabled ? 'check' : 'form-textbox-password'}
            size={56}
          />
        }
        title={isEnabled ? t`AutoFill is on` : t`Sign in without typing`}
        message={
          isEnabled
            ? t`When a website or an app asks you to sign in, choose Sixfold and unlock.`
            : t`Choose Sixfold in your phone’s settings, and it fills logins, codes and passkeys in your browser and apps.`
        }
      />
      {isFree && (
        <Banner
          icon="star-four-points-outline"
          message={t`AutoFill and passkeys are part of Premium.`}
          action={{
            label: t`See Premium`,
            onPress: () => navigation.navigate('Paywall')
          }}
        />
      )}
      <Section
        label={t`In your phone’s settings`}
        footnote={
          isIos
            ? t`Filling codes needs iOS 18 or later.`
            : t`In Chrome, also open Settings and choose to autofill using another service.`
        }
      >
        <StatusRow
          icon="form-textbox-password"
          title={isIos ? t`Logins, codes and passkeys` : t`Logins and codes`}
          status={statuses.passwords}
          unsupportedText={t`Not available on this phone`}
          onPress={() => openSettings('passwords')}
        />
        {!isIos && (
          <StatusRow
            icon="account-key-outline"
            title={t`Passkeys`}
            status={statuses.passkeys}
            unsupportedText={t`Needs Android 14 or later`}
            onPress={() => openSettings('passkeys')}
          />
        )}
      </Section>
      {credentialProvider.identityStore && (
        <SuggestionsSection isProviderEnabled={isEnabled} />
      )}
    </Screen>
  )
}

interface StatusRowProps {
  icon: IconName
  title: string
  status: ProviderStatus
  unsupportedText: string
  onPress: () => void
}

function StatusRow({
  status,
  unsupportedText,
  onPress,
  ...row
}: StatusRowProps) {
  const { t } = useLingui()
  if (status === 'unsupported')
    return <ListRow {...row} subtitle={unsupportedText} />
  const isEnabled = status === 'enabled'
  return (
    <ListRow
      {...row}
      trailing={
        <Badge
          tone={isEnabled ? 'primary' : 'neutral'}
          label={isEnabled ? t`On` : t`Off`}
        />
      }
      onPress={onPress}
    />
  )
}
