import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'

export function MissingItemScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="file-remove-outline"
        tone="neutral"
        title={t`This item is gone`}
        message={t`It’s no longer in the vault on this phone.`}
      >
        <Button
          variant="secondary"
          label={t`Back to the vault`}
          onPress={navigation.popToTop}
        />
      </EmptyState>
    </Screen>
  )
}
