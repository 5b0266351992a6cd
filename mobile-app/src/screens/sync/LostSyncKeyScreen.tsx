import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsTravelModeOn } from '../travel/useTravelMode'
import { DeleteAccountSheet } from './DeleteAccountSheet'
import { LostKeyAdvice } from './LostKeyAdvice'

export function LostSyncKeyScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const isTravelling = useIsTravelModeOn()
  const [isDeleting, setIsDeleting] = useState(false)

  return (
    <Screen
      onBack={navigation.goBack}
      footer={<Button label={t`I found my key`} onPress={navigation.goBack} />}
    >
      <PageIntro
        title={t`Find your sync key`}
        message={t`Only the key opens your synced vault. We never had it, so we can’t reset it.`}
      />
      <LostKeyAdvice />
      {!isTravelling && (
        <Section
          label={t`If it’s gone for good`}
          footnote={t`The account is deleted after 30 days. You can sync this phone right away under another email address, and Premium moves with you.`}
        >
          <ListRow
            isDanger
            icon="delete-clock-outline"
            title={t`Delete account and start again`}
            onPress={() => setIsDeleting(true)}
          />
        </Section>
      )}
      <DeleteAccountSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  )
}
