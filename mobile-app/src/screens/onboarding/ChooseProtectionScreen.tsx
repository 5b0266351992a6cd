import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { IconTile } from '../../components/IconTile'
import { ChoiceRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { useBiometryType } from '../../stores/deviceStore'
import { useBiometryLabels } from '../unlock/useBiometryLabels'
import { useCreateVault } from './useCreateVault'

type Protection = 'both' | 'biometrics' | 'password'

export function ChooseProtectionScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const createVault = useCreateVault()
  const biometry = useBiometryLabels()
  const hasBiometrics = useBiometryType() !== null
  const [choice, setChoice] = useState<Protection>('both')
  const protection = hasBiometrics ? choice : 'password'

  const [submit, isPending] = useAsyncAction(async () => {
    if (protection === 'biometrics') await createVault({ usesBiometrics: true })
    else
      navigation.navigate('CreatePassword', {
        usesBiometrics: protection === 'both'
      })
  })

  const options = [
    {
      value: 'both',
      icon: 'shield-key-outline',
      title: t`Both`,
      subtitle: t`Recommended. Quick every day, with a password to fall back on.`
    },
    {
      value: 'biometrics',
      icon: biometry.icon,
      title: biometry.name,
      subtitle: t`Nothing to remember. Your phone’s passcode opens the vault too.`
    },
    {
      value: 'password',
      icon: 'form-textbox-password',
      title: t`Master password`,
      subtitle: t`You type it each time you unlock.`
    }
  ] as const

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button label={t`Continue`} isLoading={isPending} onPress={submit} />
      }
    >
      <PageIntro
        title={t`Protect your vault`}
        message={t`It’s encrypted with a key that stays on this phone. Unlock it with biometrics, a master password, or both.`}
      />
      <Section
        footnote={
          hasBiometrics
            ? undefined
            : t`To use biometrics, first add a face or fingerprint in your phone’s settings.`
        }
      >
        {options.map(({ value, icon, ...labels }) => (
          <ChoiceRow
            key={value}
            {...labels}
            leading={<IconTile icon={icon} />}
            isSelected={value === protection}
            isDisabled={!hasBiometrics && value !== 'password'}
            onPress={() => setChoice(value)}
          />
        ))}
      </Section>
      {protection === 'biometrics' && (
        <Banner
          tone="warning"
          message={t`Removing your phone’s screen lock can destroy the key. A master password would still open the vault.`}
        />
      )}
      <Banner
        icon="cloud-off-outline"
        title={t`Not in your phone’s backup`}
        message={t`Your vault doesn’t move to a new phone by itself. Save a Sixfold backup once you’ve added your accounts.`}
      />
    </Screen>
  )
}
